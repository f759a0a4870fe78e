import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHILD_STRINGS } from '@/data/strings/childStrings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChildLayout } from '@/hooks/useChildLayout';
import { SPACING } from '@/theme/metrics';

import { RoundButton } from './TileButton';

/** Spreads `children` along the top of a child screen, clear of the status bar. */
export function TopBar({ children }: { children: ReactNode }): ReactElement {
  const { topBarTop, scale } = useChildLayout();
  return (
    <View style={[styles.bar, { top: topBarTop, paddingHorizontal: SPACING.md * scale }]}>
      {children}
    </View>
  );
}

export function GearButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RoundButton
      icon="settings"
      size={useChildLayout().buttonSize}
      accessibilityLabel={CHILD_STRINGS.adultArea}
      onPress={() => navigation.navigate('ParentGate', { destination: 'AdultHome' })}
    />
  );
}

export function HomeButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RoundButton
      icon="home"
      size={useChildLayout().buttonSize}
      accessibilityLabel={CHILD_STRINGS.backToMap}
      onPress={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
