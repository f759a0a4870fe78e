import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { toAssetUri } from '@/domain/schemas/mediaUri';
import { useChildLayout } from '@/hooks/useChildLayout';
import { COLORS } from '@/theme/colors';

import { TiledLayer } from './TiledLayer';
import { Picture } from '../Picture';
import { getBoxStyle } from '../placement';

export function Cloud({ x, y, width }: { x: number; y: number; width: number }): ReactElement {
  const height = width * 0.45;
  return (
    <View style={getBoxStyle({ x, y, width, height })}>
      <Picture uri={toAssetUri('map/cloud')} style={{ width, height }} />
    </View>
  );
}

interface Props {
  horizonY: number;
  /** Moves the layers at different speeds, for parallax. */
  scroll?: SharedValue<number>;
}

/** The sky, mountains and hills behind the profile picker and the map. */
export function Countryside({ horizonY, scroll }: Props): ReactElement {
  const { scale } = useChildLayout();
  const mountainsHeight = Math.min(horizonY * 0.52, 260 * scale);
  const hillsHeight = mountainsHeight * 0.52;
  return (
    <View style={[styles.sky, { height: horizonY + 1 }]}>
      <LinearGradient colors={[COLORS.skyTop, COLORS.skyBottom]} style={StyleSheet.absoluteFill} />
      <TiledLayer
        name="mountains"
        top={horizonY - mountainsHeight}
        height={mountainsHeight}
        scroll={scroll}
        speed={0.15}
      />
      <TiledLayer
        name="hills"
        top={horizonY - hillsHeight + 1}
        height={hillsHeight}
        scroll={scroll}
        speed={0.4}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', width: '100%', overflow: 'hidden', pointerEvents: 'none' },
});
