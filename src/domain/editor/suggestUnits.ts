import { splitLetters } from '../phonology/normalizeHebrew';
import { VOWELS } from '../phonology/phonemes';
import { parsePointedLetter, type PointedLetter } from '../phonology/pointedLetter';
import { readConsonant } from '../phonology/readConsonant';

const ALL_VOWELS = [...VOWELS, ''];
/** The vowels that a letter may mark on the first consonant, and on the last one. */
const OPENING_VOWELS: Record<string, string[] | undefined> = { ו: ['o', 'u'], י: ['i', 'e', 'a'] };
const CLOSING_VOWELS: Record<string, string[] | undefined> = {
  א: ['a', 'e'],
  ה: ['a', 'e'],
  ע: ['a'],
  ו: ['o', 'u'],
  י: ['i'],
};

/** Returns the units of `consonant` with each of `vowels`. א has no sound without a vowel. */
export function listUnits(consonant: string, vowels: string[] = ALL_VOWELS): string[] {
  return vowels.map((vowel) => consonant + vowel).filter((unit) => unit !== '?');
}

/** Returns the consonants that `letters[index]` may spell, given the marks that it lacks. */
function listConsonants(letters: PointedLetter[], index: number): string[] {
  const letter = letters[index];
  if (!letter) return [];
  const variants = [
    letter,
    { ...letter, hasDagesh: letter.hasDagesh || 'בכפ'.includes(letter.base) },
    { ...letter, hasSinDot: !letter.hasShinDot },
  ];
  const consonants = variants.map((variant) =>
    readConsonant([...letters.slice(0, index), variant, ...letters.slice(index + 1)], index),
  );
  return [...new Set(consonants)];
}

/** Returns the likely first units of a word that lacks points. */
export function suggestOpeningUnits(word: string): string[] {
  const letters = splitLetters(word).map(parsePointedLetter);
  const vowels = OPENING_VOWELS[letters[1]?.base ?? ''];
  return listConsonants(letters, 0).flatMap((consonant) => listUnits(consonant, vowels));
}

/** Returns the likely last units of a word that lacks points. */
export function suggestClosingUnits(word: string): string[] {
  const letters = splitLetters(word).map(parsePointedLetter);
  const lastIndex = letters.length - 1;
  const vowels = CLOSING_VOWELS[letters[lastIndex]?.base ?? ''] ?? [];
  const openUnits = listConsonants(letters, lastIndex - 1).flatMap((consonant) =>
    listUnits(consonant, vowels),
  );
  const soundedConsonants = listConsonants(letters, lastIndex).filter(
    (consonant) => consonant !== '?' && consonant !== 'h',
  );
  return [...openUnits, ...soundedConsonants];
}
