import { useEffect, useEffectEvent } from 'react';

import { ITEM_STRINGS } from '@/data/strings/itemEditorStrings';
import type { ItemDraft } from '@/domain/schemas/draft';

import { useAsyncAction } from './useAsyncAction';
import type { DraftState } from './useDraft';
import { useMediaImport, type MediaImport } from './useMediaImport';
import { useServices } from './useStores';

export interface PhotoInput {
  isBusy: boolean;
  /** Set when the photo could not be read or resized. */
  errorMessage: string | null;
  mediaImport: MediaImport;
  pickFromLibrary(): Promise<void>;
  importCameraPhoto(sourceUri: string): Promise<void>;
}

/** Puts photos into the draft, including one that was picked while the app was terminated. */
export function usePhotoInput({ draft, updateDraft }: DraftState<ItemDraft>): PhotoInput {
  const { photos } = useServices();
  const mediaImport = useMediaImport('imageUri', updateDraft);
  const { isRunning, errorMessage, runAction } = useAsyncAction(() => ITEM_STRINGS.photoFailed);

  function importPickedPhoto(getPhotoUri: () => Promise<string | null>): Promise<void> {
    return runAction(async () => {
      await updateDraft((current) => ({ ...current, isAwaitingPhoto: true }));
      try {
        const uri = await getPhotoUri();
        if (uri !== null) await mediaImport.importFile(uri);
      } finally {
        await updateDraft((current) => ({ ...current, isAwaitingPhoto: false }));
      }
    });
  }

  const importPendingPhoto = useEffectEvent(() => {
    if (draft.isAwaitingPhoto) void importPickedPhoto(() => photos.getPendingPhoto());
  });
  useEffect(() => importPendingPhoto(), []);

  return {
    isBusy: isRunning || mediaImport.isImporting,
    errorMessage,
    mediaImport,
    pickFromLibrary: () => importPickedPhoto(() => photos.pickFromLibrary()),
    importCameraPhoto: (sourceUri) =>
      runAction(async () => mediaImport.importFile(await photos.resizePhoto(sourceUri))),
  };
}
