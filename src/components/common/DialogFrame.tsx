import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

interface Props {
  /** Called by Android's Back button. */
  onDismiss(): void;
  children: ReactNode;
}

/** Centres `children` over a scrim. Render it only while the dialog is open. */
export function DialogFrame({ onDismiss, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + SPACING.md;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[styles.content, { paddingVertical }]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: COLORS.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
