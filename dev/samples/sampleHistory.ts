import { getBuiltInContents } from '@/data/builtInStations';
import type { ChildHistory } from '@/domain/backup/childHistory';
import { applyRecordChange, EMPTY_CHILD_RECORD } from '@/domain/progress/childRecord';
import { getLevel } from '@/domain/progress/levels';
import { getReviewWeights } from '@/domain/progress/reviewWeights';
import { completeExercise, startRun } from '@/domain/progress/stationRun';
import { createSeededRandom, shuffle } from '@/domain/random';
import { applyMove, INITIAL_ROUND_STATE } from '@/domain/rounds/applyMove';
import { buildRounds } from '@/domain/rounds/buildRounds';
import { getExercisePlan } from '@/domain/rounds/exercisePlan';
import { getRoundResult } from '@/domain/rounds/roundResult';
import { isFirstTry, type Attempt } from '@/domain/schemas/attempt';
import { EXERCISE_TYPES } from '@/domain/schemas/exercise';
import type { ChildProfile } from '@/domain/schemas/profile';

import {
  createWeakSoundChild,
  GUESSING_CHILD,
  PERFECT_CHILD,
  UNIFORM_CHILD,
  type SimulatedChild,
} from '../../test/simulation/simulatedChildren';

const HISTORY_DURATION_MS = 56 * 24 * 60 * 60 * 1000;
const ROUND_DURATION_MS = 12_000;
const RUN_DURATION_MS = 35 * ROUND_DURATION_MS;

function getSimulatedChild(childIndex: number): SimulatedChild {
  if (childIndex % 8 === 0) return createWeakSoundChild('m');
  if (childIndex % 8 === 3) return PERFECT_CHILD;
  if (childIndex % 8 === 5) {
    return (round, state, random) =>
      (random() < 0.6 ? GUESSING_CHILD : PERFECT_CHILD)(round, state, random);
  }
  return UNIFORM_CHILD;
}

/** Plays `runCount` runs with the real game rules, spread over the eight weeks before `now`. */
export function simulateHistory(
  profile: ChildProfile,
  childIndex: number,
  runCount: number,
  now: Date,
): ChildHistory {
  const random = createSeededRandom(childIndex + 1);
  const child = getSimulatedChild(childIndex);
  const childId = profile.id;
  const contents = getBuiltInContents();
  const route = [...contents.slice(0, 3), ...shuffle(contents.slice(3), random)];
  const attempts: Attempt[] = [];
  let record = EMPTY_CHILD_RECORD;

  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    const content = route[runIndex % route.length];
    if (!content) break;
    const stationId = content.station.id;
    const plan = getExercisePlan(content);
    const runId = `${childId}-run-${runIndex}`;
    let time =
      now.getTime() - RUN_DURATION_MS - HISTORY_DURATION_MS * (1 - (runIndex + 1) / runCount);
    const getTimestamp = (): string => new Date(time).toISOString();
    let progress = startRun(record.progressByStation[stationId], plan, {
      childId,
      stationId,
      runId,
      updatedAt: getTimestamp(),
    });

    for (const exerciseType of plan) {
      const level = getLevel(profile, record.summary, exerciseType);
      const reviewWeights = getReviewWeights(record.summary, exerciseType);
      const pass = buildRounds(content, exerciseType, { level, random, reviewWeights }).map(
        (round, roundIndex): Attempt => {
          let state = INITIAL_ROUND_STATE;
          while (state.status === 'open')
            state = applyMove(round, state, child(round, state, random), true);
          time += ROUND_DURATION_MS;
          const id = `${runId}-${exerciseType}-${roundIndex}`;
          return {
            id,
            childId,
            stationId,
            runId,
            exerciseType,
            level,
            roundIndex,
            ...getRoundResult(round, state),
            at: getTimestamp(),
          };
        },
      );
      const score = { roundCount: pass.length, firstTryCount: pass.filter(isFirstTry).length };
      progress = completeExercise(progress, plan, { exerciseType, score, at: getTimestamp() });
      record = pass.reduce(
        (result, attempt) => applyRecordChange(result, { attempt, progress }),
        record,
      );
      attempts.push(...pass);
    }
  }
  return {
    progressByStation: record.progressByStation,
    demonstratedTypes: runCount > 0 ? [...EXERCISE_TYPES] : [],
    attempts,
  };
}
