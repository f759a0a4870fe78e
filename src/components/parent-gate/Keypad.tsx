import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GATE_STRINGS } from '@/data/strings/gateStrings';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

interface Props {
  isDisabled: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad({ isDisabled, onDigit, onDelete }: Props): ReactElement {
  function renderKey(label: string, content: ReactElement, onPress: () => void): ReactElement {
    return (
      <Touchable
        key={label}
        accessibilityLabel={label}
        disabled={isDisabled}
        onPress={onPress}
        style={({ pressed }) => [styles.cell, styles.key, pressed && styles.pressed]}
      >
        {content}
      </Touchable>
    );
  }

  function renderDigit(digit: string): ReactElement {
    return renderKey(digit, <AppText variant="title">{digit}</AppText>, () => onDigit(digit));
  }

  return (
    <View style={[styles.keypad, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.cell} />
        {renderDigit('0')}
        {renderKey(GATE_STRINGS.deleteDigit, <Icon name="backspace-outline" size={26} />, onDelete)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, maxHeight: 340, gap: SPACING.sm },
  disabled: { opacity: 0.45 },
  // A keypad reads left to right in Hebrew too.
  row: { flexGrow: 1, flexDirection: 'row-reverse', gap: SPACING.sm },
  cell: { flex: 1, minHeight: TOUCH_TARGET.adult },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.adultCard,
    backgroundColor: COLORS.white,
  },
  pressed: { backgroundColor: COLORS.primarySoft },
});
