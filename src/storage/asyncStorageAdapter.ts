import AsyncStorage from '@react-native-async-storage/async-storage';

import { StorageWriteError } from '@/domain/storageWriteError';

import type { KeyValueStorage } from './keyValueStorage';

/** Android reports its database size limit this way, even when the disk has free space. */
const DATABASE_FULL_PATTERN = /database or disk is full|SQLITE_FULL/i;

/**
 * On iOS a failed write still changes AsyncStorage's cache, so later reads return the rejected
 * value. Writing `previousText` resets the cache, even when that write fails too.
 */
async function restoreCachedValue(key: string, previousText: string | null): Promise<void> {
  const write =
    previousText === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, previousText);
  await write.catch(() => undefined);
}

/** `isDiskFull` classifies a failed write, because AsyncStorage has no disk-full error type. */
export function createAsyncStorageAdapter(isDiskFull: () => boolean): KeyValueStorage {
  async function runWrite(key: string, write: () => Promise<void>): Promise<void> {
    // A value that cannot be read must still be replaceable and removable.
    const previousText = await AsyncStorage.getItem(key).catch(() => undefined);
    try {
      await write();
    } catch (cause) {
      const isStorageFull = DATABASE_FULL_PATTERN.test(String(cause)) || isDiskFull();
      if (previousText !== undefined) await restoreCachedValue(key, previousText);
      throw new StorageWriteError(key, { isStorageFull, cause });
    }
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    getItems: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, text]) => text ?? null),
    setItem: (key, value) => runWrite(key, () => AsyncStorage.setItem(key, value)),
    removeItem: (key) => runWrite(key, () => AsyncStorage.removeItem(key)),
    getAllKeys: () => AsyncStorage.getAllKeys(),
  };
}
