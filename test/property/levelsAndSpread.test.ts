import type { Round } from '@/domain/rounds/round';
import type { Level } from '@/domain/schemas/exercise';
import type { Item } from '@/domain/schemas/station';

import { SAMPLES, selectRounds } from './builtInSamples';
import { findLastVowel, hasDisputedCount, listUnits } from './phonologyOracle';
import { getFraction, listAnswers, listDistractors, listOptions } from './roundInspection';

interface LevelCase {
  level: Level;
  wordCounts: number[];
  unitCounts: number[];
  pairsSize: number;
  choiceSize: number;
  basketCount: number;
}

const LEVEL_CASES: LevelCase[] = [
  {
    level: 1,
    wordCounts: [2, 3, 4],
    unitCounts: [2, 3, 4],
    pairsSize: 4,
    choiceSize: 3,
    basketCount: 2,
  },
  {
    level: 2,
    wordCounts: [2, 3, 4, 5],
    unitCounts: [2, 3, 4, 5],
    pairsSize: 5,
    choiceSize: 4,
    basketCount: 3,
  },
  {
    level: 3,
    wordCounts: [3, 4, 5, 6],
    unitCounts: [3, 4, 5, 6],
    pairsSize: 6,
    choiceSize: 4,
    basketCount: 3,
  },
];

function listDistinctValues(values: number[]): number[] {
  return [...new Set(values)].sort();
}

/** Returns the largest distance between the frequency of one of `outcomes` and the uniform one. */
function getMaxBias<T>(values: T[], outcomes: T[]): number {
  const frequencies = outcomes.map((outcome) => getFraction(values, (value) => value === outcome));
  return Math.max(...frequencies.map((frequency) => Math.abs(frequency - 1 / outcomes.length)));
}

function listIndexes(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

function listAnswerIndexes(round: Round): number[] {
  if (round.mode !== 'basket')
    return listAnswers(round).map((item) => listOptions(round).indexOf(item));
  return [round.payload.baskets.findIndex(({ sound }) => sound === round.payload.sound)];
}

describe.each(LEVEL_CASES)('level $level', (levelCase) => {
  const { level, wordCounts, unitCounts, pairsSize, choiceSize, basketCount } = levelCase;
  const sentences = selectRounds(level, 'wordCount').flatMap(({ payload }) =>
    'sentence' in payload ? [payload.sentence] : [],
  );
  const segmentCounts = selectRounds(level, 'segment')
    .flatMap(listAnswers)
    .map((item) => listUnits(item).length);
  const dragRounds = selectRounds(level, 'rhyme', 'opening', 'closing');
  const pairsRounds = dragRounds.filter((round) => round.mode === 'pairs');
  const basketRounds = dragRounds.filter((round) => round.mode === 'basket');
  const choiceRounds = selectRounds(level, 'blend', 'deletion');

  test('uses no sentence of a higher level', () => {
    expect(sentences.filter((sentence) => sentence.level > level)).toEqual([]);
  });

  test('uses sentences of the preferred lengths', () => {
    expect(listDistinctValues(sentences.map(({ wordCount }) => wordCount))).toEqual(wordCounts);
  });

  test('segments words of the preferred lengths', () => {
    expect(listDistinctValues(segmentCounts)).toEqual(unitCounts);
  });

  test('prefers targets of those lengths in the picture exercises', () => {
    const targets = [...dragRounds, ...selectRounds(level, 'blend')].flatMap(listAnswers);
    const isPreferred = (item: Item) => unitCounts.includes(listUnits(item).length);
    expect(getFraction(targets, isPreferred)).toBeGreaterThan(0.95);
  });

  test('shows the preferred number of pictures in pairs', () => {
    expect(listDistinctValues(pairsRounds.map((round) => listOptions(round).length))).toEqual([
      pairsSize,
    ]);
  });

  test('shows the preferred number of pictures in a choice', () => {
    const sizes = choiceRounds.map((round) => listOptions(round).length);
    expect(listDistinctValues(sizes)).toEqual([choiceSize]);
  });

  test('shows the preferred number of baskets', () => {
    const counts = basketRounds.map((round) => round.payload.baskets.length);
    expect(listDistinctValues(counts)).toEqual([basketCount]);
  });

  test('spreads the word counts evenly', () => {
    const counts = sentences.map(({ wordCount }) => wordCount);
    expect(getMaxBias(counts, wordCounts)).toBeLessThan(0.05);
  });

  test('repeats a unit count only after every other count that the station has', () => {
    const unevenExercises = SAMPLES.filter(
      (sample) => sample.level === level && sample.exerciseType === 'segment',
    ).flatMap(({ content, replays }) => {
      const countUnits = (item: Item): number => listUnits(item).length;
      const stationCounts = content.items.filter((item) => !hasDisputedCount(item)).map(countUnits);
      const expectedCounts = unitCounts.filter((count) => stationCounts.includes(count));
      return replays
        .map((rounds) => rounds.flatMap(listAnswers).map(countUnits))
        .filter((counts) => !expectedCounts.every((count) => counts.includes(count)));
    });
    expect(unevenExercises).toEqual([]);
  });

  test('favours no unit count', () => {
    const fractions = unitCounts.map((count) =>
      getFraction(segmentCounts, (value) => value === count),
    );
    // Few stations have a word of six units, which leaves its share to the other counts.
    expect(Math.max(...fractions)).toBeLessThan(0.36);
  });

  test.each([
    { mode: 'choice', rounds: choiceRounds, size: choiceSize },
    { mode: 'pairs', rounds: pairsRounds, size: pairsSize },
    { mode: 'basket', rounds: basketRounds, size: basketCount },
  ])('spreads the answer evenly over the positions in $mode rounds', ({ rounds, size }) => {
    const indexes = rounds.flatMap(listAnswerIndexes);
    expect(getMaxBias(indexes, listIndexes(size))).toBeLessThan(0.04);
  });

  test('makes an empty basket no likelier to be the answer than a filled one', () => {
    const sequences = SAMPLES.filter((sample) => sample.level === level)
      .flatMap((sample) => sample.replays)
      .filter(([round]) => round?.mode === 'basket')
      .map((rounds) => rounds.slice(0, 3).flatMap(listAnswerIndexes));
    const afterRepeat = sequences.filter(([first, second]) => first === second);
    const repeatFraction = getFraction(afterRepeat, ([first, , third]) => first === third);
    expect(Math.abs(repeatFraction - 1 / basketCount)).toBeLessThan(0.12);
  });
});

describe('distractors', () => {
  function sharesVowel(round: Round, distractor: Item): boolean {
    const getVowel = (item: Item): string =>
      findLastVowel(
        listUnits(item)
          .slice(0, round.exerciseType === 'opening' ? 1 : undefined)
          .join(),
      );
    return listAnswers(round).some(
      (answer) => getVowel(answer) !== '' && getVowel(answer) === getVowel(distractor),
    );
  }

  function countRelated(round: Round): number {
    const answerUnits = listAnswers(round).flatMap(listUnits);
    return listDistractors(round).filter(
      (item) =>
        sharesVowel(round, item) || listUnits(item).some((unit) => answerUnits.includes(unit)),
    ).length;
  }

  function selectPictureRounds(level: Level): Round[] {
    const rounds = selectRounds(level, 'rhyme', 'opening', 'blend', 'closing');
    return rounds.filter((round) => round.mode !== 'basket');
  }

  test('are unrelated in sound at level 1', () => {
    const isUnrelated = (round: Round) => countRelated(round) === 0;
    expect(getFraction(selectPictureRounds(1), isUnrelated)).toBeGreaterThan(0.98);
  });

  test('include one that shares a vowel or a unit with the answer at level 2', () => {
    const hasOneRelated = (round: Round) => countRelated(round) === 1;
    expect(getFraction(selectPictureRounds(2), hasOneRelated)).toBeGreaterThan(0.95);
  });

  test('mostly share the vowel of the pair at level 3', () => {
    const results = selectPictureRounds(3)
      .filter((round) => round.mode === 'pairs')
      .flatMap((round) => listDistractors(round).map((item) => sharesVowel(round, item)));
    expect(getFraction(results, Boolean)).toBeGreaterThan(0.8);
  });

  test.each([
    { edge: 'first', index: 0 },
    { edge: 'last', index: -1 },
  ])('include one with the $edge unit of the answer in blend at level 3', ({ index }) => {
    const getUnit = (item: Item) => listUnits(item).at(index);
    const sharesUnit = (round: Round) =>
      listDistractors(round).some((item) =>
        listAnswers(round).map(getUnit).includes(getUnit(item)),
      );
    expect(getFraction(selectRounds(3, 'blend'), sharesUnit)).toBeGreaterThan(0.98);
  });
});

test('level 1 segments and blends no word with an initial cluster', () => {
  const targets = selectRounds(1, 'segment', 'blend').flatMap(listAnswers);
  expect(targets.filter((item) => findLastVowel(listUnits(item)[0] ?? '') === '')).toEqual([]);
});
