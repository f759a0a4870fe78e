/**
 * The pronunciation notation, as in `sha.'lo.m`: dots separate units, and an apostrophe precedes
 * the stressed unit. A unit is a consonant with an optional vowel.
 */

const UNIT_SEPARATOR = '.';
const STRESS_MARK = "'";

export const VOWELS = ['a', 'e', 'i', 'o', 'u'] as const;
export type Vowel = (typeof VOWELS)[number];

const VOWELS_BY_SYMBOL = new Map<string, Vowel>(VOWELS.map((vowel) => [vowel, vowel]));

/** The plural and dual suffixes. Two words do not rhyme on one of these alone. */
const PLURAL_SUFFIXES = ['im', 'ot', 'ayim'];

/** Returns the units of one word, without the stress mark. */
export function getUnits(phonemes: string): string[] {
  return phonemes.replace(STRESS_MARK, '').split(UNIT_SEPARATOR);
}

export function getOpeningUnit(phonemes: string): string {
  return getUnits(phonemes)[0] ?? '';
}

export function getClosingUnit(phonemes: string): string {
  return getUnits(phonemes).pop() ?? '';
}

/** Returns null when `unit` is a bare consonant. */
export function getVowel(unit: string): Vowel | null {
  return VOWELS_BY_SYMBOL.get(unit.charAt(unit.length - 1)) ?? null;
}

export function getConsonant(unit: string): string {
  return getVowel(unit) === null ? unit : unit.slice(0, -1);
}

/**
 * Returns a key that two words share exactly when they rhyme: the sounds from the stressed vowel
 * to the end, with the preceding consonant if those sounds are one vowel or a plural suffix.
 * Returns null when `phonemes` has no stress mark.
 */
export function getRhymeGroup(phonemes: string): string | null {
  const stressIndex = phonemes.indexOf(STRESS_MARK);
  if (stressIndex === -1) return null;

  const units = getUnits(phonemes.slice(stressIndex));
  const onset = getConsonant(units[0] ?? '');
  const ending = units.join('').slice(onset.length);
  const needsOnset = ending.length === 1 || PLURAL_SUFFIXES.includes(ending);
  return needsOnset ? onset + ending : ending;
}
