import type { ReactElement } from 'react';

import { createWordCue } from '@/data/scripts/cues';
import type { PairsRound } from '@/domain/rounds/round';
import type { Turn } from '@/stores/play/playState';

import { getBox, type BoardLayout } from './boardLayout';
import { getAnswerIds, isAnswerShown, isTurnInteractive, type BoardProps } from './boardProps';
import { DraggableCard } from './DraggableCard';
import { getDemonstrationPose } from './GestureHand';
import type { CardPose } from './useCardMotion';

const JOIN_TIMING = { delayMs: 0, durationMs: 450 };
/** Leaves room for the glow of both cards. */
const PAIR_GAP = 30;

/** A decided round brings its pair together in the middle and fades the other cards out. */
function getPose(itemId: string, turn: Turn, layout: BoardLayout): CardPose | null {
  const answerIds = getAnswerIds(turn);
  const box = getBox(layout, itemId);
  if (turn.isGestureVisible && itemId === answerIds[0]) {
    return getDemonstrationPose(getBox(layout, answerIds[1]));
  }
  if (turn.state.status === 'open') return null;
  if (!answerIds.includes(itemId)) return { ...box, ...JOIN_TIMING, scale: 0.7, opacity: 0 };

  const size = Math.min(box.width * 1.3, (layout.area.width - PAIR_GAP) / 2 - 6);
  const x = ((itemId === answerIds[0] ? 1 : -1) * (size + PAIR_GAP)) / 2;
  return { x, y: layout.area.y, ...JOIN_TIMING, scale: size / box.width, opacity: 1 };
}

export function PairsBoard({
  round,
  turn,
  layout,
  onMove,
  onSpeakCard,
}: BoardProps<PairsRound>): ReactElement {
  const { items } = round.payload;
  const glowingIds: string[] = isAnswerShown(turn) ? getAnswerIds(turn) : [];
  return (
    <>
      {items.map((item) => (
        <DraggableCard
          key={`${turn.id}:${item.id}`}
          item={item}
          layout={layout}
          targets={items
            .filter((other) => other !== item)
            .map(({ id, word }) => ({ id, label: word }))}
          pose={getPose(item.id, turn, layout)}
          isEnabled={isTurnInteractive(turn)}
          isGlowing={glowingIds.includes(item.id)}
          onTouch={() => onSpeakCard(createWordCue(item))}
          onDrop={(targetId) => onMove({ kind: 'pair', draggedId: item.id, targetId })}
        />
      ))}
    </>
  );
}
