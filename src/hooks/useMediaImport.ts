import { useState } from 'react';

import type { MediaField } from '@/domain/editor/itemDraft';
import type { ItemDraft } from '@/domain/schemas/draft';
import { toFileUri } from '@/domain/schemas/mediaUri';
import { runWithMediaLock } from '@/services/backup/orphanedMedia';

import { useAsyncAction } from './useAsyncAction';
import type { UpdateDraft } from './useDraft';
import { useServices } from './useStores';

export interface MediaImport {
  isImporting: boolean;
  errorMessage: string | null;
  /** Moves the temporary file into the media directory, and into the draft. Never rejects. */
  importFile(sourceUri: string): Promise<void>;
  /** Imports the last file again, for example after the adult has freed space. */
  retryImport(): void;
}

export function useMediaImport(
  field: MediaField,
  updateDraft: UpdateDraft<ItemDraft>,
): MediaImport {
  const { media } = useServices();
  const { isRunning, errorMessage, runAction } = useAsyncAction();
  const [lastSourceUri, setLastSourceUri] = useState<string | null>(null);

  function importFile(sourceUri: string): Promise<void> {
    setLastSourceUri(sourceUri);
    // The lock keeps a clean-up from running before the stored draft refers to the file.
    return runAction(() =>
      runWithMediaLock(media, async () => {
        const uri = toFileUri(await media.importFile(sourceUri));
        await updateDraft((draft) => ({ ...draft, [field]: uri }));
      }),
    );
  }

  return {
    isImporting: isRunning,
    errorMessage,
    importFile,
    retryImport() {
      if (lastSourceUri !== null) void importFile(lastSourceUri);
    },
  };
}
