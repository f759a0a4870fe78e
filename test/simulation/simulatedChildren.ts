import { getConsonant } from '@/domain/phonology/phonemes';
import { shuffle } from '@/domain/random';
import { applyMove, getCorrectMove, INITIAL_ROUND_STATE } from '@/domain/rounds/applyMove';
import type { Move, RandomSource, Round, RoundState } from '@/domain/rounds/round';
import { getTargetSound } from '@/domain/rounds/roundTargets';
import { MAX_COUNT_ANSWER } from '@/domain/schemas/exercise';

/** Chooses the next move of an open round. */
export type SimulatedChild = (round: Round, state: RoundState, random: RandomSource) => Move;

const BASE_MISS_RATE = 0.1;
const WEAK_MISS_RATE = 0.6;

function listMoves(round: Round): Move[] {
  if (round.mode === 'basket') {
    return round.payload.baskets.map(({ sound }) => ({ kind: 'basket', sound }));
  }
  if (round.mode === 'pairs') {
    const ids = round.payload.items.map((item) => item.id);
    return ids.flatMap((draggedId) =>
      ids
        .filter((targetId) => targetId !== draggedId)
        .map((targetId): Move => ({ kind: 'pair', draggedId, targetId })),
    );
  }
  if ('options' in round.payload) {
    return round.payload.options.map((item) => ({ kind: 'picture', itemId: item.id }));
  }
  return Array.from({ length: MAX_COUNT_ANSWER }, (_, index) => ({
    kind: 'number',
    value: index + 1,
  }));
}

function chooseMove(moves: Move[], random: RandomSource): Move {
  const [move] = shuffle(moves, random);
  if (!move) throw new RangeError('moves is empty');
  return move;
}

/** Returns a child who misses the first try with probability `getMissRate(round)`. */
function createErringChild(getMissRate: (round: Round) => number): SimulatedChild {
  return (round, state, random) => {
    if (state.wrongMoves.length > 0 || random() >= getMissRate(round)) return getCorrectMove(round);
    const wrongMoves = listMoves(round).filter(
      (move) => applyMove(round, INITIAL_ROUND_STATE, move, false).status === 'open',
    );
    return chooseMove(wrongMoves, random);
  };
}

export const PERFECT_CHILD = createErringChild(() => 0);

export const UNIFORM_CHILD = createErringChild(() => BASE_MISS_RATE);

export const GUESSING_CHILD: SimulatedChild = (round, _state, random) =>
  chooseMove(listMoves(round), random);

export function createWeakSoundChild(consonant: string): SimulatedChild {
  return createErringChild((round) =>
    getConsonant(getTargetSound(round) ?? '') === consonant ? WEAK_MISS_RATE : BASE_MISS_RATE,
  );
}
