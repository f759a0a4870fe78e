import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSceneId, getSceneLayerUri, getStationIconUri } from '@/data/stationArt';
import type { Station } from '@/domain/schemas/station';
import { COLORS, TONES } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { getStationPalette } from '@/theme/stationPalettes';

import { Picture } from '../Picture';
import { getBoxStyle } from '../placement';
import { Stars } from '../Stars';

/** Proportions of `building.svg` and of what is mounted on it, relative to its width. */
const BUILDING_HEIGHT = 300 / 320;
const SIGN_SIZE = 0.4;
const STAR_SIZE = 0.17;
const HEADROOM = 0.3;

export const STATION_HEIGHT_RATIO = BUILDING_HEIGHT + HEADROOM;

interface Props {
  station: Station;
  width: number;
  starCount: number;
  isGreyedOut?: boolean;
}

/** A station's building, with its topic sign and its stars above. */
export function StationBuilding({ station, width, starCount, isGreyedOut }: Props): ReactElement {
  const sceneId = getSceneId(station);
  const signSize = width * SIGN_SIZE;
  const signBox = { x: 0, y: width * (HEADROOM + 0.09), width: signSize, height: signSize };
  const borderColor = isGreyedOut ? COLORS.fieldBorder : getStationPalette(sceneId).strong;
  const buildingUri = getSceneLayerUri(sceneId, 'building');
  const buildingStyle = [styles.building, { width, height: width * BUILDING_HEIGHT }];
  return (
    <View style={[styles.station, { width, height: width * STATION_HEIGHT_RATIO }]}>
      <Picture uri={buildingUri} style={buildingStyle} />
      {isGreyedOut && (
        <Picture
          uri={buildingUri}
          tintColor={COLORS.inactive}
          style={[buildingStyle, styles.greyLayer]}
        />
      )}
      <View
        style={[getBoxStyle(signBox), styles.sign, { borderColor, borderWidth: signSize * 0.08 }]}
      >
        <Picture
          uri={getStationIconUri(station.iconId)}
          size={signSize * 0.62}
          style={isGreyedOut && styles.faded}
        />
      </View>
      {!isGreyedOut && <Stars starCount={starCount} size={width * STAR_SIZE} isArched />}
    </View>
  );
}

const styles = StyleSheet.create({
  station: { alignItems: 'center' },
  building: { position: 'absolute', bottom: 0 },
  greyLayer: { opacity: 0.85 },
  faded: { opacity: 0.45 },
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: TONES.card.fill,
  },
});
