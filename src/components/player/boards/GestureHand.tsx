import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { toAssetUri } from '@/domain/schemas/mediaUri';

import type { CardPose } from './useCardMotion';
import { Picture } from '../../common/Picture';
import { getBoxStyle, type Box, type Point } from '../../common/placement';

const APPROACH_MS = 600;
const PRESS_MS = 250;
const DRAG_MS = 1100;

/** The pose in which a card follows the hand to `target`. */
export function getDemonstrationPose({ x, y }: Point): CardPose {
  return { x, y, scale: 1, opacity: 1, delayMs: APPROACH_MS + PRESS_MS, durationMs: DRAG_MS };
}

/** Presses `from` and drags to `to`. With equal boxes, that is a tap. */
export function GestureHand({ from, to }: { from: Box; to: Box }): ReactElement {
  const size = Math.max(64, from.width * 0.62);
  const approach = useSharedValue(0);
  const scale = useSharedValue(1);
  const drag = useSharedValue(0);

  useEffect(() => {
    const press = withSequence(withTiming(0.75, { duration: PRESS_MS }), withTiming(0.88));
    approach.set(withTiming(1, { duration: APPROACH_MS }));
    scale.set(withDelay(APPROACH_MS, press));
    drag.set(withDelay(APPROACH_MS + PRESS_MS, withTiming(1, { duration: DRAG_MS })));
  }, [approach, scale, drag]);

  const handStyle = useAnimatedStyle(() => ({
    opacity: approach.get(),
    transform: [
      { translateX: from.x + size * 0.12 + (to.x - from.x) * drag.get() },
      { translateY: size * (1.55 - approach.get()) + (to.y - from.y) * drag.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <Animated.View
      testID="gesture-hand"
      style={[getBoxStyle({ ...from, width: size, height: size }), styles.hand, handStyle]}
    >
      <Picture uri={toAssetUri('interface/hand')} size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hand: { zIndex: 3, pointerEvents: 'none' },
});
