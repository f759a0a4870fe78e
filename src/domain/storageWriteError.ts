/** A value or a media file could not be written. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
  readonly isStorageFull: boolean;

  constructor(target: string, options: { isStorageFull: boolean; cause: unknown }) {
    super(`Could not write "${target}" (isStorageFull=${options.isStorageFull})`, options);
    this.isStorageFull = options.isStorageFull;
  }
}

export function isStorageFullError(error: unknown): boolean {
  return error instanceof StorageWriteError && error.isStorageFull;
}
