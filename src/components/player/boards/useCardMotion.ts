import { useEffect, useEffectEvent } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useShake } from './useShake';
import type { Box, Point } from '../../common/placement';

const SPRING = { damping: 16, stiffness: 190, mass: 1 };
const LIFT_SCALE = 1.08;
/**
 * A card rises above the others only once it has moved this far. On iOS a new order cancels the
 * drag of another card, so a resting second finger must not change it.
 */
const RAISE_DISTANCE = 10;

/** Where the game, rather than the child, moves a card. */
export interface CardPose extends Point {
  scale: number;
  opacity: number;
  delayMs: number;
  durationMs: number;
}

interface CardMotion {
  cardStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** `onRelease` gets the card's centre; for a cancelled touch, its resting position. */
  createDragGesture(onTouch: () => void, onRelease: (center: Point) => void): PanGesture;
  springBack(): void;
  startShake(): void;
}

/** Moves a card that rests at `box`. Only shared values change, so a drag causes no render. */
export function useCardMotion(box: Box, pose: CardPose | null): CardMotion {
  const { x, y } = box;
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const scale = useSharedValue(1);
  const opacity = useSharedValue(1);
  const { angle, startShake } = useShake();

  const moveToPose = useEffectEvent(() => {
    if (!pose) return;
    const animateTo = (value: number): number =>
      withDelay(pose.delayMs, withTiming(value, { duration: pose.durationMs }));
    offsetX.set(animateTo(pose.x - x));
    offsetY.set(animateTo(pose.y - y));
    scale.set(animateTo(pose.scale));
    opacity.set(animateTo(pose.opacity));
  });
  useEffect(() => moveToPose(), [pose?.x, pose?.y, pose?.scale]);

  const cardStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: opacity.get(),
    zIndex: Math.hypot(offsetX.get(), offsetY.get()) > RAISE_DISTANCE ? 2 : 1,
    transform: [
      { translateX: x + offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
      { rotate: `${angle.get()}deg` },
    ],
  }));

  return {
    cardStyle,
    startShake,

    createDragGesture: (onTouch, onRelease) =>
      Gesture.Pan()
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
          scheduleOnRN(
            onRelease,
            isReleased ? { x: x + translationX, y: y + translationY } : { x, y },
          );
        }),

    springBack() {
      offsetX.set(withSpring(0, SPRING));
      offsetY.set(withSpring(0, SPRING));
      scale.set(withSpring(1, SPRING));
    },
  };
}
