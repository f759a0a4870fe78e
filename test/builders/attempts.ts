import type { Attempt } from '@/domain/schemas/attempt';
import { ROUNDS_PER_EXERCISE, type ExerciseType } from '@/domain/schemas/exercise';
import type { StationProgress } from '@/domain/schemas/stationProgress';

const FIRST_ATTEMPT_AT = '2026-09-02T08:00:00.000Z';
const ATTEMPT_INTERVAL_MS = 10_000;

export function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return {
    id: 'attempt-1',
    childId: 'child-1',
    stationId: 'jungle',
    runId: 'run-1',
    exerciseType: 'segment',
    level: 1,
    roundIndex: 0,
    correct: true,
    tries: 1,
    targetIds: ['monkey'],
    targetSound: null,
    wrongAnswers: [],
    at: FIRST_ATTEMPT_AT,
    ...overrides,
  };
}

/** Returns `count` attempts ten seconds apart. `overrides.id` is the prefix of their ids. */
export function buildAttempts(count: number, overrides: Partial<Attempt> = {}): Attempt[] {
  const startTime = Date.parse(overrides.at ?? FIRST_ATTEMPT_AT);
  return Array.from({ length: count }, (_, index) =>
    buildAttempt({
      roundIndex: index % ROUNDS_PER_EXERCISE,
      ...overrides,
      id: `${overrides.id ?? 'attempt'}-${index + 1}`,
      at: new Date(startTime + index * ATTEMPT_INTERVAL_MS).toISOString(),
    }),
  );
}

/** Returns one complete pass of each of `exerciseTypes`, in that order. */
export function buildRunAttempts(
  exerciseTypes: readonly ExerciseType[],
  overrides: Partial<Attempt> = {},
): Attempt[] {
  return exerciseTypes.flatMap((exerciseType) =>
    buildAttempts(ROUNDS_PER_EXERCISE, { id: exerciseType, exerciseType, ...overrides }),
  );
}

export function buildStationProgress(overrides: Partial<StationProgress> = {}): StationProgress {
  return {
    childId: 'child-1',
    stationId: 'jungle',
    runId: 'run-1',
    completedTypes: [],
    currentType: 'wordCount',
    runScore: { roundCount: 0, firstTryCount: 0 },
    stars: 0,
    updatedAt: FIRST_ATTEMPT_AT,
    ...overrides,
  };
}
