import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAvatar } from '@/data/avatars';
import type { ChildProfile } from '@/domain/schemas/profile';
import { getProfileColor } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { Picture } from './Picture';

interface Props {
  profile: Pick<ChildProfile, 'avatarId' | 'colorId'>;
  size: number;
}

export function Avatar({ profile, size }: Props): ReactElement {
  const { soft, fill } = getProfileColor(profile.colorId);
  const ringStyle = {
    backgroundColor: soft,
    borderColor: fill,
    borderWidth: Math.max(2, size / 20),
  };
  return (
    <View style={[styles.circle, ringStyle, { width: size, height: size }]}>
      <Picture uri={getAvatar(profile.avatarId).imageUri} size={size * 0.7} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
