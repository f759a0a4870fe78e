import { Paths } from 'expo-file-system';

import { StorageWriteError } from '@/domain/storageWriteError';

/** Both systems refuse writes before the free space reaches 0. */
const MIN_FREE_BYTES = 20 * 1024 * 1024;

/** expo-file-system has no disk-full error type, so a failure is classified by the free space. */
export function isDiskFull(): boolean {
  return Paths.availableDiskSpace < MIN_FREE_BYTES;
}

/** Call this before deleting the partial file, because the deletion frees space. */
export function createWriteError(fileName: string, cause: unknown): StorageWriteError {
  return new StorageWriteError(fileName, { isStorageFull: isDiskFull(), cause });
}
