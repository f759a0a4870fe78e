import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CHILD_STRINGS, formatMoveAction, joinLabel } from '@/data/strings/childStrings';
import type { RoundState } from '@/domain/rounds/round';
import type { Item } from '@/domain/schemas/station';
import { COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { findDropTarget, getBox, type BoardLayout } from './boardLayout';
import { SpokenHighlight } from './SpokenHighlight';
import { useShake } from './useShake';
import { FADE_IN, POP_IN } from '../../common/animations';
import { Glow } from '../../common/child/Glow';
import { Tile } from '../../common/child/Tile';
import { ItemPicture } from '../../common/ItemPicture';
import { Motion } from '../../common/Motion';
import { getBoxStyle, type Point } from '../../common/placement';

const SPRING = { damping: 16, stiffness: 190, mass: 1 };
const LIFT_SCALE = 1.08;

/** Where the game, rather than the child, moves a card. */
export interface CardPose extends Point {
  scale: number;
  opacity: number;
  delayMs: number;
  durationMs: number;
}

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

/** Dragging changes only shared values, so it causes no React render. */
export function DraggableCard(props: Props): ReactElement {
  const { item, layout, targets, pose, isEnabled, isGlowing, onTouch, onDrop } = props;
  const box = getBox(layout, item.id);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const scale = useSharedValue(1);
  const opacity = useSharedValue(1);
  const { angle, startShake } = useShake();
  const isPosed = pose !== null;

  const { x = box.x, y = box.y, delayMs = 0, durationMs = 0 } = pose ?? {};
  const poseScale = pose?.scale ?? 1;
  const poseOpacity = pose?.opacity ?? 1;
  useEffect(() => {
    if (!isPosed) return;
    const moveTo = (value: number): number =>
      withDelay(delayMs, withTiming(value, { duration: durationMs }));
    offsetX.set(moveTo(x - box.x));
    offsetY.set(moveTo(y - box.y));
    scale.set(moveTo(poseScale));
    opacity.set(moveTo(poseOpacity));
  }, [
    isPosed,
    x,
    y,
    poseScale,
    poseOpacity,
    delayMs,
    durationMs,
    box.x,
    box.y,
    offsetX,
    offsetY,
    scale,
    opacity,
  ]);

  function springBack(): void {
    offsetX.set(withSpring(0, SPRING));
    offsetY.set(withSpring(0, SPRING));
    scale.set(withSpring(1, SPRING));
  }

  function dropOnTarget(targetId: string | null): void {
    const state = targetId === null ? null : onDrop(targetId);
    if (state && state.status !== 'correct') startShake();
    // A decided round moves the card through `pose` instead.
    if (!isPosed && (!state || state.status === 'open')) springBack();
  }

  function releaseCard(translationX: number, translationY: number): void {
    const point = { x: box.x + translationX, y: box.y + translationY };
    const nearestId = findDropTarget(layout, [item.id, ...targets.map(({ id }) => id)], point);
    dropOnTarget(nearestId === item.id ? null : nearestId);
  }

  const panGesture = Gesture.Pan()
    .withTestId(`card-${item.id}`)
    .enabled(isEnabled)
    .minDistance(0)
    .onBegin(() => {
      scale.set(LIFT_SCALE);
      scheduleOnRN(onTouch);
    })
    .onUpdate(({ translationX, translationY }) => {
      offsetX.set(translationX);
      offsetY.set(translationY);
    })
    .onFinalize(({ translationX, translationY }, isReleased) => {
      scheduleOnRN(releaseCard, isReleased ? translationX : 0, isReleased ? translationY : 0);
    });

  const cardStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    zIndex: scale.get() === 1 && offsetX.get() === 0 && offsetY.get() === 0 ? 1 : 2,
    transform: [
      { translateX: box.x + offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
      { rotate: `${angle.get()}deg` },
    ],
  }));

  return (
    <>
      {!isPosed && <Motion animation={FADE_IN} style={[getBoxStyle(box), styles.slot]} />}
      <GestureDetector gesture={panGesture}>
        <Animated.View
          accessible
          role="button"
          aria-label={joinLabel(item.word, isGlowing && CHILD_STRINGS.correctAnswer)}
          aria-disabled={!isEnabled}
          accessibilityActions={[
            { name: 'activate' },
            ...targets.map(({ id, label }) => ({
              name: `drop:${id}`,
              label: formatMoveAction(label),
            })),
          ]}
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
