import { buildItems, buildPlayableItems } from '@test/builders/items';
import { buildStationContent } from '@test/builders/stations';

import { getExerciseAvailability, getExercisePlan, isStationPlayable } from '../exercisePlan';

test.each([
  [3, false],
  [4, true],
])('a station with %i items has isStationPlayable=%s', (itemCount, expected) => {
  const content = buildStationContent(buildPlayableItems().slice(0, itemCount));
  expect(isStationPlayable(content)).toBe(expected);
});

test('the plan lists the exercises that have data, in the fixed order', () => {
  expect(getExercisePlan(buildStationContent())).toEqual([
    'rhyme',
    'opening',
    'segment',
    'blend',
    'closing',
  ]);
});

test('rhyme needs two groups, however large the first is', () => {
  const items = buildItems([{ rhymeGroup: 'א' }, { rhymeGroup: 'א' }, { rhymeGroup: 'א' }, {}, {}]);
  expect(getExercisePlan(buildStationContent(items))).not.toContain('rhyme');
});

test('an empty station names the data that each exercise lacks', () => {
  expect(getExerciseAvailability(buildStationContent([]))).toEqual([
    { exerciseType: 'wordCount', shortfall: 'sentences' },
    { exerciseType: 'rhyme', shortfall: 'rhymePairs' },
    { exerciseType: 'opening', shortfall: 'openingPairs' },
    { exerciseType: 'segment', shortfall: 'segmentItems' },
    { exerciseType: 'blend', shortfall: 'segmentedAudio' },
    { exerciseType: 'closing', shortfall: 'closingPairs' },
    { exerciseType: 'deletion', shortfall: 'deletionTasks' },
  ]);
});

test('an exercise that plays has no shortfall', () => {
  expect(getExerciseAvailability(buildStationContent())).toContainEqual({
    exerciseType: 'blend',
    shortfall: null,
  });
});
