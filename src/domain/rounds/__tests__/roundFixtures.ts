import { buildItem } from '@test/builders/items';

import { applyMove, INITIAL_ROUND_STATE } from '../applyMove';
import type {
  BasketRound,
  BlendRound,
  Move,
  PairsRound,
  Round,
  RoundState,
  SegmentRound,
} from '../round';

const house = buildItem({ id: 'house', openingUnit: 'ba', closingUnit: 't', unitCount: 3 });
const balloon = buildItem({ id: 'balloon', openingUnit: 'ba', closingUnit: 'n' });
const doll = buildItem({ id: 'doll', openingUnit: 'bu', closingUnit: 'ba' });
const horse = buildItem({ id: 'horse', openingUnit: 'su', closingUnit: 's' });
const monkey = buildItem({ id: 'monkey', openingUnit: 'ko', closingUnit: 'f' });

export const SEGMENT_ROUND: SegmentRound = {
  id: 'segment',
  exerciseType: 'segment',
  mode: 'choice',
  payload: { item: house },
};

export const BLEND_ROUND: BlendRound = {
  id: 'blend',
  exerciseType: 'blend',
  mode: 'choice',
  payload: { answer: house, options: [horse, house, monkey] },
};

export const BASKET_ROUND: BasketRound = {
  id: 'basket',
  exerciseType: 'opening',
  mode: 'basket',
  payload: {
    item: house,
    sound: 'ba',
    baskets: [
      { sound: 'su', label: 'סוּ', audioUri: 'asset:units/su' },
      { sound: 'ba', label: 'בָּ', audioUri: 'asset:units/ba' },
    ],
  },
};

export const PAIRS_ROUND: PairsRound = {
  id: 'pairs',
  exerciseType: 'opening',
  mode: 'pairs',
  payload: {
    items: [horse, house, monkey, balloon],
    pairs: [{ itemIds: ['house', 'balloon'], sound: 'ba' }],
  },
};

export const CONSONANT_PAIRS_ROUND: PairsRound = {
  ...PAIRS_ROUND,
  payload: {
    items: [horse, house, monkey, doll],
    pairs: [{ itemIds: ['house', 'doll'], sound: 'b' }],
  },
};

export function createNumberMove(value: number): Move {
  return { kind: 'number', value };
}

export function createPairMove(draggedId: string, targetId: string): Move {
  return { kind: 'pair', draggedId, targetId };
}

export function playMoves(round: Round, moves: Move[], isHintEnabled = true): RoundState {
  return moves.reduce(
    (state, move) => applyMove(round, state, move, isHintEnabled),
    INITIAL_ROUND_STATE,
  );
}
