import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/schemas/station';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';

export interface WordTileProps {
  item: Item;
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  isDisabled?: boolean;
  width: number;
  onPress(): void;
}

export function WordTile(props: WordTileProps): ReactElement {
  const { item, role, isChecked, isDisabled, width, onPress } = props;
  return (
    <Touchable
      role={role}
      accessibilityLabel={item.word}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        { width },
        isChecked && styles.checked,
        (pressed || isDisabled) && styles.dimmed,
      ]}
    >
      <Picture uri={item.imageUri} size={Math.min(width * 0.6, 80)} />
      <AppText variant="pointed" isCentered style={styles.word}>
        {item.word}
      </AppText>
      {isChecked && (
        <View style={styles.badge}>
          <Icon name="checkmark-circle" size={24} color={COLORS.success} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderWidth: 2,
    borderColor: COLORS.white,
    borderRadius: RADIUS.adultCard,
    backgroundColor: COLORS.white,
  },
  checked: { borderColor: COLORS.success, backgroundColor: COLORS.successSoft },
  dimmed: { opacity: 0.55 },
  word: { fontSize: 17 },
  badge: { position: 'absolute', top: 2, start: 2 },
});
