import * as fc from 'fast-check';

import { createSeededRandom } from '@/domain/random';
import { buildRounds } from '@/domain/rounds/buildRounds';
import { getExercisePlan } from '@/domain/rounds/exercisePlan';
import type { Round, RoundOptions } from '@/domain/rounds/round';
import { EXERCISE_TYPES, LEVELS, type ExerciseType } from '@/domain/schemas/exercise';
import { toFileUri } from '@/domain/schemas/mediaUri';
import type { Item, StationContent } from '@/domain/schemas/station';
import { buildItems } from '@test/builders/items';
import { buildStationContent } from '@test/builders/stations';

import { isListedPair, listAnswers, listCombinations } from './roundInspection';
import { listStructureViolations } from './roundViolations';

const MATCH_FIELDS = {
  rhyme: 'rhymeGroup',
  opening: 'openingUnit',
  closing: 'closingUnit',
} as const;

// Few and confusable sounds, so that matches, near matches and shortfalls are all frequent.
const itemFields = {
  unitCount: fc.integer({ min: 1, max: 6 }),
  openingUnit: fc.constantFrom('ba', 'bu', 'ma', 'na', 'ha', '?a', 'ko', 's'),
  closingUnit: fc.constantFrom('m', 'n', 'r', 'ra', 'l', 't', 'ta'),
  rhymeGroup: fc.constantFrom(null, 'א', 'ב', 'ג', 'ד'),
};
const unsegmented = { segmentedAudioUri: fc.constant(null) };
const sharedMedia = {
  word: fc.constantFrom('קוף', 'כובע', 'בית', 'פרה', 'סל', 'ים'),
  imageUri: fc.constantFrom(...['a', 'b', 'c', 'd', 'e'].map((name) => toFileUri(`${name}.jpg`))),
};

function createStationArbitrary(optionalFields: object): fc.Arbitrary<StationContent> {
  const requiredKeys = ['unitCount', 'openingUnit', 'closingUnit', 'rhymeGroup'] as const;
  const item = fc.record({ ...itemFields, ...optionalFields }, { requiredKeys: [...requiredKeys] });
  return fc
    .array(item, { minLength: 4, maxLength: 14 })
    .map((overrides) => buildStationContent(buildItems(overrides)));
}

const distinctStation = createStationArbitrary(unsegmented);
const anyStation = fc.oneof(
  distinctStation,
  createStationArbitrary({ ...unsegmented, ...sharedMedia }),
);

const roundOptions: fc.Arbitrary<RoundOptions> = fc.record({
  level: fc.constantFrom(...LEVELS),
  random: fc.integer().map(createSeededRandom),
  reviewWeights: fc.constantFrom(undefined, {
    byTargetId: { 'item-1': 1 },
    byConsonant: { b: 1, k: 1, t: 0.5 },
  }),
});

type RoundsGetter = (exerciseType: ExerciseType) => Round[];

function assertForStations(
  stations: fc.Arbitrary<StationContent>,
  check: (getRounds: RoundsGetter, content: StationContent) => void,
): void {
  const property = fc.property(stations, roundOptions, (content, options) =>
    check((exerciseType) => buildRounds(content, exerciseType, options), content),
  );
  fc.assert(property, { seed: 1, numRuns: 250 });
}

function listMatches(items: Item[], exerciseType: keyof typeof MATCH_FIELDS): [Item, Item][] {
  const field = MATCH_FIELDS[exerciseType];
  return listCombinations(items).filter(
    ([first, second]) => first[field] !== null && first[field] === second[field],
  );
}

function countSharedValues(items: Item[], exerciseType: keyof typeof MATCH_FIELDS): number {
  const matches = listMatches(items, exerciseType);
  return new Set(matches.map(([item]) => item[MATCH_FIELDS[exerciseType]])).size;
}

describe('a random custom station', () => {
  test('plays exactly the planned exercises, at any level and with any seed', () => {
    assertForStations(anyStation, (getRounds, content) => {
      const playedTypes = EXERCISE_TYPES.filter((type) => getRounds(type).length > 0);
      expect(playedTypes).toEqual(getExercisePlan(content));
    });
  });

  test('gives an exercise two to five rounds, or none', () => {
    assertForStations(anyStation, (getRounds) => {
      const roundCounts = EXERCISE_TYPES.map((type) => getRounds(type).length);
      expect(roundCounts.filter((count) => count === 1 || count > 5)).toEqual([]);
    });
  });

  test('gives well-formed exercises that never show a word or a picture twice', () => {
    assertForStations(anyStation, (getRounds) => {
      expect(EXERCISE_TYPES.map(getRounds).flatMap(listStructureViolations)).toEqual([]);
    });
  });

  test('keeps every exercise that its data gives under the equality rules', () => {
    assertForStations(distinctStation, (_, content) => {
      const { items } = content;
      const hasData: Partial<Record<ExerciseType, boolean>> = {
        rhyme: countSharedValues(items, 'rhyme') >= 2,
        opening: listMatches(items, 'opening').length >= 2,
        segment: true,
        blend: items.filter((item) => item.segmentedAudioUri).length >= 2,
        closing: listMatches(items, 'closing').length >= 2,
      };
      expect(getExercisePlan(content)).toEqual(EXERCISE_TYPES.filter((type) => hasData[type]));
    });
  });

  test.each(['rhyme', 'opening', 'closing'] as const)(
    'accepts exactly the equal %s pairs',
    (type) => {
      assertForStations(anyStation, (getRounds) => {
        for (const round of getRounds(type).filter((candidate) => candidate.mode === 'pairs')) {
          const { items } = round.payload;
          const accepted = listCombinations(items).filter((pair) => isListedPair(round, ...pair));
          expect(accepted).toEqual(listMatches(items, type));
        }
      });
    },
  );

  test.each(['opening', 'closing'] as const)('has one basket for the %s unit of a word', (type) => {
    assertForStations(anyStation, (getRounds) => {
      for (const round of getRounds(type).filter((candidate) => candidate.mode === 'basket')) {
        const { item, sound, baskets } = round.payload;
        const matching = baskets.filter((basket) => basket.sound === item[MATCH_FIELDS[type]]);
        expect(matching.map((basket) => basket.sound)).toEqual([sound]);
      }
    });
  });

  test.each(['opening', 'closing'] as const)('needs two shared %s units for baskets', (type) => {
    assertForStations(anyStation, (getRounds, { items }) => {
      const hasBaskets = getRounds(type).some((round) => round.mode === 'basket');
      expect(hasBaskets && countSharedValues(items, type) < 2).toBe(false);
    });
  });

  test('blends only words that have a segmented recording', () => {
    assertForStations(anyStation, (getRounds) => {
      const answers = getRounds('blend').flatMap(listAnswers);
      expect(answers.filter((item) => item.segmentedAudioUri === null)).toEqual([]);
    });
  });

  test('gives one segment round per item, up to five', () => {
    assertForStations(distinctStation, (getRounds, { items }) => {
      expect(getRounds('segment')).toHaveLength(Math.min(items.length, 5));
    });
  });
});
