import type { LearningSummary } from './learningSummary';
import { getMissRate, getSoundInsights, isSoundExercise, type SoundInsight } from './soundInsights';
import type { ReviewWeights } from '../rounds/round';
import type { ExerciseType } from '../schemas/exercise';

/** Up to this miss rate a consonant is not reviewed, so occasional slips displace no weak sound. */
const NO_REVIEW_MISS_RATE = 0.15;
/** From this miss rate a consonant has the strongest weight. */
const FULL_REVIEW_MISS_RATE = 0.4;

function getSoundWeight(sound: SoundInsight): number {
  const excessRate = Math.max(0, getMissRate(sound) - NO_REVIEW_MISS_RATE);
  return Math.min(1, excessRate / (FULL_REVIEW_MISS_RATE - NO_REVIEW_MISS_RATE));
}

/**
 * Returns how strongly the next pass of `exerciseType` prefers what the child missed. A consonant
 * missed as an opening sound is also reviewed as a closing sound, and conversely.
 */
export function getReviewWeights(
  summary: LearningSummary,
  exerciseType: ExerciseType,
): ReviewWeights {
  const missedTargetIds = summary.skills[exerciseType]?.missedTargetIds ?? [];
  const sounds = isSoundExercise(exerciseType) ? getSoundInsights(summary) : [];
  return {
    byTargetId: Object.fromEntries(missedTargetIds.map((id) => [id, 1])),
    byConsonant: Object.fromEntries(
      sounds.map((sound) => [sound.consonant, getSoundWeight(sound)]),
    ),
  };
}
