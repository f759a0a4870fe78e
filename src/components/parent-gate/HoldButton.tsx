import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { GATE_STRINGS } from '@/data/strings/gateStrings';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const HOLD_DURATION_MS = 3000;

interface Props {
  isUnlocked: boolean;
  onUnlock(): void;
}

export function HoldButton({ isUnlocked, onUnlock }: Props): ReactElement {
  const [isHeld, setHeld] = useState(false);
  const finishHold = useEffectEvent(() => {
    setHeld(false);
    onUnlock();
  });

  useEffect(() => {
    if (!isHeld) return;
    const timer = setTimeout(finishHold, HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHeld]);

  const lockedLabel = isHeld ? GATE_STRINGS.holding : GATE_STRINGS.hold;
  const label = isUnlocked ? GATE_STRINGS.unlocked : lockedLabel;
  return (
    <Touchable
      accessibilityLabel={isUnlocked ? label : GATE_STRINGS.hold}
      disabled={isUnlocked}
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      // A screen reader cannot hold a control, so its double tap starts the same wait.
      accessibilityActions={[{ name: 'activate', label: GATE_STRINGS.hold }]}
      onAccessibilityAction={() => setHeld(true)}
      onAccessibilityTap={() => setHeld(true)}
      style={[styles.button, isUnlocked && styles.unlocked]}
    >
      {!isUnlocked && (
        <Animated.View
          style={[
            styles.fill,
            {
              width: isHeld ? '100%' : '0%',
              transitionProperty: 'width',
              transitionDuration: isHeld ? HOLD_DURATION_MS : 150,
              transitionTimingFunction: 'linear',
            },
          ]}
        />
      )}
      <View style={styles.content}>
        <Icon name={isUnlocked ? 'lock-open' : 'finger-print'} size={26} color={COLORS.white} />
        <AppText variant="heading" color={COLORS.white} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.adultCard, overflow: 'hidden', backgroundColor: COLORS.primary },
  unlocked: { backgroundColor: COLORS.success },
  fill: { position: 'absolute', start: 0, height: '100%', backgroundColor: COLORS.text },
  content: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  label: { flexShrink: 1, userSelect: 'none' },
});
