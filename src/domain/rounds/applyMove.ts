import type { Move, Round, RoundState } from './round';
import { MAX_COUNT_ANSWER, MAX_TRY_COUNT } from '../schemas/exercise';
import type { Item } from '../schemas/station';

const MISS_COUNT_FOR_HINT = 2;

export const INITIAL_ROUND_STATE: RoundState = {
  status: 'open',
  wrongMoves: [],
  isHintVisible: false,
  decidingMove: null,
};

/** Returns the move that solves `round`; in pairs, the move of the target pair. */
export function getCorrectMove(round: Round): Move {
  if (round.mode === 'basket') return { kind: 'basket', sound: round.payload.sound };
  if (round.mode === 'pairs') {
    const [draggedId, targetId] = round.payload.pairs[0].itemIds;
    return { kind: 'pair', draggedId, targetId };
  }
  switch (round.exerciseType) {
    case 'wordCount':
      return { kind: 'number', value: round.payload.sentence.wordCount };
    case 'segment':
      return { kind: 'number', value: round.payload.item.unitCount };
    case 'blend':
    case 'deletion':
      return { kind: 'picture', itemId: round.payload.answer.id };
  }
}

function hasItem(items: Item[], itemId: string): boolean {
  return items.some((item) => item.id === itemId);
}

/** Returns true if `move` names options that `round` shows. */
function isLegalMove(round: Round, move: Move): boolean {
  switch (move.kind) {
    case 'number':
      return getCorrectMove(round).kind === 'number' && isCountOption(move.value);
    case 'picture':
      return 'options' in round.payload && hasItem(round.payload.options, move.itemId);
    case 'basket':
      return (
        round.mode === 'basket' && round.payload.baskets.some(({ sound }) => sound === move.sound)
      );
    case 'pair':
      return (
        round.mode === 'pairs' &&
        move.draggedId !== move.targetId &&
        hasItem(round.payload.items, move.draggedId) &&
        hasItem(round.payload.items, move.targetId)
      );
  }
}

function isCountOption(value: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= MAX_COUNT_ANSWER;
}

function isCorrectMove(round: Round, move: Move): boolean {
  const correctMove = getCorrectMove(round);
  switch (move.kind) {
    case 'number':
      return correctMove.kind === 'number' && move.value === correctMove.value;
    case 'picture':
      return correctMove.kind === 'picture' && move.itemId === correctMove.itemId;
    case 'basket':
      return correctMove.kind === 'basket' && move.sound === correctMove.sound;
    case 'pair':
      return (
        round.mode === 'pairs' &&
        round.payload.pairs.some(
          ({ itemIds }) => itemIds.includes(move.draggedId) && itemIds.includes(move.targetId),
        )
      );
  }
}

/**
 * Returns the state after `move`. Returns `state` itself when the round is already decided, or
 * when `move` names an option that `round` does not show, such as a card of the previous round.
 */
export function applyMove(
  round: Round,
  state: RoundState,
  move: Move,
  isHintEnabled: boolean,
): RoundState {
  if (state.status !== 'open' || !isLegalMove(round, move)) return state;
  if (isCorrectMove(round, move)) {
    return { ...state, status: 'correct', isHintVisible: false, decidingMove: move };
  }

  const wrongMoves = [...state.wrongMoves, move];
  if (wrongMoves.length >= MAX_TRY_COUNT) {
    const decidingMove = getCorrectMove(round);
    return { status: 'revealed', wrongMoves, isHintVisible: false, decidingMove };
  }
  const isHintVisible = isHintEnabled && wrongMoves.length >= MISS_COUNT_FOR_HINT;
  return { ...state, wrongMoves, isHintVisible };
}
