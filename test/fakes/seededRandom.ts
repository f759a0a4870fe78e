import type { RandomSource } from '@/domain/rounds/round';

const UINT32_RANGE = 2 ** 32;
const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/** Returns a SplitMix32 generator: the same `seed` always gives the same sequence. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed >>> 0;
  return () => {
    state = (state + GOLDEN_RATIO_INCREMENT) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / UINT32_RANGE;
  };
}
