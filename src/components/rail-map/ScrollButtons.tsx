import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { CHILD_STRINGS } from '@/data/strings/childStrings';
import { useChildLayout } from '@/hooks/useChildLayout';
import { SPACING } from '@/theme/metrics';

import type { MapMotion } from './useMapMotion';
import { RoundButton } from '../common/child/TileButton';

/** A button fades over this distance from its end of the line. */
const FADE_DISTANCE = 80;
const END_OPACITY = 0.35;

function getOpacity(distanceToEnd: number): number {
  'worklet';
  return interpolate(distanceToEnd, [0, FADE_DISTANCE], [END_OPACITY, 1], 'clamp');
}

/** Reaches every station without a swipe, also for a screen reader. */
export function ScrollButtons({
  motion,
  maxScroll,
}: {
  motion: MapMotion;
  maxScroll: number;
}): ReactElement {
  const { insets, scale, buttonSize } = useChildLayout();
  const { scroll, scrollByStations } = motion;
  const previousStyle = useAnimatedStyle(() => ({ opacity: getOpacity(scroll.get()) }));
  const nextStyle = useAnimatedStyle(() => ({ opacity: getOpacity(maxScroll - scroll.get()) }));
  const bottom = insets.bottom + SPACING.sm * scale;

  return (
    <View style={[styles.row, { bottom, paddingHorizontal: SPACING.md * scale }]}>
      <Animated.View needsOffscreenAlphaCompositing style={previousStyle}>
        <RoundButton
          icon="arrow-forward"
          size={buttonSize}
          accessibilityLabel={CHILD_STRINGS.previousStations}
          onPress={() => scrollByStations(-1)}
        />
      </Animated.View>
      <Animated.View needsOffscreenAlphaCompositing style={nextStyle}>
        <RoundButton
          icon="arrow-back"
          size={buttonSize}
          accessibilityLabel={CHILD_STRINGS.nextStations}
          onPress={() => scrollByStations(1)}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
