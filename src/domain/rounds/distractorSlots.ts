import type { Slot } from './fillSlots';
import type { Similarity } from './levelPreferences';
import type { Word } from './word';
import type { Vowel } from '../phonology/phonemes';

/** Returns the vowel of `word` that an exercise draws attention to. */
export type VowelGetter = (word: Word) => Vowel | null;

/** Returns a slot that prefers a distractor with the given `similarity` to `targets`. */
export function createDistractorSlot(
  similarity: Similarity,
  targets: Word[],
  getVowel: VowelGetter,
): Slot<Word> {
  const sharesVowel = (word: Word, others: Word[]): boolean =>
    getVowel(word) !== null && others.some((other) => getVowel(other) === getVowel(word));
  const isRelated = (word: Word, others: Word[]): boolean =>
    sharesVowel(word, others) ||
    others.some((other) => other.units.some((unit) => word.units.includes(unit)));

  // Without a known vowel to share, a shared unit is as close as a distractor can be.
  const isVowelKnown = targets.some((target) => getVowel(target) !== null);
  switch (similarity === 'close' && !isVowelKnown ? 'related' : similarity) {
    case 'unrelated':
      return (word, chosen) => (isRelated(word, targets) ? 2 : Number(isRelated(word, chosen)));
    case 'related':
      return (word) => Number(!isRelated(word, targets));
    case 'close':
      return (word) => (sharesVowel(word, targets) ? 0 : 1 + Number(!isRelated(word, targets)));
  }
}
