import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress(): void;
  leading?: ReactNode;
}

/** One option of a single choice. */
export function Chip({
  label,
  accessibilityLabel,
  isSelected,
  onPress,
  leading,
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      accessibilityLabel={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {leading}
      <AppText variant="label" color={isSelected ? COLORS.white : COLORS.text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minHeight: 44,
    minWidth: 44,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLORS.inactive,
    backgroundColor: COLORS.white,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: COLORS.primary, borderColor: COLORS.primary },
  pressed: { opacity: 0.65 },
});
