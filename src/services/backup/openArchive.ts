import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { ArchiveError } from '@/domain/backup/archiveError';
import {
  ARCHIVE_FORMAT_VERSION,
  archiveHeaderSchema,
  createHistoryEntrySchema,
  createStationEntrySchema,
  getHistoryEntryName,
  getMediaEntryName,
  getStationEntryName,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  type Manifest,
} from '@/domain/backup/archiveFormat';
import type { ChildHistory } from '@/domain/backup/childHistory';
import { getFileNames } from '@/domain/backup/stationMedia';
import type { CustomStation } from '@/domain/schemas/station';

import { assertCompatibleStation } from './stationCompatibility';
import { readZipDirectory } from './zipDirectory';
import { readZipEntry } from './zipEntry';
import type { InputFile } from '../documents/documents';

/** A backup or a station file. Its reads reject with `ArchiveError`, and need the file open. */
export interface Archive {
  manifest: Manifest;
  stations: CustomStation[];
  readHistory(childId: string): Promise<ChildHistory>;
  /** Returns null when the archive does not hold the file. */
  readMedia(fileName: string): Promise<Uint8Array | null>;
}

function parseEntry<T>(name: string, value: unknown, schema: z.ZodType<T>): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ArchiveError('invalidContent', `entry "${name}": ${z.prettifyError(result.error)}`);
}

function parseManifest(value: unknown): Manifest {
  const header = archiveHeaderSchema.safeParse(value);
  if (!header.success) throw new ArchiveError('foreignFile', z.prettifyError(header.error));
  const { formatVersion } = header.data;
  if (formatVersion > ARCHIVE_FORMAT_VERSION) {
    const detail = `formatVersion=${formatVersion} exceeds ${ARCHIVE_FORMAT_VERSION}`;
    throw new ArchiveError('newerVersion', detail);
  }
  return parseEntry(MANIFEST_ENTRY_NAME, value, manifestSchema);
}

/**
 * Reads the manifest and the stations, and checks that every media file is listed. The histories
 * and the media are verified when they are read. Rejects with `ArchiveError`.
 */
export async function openArchive(file: InputFile): Promise<Archive> {
  const entries = await readZipDirectory(file);

  async function readJson(name: string): Promise<unknown> {
    const entry = entries.get(name);
    if (!entry) throw new ArchiveError('corrupt', `entry "${name}" is missing`);
    const bytes = await readZipEntry(file, entry);
    try {
      return JSON.parse(strFromU8(bytes));
    } catch (cause) {
      throw new ArchiveError('invalidContent', `entry "${name}" is not JSON`, { cause });
    }
  }

  async function readEntry<T>(name: string, schema: z.ZodType<T>): Promise<T> {
    return parseEntry(name, await readJson(name), schema);
  }

  const manifest = parseManifest(await readJson(MANIFEST_ENTRY_NAME));
  const stations: CustomStation[] = [];
  for (const id of manifest.stationIds) {
    const customStation = await readEntry(getStationEntryName(id), createStationEntrySchema(id));
    assertCompatibleStation(customStation);
    stations.push(customStation);
  }

  const lostFileNames = new Set(manifest.lostFileNames);
  for (const fileName of getFileNames(stations.flatMap(({ items }) => items))) {
    if (!entries.has(getMediaEntryName(fileName)) && !lostFileNames.has(fileName)) {
      throw new ArchiveError('missingMedia', `fileName="${fileName}" has no entry`);
    }
  }

  return {
    manifest,
    stations,
    readHistory: (childId) =>
      readEntry(getHistoryEntryName(childId), createHistoryEntrySchema(childId)),
    async readMedia(fileName) {
      const entry = entries.get(getMediaEntryName(fileName));
      return entry ? readZipEntry(file, entry) : null;
    },
  };
}
