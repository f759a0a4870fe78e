import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { IconButton } from '../adult/Button';
import { AppText } from '../AppText';
import { DialogFrame } from '../DialogFrame';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A dialog that offers a choice. Render it only while it is open. */
export function OptionsDialog({ title, onClose, children }: Props): ReactElement {
  return (
    <DialogFrame onDismiss={onClose}>
      <View role="dialog" aria-label={title} style={styles.dialog}>
        <View style={styles.header}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" accessibilityLabel={COMMON_STRINGS.close} onPress={onClose} />
        </View>
        {children}
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 520,
    padding: SPACING.md,
    paddingTop: SPACING.xs,
    gap: SPACING.md,
    borderRadius: RADIUS.adultCard + 4,
    backgroundColor: COLORS.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
