import { posix } from 'node:path';

/** The part of expo-file-system that the adapters use, in memory, for `jest.mock`. */
export const disk = {
  files: new Map<string, Uint8Array>(),
  directories: new Set<string>(),
  openHandleCount: 0,
  availableBytes: 0,
  /** The operation that throws, as the library does: with a plain Error. */
  failingOperation: null as 'write' | 'relocate' | null,
  pickedUri: null as string | null,
};

export function resetDisk(): void {
  disk.files.clear();
  disk.directories = new Set(['file:///cache', 'file:///document']);
  disk.openHandleCount = 0;
  disk.availableBytes = 10 ** 9;
  disk.failingOperation = null;
  disk.pickedUri = null;
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
  cache: 'file:///cache',
  document: 'file:///document',
  get availableDiskSpace(): number {
    return disk.availableBytes;
  },
};

function readFile(uri: string): Uint8Array {
  const bytes = disk.files.get(uri);
  if (!bytes) throw new Error(`No file has uri="${uri}"`);
  return bytes;
}

/** A failed write leaves a partial file. */
function writeFile(uri: string, bytes: Uint8Array, operation: 'write' | 'relocate'): void {
  const isFailing = disk.failingOperation === operation;
  disk.files.set(uri, isFailing ? bytes.slice(0, 1) : bytes);
  if (isFailing) throw new Error(`Could not ${operation} uri="${uri}"`);
}

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name(): string {
    return posix.basename(this.uri);
  }
  assertParentExists(): void {
    if (!disk.directories.has(posix.dirname(this.uri))) {
      throw new Error(`The parent directory of uri="${this.uri}" does not exist`);
    }
  }
}

class FileHandle {
  offset = 0;
  private readonly uri: string;

  constructor(uri: string) {
    this.uri = uri;
    disk.openHandleCount += 1;
  }
  get size(): number {
    return readFile(this.uri).length;
  }
  readBytes(length: number): Uint8Array {
    this.offset += length;
    return readFile(this.uri).slice(this.offset - length, this.offset);
  }
  writeBytes(bytes: Uint8Array): void {
    writeFile(this.uri, Uint8Array.of(...readFile(this.uri), ...bytes), 'write');
  }
  close(): void {
    disk.openHandleCount -= 1;
  }
}

export class File extends Entry {
  static async pickFileAsync(): Promise<{ result: File | null }> {
    return { result: disk.pickedUri === null ? null : new File(disk.pickedUri) };
  }
  get exists(): boolean {
    return disk.files.has(this.uri);
  }
  get extension(): string {
    return posix.extname(this.uri);
  }
  get size(): number {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  create(): void {
    this.assertParentExists();
    disk.files.set(this.uri, new Uint8Array());
  }
  write(bytes: Uint8Array): void {
    writeFile(this.uri, bytes, 'write');
  }
  async bytes(): Promise<Uint8Array> {
    return readFile(this.uri);
  }
  open(): FileHandle {
    return new FileHandle(this.uri);
  }
  delete(): void {
    if (!disk.files.delete(this.uri)) throw new Error(`No file has uri="${this.uri}"`);
  }
  async copy(destination: File, options?: { overwrite: boolean }): Promise<void> {
    destination.assertParentExists();
    if (destination.exists && !options?.overwrite) throw new Error(`"${destination.uri}" exists`);
    writeFile(destination.uri, readFile(this.uri), 'relocate');
  }
  async move(destination: File, options?: { overwrite: boolean }): Promise<void> {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return disk.directories.has(this.uri);
  }
  create(options?: { idempotent?: boolean; intermediates?: boolean }): void {
    if (this.exists && !options?.idempotent) throw new Error(`"${this.uri}" exists`);
    if (options?.intermediates) disk.directories.add(posix.dirname(this.uri));
    this.assertParentExists();
    disk.directories.add(this.uri);
  }
  list(): File[] {
    if (!this.exists) throw new Error(`No directory has uri="${this.uri}"`);
    const uris = [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }
  delete(): void {
    this.list().forEach((file) => file.delete());
    disk.directories.delete(this.uri);
  }
}
