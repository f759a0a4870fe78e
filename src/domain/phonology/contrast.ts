import type { Vowel } from './phonemes';

/** A unit or a bare consonant, split into its parts. */
export interface Sound {
  /** The notation of the whole sound, such as `sha` or `m`. */
  symbol: string;
  consonant: string;
  vowel: Vowel | null;
}

/** Maps a consonant to the one from which it is hard to tell apart. */
const CONFUSABLE_CONSONANTS: Record<string, string> = { h: '?', n: 'm', r: 'l' };

/** Returns a key that is equal for ה and א, for m and n, and for l and r. */
export function getConfusionClass(consonant: string): string {
  return CONFUSABLE_CONSONANTS[consonant] ?? consonant;
}

/**
 * Returns true if two sounds are clearly different: their consonants differ, they are not ה and
 * א, and m against n or l against r is not the only difference.
 */
export function areSoundsContrasted(first: Sound, second: Sound): boolean {
  if (first.consonant === second.consonant) return false;
  const confusionClass = getConfusionClass(first.consonant);
  if (confusionClass !== getConfusionClass(second.consonant)) return true;
  return confusionClass !== '?' && first.vowel !== second.vowel;
}
