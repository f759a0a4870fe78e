import { useEffect, useState } from 'react';

import { formatImportError } from '@/data/strings/backupStrings';
import type { ArchivePreview } from '@/domain/backup/archivePreview';
import { importArchive, previewArchive } from '@/services/backup/importArchive';
import { openArchive, type Archive } from '@/services/backup/openArchive';
import type { InputFile } from '@/services/documents/documents';
import { loadStores } from '@/stores/createStores';

import { useAsyncAction } from './useAsyncAction';
import { useBackupProgress } from './useBackupProgress';
import { useServices, useStores } from './useStores';

interface Selection {
  archive: Archive;
  preview: ArchivePreview;
}

interface BackupImport {
  /** Null until a valid file is picked. */
  preview: ArchivePreview | null;
  isBusy: boolean;
  /** Null unless the import is running. */
  percentage: number | null;
  isImported: boolean;
  errorMessage: string | null;
  pickArchive(): Promise<void>;
  confirmImport(): Promise<void>;
}

/** Picks, previews and imports a backup or a station file. */
export function useBackupImport(): BackupImport {
  const services = useServices();
  const stores = useStores();
  const { isRunning, errorMessage, runAction } = useAsyncAction(formatImportError);
  const { percentage, runWithProgress } = useBackupProgress();
  const [file, setFile] = useState<InputFile | null>(null);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isImported, setImported] = useState(false);

  useEffect(() => () => file?.close(), [file]);

  return {
    preview: selection?.preview ?? null,
    isBusy: isRunning,
    percentage,
    isImported,
    errorMessage,

    pickArchive: () =>
      runAction(async () => {
        const pickedFile = await services.documents.pickFile();
        if (pickedFile === null) return;
        setSelection(null);
        setFile(pickedFile);
        const archive = await openArchive(pickedFile);
        setSelection({ archive, preview: await previewArchive(services, archive) });
      }),

    confirmImport: () =>
      runAction(async () => {
        if (selection === null) return;
        await runWithProgress(async (onProgress) => {
          await stores.records.getState().flushChanges();
          await importArchive(services, selection.archive, onProgress);
          await loadStores(stores);
          setImported(true);
        });
      }),
  };
}
