/** A temporary file that is written in order. A failed write throws `StorageWriteError`. */
export interface OutputFile {
  write(bytes: Uint8Array): void;
  /** Ends the file and returns the URI to pass to `shareFile`. */
  close(): string;
}

/** A file that the user picked, readable in parts. */
export interface InputFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

/** `opened` says only that the share sheet appeared: the platform does not report a cancel. */
export type ShareOutcome = 'opened' | 'unavailable';

/** Files that enter and leave the app. A `fileName` may hold user text; adapters sanitize it. */
export interface Documents {
  createFile(fileName: string): OutputFile;
  /** Renders `html` as an A4 PDF and returns the URI to pass to `shareFile`. */
  createPdf(html: string, fileName: string): Promise<string>;
  shareFile(uri: string, mimeType: string): Promise<ShareOutcome>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<InputFile | null>;
}
