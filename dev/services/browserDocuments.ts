import type { Documents, InputFile } from '@/services/documents/documents';
import { sanitizeFileName } from '@/services/documents/sanitizeFileName';

function toInputFile(file: File): InputFile {
  return {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: () => undefined,
  };
}

function pickFile(): Promise<InputFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);

  return new Promise((resolve) => {
    const handleClose = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toInputFile(file) : null);
    };
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

/** Sharing downloads the file, and a PDF is downloaded as its HTML source. */
export function createBrowserDocuments(): Documents {
  const fileNamesByUri = new Map<string, string>();

  function createDownloadUri(parts: BlobPart[], fileName: string): string {
    const uri = URL.createObjectURL(new Blob(parts, { type: 'application/octet-stream' }));
    fileNamesByUri.set(uri, sanitizeFileName(fileName));
    return uri;
  }

  return {
    createFile(fileName) {
      const parts: BlobPart[] = [];
      return {
        write: (bytes) => void parts.push(new Uint8Array(bytes)),
        close: () => createDownloadUri(parts, fileName),
      };
    },
    createPdf: async (html, fileName) =>
      createDownloadUri([html], fileName.replace(/(\.pdf)?$/, '.html')),
    async shareFile(uri) {
      if (!('download' in HTMLAnchorElement.prototype)) return 'unavailable';
      const link = document.createElement('a');
      link.href = uri;
      link.download = fileNamesByUri.get(uri) ?? '';
      link.click();
      return 'opened';
    },
    pickFile,
  };
}
