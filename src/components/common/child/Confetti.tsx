import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

import { useChildLayout } from '@/hooks/useChildLayout';
import { PROFILE_COLORS, getProfileColor } from '@/theme/colors';

import { Motion } from '../Motion';

const PIECE_COUNT = 28;
const GOLDEN_RATIO = 1.618034;

/** Returns an evenly scattered value in [0, 1), so every render draws the same confetti. */
function getScatter(index: number): number {
  return (index * GOLDEN_RATIO) % 1;
}

function createFallAnimation(index: number, height: number): CSSAnimationProperties {
  const spinDegrees = (index % 2 === 0 ? 1 : -1) * (360 + index * 20);
  return {
    animationName: {
      from: { transform: [{ translateY: 0 }, { rotate: '0deg' }] },
      to: { transform: [{ translateY: height + 80 }, { rotate: `${spinDegrees}deg` }] },
    },
    animationDuration: 2400 + (index % 5) * 350,
    animationDelay: (index / PIECE_COUNT) * 2200 - 900,
    animationIterationCount: 3,
    animationTimingFunction: 'linear',
  };
}

/** The pieces rest above the screen, so nothing shows under reduced motion. */
export function Confetti(): ReactElement {
  const { width, height, scale } = useChildLayout();
  return (
    <View style={styles.overlay}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => {
        const color = getProfileColor(index % PROFILE_COLORS.length);
        const pieceStyle = {
          start: getScatter(index) * width,
          width: 9 * scale,
          height: 15 * scale,
          backgroundColor: index % 2 === 0 ? color.fill : color.soft,
        };
        return (
          <Motion
            key={index}
            animation={createFallAnimation(index, height)}
            style={[styles.piece, pieceStyle]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -40, borderRadius: 3 },
});
