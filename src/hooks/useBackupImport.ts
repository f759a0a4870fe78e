import { useEffect, useState } from 'react';

import { formatImportError } from '@/data/strings/backupStrings';
import { ArchiveError } from '@/domain/backup/archiveError';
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
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const [isImported, setImported] = useState(false);

  useEffect(() => () => file?.close(), [file]);

  /** A refused file is the user's input rather than a fault: it is not logged and not retried. */
  function runStep(step: () => Promise<void>): Promise<void> {
    return runAction(() =>
      step().catch((error: unknown) => {
        if (!(error instanceof ArchiveError)) throw error;
        setSelection(null);
        setRefusalMessage(formatImportError(error));
      }),
    );
  }

  return {
    preview: selection?.preview ?? null,
    isBusy: isRunning,
    percentage,
    isImported,
    errorMessage: errorMessage ?? refusalMessage,

    pickArchive: () =>
      runStep(async () => {
        const pickedFile = await services.documents.pickFile();
        if (pickedFile === null) return;
        setSelection(null);
        setRefusalMessage(null);
        setFile(pickedFile);
        const archive = await openArchive(pickedFile);
        setSelection({ archive, preview: await previewArchive(services, archive) });
      }),

    confirmImport: () =>
      runStep(async () => {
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
