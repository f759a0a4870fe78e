import type { Move, PairsRound, Round, RoundState } from './round';
import { getTargetIds, getTargetSound, isConsonantOnlyRound } from './roundTargets';
import { getConsonant } from '../phonology/phonemes';
import type { Attempt } from '../schemas/attempt';
import { MAX_TRY_COUNT } from '../schemas/exercise';

type RoundResult = Pick<
  Attempt,
  'correct' | 'tries' | 'targetIds' | 'targetSound' | 'wrongAnswers'
>;

/** Returns the sound of the picture outside the target pair: the dragged one if both are. */
function getChosenSound(round: PairsRound, draggedId: string, targetId: string): string {
  const chosenId = getTargetIds(round).includes(draggedId) ? targetId : draggedId;
  const item = round.payload.items.find(({ id }) => id === chosenId);
  if (!item) throw new Error(`Round "${round.id}" has no item with id "${chosenId}"`);

  if (round.exerciseType === 'closing') return item.closingUnit;
  return isConsonantOnlyRound(round) ? getConsonant(item.openingUnit) : item.openingUnit;
}

function formatWrongAnswer(round: Round, move: Move): string {
  switch (move.kind) {
    case 'number':
      return String(move.value);
    case 'picture':
      return move.itemId;
    case 'basket':
      return move.sound;
    case 'pair':
      return round.mode === 'pairs' && round.exerciseType !== 'rhyme'
        ? getChosenSound(round, move.draggedId, move.targetId)
        : `${move.draggedId}+${move.targetId}`;
  }
}

/** Returns the fields of the `Attempt` that the decided `round` writes. */
export function getRoundResult(round: Round, state: RoundState): RoundResult {
  return {
    correct: state.status === 'correct',
    tries: Math.min(state.wrongMoves.length + 1, MAX_TRY_COUNT),
    targetIds: getTargetIds(round),
    targetSound: getTargetSound(round),
    wrongAnswers: state.wrongMoves.map((move) => formatWrongAnswer(round, move)),
  };
}
