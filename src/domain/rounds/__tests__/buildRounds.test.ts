import { buildItems, buildPlayableItems, buildTranscribedItem } from '@test/builders/items';
import { buildStationContent, requireBuiltInContent } from '@test/builders/stations';
import { getFraction, listAnswers, listOptions, listSeeds } from '@test/property/roundInspection';

import { createSeededRandom } from '../../random';
import type { ExerciseType } from '../../schemas/exercise';
import type { Item, StationContent } from '../../schemas/station';
import { buildRounds } from '../buildRounds';
import type { Round, RoundOptions } from '../round';
import { getTargetIds } from '../roundTargets';

function buildReplays(
  content: StationContent,
  type: ExerciseType,
  options: Partial<RoundOptions> = {},
): Round[][] {
  return listSeeds(40).map((seed) =>
    buildRounds(content, type, { level: 3, random: createSeededRandom(seed), ...options }),
  );
}

function buildCustomRounds(items: Item[], type: ExerciseType): Round[] {
  return buildRounds(buildStationContent(items), type, { level: 1, random: createSeededRandom(1) });
}

function isShownTogether(items: Item[], type: ExerciseType, itemIds: string[]): boolean {
  return buildReplays(buildStationContent(items), type)
    .flat()
    .some((round) => itemIds.every((id) => listOptions(round).some((item) => item.id === id)));
}

function buildOpeningItems(units: string[]): Item[] {
  return buildItems(units.map((openingUnit) => ({ openingUnit })));
}

function buildClosingItems(units: string[]): Item[] {
  return buildItems(units.map((closingUnit) => ({ closingUnit })));
}

function listLabels(rounds: Round[]): string[] {
  const baskets = rounds.flatMap((round) => (round.mode === 'basket' ? round.payload.baskets : []));
  return [...new Set(baskets.map(({ label }) => label))].sort();
}

describe('a small custom station', () => {
  test.each<[ExerciseType, number]>([
    ['wordCount', 0],
    ['rhyme', 2],
    ['opening', 5],
    ['segment', 4],
    ['blend', 4],
    ['deletion', 0],
  ])('of four items gives %s %i rounds', (type, roundCount) => {
    expect(buildCustomRounds(buildPlayableItems(), type)).toHaveLength(roundCount);
  });

  test('shows two pairs when it has no other distractors', () => {
    const [round] = buildCustomRounds(buildPlayableItems(), 'rhyme');
    expect(round?.mode === 'pairs' && round.payload.pairs).toHaveLength(2);
  });

  test('plays only pairs when one unit is shared', () => {
    const rounds = buildCustomRounds(buildOpeningItems(['ba', 'ba', 'ba', 'su', 'ko']), 'opening');
    expect(rounds.map(({ mode }) => mode)).toEqual(['pairs', 'pairs', 'pairs']);
  });

  test('skips an exercise with one possible round', () => {
    expect(buildCustomRounds(buildOpeningItems(['ba', 'ba', 'su', 'ko']), 'opening')).toEqual([]);
  });

  test('contrasts near sounds when it has no others', () => {
    expect(buildCustomRounds(buildOpeningItems(['ba', 'ba', 'bu', 'bu']), 'opening')).toHaveLength(
      5,
    );
  });

  test('gives no pictures round when all items share two pictures', () => {
    const items = buildPlayableItems().map((item, index) => ({
      ...item,
      imageUri: `media:${index % 2}.jpg`,
    }));
    expect(buildCustomRounds(items, 'blend')).toEqual([]);
  });
});

describe('a custom station with enough data', () => {
  test.each([
    ['ba', 'bu'],
    ['ma', 'na'],
    ['la', 'ra'],
    ['ha', '?i'],
  ])('does not contrast the opening sounds %s and %s', (first, second) => {
    const items = buildOpeningItems([first, second, first, 'su', 'su', 'ko', 'de']);
    expect(isShownTogether(items, 'opening', ['item-1', 'item-2'])).toBe(false);
  });

  test('contrasts m and n when the vowels differ too', () => {
    const items = buildOpeningItems(['ma', 'ni', 'ma', 'su', 'su', 'ko', 'de']);
    expect(isShownTogether(items, 'opening', ['item-1', 'item-2'])).toBe(true);
  });

  test('does not contrast a closing unit with its bare consonant', () => {
    const items = buildClosingItems(['ra', 'r', 'ra', 's', 's', 't', 'd']);
    expect(isShownTogether(items, 'closing', ['item-1', 'item-2'])).toBe(false);
  });

  test('does not use an untagged word that may rhyme as a distractor', () => {
    const items = buildItems([
      { rhymeGroup: 'ון', closingUnit: 'n' },
      { rhymeGroup: null, closingUnit: 'n' },
      { rhymeGroup: 'ון', closingUnit: 'n' },
      { rhymeGroup: 'יל', closingUnit: 'l' },
      { rhymeGroup: 'יל', closingUnit: 'l' },
      { rhymeGroup: null, closingUnit: 's' },
    ]);
    expect(isShownTogether(items, 'rhyme', ['item-1', 'item-2'])).toBe(false);
  });

  test.each(['כובע', 'תפוח', 'יָרֵחַ'])('does not ask for the disputed count of %s', (word) => {
    const rounds = buildCustomRounds(buildItems([{ word }, {}, {}, {}]), 'segment');
    expect(rounds.flatMap(getTargetIds).sort()).toEqual(['item-2', 'item-3', 'item-4']);
  });

  test.each([
    ['differ only by l and r', buildTranscribedItem('minister', 'שַׂר', "'sa.r")],
    [
      'may be given the same name',
      buildTranscribedItem('bag', 'תִּיק', "'ti.k", { alternateName: 'סל' }),
    ],
  ])('does not blend between two pictures that %s', (_, item) => {
    const items = [
      buildTranscribedItem('basket', 'סַל', "'sa.l"),
      item,
      ...buildItems([{}, {}, {}]),
    ];
    expect(isShownTogether(items, 'blend', ['basket', item.id])).toBe(false);
  });
});

describe('a basket label', () => {
  const monkey = { word: 'קוף', openingUnit: 'ko' };
  const hat = { word: 'כובע', openingUnit: 'ko' };
  const cup = { word: 'כוס', openingUnit: 'ko' };
  const otherWords = ['סל', 'סבון'].map((word) => ({ word, openingUnit: 'sa' }));

  test('uses the letter that its words share', () => {
    const rounds = buildCustomRounds(buildItems([monkey, hat, cup, ...otherWords]), 'opening');
    expect(listLabels(rounds)).toEqual(['כּוֹ', 'סָ']);
  });

  test('uses the usual letter when its words have to differ', () => {
    const items = buildItems([
      hat,
      monkey,
      { word: 'קן', openingUnit: 'ke' },
      { word: 'כלב', openingUnit: 'ke' },
    ]);
    expect(listLabels(buildCustomRounds(items, 'opening'))).toEqual(['קֶ', 'קוֹ']);
  });

  test('uses the final form of a closing letter', () => {
    expect(listLabels(buildCustomRounds(buildPlayableItems(), 'closing'))).toEqual(['ל', 'ן']);
  });
});

describe('a built-in station', () => {
  const jungle = requireBuiltInContent('jungle');

  test('gives the same rounds for the same seed', () => {
    expect(buildReplays(jungle, 'opening')).toEqual(buildReplays(jungle, 'opening'));
  });

  test('has no deletion rounds unless hasDeletion is set', () => {
    const content = { ...jungle, station: { ...jungle.station, hasDeletion: false } };
    expect(buildReplays(content, 'deletion').flat()).toEqual([]);
  });

  test('relaxes the level before an exercise drops below five rounds', () => {
    const sentences = jungle.sentences.map((sentence) => ({ ...sentence, level: 3 as const }));
    expect(buildReplays({ ...jungle, sentences }, 'wordCount', { level: 1 })[0]).toHaveLength(5);
  });

  test.each(['segment', 'blend', 'closing'] as const)(
    'repeats a missed word more often in %s',
    (type) => {
      const getFrequency = (weight: number): number => {
        const reviewWeights = { byTargetId: { snake: weight, elephant: weight }, byConsonant: {} };
        const replays = buildReplays(jungle, type, { level: 2, reviewWeights });
        return getFraction(replays, (rounds) =>
          rounds.flatMap(listAnswers).some(({ id }) => id in reviewWeights.byTargetId),
        );
      };
      expect(getFrequency(1)).toBeGreaterThan(getFrequency(0) + 0.3);
    },
  );
});
