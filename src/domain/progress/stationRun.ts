import { sumScores } from './accuracy';
import type { ExerciseType } from '../schemas/exercise';
import type { Score, StationProgress } from '../schemas/stationProgress';

export const EMPTY_SCORE: Score = { roundCount: 0, firstTryCount: 0 };

/** Returns the stars of a complete run. */
export function getStarCount({ roundCount, firstTryCount }: Score): number {
  const percentage = roundCount === 0 ? 0 : (firstTryCount * 100) / roundCount;
  if (percentage >= 90) return 3;
  if (percentage >= 70) return 2;
  return 1;
}

function findUnfinishedType(plan: ExerciseType[], completed: ExerciseType[]): ExerciseType | null {
  return plan.find((exerciseType) => !completed.includes(exerciseType)) ?? null;
}

/**
 * Returns the exercise at which `progress` resumes, or null when the next run is a new one.
 * `plan` is consulted because an adult may have edited the station since the child left.
 */
export function getResumeType(
  progress: StationProgress | undefined,
  plan: ExerciseType[],
): ExerciseType | null {
  return progress?.currentType ? findUnfinishedType(plan, progress.completedTypes) : null;
}

/** Resumes the unfinished run of `previous`, or starts `newRun` and keeps the best stars. */
export function startRun(
  previous: StationProgress | undefined,
  plan: ExerciseType[],
  newRun: Pick<StationProgress, 'childId' | 'stationId' | 'runId' | 'updatedAt'>,
): StationProgress {
  const resumeType = getResumeType(previous, plan);
  if (previous && resumeType) {
    return { ...previous, currentType: resumeType, updatedAt: newRun.updatedAt };
  }
  return {
    ...newRun,
    completedTypes: [],
    currentType: plan[0] ?? null,
    runScore: EMPTY_SCORE,
    stars: previous?.stars ?? 0,
  };
}

/** Adds a complete pass of one exercise, and awards the stars when it is the last in `plan`. */
export function completeExercise(
  progress: StationProgress,
  plan: ExerciseType[],
  pass: { exerciseType: ExerciseType; score: Score; at: string },
): StationProgress {
  const completedTypes = [...progress.completedTypes, pass.exerciseType];
  const currentType = findUnfinishedType(plan, completedTypes);
  const runScore = sumScores([progress.runScore, pass.score]);
  const stars = currentType ? progress.stars : Math.max(progress.stars, getStarCount(runScore));
  return { ...progress, completedTypes, currentType, runScore, stars, updatedAt: pass.at };
}
