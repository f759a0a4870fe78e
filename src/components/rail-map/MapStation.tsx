import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSceneId, getSceneLayerUri } from '@/data/stationArt';
import { CHILD_STRINGS, joinLabel } from '@/data/strings/childStrings';
import { formatStarCount } from '@/data/strings/commonStrings';
import type { Station } from '@/domain/schemas/station';
import { COLORS, TONES } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getStationPalette } from '@/theme/stationPalettes';

import type { MapLayout } from './mapLayout';
import { ChildText } from '../common/child/ChildText';
import { STATION_HEIGHT_RATIO, StationBuilding } from '../common/child/StationBuilding';
import { RAILS_HEIGHT } from '../common/child/TiledLayer';
import { Picture } from '../common/Picture';
import { Touchable } from '../common/Touchable';

interface Props {
  station: Station;
  starCount: number;
  isPlayable: boolean;
  layout: MapLayout;
  scale: number;
  onPress(): void;
}

export function MapStation({
  station,
  starCount,
  isPlayable,
  layout,
  scale,
  onPress,
}: Props): ReactElement {
  const { spacing, buildingWidth, platformY, railY } = layout;
  const sceneId = getSceneId(station);
  const top = platformY - buildingWidth * STATION_HEIGHT_RATIO;
  const titleTop = railY + (RAILS_HEIGHT + 8) * scale;
  const surroundingsStyle = {
    width: 86 * scale,
    height: 120 * scale,
    top: platformY - 124 * scale,
  };
  const patchStyle = { width: 204 * scale, height: 85 * scale, top: titleTop + 38 * scale };
  const status = isPlayable ? formatStarCount(starCount) : CHILD_STRINGS.needsWords;
  const titleColor = isPlayable ? getStationPalette(sceneId).strong : COLORS.secondaryText;

  return (
    <View style={[styles.station, { width: spacing }]}>
      <Picture
        uri={getSceneLayerUri(sceneId, 'surroundings_right')}
        style={[styles.prop, surroundingsStyle, { start: -14 * scale }]}
      />
      <Picture
        uri={getSceneLayerUri(sceneId, 'surroundings_left')}
        style={[styles.prop, surroundingsStyle, { end: -14 * scale }]}
      />
      <Picture uri={getSceneLayerUri(sceneId, 'patch')} style={[styles.prop, patchStyle]} />
      <Touchable
        accessibilityLabel={joinLabel(station.title, status)}
        onPress={onPress}
        style={({ pressed }) => [
          styles.button,
          { top, height: titleTop + 32 * scale - top },
          pressed && styles.pressed,
        ]}
      >
        <StationBuilding
          station={station}
          width={buildingWidth}
          starCount={starCount}
          isGreyedOut={!isPlayable}
        />
        {!isPlayable && (
          <View style={[styles.notice, { top: buildingWidth * 0.72 }]}>
            <ChildText size={18 * scale}>{CHILD_STRINGS.needsWords}</ChildText>
          </View>
        )}
        <View
          style={[styles.title, { backgroundColor: titleColor, maxWidth: spacing - SPACING.lg }]}
        >
          <ChildText
            size={(station.title.length > 20 ? 15 : 19) * scale}
            color={COLORS.white}
            numberOfLines={1}
          >
            {station.title}
          </ChildText>
        </View>
      </Touchable>
    </View>
  );
}

const PILL = {
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.xs,
  borderRadius: RADIUS.pill,
};

const styles = StyleSheet.create({
  station: { alignItems: 'center' },
  prop: { position: 'absolute' },
  button: { position: 'absolute', alignItems: 'center', justifyContent: 'space-between' },
  pressed: { transform: [{ scale: 0.97 }] },
  notice: { ...PILL, position: 'absolute', backgroundColor: TONES.card.fill },
  title: PILL,
});
