import type { ChildRecord } from './childRecord';
import { EXERCISE_TYPES, type ExerciseType } from '../schemas/exercise';
import type { Station } from '../schemas/station';
import type { Score } from '../schemas/stationProgress';

export interface ExerciseResult {
  exerciseType: ExerciseType;
  /** The score over every round since the last reset. */
  score: Score;
  /** Epoch milliseconds. */
  lastPlayedTime: number;
}

export interface StationResult {
  station: Station;
  stars: number;
  /** The exercises that have a round, in play order. */
  exercises: ExerciseResult[];
  /** Epoch milliseconds. */
  lastPlayedTime: number;
}

/** Returns the results at those of `stations` that the child has played, most recent first. */
export function getStationResults(record: ChildRecord, stations: Station[]): StationResult[] {
  return stations
    .flatMap((station) => {
      const exercises = getExerciseResults(record, station.id);
      if (exercises.length === 0) return [];
      const stars = record.progressByStation[station.id]?.stars ?? 0;
      const lastPlayedTime = Math.max(...exercises.map((exercise) => exercise.lastPlayedTime));
      return { station, stars, exercises, lastPlayedTime };
    })
    .sort((first, second) => second.lastPlayedTime - first.lastPlayedTime);
}

function getExerciseResults(record: ChildRecord, stationId: string): ExerciseResult[] {
  return EXERCISE_TYPES.flatMap((exerciseType) => {
    const tally = record.summary.stations[stationId]?.[exerciseType];
    if (!tally) return [];
    const [roundCount, firstTryCount, lastPlayedTime] = tally;
    return { exerciseType, score: { roundCount, firstTryCount }, lastPlayedTime };
  });
}
