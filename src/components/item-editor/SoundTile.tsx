import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { POINTED_LINE_HEIGHT_RATIO } from '@/theme/typography';

import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const FONT_SIZE = 24;

interface Props {
  label: string;
  /** The name of the choice, which a screen reader says before `label`. */
  groupName: string;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a single choice, large enough for its vowel point to be read. */
export function SoundTile({ label, groupName, isSelected, onPress }: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      accessibilityLabel={`${groupName} ${label}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <AppText
        variant="pointed"
        color={isSelected ? COLORS.white : COLORS.text}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: COLORS.inactive,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.white,
  },
  label: { fontSize: FONT_SIZE, lineHeight: FONT_SIZE * POINTED_LINE_HEIGHT_RATIO },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
  pressed: { opacity: 0.65 },
});
