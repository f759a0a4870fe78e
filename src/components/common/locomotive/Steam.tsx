import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

import { RADIUS } from '@/theme/metrics';

import { getRegionStyle, PAINT, type Region } from './geometry';
import { Motion } from '../Motion';

const CHIMNEY_TOP: Region = { cx: 80, cy: 0, radius: 13 };
const PUFF_DURATION_MS = 2700;
const PUFF_PHASES = [0, 1 / 3, 2 / 3];

function createPuffAnimation(unit: number, phase: number): CSSAnimationProperties {
  return {
    animationName: {
      from: {
        opacity: 0,
        transform: [{ translateX: -4 * unit }, { translateY: 14 * unit }, { scale: 0.4 }],
      },
      '25%': { opacity: 0.95 },
      '70%': { opacity: 0.85 },
      to: {
        opacity: 0,
        transform: [{ translateX: 66 * unit }, { translateY: -44 * unit }, { scale: 1.5 }],
      },
    },
    animationDuration: PUFF_DURATION_MS,
    animationDelay: -phase * PUFF_DURATION_MS,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  };
}

export function Steam({ unit }: { unit: number }): ReactElement {
  return (
    <View style={getRegionStyle(CHIMNEY_TOP, unit)}>
      {PUFF_PHASES.map((phase) => (
        <Motion key={phase} animation={createPuffAnimation(unit, phase)} style={styles.puff} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  puff: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.pill, backgroundColor: PAINT.white },
});
