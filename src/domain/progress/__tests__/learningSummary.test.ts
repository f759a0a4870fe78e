import { subWeeks } from 'date-fns/subWeeks';

import { createHits, createMisses, NOW, buildSummary } from './summaryBuilders';
import { PRACTICE_STATION_ID, type Attempt } from '../../schemas/attempt';
import { EXERCISE_TYPES } from '../../schemas/exercise';
import { addAttempt, getWeekKey, learningSummarySchema } from '../learningSummary';

const CONSONANTS = 'b v g d h z x t y k l m n s p f ts r sh j zh ch ?'.split(' ');

function createUuid(index: number): string {
  return `${String(index).padStart(8, '0')}-0000-4000-8000-000000000000`;
}

/** Plays 14 built-in and 30 custom stations in turn, one run a day, and misses every other round. */
function createHistory(runCount: number): Attempt[] {
  return Array.from({ length: runCount }, (_, runIndex) => {
    const stationIndex = runIndex % 44;
    const isBuiltIn = stationIndex < 14;
    const types = isBuiltIn ? EXERCISE_TYPES : EXERCISE_TYPES.slice(1, -1);
    return types.flatMap((exerciseType) =>
      [0, 1, 2, 3, 4].flatMap((roundIndex) => {
        const index = runIndex * 5 + roundIndex;
        const hasSound = exerciseType === 'opening' || exerciseType === 'closing';
        return (index % 2 === 0 ? createHits : createMisses)(1, {
          stationId: isBuiltIn ? `built_in_station_${stationIndex}` : createUuid(stationIndex),
          exerciseType,
          targetIds: [createUuid(index)],
          targetSound: hasSound ? CONSONANTS[index % CONSONANTS.length] : null,
          at: new Date(2027, 0, runIndex).toISOString(),
        });
      }),
    );
  }).flat();
}

describe('addAttempt', () => {
  test('counts only first tries as correct in a station', () => {
    const summary = buildSummary(createHits(3), createMisses(2));
    expect(summary.stations.jungle?.opening).toEqual([5, 3, NOW.getTime()]);
  });

  test('counts focused practice in the skill and in no station', () => {
    const summary = buildSummary(createHits(2, { stationId: PRACTICE_STATION_ID }));
    expect(summary.skills.opening?.recentOutcomes).toEqual([true, true]);
    expect(summary.stations).toEqual({});
  });

  test('groups units by consonant and records the consonant of the first miss', () => {
    const summary = buildSummary(
      createHits(1, { targetSound: 'sha' }),
      createMisses(1, { targetSound: 'shu', wrongAnswers: ['su', 'tsu'] }),
    );
    expect(summary.skills.opening?.sounds).toEqual({ sh: [null, 's'] });
  });

  test('keeps the last 12 weeks', () => {
    const weeks = Array.from({ length: 15 }, (_, index) =>
      createHits(1, { at: subWeeks(NOW, 14 - index).toISOString() }),
    );
    const weekKeys = buildSummary(...weeks).skills.opening?.weeks.map(([, , weekKey]) => weekKey);
    expect(weekKeys).toHaveLength(12);
    expect(weekKeys?.at(-1)).toBe('2027-01-10');
  });

  test('does not modify its input', () => {
    const summary = buildSummary(createMisses(3, { targetSound: 'ba' }));
    const before = JSON.stringify(summary);
    createHits(1, { targetSound: 'ba' }).reduce(addAttempt, summary);
    expect(JSON.stringify(summary)).toBe(before);
  });

  test('produces a summary that survives storage', () => {
    const summary = buildSummary(createHistory(50));
    expect(learningSummarySchema.parse(JSON.parse(JSON.stringify(summary)))).toEqual(summary);
  });

  test('stays under 20 kB after 1000 runs at 44 stations', () => {
    expect(JSON.stringify(buildSummary(createHistory(1000))).length).toBeLessThan(20_000);
  });
});

describe('getWeekKey', () => {
  test.each([
    [new Date(2027, 0, 9, 23, 59), '2027-01-03'],
    [new Date(2027, 0, 10, 0, 0), '2027-01-10'],
  ])('starts the week of %s on Sunday %s', (date, expectedKey) => {
    expect(getWeekKey(date)).toBe(expectedKey);
  });
});
