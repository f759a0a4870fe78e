import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSceneLayerUri } from '@/data/stationArt';
import { useChildLayout } from '@/hooks/useChildLayout';
import { getStationPalette } from '@/theme/stationPalettes';

import { RAILS_HEIGHT, TiledLayer } from './TiledLayer';
import { Picture } from '../Picture';
import { getBoxStyle } from '../placement';

const DISTANCE_ASPECT_RATIO = 1200 / 440;

interface Props {
  sceneId: string;
  /** The top of the rails, where the sky meets the ground. */
  railY: number;
  children: ReactNode;
}

/** A station's full-screen scenery, behind `children`. */
export function Scene({ sceneId, railY, children }: Props): ReactElement {
  const { width, height, scale } = useChildLayout();
  const { skyTop, skyBottom, hasDarkSky } = getStationPalette(sceneId);
  const distanceHeight = Math.max(width / DISTANCE_ASPECT_RATIO, Math.min(railY, 300 * scale));
  const distanceBox = {
    x: 0,
    y: railY - distanceHeight / 2 + 1,
    width: distanceHeight * DISTANCE_ASPECT_RATIO,
    height: distanceHeight,
  };
  const surroundingsStyle = { width: 100 * scale, height: 140 * scale, top: railY - 138 * scale };
  const foregroundStyle = { width: 104 * scale, height: 78 * scale, bottom: 0 };
  const overhang = -26 * scale;

  return (
    <View style={styles.screen}>
      {hasDarkSky && <StatusBar style="light" />}
      <LinearGradient colors={[skyTop, skyBottom]} style={{ height: railY }} />
      <View style={getBoxStyle(distanceBox)}>
        <Picture uri={getSceneLayerUri(sceneId, 'distance')} style={StyleSheet.absoluteFill} />
      </View>
      <Picture
        uri={getSceneLayerUri(sceneId, 'ground')}
        contentFit="cover"
        contentPosition="top"
        style={{ width, height: height - railY, flexGrow: 1 }}
      />
      <Picture
        uri={getSceneLayerUri(sceneId, 'surroundings_right')}
        style={[styles.prop, surroundingsStyle, { start: overhang }]}
      />
      <Picture
        uri={getSceneLayerUri(sceneId, 'surroundings_left')}
        style={[styles.prop, surroundingsStyle, { end: overhang }]}
      />
      <Picture
        uri={getSceneLayerUri(sceneId, 'foreground_right')}
        style={[styles.prop, foregroundStyle, { start: 0 }]}
      />
      <Picture
        uri={getSceneLayerUri(sceneId, 'foreground_left')}
        style={[styles.prop, foregroundStyle, { end: 0 }]}
      />
      <TiledLayer name="rails" top={railY} height={RAILS_HEIGHT * scale} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  prop: { position: 'absolute' },
});
