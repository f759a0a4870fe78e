import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { ConfirmDialog } from '../adult/ConfirmDialog';

interface Props {
  title: string;
  message: string;
  onDelete(): Promise<void>;
  onClose(): void;
}

/** Closes once `onDelete` has succeeded, and otherwise shows the failure. */
export function DeleteDialog({ title, message, onDelete, onClose }: Props): ReactElement {
  const { isRunning, errorMessage, runAction } = useAsyncAction();
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel={COMMON_STRINGS.delete}
      isBusy={isRunning}
      errorMessage={errorMessage}
      onConfirm={() => void runAction(() => onDelete().then(onClose))}
      onCancel={onClose}
    />
  );
}
