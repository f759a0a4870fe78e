/** Ends a phrase. The question token is doubled because `?` is the glottal onset. */
export type Boundary = ',' | '.' | '!' | '??';

export interface Unit {
  consonant: string;
  vowel?: string;
  isStressed: boolean;
}

export type Word = Unit[];

export interface Phrase {
  words: Word[];
  boundary: Boundary;
}

export const VOWELS = ['a', 'e', 'i', 'o', 'u'];
export const CONSONANTS = '? b v g d h z x t y k l m n s p f ts r sh j zh ch'.split(' ');

const UNIT_PATTERN = /^('?)([^aeiou]+)([aeiou]?)$/;

function isBoundary(token: string): token is Boundary {
  return [',', '.', '!', '??'].includes(token);
}

/** Parses one word, such as `sha.'lo.m`. A word without a stress mark is unaccented. */
export function parseWord(phonemes: string): Word {
  return phonemes.split('.').map((unit) => {
    const [, stressMark, consonant = '', vowel] = UNIT_PATTERN.exec(unit) ?? [];
    if (!CONSONANTS.includes(consonant)) throw new Error(`Invalid unit "${unit}" in "${phonemes}"`);
    return { consonant, vowel: vowel || undefined, isStressed: stressMark === "'" };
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
