import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { toAssetUri } from '@/domain/schemas/mediaUri';
import { useChildLayout } from '@/hooks/useChildLayout';

import { Picture } from '../Picture';

/** Width over height of each seamless tile under `art/map/`. */
const ASPECT_RATIOS = { mountains: 3, hills: 5, meadow: 3, rails: 4 };

/** The height of the rails on a typical phone. */
export const RAILS_HEIGHT = 24;

interface Props {
  name: keyof typeof ASPECT_RATIOS;
  top: number;
  height: number;
  /** The layer moves right by `scroll` times `speed`. */
  scroll?: SharedValue<number>;
  speed?: number;
}

/** Repeats a tile across the screen. */
export function TiledLayer({ name, top, height, scroll, speed = 1 }: Props): ReactElement {
  const { width } = useChildLayout();
  const tileWidth = Math.round(height * ASPECT_RATIOS[name]);
  const tileCount = Math.ceil(width / tileWidth) + (scroll ? 1 : 0);
  const scrollStyle = useAnimatedStyle(() => {
    const offset = (scroll?.get() ?? 0) * speed;
    return { transform: [{ translateX: offset - Math.floor(offset / tileWidth) * tileWidth }] };
  });
  // Tiles overlap by one point, so that rounding leaves no seam.
  const tileStyle = { width: tileWidth + 1, height, marginEnd: -1 };
  return (
    <Animated.View style={[styles.layer, { top }, scrollStyle]}>
      {Array.from({ length: tileCount }, (_, index) => (
        <Picture key={index} uri={toAssetUri(`map/${name}`)} contentFit="fill" style={tileStyle} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', start: 0, flexDirection: 'row', pointerEvents: 'none' },
});
