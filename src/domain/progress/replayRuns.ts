import { completeExercise, startRun } from './stationRun';
import { groupBy } from '../collections';
import { createSeededRandom } from '../random';
import { buildRounds } from '../rounds/buildRounds';
import { getExercisePlan } from '../rounds/exercisePlan';
import { isFirstTry, type Attempt } from '../schemas/attempt';
import type { ExerciseType } from '../schemas/exercise';
import type { StationContent } from '../schemas/station';
import type { StationProgress } from '../schemas/stationProgress';

/** The number of rounds in each exercise of a station, in play order. */
type RoundCounts = Map<ExerciseType, number>;

function countRounds(content: StationContent): RoundCounts {
  const options = { level: 1, random: createSeededRandom(0) } as const;
  return new Map(
    getExercisePlan(content).map((type) => [type, buildRounds(content, type, options).length]),
  );
}

/** A pass starts wherever `roundIndex` does not increase. */
function getLastPass(runAttempts: Attempt[], exerciseType: ExerciseType): Attempt[] {
  const attempts = runAttempts.filter((attempt) => attempt.exerciseType === exerciseType);
  const startIndex = attempts.findLastIndex(
    ({ roundIndex }, index) => roundIndex <= (attempts[index - 1]?.roundIndex ?? Infinity),
  );
  return attempts.slice(startIndex);
}

/** Returns null when the run has no complete exercise. */
function replayRun(runAttempts: Attempt[], roundCounts: RoundCounts): StationProgress | null {
  const lastAttempt = runAttempts.at(-1);
  if (!lastAttempt) return null;
  const { childId, stationId, runId, at } = lastAttempt;
  const plan = [...roundCounts.keys()];

  let progress = startRun(undefined, plan, { childId, stationId, runId, updatedAt: at });
  for (const [exerciseType, roundCount] of roundCounts) {
    const pass = getLastPass(runAttempts, exerciseType);
    if (pass.length < roundCount) continue;
    const score = { roundCount: pass.length, firstTryCount: pass.filter(isFirstTry).length };
    progress = completeExercise(progress, plan, { exerciseType, score, at });
  }
  return progress.completedTypes.length > 0 ? progress : null;
}

/**
 * Derives a child's progress at the station of `content` from the `attempts` there, oldest first.
 * A run earns stars only when it has every round of every exercise that `content` gives now.
 */
export function replayRuns(attempts: Attempt[], content: StationContent): StationProgress | null {
  const roundCounts = countRounds(content);
  const runs = [...groupBy(attempts, ({ runId }) => runId).values()].flatMap(
    (runAttempts) => replayRun(runAttempts, roundCounts) ?? [],
  );
  const lastRun = runs.at(-1);
  return lastRun ? { ...lastRun, stars: Math.max(...runs.map(({ stars }) => stars)) } : null;
}
