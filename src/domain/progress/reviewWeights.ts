import type { LearningSummary } from './learningSummary';
import type { ReviewWeights } from '../rounds/round';
import type { ExerciseType } from '../schemas/exercise';

/** Returns how strongly the next pass of `exerciseType` prefers what the child missed. */
export function getReviewWeights(
  summary: LearningSummary,
  exerciseType: ExerciseType,
): ReviewWeights {
  const history = summary.skills[exerciseType];
  return {
    byTargetId: Object.fromEntries((history?.missedTargetIds ?? []).map((id) => [id, 1])),
    byConsonant: Object.fromEntries(
      Object.entries(history?.sounds ?? {}).map(([consonant, outcomes]) => [
        consonant,
        outcomes.filter((outcome) => outcome !== null).length / outcomes.length,
      ]),
    ),
  };
}
