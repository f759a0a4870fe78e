import { sortBy } from './collections';
import type { RandomSource } from './rounds/round';

/** Returns a deterministic source for the 32-bit integer `seed` (the SplitMix32 algorithm). */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed | 0;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  };
}

/** Returns a uniformly shuffled copy of `values`. */
export function shuffle<T>(values: readonly T[], random: RandomSource): T[] {
  const shuffled = values.slice();
  for (let index = shuffled.length - 1; index > 0; index--) {
    const otherIndex = Math.floor(random() * (index + 1));
    const value = shuffled[index] as T;
    shuffled[index] = shuffled[otherIndex] as T;
    shuffled[otherIndex] = value;
  }
  return shuffled;
}

/**
 * Returns `values` in the order of repeated weighted choice without replacement: a value comes
 * next with a probability proportional to `getWeight(value)`, which must be positive.
 */
export function shuffleWeighted<T>(
  values: readonly T[],
  getWeight: (value: T) => number,
  random: RandomSource,
): T[] {
  return sortBy(values, (value) => -Math.log(1 - random()) / getWeight(value));
}
