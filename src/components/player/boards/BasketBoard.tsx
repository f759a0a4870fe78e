import type { ReactElement } from 'react';

import { createBasketCue, createWordCue, getBasketId } from '@/data/scripts/cues';
import { formatBasketLabel } from '@/data/strings/childStrings';
import type { BasketRound, RoundState } from '@/domain/rounds/round';
import type { Item } from '@/domain/schemas/station';
import type { Turn } from '@/stores/play/playState';

import { BasketView } from './BasketView';
import { getBox } from './boardLayout';
import { isAnswerShown, isTurnInteractive, type BoardProps } from './boardProps';
import { DraggableCard } from './DraggableCard';
import { getDemonstrationPose } from './GestureHand';
import type { CardPose } from './useCardMotion';
import type { Box } from '../../common/placement';

/** Returns the pictures that earlier rounds, and this one once decided, put in the basket. */
function getSortedItems({ exercise, round, roundIndex, state }: Turn, sound: string): Item[] {
  const earlierRounds = exercise.rounds.slice(0, roundIndex ?? 0);
  const decidedRounds = state.status === 'open' ? earlierRounds : [...earlierRounds, round];
  return decidedRounds.flatMap(({ mode, payload }) =>
    mode === 'basket' && payload.sound === sound ? [payload.item] : [],
  );
}

function getPose(turn: Turn, basketBox: Box): CardPose | null {
  const opening = { x: basketBox.x, y: basketBox.y - basketBox.height * 0.45 };
  if (turn.isGestureVisible) return getDemonstrationPose(basketBox);
  if (turn.state.status === 'open') return null;
  return { ...opening, scale: 0.35, opacity: 0, delayMs: 0, durationMs: 450 };
}

export function BasketBoard({
  round,
  turn,
  layout,
  onMove,
  onSpeak,
  onSpeakCard,
}: BoardProps<BasketRound>): ReactElement {
  const { item, sound, baskets } = round.payload;

  function dropInBasket(basketId: string): RoundState | null {
    const basket = baskets.find((candidate) => getBasketId(candidate.sound) === basketId);
    return basket ? onMove({ kind: 'basket', sound: basket.sound }) : null;
  }

  return (
    <>
      {baskets.map((basket, index) => (
        <BasketView
          key={basket.sound}
          basket={basket}
          index={index}
          box={getBox(layout, getBasketId(basket.sound))}
          sortedItems={getSortedItems(turn, basket.sound)}
          isGlowing={basket.sound === sound && isAnswerShown(turn)}
          onPress={() => onSpeak(createBasketCue(basket))}
        />
      ))}
      <DraggableCard
        key={turn.id}
        item={item}
        layout={layout}
        targets={baskets.map((basket) => ({
          id: getBasketId(basket.sound),
          label: formatBasketLabel(basket.label),
        }))}
        pose={getPose(turn, getBox(layout, getBasketId(sound)))}
        isEnabled={isTurnInteractive(turn)}
        isGlowing={false}
        onTouch={() => onSpeakCard(createWordCue(item))}
        onDrop={dropInBasket}
      />
    </>
  );
}
