import { applyMove, getCorrectMove, INITIAL_ROUND_STATE } from '../applyMove';
import type { Move, PairsRound, Round } from '../round';
import {
  BASKET_ROUND,
  BLEND_ROUND,
  createNumberMove,
  createPairMove,
  PAIRS_ROUND,
  playMoves,
  SEGMENT_ROUND,
} from './roundFixtures';

const MISS = createNumberMove(1);

describe.each<[string, Round, Move, Move]>([
  ['a number', SEGMENT_ROUND, createNumberMove(3), MISS],
  [
    'a picture',
    BLEND_ROUND,
    { kind: 'picture', itemId: 'house' },
    { kind: 'picture', itemId: 'horse' },
  ],
  ['a basket', BASKET_ROUND, { kind: 'basket', sound: 'ba' }, { kind: 'basket', sound: 'su' }],
  ['a pair', PAIRS_ROUND, createPairMove('house', 'balloon'), createPairMove('house', 'horse')],
])('choosing %s', (_, round, correctMove, wrongMove) => {
  test('decides the round when it is correct', () => {
    expect(playMoves(round, [correctMove])).toMatchObject({
      status: 'correct',
      decidingMove: correctMove,
    });
  });

  test('costs one try when it is wrong', () => {
    expect(playMoves(round, [wrongMove])).toEqual({
      ...INITIAL_ROUND_STATE,
      wrongMoves: [wrongMove],
    });
  });

  test('is the move that getCorrectMove returns', () => {
    expect(getCorrectMove(round)).toEqual(correctMove);
  });
});

test('either picture of a pair can be dragged', () => {
  expect(playMoves(PAIRS_ROUND, [createPairMove('balloon', 'house')]).status).toBe('correct');
});

test('the second pair of a round is also correct', () => {
  const { items, pairs } = PAIRS_ROUND.payload;
  const round: PairsRound = {
    ...PAIRS_ROUND,
    payload: { items, pairs: [pairs[0], { itemIds: ['horse', 'monkey'], sound: null }] },
  };
  expect(playMoves(round, [createPairMove('monkey', 'horse')]).status).toBe('correct');
});

test('the hint appears after the second miss', () => {
  expect(playMoves(SEGMENT_ROUND, [MISS, MISS]).isHintVisible).toBe(true);
});

test('the hint stays hidden when it is disabled', () => {
  expect(playMoves(SEGMENT_ROUND, [MISS, MISS], false).isHintVisible).toBe(false);
});

test('the third miss reveals the answer', () => {
  expect(playMoves(SEGMENT_ROUND, [MISS, MISS, MISS], false)).toMatchObject({
    status: 'revealed',
    decidingMove: createNumberMove(3),
  });
});

test.each([
  ['correct', [createNumberMove(3)]],
  ['revealed', [MISS, MISS, MISS]],
])('a %s round ignores further moves', (_, moves) => {
  const state = playMoves(SEGMENT_ROUND, moves);
  expect(applyMove(SEGMENT_ROUND, state, MISS, true)).toBe(state);
});

test.each<[string, Round, Move]>([
  ['a picture dropped on itself', PAIRS_ROUND, createPairMove('house', 'house')],
  ['a card of another round', PAIRS_ROUND, createPairMove('doll', 'house')],
  ['a picture that is not shown', BLEND_ROUND, { kind: 'picture', itemId: 'doll' }],
  ['a basket that is not shown', BASKET_ROUND, { kind: 'basket', sound: 'ko' }],
  ['a number without a button', SEGMENT_ROUND, createNumberMove(7)],
  ['a move of another mode', BLEND_ROUND, createNumberMove(3)],
])('%s costs no try', (_, round, move) => {
  expect(playMoves(round, [move])).toBe(INITIAL_ROUND_STATE);
});
