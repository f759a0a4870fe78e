import { CONSONANTS } from '@/domain/phonology/letters';
import { getConsonant, getVowel, type Vowel } from '@/domain/phonology/phonemes';

/** Ends a phrase. The question token is doubled because `?` is the glottal onset. */
export type Boundary = ',' | '.' | '!' | '??';

export interface Unit {
  consonant: string;
  vowel: Vowel | null;
  isStressed: boolean;
}

export type Word = Unit[];

export interface Phrase {
  words: Word[];
  boundary: Boundary;
}

function isBoundary(token: string): token is Boundary {
  return [',', '.', '!', '??'].includes(token);
}

/** Parses one word, such as `sha.'lo.m`. A word without a stress mark is unaccented. */
export function parseWord(phonemes: string): Word {
  return phonemes.split('.').map((markedUnit) => {
    const unit = markedUnit.replace(/^'/, '');
    const consonant = getConsonant(unit);
    if (!CONSONANTS.includes(consonant)) throw new Error(`Invalid unit "${unit}" in "${phonemes}"`);
    return { consonant, vowel: getVowel(unit), isStressed: unit !== markedUnit };
  });
}

/** Splits space-delimited words at boundary tokens. A missing final token is read as `.`. */
export function parsePhrases(phonemes: string): Phrase[] {
  const phrases: Phrase[] = [];
  let words: Word[] = [];
  for (const token of phonemes.split(' ')) {
    if (!isBoundary(token)) {
      words.push(parseWord(token));
      continue;
    }
    if (words.length === 0) throw new Error(`No word precedes "${token}" in "${phonemes}"`);
    phrases.push({ words, boundary: token });
    words = [];
  }
  return words.length > 0 ? [...phrases, { words, boundary: '.' }] : phrases;
}
