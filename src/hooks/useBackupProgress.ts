import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { BACKUP_STRINGS } from '@/data/strings/backupStrings';
import type { ProgressListener } from '@/services/backup/progress';

import { useStoreValue } from './useStores';

interface BackupProgress {
  /** From 0 to 100, or null while nothing runs. */
  percentage: number | null;
  runWithProgress<T>(task: (onProgress: ProgressListener) => Promise<T>): Promise<T>;
}

/** File calls can resolve without leaving the JavaScript thread, which would block rendering. */
function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Tracks an export or an import, and keeps the screen open until it ends. */
export function useBackupProgress(): BackupProgress {
  const showToast = useStoreValue('toast', (state) => state.showToast);
  const [percentage, setPercentage] = useState<number | null>(null);

  usePreventRemove(percentage !== null, () => showToast(BACKUP_STRINGS.waitUntilDone));

  function runWithProgress<T>(task: (onProgress: ProgressListener) => Promise<T>): Promise<T> {
    let shownPercentage = 0;
    setPercentage(shownPercentage);
    const result = task(async (fraction) => {
      const nextPercentage = Math.floor(fraction * 100);
      if (nextPercentage === shownPercentage) return;
      shownPercentage = nextPercentage;
      setPercentage(nextPercentage);
      await yieldToRenderer();
    });
    return result.finally(() => setPercentage(null));
  }

  return { percentage, runWithProgress };
}
