import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { toAssetUri } from '@/domain/schemas/mediaUri';
import { useChildLayout } from '@/hooks/useChildLayout';

import type { MapLayout } from './mapLayout';
import type { MapMotion } from './useMapMotion';
import { Cloud, Countryside } from '../common/child/Countryside';
import { STATION_HEIGHT_RATIO } from '../common/child/StationBuilding';
import { RAILS_HEIGHT, TiledLayer } from '../common/child/TiledLayer';
import { getLocomotiveBox, SpeakingLocomotive } from '../common/locomotive/SpeakingLocomotive';
import { Picture } from '../common/Picture';
import { getBoxStyle } from '../common/placement';

interface Props {
  layout: MapLayout;
  motion: MapMotion;
  /** The stations, in order. */
  children: ReactNode;
}

/** The scenery, the stations and the locomotive, all moved by `motion`. */
export function RailLine({ layout, motion, children }: Props): ReactElement {
  const { width, height, scale, topBarBottom } = useChildLayout();
  const { spacing, buildingWidth, margin, lineWidth, platformY, railY } = layout;
  const { scroll, distance } = motion;
  const horizonY = platformY - 34 * scale;
  const firstStationX = width / 2 - margin - spacing / 2;
  const locomotiveBox = getLocomotiveBox(firstStationX + 22 * scale, railY, 160 * scale);
  const sunSize = 130 * scale;
  const stationTop = platformY - buildingWidth * STATION_HEIGHT_RATIO;
  // In a low sky the sun rises, so that gold stars never lie over it.
  const sunY = Math.min(topBarBottom + 44 * scale, stationTop - sunSize * 0.3);
  const sunBox = { x: -width * 0.2, y: sunY, width: sunSize, height: sunSize };
  const tunnelStyle = { width: 225 * scale, height: 195 * scale, top: platformY - 180 * scale };

  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scroll.get() }] }));
  const locomotiveStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scroll.get() - distance.get() }],
  }));

  return (
    <>
      <Countryside horizonY={horizonY} scroll={scroll} />
      <View style={getBoxStyle(sunBox)}>
        <Picture uri={toAssetUri('map/sun')} size={sunSize} />
      </View>
      <Cloud x={sunBox.x - 60 * scale} y={sunBox.y + 30 * scale} width={120 * scale} />
      <Cloud x={width * 0.36} y={topBarBottom + 44 * scale} width={104 * scale} />
      <TiledLayer name="meadow" top={horizonY} height={height - horizonY} scroll={scroll} />
      <TiledLayer name="rails" top={railY} height={RAILS_HEIGHT * scale} scroll={scroll} />
      <Animated.View style={[styles.line, { width: lineWidth, paddingStart: margin }, lineStyle]}>
        {children}
        <Picture uri={toAssetUri('map/tunnel')} style={tunnelStyle} />
      </Animated.View>
      <Animated.View testID="map-locomotive" style={[styles.overlay, locomotiveStyle]}>
        <View style={getBoxStyle(locomotiveBox)}>
          <SpeakingLocomotive width={locomotiveBox.width} distance={distance} />
        </View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', start: 0, height: '100%', flexDirection: 'row' },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
