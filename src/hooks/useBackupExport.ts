import { useState } from 'react';

import { formatBackupFileName } from '@/data/strings/backupStrings';
import { exportBackup } from '@/services/backup/exportArchive';

import { useBackupShare, type ArchiveShare } from './useBackupShare';
import { useServices, useStores } from './useStores';

interface BackupExport extends ArchiveShare {
  /** Whether the last backup lacks rounds that could not be stored. */
  hasUnsavedRounds: boolean;
}

export function useBackupExport(): BackupExport {
  const services = useServices();
  const { records } = useStores();
  const [hasUnsavedRounds, setHasUnsavedRounds] = useState(false);

  const share = useBackupShare(async (onProgress) => {
    setHasUnsavedRounds(!(await records.getState().flushChanges()));
    return exportBackup(services, {
      fileName: formatBackupFileName(services.getNow()),
      onProgress,
    });
  });

  return { ...share, hasUnsavedRounds };
}
