import { StorageWriteError } from '@/domain/storageWriteError';
import type { MediaStore } from '@/services/media/mediaStore';

export interface FakeMediaStore extends MediaStore {
  /** File contents by file name. An imported file holds the UTF-8 bytes of its source URI. */
  files: Map<string, Uint8Array>;
  /** While true, every write rejects with a storage-full `StorageWriteError`. */
  isFull: boolean;
}

export function createFakeMediaStore(directoryUri = 'file:///documents/media/'): FakeMediaStore {
  let importCount = 0;

  const store: FakeMediaStore = {
    files: new Map(),
    isFull: false,

    async importFile(sourceUri) {
      const extension = sourceUri.slice(sourceUri.lastIndexOf('.'));
      let fileName: string;
      do {
        importCount += 1;
        fileName = `imported-${importCount}${extension}`;
      } while (store.files.has(fileName));
      await store.writeBytes(fileName, new TextEncoder().encode(sourceUri));
      return fileName;
    },
    resolveUri: (fileName) => directoryUri + fileName,
    listFileNames: async () => [...store.files.keys()],
    readBytes: async (fileName) => store.files.get(fileName)?.slice() ?? null,
    async writeBytes(fileName, bytes) {
      if (store.isFull) {
        throw new StorageWriteError(fileName, { isStorageFull: true, cause: new Error('ENOSPC') });
      }
      store.files.set(fileName, bytes.slice());
    },
    async deleteFile(fileName) {
      store.files.delete(fileName);
    },
  };
  return store;
}
