import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Move, RoundState } from '@/domain/rounds/round';
import { useChildLayout } from '@/hooks/useChildLayout';
import { useStores } from '@/hooks/useStores';
import type { Turn } from '@/stores/play/playState';

import { BasketBoard } from './BasketBoard';
import { getBoardLayout, getBox } from './boardLayout';
import { getAnswerIds } from './boardProps';
import { ChoiceBoard } from './ChoiceBoard';
import { GestureHand } from './GestureHand';
import { PairsBoard } from './PairsBoard';
import type { Box } from '../../common/placement';

/** Renders the round of `turn` inside `area`, and submits its moves under the turn's id. */
export function Board({ turn, area }: { turn: Turn; area: Box }): ReactElement {
  const { play } = useStores();
  const { scale } = useChildLayout();
  const { round, id: turnId } = turn;
  const layout = getBoardLayout(round, area, scale);
  const [fromId, toId] = getAnswerIds(turn);
  const onMove = (move: Move): RoundState | null => play.getState().submitMove(turnId, move);
  const { speakOption, speakCard } = play.getState();
  const boardProps = { turn, layout, onMove, onSpeak: speakOption, onSpeakCard: speakCard };

  return (
    <View testID={`board-${round.exerciseType}-${round.mode}`} style={styles.board}>
      {round.mode === 'choice' && <ChoiceBoard {...boardProps} round={round} />}
      {round.mode === 'pairs' && <PairsBoard {...boardProps} round={round} />}
      {round.mode === 'basket' && <BasketBoard {...boardProps} round={round} />}
      {turn.isGestureVisible && (
        <GestureHand from={getBox(layout, fromId)} to={getBox(layout, toId)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
