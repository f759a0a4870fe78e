import { Directory, File, Paths } from 'expo-file-system';

import { mediaUriSchema, toFileUri } from '@/domain/schemas/mediaUri';

import type { MediaStore } from './mediaStore';
import { createWriteError } from '../system/diskSpace';

function isValidFileName(fileName: string): boolean {
  return mediaUriSchema.safeParse(toFileUri(fileName)).success;
}

export function createExpoMediaStore(createId: () => string): MediaStore {
  const directory = new Directory(Paths.document, 'media');

  function getFile(fileName: string): File {
    if (!isValidFileName(fileName)) throw new Error(`Invalid media fileName="${fileName}"`);
    return new File(directory, fileName);
  }

  return {
    async importFile(sourceUri) {
      const source = new File(sourceUri);
      const fileName = createId() + source.extension.toLowerCase();
      const destination = getFile(fileName);
      try {
        directory.create({ idempotent: true });
        await source.move(destination);
        return fileName;
      } catch (cause) {
        const error = createWriteError(fileName, cause);
        if (destination.exists) destination.delete();
        throw error;
      }
    },
    resolveUri: (fileName) => getFile(fileName).uri,
    async listFileNames() {
      if (!directory.exists) return [];
      return directory
        .list()
        .map((entry) => entry.name)
        .filter(isValidFileName);
    },
    async readBytes(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.bytes() : null;
    },
    // The file is written in the cache and then moved, so an interruption leaves no partial file.
    async writeBytes(fileName, bytes) {
      const destination = getFile(fileName);
      const temporaryFile = new File(Paths.cache, `${createId()}.partial`);
      try {
        directory.create({ idempotent: true });
        temporaryFile.create();
        temporaryFile.write(bytes);
        await temporaryFile.move(destination, { overwrite: true });
      } catch (cause) {
        const error = createWriteError(fileName, cause);
        if (temporaryFile.exists) temporaryFile.delete();
        throw error;
      }
    },
    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
  };
}
