import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHILD_STRINGS, joinLabel } from '@/data/strings/childStrings';
import { formatStarCount } from '@/data/strings/commonStrings';
import type { ChildProfile } from '@/domain/schemas/profile';
import { useChildLayout } from '@/hooks/useChildLayout';
import { EDGE_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { Avatar } from '../common/Avatar';
import { ChildText } from '../common/child/ChildText';
import { TileButton } from '../common/child/TileButton';
import { Star } from '../common/Stars';

interface Props {
  profile: ChildProfile;
  starCount: number;
  onPress(): void;
}

/** The active child's avatar and total of stars. It leads back to the profile picker. */
export function ChildBadge({ profile, starCount, onPress }: Props): ReactElement {
  const { buttonSize } = useChildLayout();
  return (
    <TileButton
      accessibilityLabel={joinLabel(
        CHILD_STRINGS.switchChild,
        profile.name,
        formatStarCount(starCount),
      )}
      height={buttonSize + EDGE_HEIGHT}
      radius={RADIUS.pill}
      onPress={onPress}
    >
      <View style={styles.content}>
        <Avatar profile={profile} size={buttonSize - 12} />
        <Star isEarned size={buttonSize * 0.45} />
        <ChildText size={buttonSize * 0.38}>{starCount}</ChildText>
      </View>
    </TileButton>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: 6,
    paddingEnd: SPACING.xl - 4,
  },
});
