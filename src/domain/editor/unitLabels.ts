import { formatSoundWithLetter, getClosingLetter, getOpeningLetter } from '../phonology/letters';

/** Spells `unit` with the first letter of `word`, where that letter has its sound. */
export function formatOpeningUnit(word: string, unit: string): string {
  return formatSoundWithLetter(unit, getOpeningLetter(word, unit));
}

/** Spells `unit` with the last consonant letter of `word`, where that letter has its sound. */
export function formatClosingUnit(word: string, unit: string): string {
  return formatSoundWithLetter(unit, getClosingLetter(word, unit));
}
