import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { COLORS } from '@/theme/colors';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';

import { IconButton } from '../adult/Button';
import { AppText } from '../AppText';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A screen above the editor, with a header of its own. Render it only while it is open. */
export function FullScreenModal({ title, onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
        <IconButton icon="close" accessibilityLabel={COMMON_STRINGS.close} onPress={onClose} />
        <AppText variant="heading" role="heading" isCentered style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.divider,
    backgroundColor: COLORS.white,
  },
  title: { flex: 1, marginEnd: TOUCH_TARGET.adult },
  content: { flex: 1, backgroundColor: COLORS.background },
});
