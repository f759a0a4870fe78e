import { type ConsonantLetter, mergeVowelLetters } from './mergeVowelLetters';
import { normalizeHebrew, splitLetters } from './normalizeHebrew';
import { parsePointedLetter } from './pointedLetter';
import { readConsonant } from './readConsonant';
import { readVowel } from './readVowel';

/** White space, hyphen and maqaf. */
const WORD_SEPARATORS = /[\s\u05BE-]+/;

/** A patach under a final ח, ע or ה is sounded before that letter. */
function hasFurtivePatach(letters: readonly ConsonantLetter[], index: number): boolean {
  const letter = letters[index];
  const isFinal = index > 0 && index === letters.length - 1 && !letter?.hasVowelLetter;
  return isFinal && letter?.point === 'patach' && 'חעה'.includes(letter.base);
}

function readUnits(letters: readonly ConsonantLetter[], index: number): string[] {
  const consonant = readConsonant(letters, index);
  if (hasFurtivePatach(letters, index)) return consonant === 'x' ? ['?a', 'x'] : ['?a'];
  const vowel = readVowel(letters, index);
  const isFinalHe = consonant === 'h' && index === letters.length - 1;
  const isSilent = vowel === '' && (consonant === '?' || isFinalHe);
  return isSilent ? [] : [consonant + vowel];
}

/**
 * Splits `pointedWord` into its units as spoken in Israeli Hebrew, without stress:
 * שָׁלוֹם gives `['sha', 'lo', 'm']`. The input is normalized first. The units of several words
 * are concatenated, and text without Hebrew letters gives an empty array.
 */
export function segmentWord(pointedWord: string): string[] {
  const words = normalizeHebrew(pointedWord).split(WORD_SEPARATORS);
  return words.flatMap((word) => {
    const letters = mergeVowelLetters(splitLetters(word).map(parsePointedLetter));
    return letters.flatMap((_letter, index) => readUnits(letters, index));
  });
}
