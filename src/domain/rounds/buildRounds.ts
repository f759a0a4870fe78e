import type { Exclusions } from './buildContext';
import { buildExerciseRounds, createStationSource } from './exerciseRounds';
import type { Round, RoundOptions } from './round';
import { MIN_ROUND_COUNT, ROUNDS_PER_EXERCISE, type ExerciseType } from '../schemas/exercise';
import type { StationContent } from '../schemas/station';

/**
 * Returns the rounds of one exercise of a station, or none if fewer than two are possible.
 * A custom station drops the exclusions only when they would cost it the exercise.
 */
export function buildRounds(
  content: StationContent,
  exerciseType: ExerciseType,
  options: RoundOptions,
  roundLimit = ROUNDS_PER_EXERCISE,
): Round[] {
  const source = createStationSource(content);
  const fallbackOrder: Exclusions[] = content.station.builtIn ? ['builtIn'] : ['custom', 'none'];
  for (const exclusions of fallbackOrder) {
    const rounds = buildExerciseRounds(source, exerciseType, {
      ...options,
      exclusions,
      roundLimit,
    });
    if (rounds.length >= MIN_ROUND_COUNT) return rounds;
  }
  return [];
}
