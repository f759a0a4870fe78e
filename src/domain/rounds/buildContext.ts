import type { RoundOptions } from './round';

/**
 * Which words and contrasts a builder leaves out. `builtIn` applies every exclusion, `custom` also
 * admits words that close on a vowel, and `none` applies the equality rules alone.
 */
export type Exclusions = 'builtIn' | 'custom' | 'none';

export interface BuildContext extends RoundOptions {
  exclusions: Exclusions;
  /** The builder returns this many rounds, or all the possible ones if there are fewer. */
  roundLimit: number;
}

/** How many times as likely a target with a review weight of 1 is drawn before a neutral one. */
const MAX_REVIEW_FACTOR = 16;

/** Returns the weight with which the sentence or item `targetId` is drawn. */
export function getDrawWeight(targetId: string, { reviewWeights }: RoundOptions): number {
  return 1 + (MAX_REVIEW_FACTOR - 1) * (reviewWeights?.byTargetId[targetId] ?? 0);
}

/** Draws the consonants that this exercise reviews, each with its weight as the probability. */
export function drawReviewConsonants({ reviewWeights, random }: RoundOptions): Set<string> {
  const weights = Object.entries(reviewWeights?.byConsonant ?? {});
  return new Set(weights.filter(([, weight]) => random() < weight).map(([consonant]) => consonant));
}
