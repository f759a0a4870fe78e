import { EXERCISE_TYPES } from '@/domain/schemas/exercise';
import { buildRunAttempts } from '@test/builders/attempts';
import { requireBuiltInContent } from '@test/builders/stations';

import { replayRuns } from '../replayRuns';

const JUNGLE = requireBuiltInContent('jungle');
const PERFECT_RUN = buildRunAttempts(EXERCISE_TYPES);
const MISSED_RUN = buildRunAttempts(EXERCISE_TYPES, { runId: 'run-2', tries: 2 });

test('a complete run earns the stars of its first tries', () => {
  expect(replayRuns(MISSED_RUN, JUNGLE)).toMatchObject({ currentType: null, stars: 1 });
});

test('the best run keeps its stars', () => {
  expect(replayRuns([...PERFECT_RUN, ...MISSED_RUN], JUNGLE)).toMatchObject({
    runId: 'run-2',
    stars: 3,
  });
});

test('a run that stops inside an exercise earns no stars and resumes there', () => {
  expect(replayRuns(PERFECT_RUN.slice(0, 8), JUNGLE)).toMatchObject({
    completedTypes: ['wordCount'],
    currentType: 'rhyme',
    stars: 0,
  });
});

test('a run that stops inside its last exercise earns no stars', () => {
  expect(replayRuns(PERFECT_RUN.slice(0, -3), JUNGLE)?.stars).toBe(0);
});

test('an abandoned pass does not count', () => {
  const abandonedPass = buildRunAttempts(['wordCount'], { tries: 2 }).slice(0, 4);
  expect(replayRuns([...abandonedPass, ...PERFECT_RUN], JUNGLE)?.runScore).toEqual({
    roundCount: 35,
    firstTryCount: 35,
  });
});

test('attempts that complete no exercise give no progress', () => {
  expect(replayRuns(PERFECT_RUN.slice(0, 4), JUNGLE)).toBeNull();
});
