import { strFromU8 } from 'fflate';

import { ArchiveError } from '@/domain/backup/archiveError';
import { isUnsafeEntryName, MANIFEST_ENTRY_NAME } from '@/domain/backup/archiveFormat';
import {
  assertArchiveSize,
  assertEntryCount,
  assertEntrySize,
  MAX_ENTRY_BYTES,
} from '@/domain/backup/archiveLimits';

import type { InputFile } from '../documents/documents';

// fflate reads the central directory only from a file that is wholly in memory, and its streaming
// reader ends an entry at any bytes that look like a signature. Field offsets follow the zip format.

export const LOCAL_HEADER_SIZE = 30;
const CENTRAL_HEADER_SIZE = 46;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIZE = 22;
const END_RECORD_SIGNATURE = 0x06054b50;
const MAX_COMMENT_SIZE = 0xffff;

export interface ZipEntry {
  name: string;
  compressionMethod: number;
  crc: number;
  packedSize: number;
  unpackedSize: number;
  headerOffset: number;
}

export function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function findEndRecord(file: InputFile): Promise<DataView | null> {
  const length = Math.min(file.size, END_RECORD_SIZE + MAX_COMMENT_SIZE);
  const bytes = await file.read(file.size - length, length);
  const view = toDataView(bytes);
  for (let offset = bytes.length - END_RECORD_SIZE; offset >= 0; offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return toDataView(bytes.subarray(offset));
    }
  }
  return null;
}

/** The manifest is the first entry, so its name identifies an archive that has lost its end. */
async function startsWithManifest(file: InputFile): Promise<boolean> {
  const nameBytes = await file.read(LOCAL_HEADER_SIZE, MANIFEST_ENTRY_NAME.length);
  return strFromU8(nameBytes, true) === MANIFEST_ENTRY_NAME;
}

/** Returns null when `bytes` does not hold `entryCount` central headers. */
function parseEntries(bytes: Uint8Array, entryCount: number): ZipEntry[] | null {
  const view = toDataView(bytes);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const nameOffset = offset + CENTRAL_HEADER_SIZE;
    if (nameOffset > bytes.length) return null;
    if (view.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE) return null;
    const nameEnd = nameOffset + view.getUint16(offset + 28, true);
    entries.push({
      name: strFromU8(bytes.subarray(nameOffset, nameEnd), true),
      compressionMethod: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      packedSize: view.getUint32(offset + 20, true),
      unpackedSize: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    const extraSize = view.getUint16(offset + 30, true);
    const commentSize = view.getUint16(offset + 32, true);
    offset = nameEnd + extraSize + commentSize;
  }
  return entries;
}

async function readEntries(file: InputFile, endRecord: DataView): Promise<ZipEntry[] | null> {
  const entryCount = endRecord.getUint16(10, true);
  const directorySize = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);
  assertEntryCount(entryCount);
  if (directorySize > MAX_ENTRY_BYTES || directoryOffset + directorySize > file.size) return null;
  return parseEntries(await file.read(directoryOffset, directorySize), entryCount);
}

function assertSafeEntries(entries: ZipEntry[]): void {
  assertArchiveSize(entries.reduce((sum, entry) => sum + entry.unpackedSize, 0));
  for (const { name, packedSize, unpackedSize } of entries) {
    if (isUnsafeEntryName(name)) throw new ArchiveError('unsafeEntryName', `name="${name}"`);
    assertEntrySize(name, Math.max(packedSize, unpackedSize));
  }
}

/** Returns the entries by name, and checks every limit without unpacking anything. */
export async function readZipDirectory(file: InputFile): Promise<Map<string, ZipEntry>> {
  assertArchiveSize(file.size);
  const endRecord = await findEndRecord(file);
  const entries = endRecord && (await readEntries(file, endRecord));
  if (!entries?.some(({ name }) => name === MANIFEST_ENTRY_NAME)) {
    const detail = `no entry "${MANIFEST_ENTRY_NAME}" is listed in a file of size=${file.size}`;
    if (!(await startsWithManifest(file))) throw new ArchiveError('foreignFile', detail);
    throw new ArchiveError(endRecord ? 'corrupt' : 'truncated', detail);
  }
  assertSafeEntries(entries);
  return new Map(entries.map((entry) => [entry.name, entry]));
}
