import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import type { ChildProfile } from '@/domain/schemas/profile';
import { COLORS, TONES } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { TILE_HEIGHT_RATIO } from './pickerLayout';
import { PULSE } from '../common/animations';
import { Avatar } from '../common/Avatar';
import { ChildText } from '../common/child/ChildText';
import { Tile } from '../common/child/Tile';
import { TileButton } from '../common/child/TileButton';
import { Icon } from '../common/Icon';
import { Motion } from '../common/Motion';
import { Touchable } from '../common/Touchable';

const MAX_ONE_LINE_NAME_LENGTH = 10;

interface TileProps {
  size: number;
  onPress(): void;
}

export function ChildTile({
  profile,
  size,
  onPress,
}: TileProps & { profile: ChildProfile }): ReactElement {
  const isLongName = profile.name.length > MAX_ONE_LINE_NAME_LENGTH;
  return (
    <TileButton
      accessibilityLabel={profile.name}
      width={size}
      height={size * TILE_HEIGHT_RATIO}
      onPress={onPress}
    >
      <Avatar profile={profile} size={size * 0.62} />
      <View style={[styles.name, { height: size * 0.31 }]}>
        <ChildText size={size * (isLongName ? 0.115 : 0.145)} numberOfLines={2}>
          {profile.name}
        </ChildText>
      </View>
    </TileButton>
  );
}

export function AddChildTile({
  size,
  isOnlyTile,
  onPress,
}: TileProps & { isOnlyTile: boolean }): ReactElement {
  const plusSize = size * 0.42;
  return (
    <Touchable
      accessibilityLabel={COMMON_STRINGS.addChild}
      onPress={onPress}
      style={[styles.addTile, { width: size, height: size * TILE_HEIGHT_RATIO, gap: size * 0.09 }]}
    >
      {({ pressed }) => (
        <>
          <Motion animation={isOnlyTile && PULSE}>
            <Tile
              width={plusSize}
              height={plusSize + 5}
              radius={RADIUS.pill}
              tone={TONES.blue}
              isPressed={pressed}
            >
              <Icon name="add" size={plusSize * 0.66} color={COLORS.white} />
            </Tile>
          </Motion>
          <ChildText size={size * 0.13}>{COMMON_STRINGS.addChild}</ChildText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    marginTop: 2,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.childCard,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: COLORS.white,
    backgroundColor: COLORS.thinVeil,
  },
});
