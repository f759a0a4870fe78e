import { useState } from 'react';

import { BACKUP_STRINGS, formatExportError } from '@/data/strings/backupStrings';
import { ARCHIVE_MIME_TYPE, type ExportedArchive } from '@/services/backup/exportArchive';
import type { ProgressListener } from '@/services/backup/progress';

import { useAsyncAction } from './useAsyncAction';
import { useBackupProgress } from './useBackupProgress';
import { useServices } from './useStores';

export interface ArchiveShare {
  /** Null unless the file is being written. */
  percentage: number | null;
  /** The file for which the share sheet last opened. */
  sharedArchive: ExportedArchive | null;
  errorMessage: string | null;
  /** Writes a new file and opens the share sheet. Never rejects. */
  shareArchive(): Promise<void>;
}

export function useBackupShare(
  writeArchive: (onProgress: ProgressListener) => Promise<ExportedArchive>,
): ArchiveShare {
  const { documents } = useServices();
  const { errorMessage, runAction } = useAsyncAction(formatExportError);
  const { percentage, runWithProgress } = useBackupProgress();
  const [result, setResult] = useState<ExportedArchive | 'unavailable' | null>(null);

  return {
    percentage,
    sharedArchive: result === 'unavailable' ? null : result,
    errorMessage: result === 'unavailable' ? BACKUP_STRINGS.sharingUnavailable : errorMessage,
    shareArchive: () =>
      runAction(async () => {
        setResult(null);
        const archive = await runWithProgress(writeArchive);
        const outcome = await documents.shareFile(archive.uri, ARCHIVE_MIME_TYPE);
        setResult(outcome === 'opened' ? archive : outcome);
      }),
  };
}
