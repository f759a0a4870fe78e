import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatEditLabel, formatPlayLabel, PROFILE_STRINGS } from '@/data/strings/profileStrings';
import type { ChildProfile } from '@/domain/schemas/profile';
import { useLargeText } from '@/hooks/useLargeText';
import { COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { Button } from '../common/adult/Button';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  profile: ChildProfile;
  isActive: boolean;
  onEdit(): void;
  onPlay(): void;
}

export function ProfileRow({ profile, isActive, onEdit, onPlay }: Props): ReactElement {
  const isLargeText = useLargeText();
  return (
    <View style={!isLargeText && styles.row}>
      <Touchable
        accessibilityLabel={formatEditLabel(profile, isActive)}
        onPress={onEdit}
        style={({ pressed }) => [styles.details, pressed && styles.pressed]}
      >
        <Avatar profile={profile} size={48} />
        <View style={styles.text}>
          <AppText variant="heading">{profile.name}</AppText>
          {isActive && (
            <AppText variant="caption" color={COLORS.success}>
              {PROFILE_STRINGS.active}
            </AppText>
          )}
        </View>
        <Icon name="create-outline" color={COLORS.secondaryText} />
      </Touchable>
      <View style={isLargeText ? styles.actionBelow : styles.action}>
        <Button
          variant={isActive ? 'primary' : 'secondary'}
          label={PROFILE_STRINGS.play}
          accessibilityLabel={formatPlayLabel(profile.name)}
          onPress={onPlay}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  pressed: { backgroundColor: COLORS.pressed },
  text: { flex: 1 },
  action: { paddingEnd: SPACING.md },
  actionBelow: { padding: SPACING.md, paddingTop: 0 },
});
