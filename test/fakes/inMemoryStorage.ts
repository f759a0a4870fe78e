import { StorageWriteError } from '@/domain/storageWriteError';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** `fail` rejects one write. `terminate` rejects it and every later one, as after process termination. */
export type FaultKind = 'fail' | 'terminate';

export interface InMemoryStorage extends KeyValueStorage {
  /** The stored values. Pass them to `createInMemoryStorage` to simulate a restart. */
  values: Map<string, string>;
  /** While true, `setItem` rejects as it does on a full disk. */
  isFull: boolean;
  /** Injects a fault at the nth write from now, counted from 1. */
  scheduleFault(kind: FaultKind, writeNumber: number): void;
  hasFaultOccurred(): boolean;
  /** Counts a write to `target` and throws the scheduled fault. Other fakes can share the count. */
  registerWrite(target: string): void;
}

export function createInMemoryStorage(
  initialValues: Iterable<readonly [string, string]> = [],
): InMemoryStorage {
  const values = new Map(initialValues);
  let writeCount = 0;
  let fault: { kind: FaultKind; writeNumber: number } | null = null;

  const storage: InMemoryStorage = {
    values,
    isFull: false,
    scheduleFault(kind, writeNumber) {
      writeCount = 0;
      fault = { kind, writeNumber };
    },
    hasFaultOccurred: () => fault !== null && writeCount >= fault.writeNumber,
    registerWrite(target) {
      writeCount += 1;
      if (fault === null || writeCount < fault.writeNumber) return;
      if (fault.kind === 'terminate' || writeCount === fault.writeNumber) {
        throw new StorageWriteError(target, { isStorageFull: false, cause: fault });
      }
    },

    getItem: async (key) => values.get(key) ?? null,
    getItems: (keys) => Promise.all(keys.map((key) => storage.getItem(key))),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      if (storage.isFull) throw new StorageWriteError(key, { isStorageFull: true, cause: null });
      storage.registerWrite(key);
      values.set(key, value);
    },
    async removeItem(key) {
      storage.registerWrite(key);
      values.delete(key);
    },
  };
  return storage;
}
