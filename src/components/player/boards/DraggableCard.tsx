import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { CHILD_STRINGS, formatMoveAction, joinLabel } from '@/data/strings/childStrings';
import type { RoundState } from '@/domain/rounds/round';
import type { Item } from '@/domain/schemas/station';
import { COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { findDropTarget, getBox, type BoardLayout } from './boardLayout';
import { SpokenHighlight } from './SpokenHighlight';
import { useCardMotion, type CardPose } from './useCardMotion';
import { FADE_IN, POP_IN } from '../../common/animations';
import { Glow } from '../../common/child/Glow';
import { Tile } from '../../common/child/Tile';
import { ItemPicture } from '../../common/ItemPicture';
import { Motion } from '../../common/Motion';
import { getBoxStyle, type Point } from '../../common/placement';

interface Props {
  item: Item;
  layout: BoardLayout;
  targets: { id: string; label: string }[];
  pose: CardPose | null;
  isEnabled: boolean;
  isGlowing: boolean;
  onTouch(): void;
  onDrop(targetId: string): RoundState | null;
}

/** A picture that is dragged onto a target, or moved there by an accessibility action. */
export function DraggableCard(props: Props): ReactElement {
  const { item, layout, targets, pose, isEnabled, isGlowing, onTouch, onDrop } = props;
  const box = getBox(layout, item.id);
  const { cardStyle, createDragGesture, springBack, startShake } = useCardMotion(box, pose);

  function dropOnTarget(targetId: string | null): void {
    const state = targetId === null ? null : onDrop(targetId);
    if (state && state.status !== 'correct') startShake();
    // A decided round moves the card through `pose` instead.
    if (!pose && (!state || state.status === 'open')) springBack();
  }

  function releaseCard(center: Point): void {
    const nearestId = findDropTarget(layout, [item.id, ...targets.map(({ id }) => id)], center);
    dropOnTarget(nearestId === item.id ? null : nearestId);
  }

  const panGesture = createDragGesture(onTouch, releaseCard)
    .withTestId(`card-${item.id}`)
    .enabled(isEnabled);

  return (
    <>
      {!pose && <Motion animation={FADE_IN} style={[getBoxStyle(box), styles.slot]} />}
      <GestureDetector gesture={panGesture}>
        <Animated.View
          accessible
          role="button"
          aria-label={joinLabel(item.word, isGlowing && CHILD_STRINGS.correctAnswer)}
          aria-disabled={!isEnabled}
          accessibilityActions={[
            { name: 'activate', label: CHILD_STRINGS.speakWord },
            ...targets.map(({ id, label }) => ({
              name: `drop:${id}`,
              label: formatMoveAction(label),
            })),
          ]}
          onAccessibilityTap={onTouch}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            actionName === 'activate' ? onTouch() : dropOnTarget(actionName.slice('drop:'.length))
          }
          style={[getBoxStyle(box), cardStyle]}
        >
          <Motion animation={POP_IN}>
            {isGlowing && <Glow />}
            <SpokenHighlight id={item.id} />
            <Tile width={box.width} height={box.height}>
              <ItemPicture uri={item.imageUri} size={box.width * 0.76} />
            </Tile>
          </Motion>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  slot: { borderRadius: RADIUS.childCard, backgroundColor: COLORS.shadow, pointerEvents: 'none' },
});
