import type { MediaStore } from '@/services/media/mediaStore';
import { createStore, del, entries, get, set } from 'idb-keyval';

import { waitForWrite } from './indexedDbStorage';

const MIME_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  m4a: 'audio/mp4',
  webm: 'audio/webm',
  ogg: 'audio/ogg',
};

/** An empty resource, which fails to load as a missing file does. */
const MISSING_FILE_URI = 'data:,';

function getExtension(blob: Blob): string {
  const entry = Object.entries(MIME_TYPES).find(([, mimeType]) => blob.type.startsWith(mimeType));
  if (!entry) throw new Error(`Unsupported media type="${blob.type}"`);
  return entry[0];
}

interface IndexedDbMediaStore extends MediaStore {
  /** Resolves when every file has an object URL, which the synchronous `resolveUri` needs. */
  ready: Promise<void>;
}

export function createIndexedDbMediaStore(createId: () => string): IndexedDbMediaStore {
  const store = createStore('tslili-media', 'files');
  const urisByFileName = new Map<string, string>();

  async function createUris(): Promise<void> {
    for (const [fileName, blob] of await entries<string, Blob>(store)) {
      urisByFileName.set(fileName, URL.createObjectURL(blob));
    }
  }

  function revokeUri(fileName: string): void {
    const uri = urisByFileName.get(fileName);
    if (uri) URL.revokeObjectURL(uri);
    urisByFileName.delete(fileName);
  }

  async function writeBlob(fileName: string, blob: Blob): Promise<void> {
    await waitForWrite(fileName, set(fileName, blob, store));
    revokeUri(fileName);
    urisByFileName.set(fileName, URL.createObjectURL(blob));
  }

  return {
    ready: createUris(),
    async importFile(sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      const fileName = `${createId()}.${getExtension(blob)}`;
      await writeBlob(fileName, blob);
      return fileName;
    },
    resolveUri: (fileName) => urisByFileName.get(fileName) ?? MISSING_FILE_URI,
    listFileNames: async () => [...urisByFileName.keys()],
    async readBytes(fileName) {
      const blob = await get<Blob>(fileName, store);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    writeBytes(fileName, bytes) {
      const type = MIME_TYPES[fileName.slice(fileName.lastIndexOf('.') + 1)];
      return writeBlob(fileName, new Blob([new Uint8Array(bytes)], { type }));
    },
    async deleteFile(fileName) {
      await del(fileName, store);
      revokeUri(fileName);
    },
  };
}
