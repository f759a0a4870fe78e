import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useStoreValue } from '@/hooks/useStores';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 70;
/** Clears the footer of an adult screen, whose height grows with the font. */
const BOTTOM_OFFSET = 88;

export function Toast(): ReactElement | null {
  const message = useStoreValue('toast', (state) => state.message);
  const hideToast = useStoreValue('toast', (state) => state.hideToast);
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  useAnnouncement(message);

  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(
      hideToast,
      MIN_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS,
    );
    return () => clearTimeout(timer);
  }, [message, hideToast]);

  if (message === null) return null;
  const bottom = keyboardHeight + insets.bottom + BOTTOM_OFFSET * Math.max(1, fontScale);
  return (
    <View testID="toast" style={[styles.container, { bottom }]}>
      <View style={styles.toast}>
        <AppText color={COLORS.white}>{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 520,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.adultCard,
    backgroundColor: COLORS.text,
  },
});
