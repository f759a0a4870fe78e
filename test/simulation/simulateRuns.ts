import { getBuiltInContents } from '@/data/builtInStations';
import { addAttempt, EMPTY_SUMMARY, type LearningSummary } from '@/domain/progress/learningSummary';
import { getLevel } from '@/domain/progress/levels';
import { getReviewWeights } from '@/domain/progress/reviewWeights';
import { createSeededRandom } from '@/domain/random';
import { applyMove, INITIAL_ROUND_STATE } from '@/domain/rounds/applyMove';
import { buildRounds } from '@/domain/rounds/buildRounds';
import { getExercisePlan } from '@/domain/rounds/exercisePlan';
import type { RandomSource, Round, RoundState } from '@/domain/rounds/round';
import { getRoundResult } from '@/domain/rounds/roundResult';
import { EXERCISE_TYPES, type ExerciseType } from '@/domain/schemas/exercise';
import type { Group } from '@/domain/schemas/profile';
import type { StationContent } from '@/domain/schemas/station';
import { buildAttempt } from '@test/builders/attempts';

import type { SimulatedChild } from './simulatedChildren';

export const BUILT_IN_CONTENTS = getBuiltInContents();

export interface Simulation {
  child: SimulatedChild;
  group: Group;
  seed: number;
  runCount: number;
  /** The stations to choose from. */
  contents?: StationContent[];
  /** The exercises to play, where a station has them. */
  exerciseTypes?: readonly ExerciseType[];
}

function playRound(round: Round, child: SimulatedChild, random: RandomSource): RoundState {
  let state = INITIAL_ROUND_STATE;
  while (state.status === 'open')
    state = applyMove(round, state, child(round, state, random), true);
  return state;
}

/** Plays runs at randomly chosen stations, and returns the summary after each run. */
export function simulateRuns(simulation: Simulation): LearningSummary[] {
  const { child, group, seed, runCount } = simulation;
  const { contents = BUILT_IN_CONTENTS, exerciseTypes = EXERCISE_TYPES } = simulation;
  const random = createSeededRandom(seed);
  let summary = EMPTY_SUMMARY;

  return Array.from({ length: runCount }, () => {
    const content = contents[Math.floor(random() * contents.length)];
    if (!content) throw new RangeError('contents is empty');
    const plan = getExercisePlan(content).filter((type) => exerciseTypes.includes(type));
    for (const exerciseType of plan) {
      const level = getLevel({ group, fixedLevels: {} }, summary, exerciseType);
      const reviewWeights = getReviewWeights(summary, exerciseType);
      for (const round of buildRounds(content, exerciseType, { level, random, reviewWeights })) {
        const result = getRoundResult(round, playRound(round, child, random));
        const stationId = content.station.id;
        summary = addAttempt(summary, buildAttempt({ stationId, exerciseType, level, ...result }));
      }
    }
    return summary;
  });
}
