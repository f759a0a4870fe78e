import { groupBy, sortBy } from '@/domain/collections';
import { getConsonant } from '@/domain/phonology/phonemes';
import { getWeakSounds } from '@/domain/progress/soundInsights';
import { GROUPS } from '@/domain/schemas/profile';

import { measureRate } from './measureRate';
import { createWeakSoundChild, UNIFORM_CHILD, type SimulatedChild } from './simulatedChildren';
import { BUILT_IN_CONTENTS, simulateRuns } from './simulateRuns';

const SEED_COUNT = 240;

/** Returns the ten consonants that open or close the most built-in words. */
function getCommonestConsonants(): string[] {
  const units = BUILT_IN_CONTENTS.flatMap(({ items }) =>
    items.flatMap((item) => [getConsonant(item.openingUnit), item.closingUnit]),
  );
  const groups = sortBy([...groupBy(units, (unit) => unit)], ([, group]) => -group.length);
  return groups.slice(0, 10).map(([consonant]) => consonant);
}

/** Returns every consonant that is reported after any of 15 runs. */
function getReportedConsonants(child: SimulatedChild, seed: number): string[] {
  const group = GROUPS[seed % GROUPS.length] ?? 'kg';
  // No other exercise has a target sound or affects these two.
  const exerciseTypes = ['opening', 'closing'] as const;
  return simulateRuns({ child, group, seed, runCount: 15, exerciseTypes })
    .flatMap(getWeakSounds)
    .map((sound) => sound.consonant);
}

test('a common sound missed in 60% of its rounds is reported within 15 runs', () => {
  const consonants = getCommonestConsonants();
  const rate = measureRate(SEED_COUNT, (seed) => {
    const consonant = consonants[seed % consonants.length] ?? '';
    return getReportedConsonants(createWeakSoundChild(consonant), seed).includes(consonant);
  });
  expect(rate).toBeGreaterThanOrEqual(0.9);
});

test('a child who errs uniformly in 10% of rounds rarely has a sound reported', () => {
  const rate = measureRate(
    SEED_COUNT,
    (seed) => getReportedConsonants(UNIFORM_CHILD, seed).length > 0,
  );
  expect(rate).toBeLessThanOrEqual(0.05);
});
