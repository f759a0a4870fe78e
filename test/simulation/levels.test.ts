import type { LearningSummary } from '@/domain/progress/learningSummary';
import { getAdaptiveLevel } from '@/domain/progress/levels';
import { EXERCISE_TYPES, type ExerciseType, type Level } from '@/domain/schemas/exercise';

import { measureRate } from './measureRate';
import { GUESSING_CHILD, PERFECT_CHILD } from './simulatedChildren';
import { BUILT_IN_CONTENTS, simulateRuns } from './simulateRuns';

const group = 'kg';

function hasLevel(
  summary: LearningSummary,
  exerciseTypes: readonly ExerciseType[],
  expectedLevel: Level,
): boolean {
  return exerciseTypes.every(
    (type) => getAdaptiveLevel({ group }, summary, type) === expectedLevel,
  );
}

test('a child who guesses stays at level 1 in every exercise over 20 runs', () => {
  const rate = measureRate(80, (seed) =>
    simulateRuns({ child: GUESSING_CHILD, group, seed, runCount: 20 }).every((summary) =>
      hasLevel(summary, EXERCISE_TYPES, 1),
    ),
  );
  expect(rate).toBeGreaterThanOrEqual(0.95);
});

test('a perfect child reaches level 3 within 6 runs in every exercise but deletion', () => {
  const exerciseTypes = EXERCISE_TYPES.filter((type) => type !== 'deletion');
  const rate = measureRate(20, (seed) =>
    simulateRuns({ child: PERFECT_CHILD, group, seed, runCount: 6 }).some((summary) =>
      hasLevel(summary, exerciseTypes, 3),
    ),
  );
  expect(rate).toBe(1);
});

test('a perfect child reaches level 3 in deletion within 6 runs that include it', () => {
  const contents = BUILT_IN_CONTENTS.filter(({ station }) => station.hasDeletion);
  const exerciseTypes = ['deletion'] as const;
  const rate = measureRate(20, (seed) =>
    simulateRuns({ child: PERFECT_CHILD, group, seed, runCount: 6, contents, exerciseTypes }).some(
      (summary) => hasLevel(summary, exerciseTypes, 3),
    ),
  );
  expect(rate).toBe(1);
});
