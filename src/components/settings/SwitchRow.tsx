import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { COLORS, TONES } from '@/theme/colors';

import { Row } from '../common/adult/Row';
import { Touchable } from '../common/Touchable';

const TRACK_COLORS = { false: COLORS.fieldBorder, true: TONES.teal.fill };

interface Props {
  title: string;
  description: string;
  leading: ReactNode;
  isOn: boolean;
  /** Omit it for a fixed setting. */
  onChange?(isOn: boolean): void;
}

/** The whole row is the control, for a finger and for a screen reader. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      disabled={!onChange}
      onPress={() => onChange?.(!isOn)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={isOn}
              disabled={!onChange}
              trackColor={TRACK_COLORS}
              thumbColor={COLORS.white}
              ios_backgroundColor={TRACK_COLORS.false}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: COLORS.pressed },
  indicator: { pointerEvents: 'none' },
});
