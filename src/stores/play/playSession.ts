import { EMPTY_CHILD_RECORD, type ChildRecord } from '@/domain/progress/childRecord';
import { getLevel } from '@/domain/progress/levels';
import { getReviewWeights } from '@/domain/progress/reviewWeights';
import {
  completeExercise,
  EMPTY_SCORE,
  getStarCount,
  startRun,
} from '@/domain/progress/stationRun';
import { buildExampleRound } from '@/domain/rounds/exampleRound';
import type { Round, RoundState } from '@/domain/rounds/round';
import { getRoundResult } from '@/domain/rounds/roundResult';
import { isFirstTry, PRACTICE_STATION_ID, type Attempt } from '@/domain/schemas/attempt';
import type { ExerciseType, Level } from '@/domain/schemas/exercise';
import type { ChildProfile } from '@/domain/schemas/profile';
import type { Score, StationProgress } from '@/domain/schemas/stationProgress';
import type { Services } from '@/services/services';

import type { SessionSource } from './sessionSource';
import type { RecordsStore } from '../recordsStore';

export interface Exercise {
  exerciseType: ExerciseType;
  level: Level;
  rounds: Round[];
  /** The unscored round to work first; null when the child has met the exercise before. */
  example: Round | null;
}

/** Builds one child's exercises and records the results. It has no timing, speech or display. */
export interface PlaySession {
  childId: string;
  source: SessionSource;
  /** Returns null when the run is complete. */
  buildNextExercise(): Exercise | null;
  recordExampleSeen(exercise: Exercise): void;
  /** `state` is null for a round skipped for bad audio, which writes no attempt. */
  recordRound(exercise: Exercise, roundIndex: number, state: RoundState | null): void;
  getProgress(): StationProgress;
  /** Returns the stars of this run, or null in focused practice. */
  getStarCount(): number | null;
}

export function createPlaySession(
  { createId, getNow, random }: Services,
  records: RecordsStore,
  profile: ChildProfile,
  source: SessionSource,
): PlaySession {
  const childId = profile.id;
  const { stationId, plan } = source;
  const isPractice = stationId === PRACTICE_STATION_ID;
  const { recordChange } = records.getState();
  const getRecord = (): ChildRecord =>
    records.getState().recordByChild[childId] ?? EMPTY_CHILD_RECORD;

  let score: Score = EMPTY_SCORE;
  let progress = startRun(getRecord().progressByStation[stationId], plan, {
    childId,
    stationId,
    runId: createId(),
    updatedAt: getNow().toISOString(),
  });
  if (!isPractice) recordChange(childId, { progress });

  function createAttempt(exercise: Exercise, roundIndex: number, state: RoundState): Attempt {
    const { exerciseType, level, rounds } = exercise;
    const round = rounds[roundIndex];
    if (!round) throw new RangeError(`roundIndex ${roundIndex} exceeds ${rounds.length} rounds`);
    return {
      id: createId(),
      childId,
      stationId,
      runId: progress.runId,
      exerciseType,
      level,
      roundIndex,
      ...getRoundResult(round, state),
      at: getNow().toISOString(),
    };
  }

  return {
    childId,
    source,

    buildNextExercise() {
      const exerciseType = progress.currentType;
      if (!exerciseType) return null;
      const { summary, demonstratedTypes } = getRecord();
      const level = getLevel(profile, summary, exerciseType);
      const reviewWeights = getReviewWeights(summary, exerciseType);
      const rounds = source.buildRounds(exerciseType, { level, random, reviewWeights });
      const example = demonstratedTypes.includes(exerciseType)
        ? null
        : buildExampleRound(source.getExampleContents(), rounds, { level, random });
      score = EMPTY_SCORE;
      return { exerciseType, level, rounds, example };
    },

    recordExampleSeen: ({ exerciseType }) =>
      recordChange(childId, { demonstratedType: exerciseType }),

    recordRound(exercise, roundIndex, state) {
      const attempt = state ? createAttempt(exercise, roundIndex, state) : undefined;
      if (attempt) {
        score = {
          roundCount: score.roundCount + 1,
          firstTryCount: score.firstTryCount + Number(isFirstTry(attempt)),
        };
      }
      const isLastRound = roundIndex === exercise.rounds.length - 1;
      if (isLastRound) {
        const pass = { exerciseType: exercise.exerciseType, score, at: getNow().toISOString() };
        progress = completeExercise(progress, plan, pass);
      }
      recordChange(childId, {
        attempt,
        progress: isLastRound && !isPractice ? progress : undefined,
      });
    },

    getProgress: () => progress,

    getStarCount: () => (isPractice ? null : getStarCount(progress.runScore)),
  };
}
