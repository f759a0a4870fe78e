import { normalizeHebrew } from './normalizeHebrew';
import { getConsonant, getVowel, type Vowel } from './phonemes';

/** The letters that spell each consonant, the usual one first, in Hebrew alphabetical order. */
const LETTERS_BY_CONSONANT: Record<string, string[]> = {
  '?': ['א', 'ע'],
  b: ['בּ'],
  v: ['ב', 'ו'],
  g: ['ג'],
  j: ['ג׳'],
  d: ['ד'],
  h: ['ה'],
  z: ['ז'],
  zh: ['ז׳'],
  x: ['ח', 'כ', 'ך'],
  y: ['י'],
  l: ['ל'],
  m: ['מ', 'ם'],
  n: ['נ', 'ן'],
  s: ['ס', 'שׂ'],
  p: ['פּ'],
  f: ['פ', 'ף'],
  ts: ['צ', 'ץ'],
  ch: ['צ׳', 'ץ׳'],
  k: ['ק', 'כּ'],
  r: ['ר'],
  sh: ['שׁ'],
  t: ['ת', 'ט'],
};

const NON_LETTERS = /[^א-ת]/g;

export const CONSONANTS: readonly string[] = Object.keys(LETTERS_BY_CONSONANT);

/** The signs that first-grade readers teach first: kamatz, segol, hiriq, full holam and shuruk. */
const VOWEL_SIGNS: Record<Vowel, string> = {
  a: '\u05B8',
  e: '\u05B6',
  i: '\u05B4',
  o: 'וֹ',
  u: 'וּ',
};

/** Returns the spelling of the consonant of `sound` by `writtenLetter`, or else its usual letter. */
function findLetter(sound: string, writtenLetter = ''): string {
  const letters = LETTERS_BY_CONSONANT[getConsonant(sound)] ?? [];
  return letters.find((letter) => letter[0] === writtenLetter[0]) ?? letters[0] ?? sound;
}

/** Returns the letter, without a vowel sign, that spells the opening `sound` of `word`. */
export function getOpeningLetter(word: string, sound: string): string {
  return findLetter(sound, word.replace(NON_LETTERS, '')[0]);
}

/** Returns the letter, without a vowel sign, that spells the closing `sound` of `word`. */
export function getClosingLetter(word: string, sound: string): string {
  const letters = word.replace(NON_LETTERS, '');
  // A final vowel is written with a letter of its own, which follows the consonant's.
  const distanceFromEnd = getVowel(sound) === null ? 1 : 2;
  return findLetter(sound, letters[letters.length - distanceFromEnd]);
}

/** Returns `letter` with the sign of the vowel of `sound`, if it has one. */
export function formatSoundWithLetter(sound: string, letter: string): string {
  const vowel = getVowel(sound);
  return normalizeHebrew(vowel === null ? letter : letter + VOWEL_SIGNS[vowel]);
}

/** Returns the usual Hebrew spelling of a unit or a bare consonant. */
export function formatSound(sound: string): string {
  return formatSoundWithLetter(sound, findLetter(sound));
}
