import { Buffer } from 'node:buffer';

import { StorageWriteError } from '@/domain/storageWriteError';
import type { Documents, InputFile } from '@/services/documents/documents';

interface ExportedFile {
  fileName: string;
  /** For a PDF, the UTF-8 bytes of `html`. */
  bytes: Uint8Array;
  /** The source of a file made by `createPdf`; otherwise null. */
  html: string | null;
}

interface SharedFile extends ExportedFile {
  mimeType: string;
}

export interface FakeDocuments extends Documents {
  sharedFiles: SharedFile[];
  isSharingAvailable: boolean;
  /** While true, every write fails with a storage-full `StorageWriteError`. */
  isFull: boolean;
  /** The contents that the next `pickFile` returns, once. Null means that the user cancels. */
  nextPickedFile: Uint8Array | null;
}

export function createFakeInputFile(bytes: Uint8Array): InputFile {
  let isClosed = false;
  return {
    size: bytes.length,
    async read(offset, length) {
      if (isClosed) throw new Error(`Read at offset=${offset} after close()`);
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
    close() {
      isClosed = true;
    },
  };
}

export function createFakeDocuments(): FakeDocuments {
  const filesByUri = new Map<string, ExportedFile>();

  function assertSpaceAvailable(fileName: string): void {
    if (documents.isFull) {
      throw new StorageWriteError(fileName, { isStorageFull: true, cause: new Error('ENOSPC') });
    }
  }

  function addFile(file: ExportedFile): string {
    const uri = `file:///cache/exports/${filesByUri.size}/${file.fileName}`;
    filesByUri.set(uri, file);
    return uri;
  }

  const documents: FakeDocuments = {
    sharedFiles: [],
    isSharingAvailable: true,
    isFull: false,
    nextPickedFile: null,

    createFile(fileName) {
      const chunks: Uint8Array[] = [];
      return {
        write(bytes) {
          assertSpaceAvailable(fileName);
          chunks.push(new Uint8Array(bytes));
        },
        close: () =>
          addFile({ fileName, bytes: new Uint8Array(Buffer.concat(chunks)), html: null }),
      };
    },
    async createPdf(html, fileName) {
      assertSpaceAvailable(fileName);
      return addFile({ fileName, bytes: new TextEncoder().encode(html), html });
    },
    async shareFile(uri, mimeType) {
      const file = filesByUri.get(uri);
      if (!file) throw new Error(`No exported file has uri="${uri}"`);
      if (!documents.isSharingAvailable) return 'unavailable';
      documents.sharedFiles.push({ ...file, mimeType });
      return 'opened';
    },
    async pickFile() {
      const bytes = documents.nextPickedFile;
      documents.nextPickedFile = null;
      return bytes && createFakeInputFile(bytes);
    },
  };
  return documents;
}
