import type { RandomSource } from './rounds/round';

export const GATE_ANSWER_LENGTH = 2;

export interface GateSum {
  firstTerm: number;
  secondTerm: number;
}

function pickInteger(random: RandomSource, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

/** Returns two two-digit terms whose ones carry, and whose sum also has two digits. */
export function createGateSum(random: RandomSource): GateSum {
  const firstOnes = pickInteger(random, 2, 9);
  const secondOnes = pickInteger(random, 11 - firstOnes, 9);
  const firstTens = pickInteger(random, 1, 7);
  const secondTens = pickInteger(random, 1, 8 - firstTens);
  return { firstTerm: firstTens * 10 + firstOnes, secondTerm: secondTens * 10 + secondOnes };
}
