import type { Cue } from '@/domain/cue';
import { getCorrectMove } from '@/domain/rounds/applyMove';
import type { Move, Round, RoundState } from '@/domain/rounds/round';
import type { Turn } from '@/stores/play/playState';

import { getMoveIds, type BoardLayout } from './boardLayout';

export interface BoardProps<BoardRound extends Round> {
  round: BoardRound;
  turn: Turn;
  layout: BoardLayout;
  /** Returns the new state of the round, or null when the move was ignored. */
  onMove(move: Move): RoundState | null;
  onSpeak(cue: Cue): void;
  onSpeakCard(cue: Cue): void;
}

/** Returns the ids of the options that form the answer, first the one that is touched first. */
export function getAnswerIds({ round, state }: Turn): [string, string] {
  return getMoveIds(round, state.decidingMove ?? getCorrectMove(round));
}

export function isAnswerShown({ state }: Turn): boolean {
  return state.isHintVisible || state.status !== 'open';
}

export function isTurnInteractive({ state, roundIndex }: Turn): boolean {
  return state.status === 'open' && roundIndex !== null;
}
