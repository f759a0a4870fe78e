import { subWeeks } from 'date-fns/subWeeks';

import { createHits, createMisses, NOW, buildSummary } from './summaryBuilders';
import type { Attempt } from '../../schemas/attempt';
import { getWeeklyTrend } from '../weeklyTrend';

function createWeek(weeksAgo: number, hitCount: number, missCount: number): Attempt[] {
  const at = subWeeks(NOW, weeksAgo).toISOString();
  return [...createHits(hitCount, { at }), ...createMisses(missCount, { at })];
}

describe('getWeeklyTrend', () => {
  test('lists the played weeks, oldest first', () => {
    const summary = buildSummary(createWeek(3, 1, 1), createWeek(0, 4, 1));
    expect(getWeeklyTrend(summary, 'opening', NOW).weeks).toEqual([
      { weeksAgo: 3, weekKey: '2026-12-20', roundCount: 2, firstTryCount: 1 },
      { weeksAgo: 0, weekKey: '2027-01-10', roundCount: 5, firstTryCount: 4 },
    ]);
  });

  test('omits a week that is 12 weeks old', () => {
    expect(getWeeklyTrend(buildSummary(createWeek(12, 5, 0)), 'opening', NOW).weeks).toEqual([]);
  });

  test.each([
    [5, 9, 'rising'],
    [9, 5, 'falling'],
    [8, 9, 'steady'],
  ])('calls %i and then %i hits of 10 %s', (earlierCount, laterCount, expectedDirection) => {
    const summary = buildSummary(
      createWeek(1, earlierCount, 10 - earlierCount),
      createWeek(0, laterCount, 10 - laterCount),
    );
    expect(getWeeklyTrend(summary, 'opening', NOW).direction).toBe(expectedDirection);
  });

  test('has no direction when one half has fewer than 10 rounds', () => {
    const summary = buildSummary(createWeek(1, 0, 9), createWeek(0, 20, 0));
    expect(getWeeklyTrend(summary, 'opening', NOW).direction).toBeNull();
  });
});
