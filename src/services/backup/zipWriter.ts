import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import {
  assertArchiveSize,
  assertEntryCount,
  assertEntrySize,
} from '@/domain/backup/archiveLimits';

import type { OutputFile } from '../documents/documents';

/** Fixed, because zip cannot store a date before 1980, which a reset device clock may show. */
const ENTRY_DATE = new Date(2020, 0, 1);
/** The history is repetitive, so the fastest level already compresses it well. */
const DEFLATE_OPTIONS = { level: 1 } as const;

/** Writes each entry at once. Enforces the reader's limits, so every result can be imported. */
interface ZipWriter {
  addJson(name: string, value: unknown): void;
  /** Stores `bytes` as they are, since photos and recordings are already compressed. */
  addBytes(name: string, bytes: Uint8Array): void;
  /** Returns the size of the file in bytes. */
  writeDirectory(): number;
}

export function createZipWriter(file: OutputFile): ZipWriter {
  let fileSize = 0;
  let unpackedSize = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    fileSize += chunk.length;
    assertArchiveSize(fileSize);
    file.write(chunk);
  });

  function addEntry(stream: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
    entryCount += 1;
    unpackedSize += bytes.length;
    assertEntryCount(entryCount);
    assertEntrySize(stream.filename, bytes.length);
    assertArchiveSize(unpackedSize);
    stream.mtime = ENTRY_DATE;
    zip.add(stream);
    stream.push(bytes, true);
  }

  return {
    addJson: (name, value) =>
      addEntry(new ZipDeflate(name, DEFLATE_OPTIONS), strToU8(JSON.stringify(value))),
    addBytes: (name, bytes) => addEntry(new ZipPassThrough(name), bytes),
    writeDirectory() {
      zip.end();
      return fileSize;
    },
  };
}
