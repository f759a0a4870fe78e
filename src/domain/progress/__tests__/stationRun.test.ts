import type { ExerciseType } from '@/domain/schemas/exercise';
import { buildStationProgress } from '@test/builders/attempts';

import { completeExercise, getStarCount, startRun } from '../stationRun';

const PLAN: ExerciseType[] = ['rhyme', 'segment'];
const AT = '2027-01-10T09:00:00.000Z';
const NEW_RUN = { childId: 'child-1', stationId: 'jungle', runId: 'run-2', updatedAt: AT };

test.each([
  [27, 3],
  [26, 2],
  [21, 2],
  [20, 1],
  [0, 1],
])('%i first tries in 30 rounds give %i stars', (firstTryCount, expectedStarCount) => {
  expect(getStarCount({ roundCount: 30, firstTryCount })).toBe(expectedStarCount);
});

test('a run whose rounds were all skipped gives one star', () => {
  expect(getStarCount({ roundCount: 0, firstTryCount: 0 })).toBe(1);
});

test('an unfinished run resumes under its own id', () => {
  const previous = buildStationProgress({ completedTypes: ['rhyme'], currentType: 'segment' });

  expect(startRun(previous, PLAN, NEW_RUN)).toMatchObject({
    runId: 'run-1',
    currentType: 'segment',
  });
});

test('a run resumes at the next exercise when an edit removed the current one', () => {
  const previous = buildStationProgress({ completedTypes: ['rhyme'], currentType: 'opening' });

  expect(startRun(previous, PLAN, NEW_RUN).currentType).toBe('segment');
});

test('a completed station starts a new run and keeps its stars', () => {
  const previous = buildStationProgress({ completedTypes: PLAN, currentType: null, stars: 2 });

  expect(startRun(previous, PLAN, NEW_RUN)).toMatchObject({
    runId: 'run-2',
    completedTypes: [],
    currentType: 'rhyme',
    stars: 2,
  });
});

test('no stars are awarded before the last exercise', () => {
  const pass = {
    exerciseType: 'rhyme',
    score: { roundCount: 5, firstTryCount: 5 },
    at: AT,
  } as const;

  expect(completeExercise(buildStationProgress(), PLAN, pass).stars).toBe(0);
});

test('a worse replay keeps the best stars', () => {
  const progress = buildStationProgress({ completedTypes: ['rhyme'], stars: 3 });
  const pass = {
    exerciseType: 'segment',
    score: { roundCount: 5, firstTryCount: 0 },
    at: AT,
  } as const;

  expect(completeExercise(progress, PLAN, pass)).toMatchObject({ currentType: null, stars: 3 });
});
