import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** Six 44-point options fit on one line of a card on a 360-point screen. */
export const CHIP_GAP = 6;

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

interface ChipGroupProps {
  label: string;
  /** Shows `label` above the options. Otherwise only a screen reader presents it. */
  isLabelVisible?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, isLabelVisible, children }: ChipGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {isLabelVisible && <AppText variant="label">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { maxWidth: '100%', gap: CHIP_GAP },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP },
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
