import { ArchiveError } from './archiveError';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const BYTES_PER_GIGABYTE = 1000 * BYTES_PER_MEGABYTE;

/** Applies to the file, and to the sum of its unpacked entries. */
export const MAX_ARCHIVE_BYTES = 2 * BYTES_PER_GIGABYTE;
/** One entry is in memory at a time. This holds about 80,000 attempts of one child. */
export const MAX_ENTRY_BYTES = 32 * BYTES_PER_MEGABYTE;
export const MAX_ENTRY_COUNT = 20_000;

export function assertArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new ArchiveError('tooLarge', `byteCount=${byteCount} exceeds ${MAX_ARCHIVE_BYTES}`);
  }
}

export function assertEntrySize(name: string, byteCount: number): void {
  if (byteCount > MAX_ENTRY_BYTES) {
    const detail = `byteCount=${byteCount} of entry "${name}" exceeds ${MAX_ENTRY_BYTES}`;
    throw new ArchiveError('entryTooLarge', detail);
  }
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new ArchiveError('tooManyEntries', `entryCount=${entryCount} exceeds ${MAX_ENTRY_COUNT}`);
  }
}
