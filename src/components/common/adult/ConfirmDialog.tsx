import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { useLargeText } from '@/hooks/useLargeText';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Banner } from './Banner';
import { Button } from './Button';
import { AppText } from '../AppText';
import { DialogFrame } from '../DialogFrame';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The confirmed action is running, and can no longer be cancelled. */
  isBusy?: boolean;
  errorMessage?: string | null;
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms a destructive action. Render it only while it is open. */
export function ConfirmDialog(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isBusy, errorMessage, onConfirm, onCancel } =
    props;
  const isLargeText = useLargeText();
  return (
    <DialogFrame onDismiss={() => !isBusy && onCancel()}>
      <View
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, { padding: isLargeText ? SPACING.md : SPACING.xl }]}
      >
        <AppText variant={isLargeText ? 'heading' : 'title'} role="heading">
          {title}
        </AppText>
        <AppText color={COLORS.secondaryText}>{message}</AppText>
        {errorMessage ? <Banner kind="error" message={errorMessage} /> : null}
        <View style={styles.actions}>
          <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
          <Button
            variant="secondary"
            label={cancelLabel ?? COMMON_STRINGS.cancel}
            isDisabled={isBusy}
            onPress={onCancel}
          />
        </View>
      </View>
    </DialogFrame>
  );
}

interface UnsavedChangesProps {
  guard: LeaveGuard;
  /** Called before the screen closes, for example to delete a stored draft. */
  onDiscard?(): void;
}

export function UnsavedChangesDialog({
  guard,
  onDiscard,
}: UnsavedChangesProps): ReactElement | null {
  if (!guard.isAsking) return null;
  return (
    <ConfirmDialog
      title={COMMON_STRINGS.unsavedTitle}
      message={COMMON_STRINGS.unsavedMessage}
      confirmLabel={COMMON_STRINGS.unsavedConfirm}
      cancelLabel={COMMON_STRINGS.unsavedCancel}
      onConfirm={() => {
        onDiscard?.();
        guard.confirmLeave();
      }}
      onCancel={guard.cancelLeave}
    />
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: SPACING.md,
    borderRadius: RADIUS.adultCard + 4,
    backgroundColor: COLORS.white,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
