import { createHits, createMisses, buildSummary } from './summaryBuilders';
import { EMPTY_SUMMARY } from '../learningSummary';
import { getAdaptiveLevel, getLevel } from '../levels';

const PROFILE = { group: 'kg', fixedLevels: {} } as const;

describe('getAdaptiveLevel', () => {
  test.each([
    ['kg', 1],
    ['g1', 2],
    ['older', 3],
  ] as const)('starts group %s at level %i', (group, expectedLevel) => {
    expect(getAdaptiveLevel({ group }, EMPTY_SUMMARY, 'opening')).toBe(expectedLevel);
  });

  test.each([
    { level: 2, hitCount: 9, missCount: 1, expectedLevel: 3 },
    { level: 2, hitCount: 8, missCount: 2, expectedLevel: 2 },
    { level: 2, hitCount: 5, missCount: 5, expectedLevel: 2 },
    { level: 2, hitCount: 4, missCount: 6, expectedLevel: 1 },
    { level: 2, hitCount: 9, missCount: 0, expectedLevel: 2 },
    { level: 2, hitCount: 0, missCount: 9, expectedLevel: 2 },
    { level: 3, hitCount: 10, missCount: 0, expectedLevel: 3 },
    { level: 1, hitCount: 0, missCount: 10, expectedLevel: 1 },
  ] as const)(
    '$hitCount hits and $missCount misses at level $level give level $expectedLevel',
    ({ level, hitCount, missCount, expectedLevel }) => {
      const summary = buildSummary(
        createHits(hitCount, { level }),
        createMisses(missCount, { level }),
      );
      expect(getAdaptiveLevel(PROFILE, summary, 'opening')).toBe(expectedLevel);
    },
  );

  test('ignores rounds played at the previous level', () => {
    const summary = buildSummary(createHits(10, { level: 1 }), createHits(5, { level: 2 }));
    expect(getAdaptiveLevel(PROFILE, summary, 'opening')).toBe(2);
  });

  test('adapts each exercise separately', () => {
    expect(getAdaptiveLevel(PROFILE, buildSummary(createHits(10)), 'rhyme')).toBe(1);
  });
});

describe('getLevel', () => {
  test('prefers a fixed level', () => {
    const profile = { ...PROFILE, fixedLevels: { opening: 1 } } as const;
    expect(getLevel(profile, buildSummary(createHits(10)), 'opening')).toBe(1);
  });

  test('adapts an exercise whose level is not fixed', () => {
    const profile = { ...PROFILE, fixedLevels: { rhyme: 1 } } as const;
    expect(getLevel(profile, buildSummary(createHits(10)), 'opening')).toBe(2);
  });
});
