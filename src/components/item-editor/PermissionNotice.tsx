import type { ReactElement } from 'react';

import { ITEM_STRINGS, PERMISSION_MESSAGES } from '@/data/strings/itemEditorStrings';
import type { PermissionState } from '@/hooks/usePermission';

import { Banner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';
import { ButtonRow } from '../common/editor/ButtonRow';

/** Explains a refused permission. It can be requested again only while it is not blocked. */
export function PermissionNotice({
  permission,
}: {
  permission: PermissionState;
}): ReactElement | null {
  const { name, status, isRefused, requestAccess, openSettings } = permission;
  if (!isRefused) return null;
  return (
    <Banner kind="warning" message={PERMISSION_MESSAGES[name]}>
      <ButtonRow>
        {status === 'denied' && (
          <Button label={ITEM_STRINGS.allowAccess} onPress={() => void requestAccess()} />
        )}
        <Button variant="onTint" label={ITEM_STRINGS.openSettings} onPress={openSettings} />
      </ButtonRow>
    </Banner>
  );
}
