import { StorageWriteError } from '@/domain/storageWriteError';
import type { KeyValueStorage } from '@/storage/keyValueStorage';
import { createStore, del, get, getMany, keys, set } from 'idb-keyval';

export async function waitForWrite(target: string, write: Promise<void>): Promise<void> {
  try {
    await write;
  } catch (cause) {
    const isStorageFull = cause instanceof DOMException && cause.name === 'QuotaExceededError';
    throw new StorageWriteError(target, { isStorageFull, cause });
  }
}

/** In a browser AsyncStorage uses localStorage, whose 5 MB cannot hold a class's history. */
export function createIndexedDbStorage(): KeyValueStorage {
  const store = createStore('tslili-storage', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    getItems: async (itemKeys) =>
      (await getMany<string>(itemKeys, store)).map((text) => text ?? null),
    setItem: (key, value) => waitForWrite(key, set(key, value, store)),
    removeItem: (key) => waitForWrite(key, del(key, store)),
    getAllKeys: () => keys<string>(store),
  };
}
