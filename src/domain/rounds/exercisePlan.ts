import { createSeededRandom } from '../random';
import { buildRounds } from './buildRounds';
import { memoize } from '../collections';
import { EXERCISE_TYPES, MIN_ROUND_COUNT, type ExerciseType } from '../schemas/exercise';
import { MIN_PLAYABLE_ITEM_COUNT, type StationContent } from '../schemas/station';

const SHORTFALLS = {
  wordCount: 'sentences',
  rhyme: 'rhymePairs',
  opening: 'openingPairs',
  segment: 'segmentItems',
  blend: 'segmentedAudio',
  closing: 'closingPairs',
  deletion: 'deletionTasks',
} as const;

export type Shortfall = (typeof SHORTFALLS)[ExerciseType];

export interface ExerciseAvailability {
  exerciseType: ExerciseType;
  /** The data that the exercise lacks, or null when it plays. */
  shortfall: Shortfall | null;
}

export function isStationPlayable(content: StationContent): boolean {
  return content.items.length >= MIN_PLAYABLE_ITEM_COUNT;
}

/** Returns the exercises for which `buildRounds` returns rounds, in the fixed order. */
export const getExercisePlan = memoize((content: StationContent): ExerciseType[] => {
  // Every level and every seed give the same result.
  const options = { level: 1, random: createSeededRandom(0) } as const;
  return EXERCISE_TYPES.filter(
    (exerciseType) => buildRounds(content, exerciseType, options, MIN_ROUND_COUNT).length > 0,
  );
});

export function getExerciseAvailability(content: StationContent): ExerciseAvailability[] {
  const plan = getExercisePlan(content);
  return EXERCISE_TYPES.map((exerciseType) => ({
    exerciseType,
    shortfall: plan.includes(exerciseType) ? null : SHORTFALLS[exerciseType],
  }));
}
