import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAvatar } from '@/data/avatars';
import {
  formatTileConflict,
  PROFILE_COLOR_NAMES,
  PROFILE_STRINGS,
} from '@/data/strings/profileStrings';
import { AVATAR_COUNT } from '@/domain/schemas/profile';
import type { ProfileForm } from '@/hooks/useProfileForm';
import { COLORS, getProfileColor } from '@/theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';

import { Banner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';
import { Card } from '../common/adult/Card';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Picture } from '../common/Picture';
import { Touchable } from '../common/Touchable';

const AVATAR_IDS = Array.from({ length: AVATAR_COUNT }, (_, avatarId) => avatarId);
const MAX_AVATAR_SIZE = 76;

export function TileCard({ form }: { form: ProfileForm }): ReactElement {
  const { fields, tileOwner, unusedTile, updateFields } = form;
  const selectedStyle = {
    backgroundColor: getProfileColor(fields.colorId).soft,
    borderColor: COLORS.text,
  };

  return (
    <Card title={PROFILE_STRINGS.tile}>
      <View role="radiogroup" aria-label={PROFILE_STRINGS.avatar} style={styles.options}>
        {AVATAR_IDS.map((avatarId) => (
          <Touchable
            key={avatarId}
            role="radio"
            accessibilityLabel={getAvatar(avatarId).label}
            aria-checked={avatarId === fields.avatarId}
            onPress={() => updateFields({ avatarId })}
            style={({ pressed }) => [styles.avatarOption, pressed && styles.pressed]}
          >
            <View style={[styles.avatar, avatarId === fields.avatarId && selectedStyle]}>
              <Picture uri={getAvatar(avatarId).imageUri} style={styles.picture} />
            </View>
          </Touchable>
        ))}
      </View>
      <View style={styles.divider} />
      <View role="radiogroup" aria-label={PROFILE_STRINGS.color} style={styles.options}>
        {PROFILE_COLOR_NAMES.map((colorName, colorId) => (
          <Touchable
            key={colorName}
            role="radio"
            accessibilityLabel={colorName}
            aria-checked={colorId === fields.colorId}
            onPress={() => updateFields({ colorId })}
            style={({ pressed }) => [styles.colorOption, pressed && styles.pressed]}
          >
            <View style={[styles.swatch, { backgroundColor: getProfileColor(colorId).fill }]}>
              {colorId === fields.colorId && (
                <View style={styles.checkmark}>
                  <Icon name="checkmark" size={18} />
                </View>
              )}
            </View>
          </Touchable>
        ))}
      </View>
      {tileOwner ? (
        <Banner kind="warning" message={formatTileConflict(tileOwner)}>
          {unusedTile && (
            <Button
              variant="onTint"
              label={PROFILE_STRINGS.chooseUnusedTile}
              onPress={() => updateFields(unusedTile)}
            />
          )}
        </Banner>
      ) : (
        <AppText variant="caption">{PROFILE_STRINGS.tileHint}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin leaves seven 44-point targets room on a 360-point screen.
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm },
  avatarOption: { width: '16.66%', alignItems: 'center', padding: 2 },
  avatar: {
    width: '100%',
    maxWidth: MAX_AVATAR_SIZE,
    maxHeight: MAX_AVATAR_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  picture: { width: '78%', height: '78%' },
  divider: { height: 1, backgroundColor: COLORS.divider },
  colorOption: {
    flex: 1,
    height: TOUCH_TARGET.adult,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  checkmark: { padding: 3, borderRadius: RADIUS.pill, backgroundColor: COLORS.white },
  pressed: { opacity: 0.65 },
});
