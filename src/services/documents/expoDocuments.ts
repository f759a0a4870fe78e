import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Logger } from '../services';
import type { Documents, InputFile, OutputFile } from './documents';
import { sanitizeFileName } from './sanitizeFileName';
import { createWriteError } from '../system/diskSpace';

const PICKED_FILE_NAME = 'picked';
const A4_POINTS = { width: 595, height: 842 };
const PAGE_MARGIN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

function getPrintOptions(html: string): FilePrintOptions {
  // Android takes its margins from the `@page` rule, and by default follows the system font size.
  if (Platform.OS === 'android') return { html, ...A4_POINTS, textZoom: 100 };
  // Older iOS versions ignore the margins of `@page`, and newer ones add them to `margins`.
  return {
    html: html.replace('</head>', '<style>@page { margin: 0; }</style></head>'),
    ...A4_POINTS,
    margins: PAGE_MARGIN_POINTS,
  };
}

function openOutputFile(file: File): OutputFile {
  file.create();
  let handle: FileHandle | null = file.open(FileMode.WriteOnly);

  function closeHandle(): void {
    handle?.close();
    handle = null;
  }

  return {
    write(bytes) {
      try {
        if (!handle) throw new Error('write() was called on a closed file');
        handle.writeBytes(bytes);
      } catch (cause) {
        const error = createWriteError(file.name, cause);
        closeHandle();
        if (file.exists) file.delete();
        throw error;
      }
    },
    close() {
      closeHandle();
      return file.uri;
    },
  };
}

/** `close` deletes `file`. */
function openTemporaryInputFile(file: File): InputFile {
  const handle = file.open(FileMode.ReadOnly);
  const size = handle.size ?? file.size;
  return {
    size,
    async read(offset, length) {
      const availableLength = Math.min(length, size - offset);
      if (availableLength <= 0) return new Uint8Array();
      handle.offset = offset;
      return handle.readBytes(availableLength);
    },
    close() {
      handle.close();
      if (file.exists) file.delete();
    },
  };
}

export function createExpoDocuments(createId: () => string, logger: Logger): Documents {
  const temporaryDirectory = new Directory(Paths.cache, 'documents');

  // A receiving app may read a file after the share sheet closes, so exports last until next launch.
  try {
    if (temporaryDirectory.exists) temporaryDirectory.delete();
  } catch (error) {
    logger.logError(`Could not delete directory="${temporaryDirectory.uri}"`, error);
  }

  /** Each file has its own directory, so equal names do not collide. */
  function prepareTemporaryFile(fileName: string): File {
    const directory = new Directory(temporaryDirectory, createId());
    directory.create({ intermediates: true });
    return new File(directory, sanitizeFileName(fileName));
  }

  return {
    createFile(fileName) {
      try {
        return openOutputFile(prepareTemporaryFile(fileName));
      } catch (cause) {
        throw createWriteError(fileName, cause);
      }
    },
    async createPdf(html, fileName) {
      try {
        const { uri } = await printToFileAsync(getPrintOptions(html));
        const destination = prepareTemporaryFile(fileName);
        await new File(uri).move(destination);
        return destination.uri;
      } catch (cause) {
        throw createWriteError(fileName, cause);
      }
    },
    async shareFile(uri, mimeType) {
      if (!(await isAvailableAsync())) return 'unavailable';
      await shareAsync(uri, { mimeType });
      return 'opened';
    },
    async pickFile() {
      // Every type is offered, because a renamed or forwarded archive loses its MIME type.
      const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
      if (!result) return null;

      // An Android document provider may return a stream that cannot seek, so a copy is read.
      let copy: File | undefined;
      try {
        copy = prepareTemporaryFile(PICKED_FILE_NAME);
        await result.copy(copy);
        return openTemporaryInputFile(copy);
      } catch (cause) {
        const error = createWriteError(PICKED_FILE_NAME, cause);
        if (copy?.exists) copy.delete();
        throw error;
      }
    },
  };
}
