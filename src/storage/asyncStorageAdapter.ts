import AsyncStorage from '@react-native-async-storage/async-storage';

import { StorageWriteError } from '@/domain/storageWriteError';

import type { KeyValueStorage } from './keyValueStorage';

/** Android reports its database size limit this way, even when the disk has free space. */
const DATABASE_FULL_PATTERN = /database or disk is full|SQLITE_FULL/i;

/** `isDiskFull` classifies a failed write, because AsyncStorage has no disk-full error type. */
export function createAsyncStorageAdapter(isDiskFull: () => boolean): KeyValueStorage {
  async function runWrite(key: string, write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch (cause) {
      const isStorageFull = DATABASE_FULL_PATTERN.test(String(cause)) || isDiskFull();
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
