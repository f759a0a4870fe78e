/**
 * The directory of photos and recordings, addressed by file name. A failed write rejects with
 * `StorageWriteError` and leaves no partial file.
 */
export interface MediaStore {
  /** Moves the temporary file at `sourceUri` into the directory and returns its new file name. */
  importFile(sourceUri: string): Promise<string>;
  /** Returns the URI from which a player or an image view loads the file. */
  resolveUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Returns null when the file does not exist. */
  readBytes(fileName: string): Promise<Uint8Array | null>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}
