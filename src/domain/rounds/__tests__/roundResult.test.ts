import type { Move, Round } from '../round';
import { getRoundResult } from '../roundResult';
import {
  BASKET_ROUND,
  BLEND_ROUND,
  CONSONANT_PAIRS_ROUND,
  createNumberMove,
  createPairMove,
  PAIRS_ROUND,
  playMoves,
  SEGMENT_ROUND,
} from './roundFixtures';

function getResultAfter(round: Round, moves: Move[]) {
  return getRoundResult(round, playMoves(round, moves));
}

test.each([
  { values: [3], correct: true, tries: 1 },
  { values: [1, 3], correct: true, tries: 2 },
  { values: [1, 2, 3], correct: true, tries: 3 },
  { values: [1, 2, 4], correct: false, tries: 3 },
])('the answers $values give correct=$correct and tries=$tries', ({ values, correct, tries }) => {
  expect(getResultAfter(SEGMENT_ROUND, values.map(createNumberMove))).toMatchObject({
    correct,
    tries,
  });
});

test.each<[string, Round, string[], string | null]>([
  ['blend', BLEND_ROUND, ['house'], null],
  ['basket', BASKET_ROUND, ['house'], 'ba'],
  ['pairs', PAIRS_ROUND, ['house', 'balloon'], 'ba'],
])('a %s round records its target', (_, round, targetIds, targetSound) => {
  expect(getResultAfter(round, [])).toMatchObject({ targetIds, targetSound });
});

test.each<[string, Round, Move, string]>([
  ['the number', SEGMENT_ROUND, createNumberMove(5), '5'],
  ['the id of the picture', BLEND_ROUND, { kind: 'picture', itemId: 'horse' }, 'horse'],
  ['the sound of the basket', BASKET_ROUND, { kind: 'basket', sound: 'su' }, 'su'],
  [
    'the sound of the distractor under a target',
    PAIRS_ROUND,
    createPairMove('house', 'horse'),
    'su',
  ],
  [
    'the sound of the distractor dragged onto a target',
    PAIRS_ROUND,
    createPairMove('monkey', 'house'),
    'ko',
  ],
  [
    'the sound of the dragged one of two distractors',
    PAIRS_ROUND,
    createPairMove('horse', 'monkey'),
    'su',
  ],
  [
    'a bare consonant when only consonants count',
    CONSONANT_PAIRS_ROUND,
    createPairMove('house', 'horse'),
    's',
  ],
  [
    'the closing sound in a closing round',
    { ...PAIRS_ROUND, exerciseType: 'closing' },
    createPairMove('house', 'monkey'),
    'f',
  ],
  [
    'both ids in a rhyme round',
    { ...PAIRS_ROUND, exerciseType: 'rhyme' },
    createPairMove('house', 'horse'),
    'house+horse',
  ],
])('a miss records %s', (_, round, move, expected) => {
  expect(getResultAfter(round, [move]).wrongAnswers).toEqual([expected]);
});
