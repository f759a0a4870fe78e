import { subDays } from 'date-fns/subDays';

import { createHits, createMisses, NOW, buildSummary } from './summaryBuilders';
import type { Attempt } from '../../schemas/attempt';
import { getChildOverview, groupByStatus, type ChildOverview } from '../childOverview';

function createOverview(attempts: Attempt[], name = 'נועה'): ChildOverview {
  const profile = {
    id: 'child',
    name,
    avatarId: 0,
    colorId: 0,
    group: 'kg' as const,
    fixedLevels: {},
    lastStationId: null,
    createdAt: NOW.toISOString(),
  };
  return getChildOverview(profile, buildSummary(attempts), NOW);
}

describe('getChildOverview', () => {
  test.each([
    [5, 5, true],
    [6, 4, false],
    [0, 9, false],
  ])('%i hits and %i misses give needsHelp %s', (hitCount, missCount, expected) => {
    const attempts = [...createHits(hitCount), ...createMisses(missCount)];
    expect(createOverview(attempts).needsHelp).toBe(expected);
  });

  test('flags a weak sound although the skill is strong', () => {
    const attempts = [...createMisses(10, { targetSound: 'sa' }), ...createHits(20)];
    expect(createOverview(attempts).needsHelp).toBe(true);
  });

  test('treats a child who has never played as inactive', () => {
    expect(createOverview([])).toMatchObject({ isInactive: true, lastPlayedTime: null });
  });

  test.each([
    [13, false],
    [14, true],
  ])('%i days without play give isInactive %s', (dayCount, expected) => {
    const attempts = createHits(1, { at: subDays(NOW, dayCount).toISOString() });
    expect(createOverview(attempts).isInactive).toBe(expected);
  });
});

test('groupByStatus orders by help, inactivity and name', () => {
  const overviews = [
    createOverview(createHits(10), 'בר'),
    createOverview(createHits(10), 'אור'),
    createOverview([], 'שיר'),
    createOverview(createMisses(10), 'תמר'),
  ];
  const names = groupByStatus(overviews).map((section) =>
    section.overviews.map((overview) => overview.profile.name),
  );
  expect(names).toEqual([['תמר'], ['שיר'], ['אור', 'בר']]);
});
