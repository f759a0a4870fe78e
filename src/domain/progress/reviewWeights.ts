import type { LearningSummary } from './learningSummary';
import { getMissRate, getSoundInsights, isSoundExercise } from './soundInsights';
import type { ReviewWeights } from '../rounds/round';
import type { ExerciseType } from '../schemas/exercise';

/** The miss rate at which a consonant is reviewed in every pass that can target it. */
const FULL_REVIEW_MISS_RATE = 0.5;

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
      sounds.map((sound) => [
        sound.consonant,
        Math.min(1, getMissRate(sound) / FULL_REVIEW_MISS_RATE),
      ]),
    ),
  };
}
