import { useState, type ReactElement } from 'react';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import {
  formatDeleteMessage,
  formatDeleteTitle,
  PROFILE_STRINGS,
} from '@/data/strings/profileStrings';
import type { ChildProfile } from '@/domain/schemas/profile';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useStores } from '@/hooks/useStores';

import { Button } from '../common/adult/Button';
import { ConfirmDialog } from '../common/adult/ConfirmDialog';

interface Props {
  profile: ChildProfile;
  onDeleted(): void;
}

export function DeleteProfileButton({ profile, onDeleted }: Props): ReactElement {
  const { profiles } = useStores();
  const { isRunning, errorMessage, runAction } = useAsyncAction();
  const [isConfirming, setConfirming] = useState(false);

  async function deleteProfile(): Promise<void> {
    await profiles.getState().deleteProfile(profile.id);
    setConfirming(false);
    onDeleted();
  }

  return (
    <>
      <Button
        variant="plainDanger"
        icon="trash-outline"
        label={PROFILE_STRINGS.delete}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={formatDeleteTitle(profile.name)}
          message={formatDeleteMessage(profile.name)}
          confirmLabel={COMMON_STRINGS.delete}
          isBusy={isRunning}
          errorMessage={errorMessage}
          onConfirm={() => void runAction(deleteProfile)}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
