import {
  ARCHIVE_APP_ID,
  ARCHIVE_FORMAT_VERSION,
  getHistoryEntryName,
  getMediaEntryName,
  getStationEntryName,
  MANIFEST_ENTRY_NAME,
  type Manifest,
} from '@/domain/backup/archiveFormat';
import { getFileNames } from '@/domain/backup/stationMedia';
import type { CustomStation } from '@/domain/schemas/station';

import { runWithMediaLock } from './orphanedMedia';
import { createStepCounter, type ProgressListener } from './progress';
import { createZipWriter } from './zipWriter';
import type { OutputFile } from '../documents/documents';
import type { Services } from '../services';

export const ARCHIVE_MIME_TYPE = 'application/zip';

type ExportServices = Pick<Services, 'repository' | 'media' | 'documents' | 'getNow'>;

type ArchiveContents = Pick<Manifest, 'kind' | 'settings' | 'profiles' | 'feedback'> & {
  stations: CustomStation[];
};

interface ExportOptions {
  fileName: string;
  onProgress: ProgressListener;
}

export interface ExportedArchive {
  /** The URI to pass to `shareFile`. */
  uri: string;
  byteCount: number;
  /** The number of photos and recordings that were left out because this device has lost them. */
  lostFileCount: number;
}

async function writeEntries(
  { repository, media, getNow }: ExportServices,
  { stations, ...manifestFields }: ArchiveContents,
  file: OutputFile,
  onProgress: ProgressListener,
): Promise<Omit<ExportedArchive, 'uri'>> {
  const existingFileNames = new Set(await media.listFileNames());
  const referencedFileNames = getFileNames(stations.flatMap(({ items }) => items));
  const fileNames = referencedFileNames.filter((name) => existingFileNames.has(name));
  const manifest: Manifest = {
    app: ARCHIVE_APP_ID,
    formatVersion: ARCHIVE_FORMAT_VERSION,
    createdAt: getNow().toISOString(),
    ...manifestFields,
    stationIds: stations.map(({ station }) => station.id),
    lostFileNames: referencedFileNames.filter((name) => !existingFileNames.has(name)),
  };
  const completeStep = createStepCounter(manifest.profiles.length + fileNames.length, onProgress);

  const zip = createZipWriter(file);
  zip.addJson(MANIFEST_ENTRY_NAME, manifest);
  for (const customStation of stations) {
    zip.addJson(getStationEntryName(customStation.station.id), customStation);
  }
  for (const { id } of manifest.profiles) {
    zip.addJson(getHistoryEntryName(id), await repository.getChildHistory(id));
    await completeStep();
  }
  for (const fileName of fileNames) {
    const bytes = await media.readBytes(fileName);
    if (bytes === null) throw new Error(`Media fileName="${fileName}" was deleted during export`);
    zip.addBytes(getMediaEntryName(fileName), bytes);
    await completeStep();
  }
  return { byteCount: zip.writeDirectory(), lostFileCount: manifest.lostFileNames.length };
}

async function writeArchive(
  services: ExportServices,
  contents: ArchiveContents,
  { fileName, onProgress }: ExportOptions,
): Promise<ExportedArchive> {
  const file = services.documents.createFile(fileName);
  try {
    const result = await writeEntries(services, contents, file, onProgress);
    return { ...result, uri: file.close() };
  } catch (error) {
    file.close();
    throw error;
  }
}

/** Holds one media file, or one child's history, in memory at a time. Drafts are left out. */
export function exportBackup(
  services: ExportServices,
  options: ExportOptions,
): Promise<ExportedArchive> {
  const { repository, media } = services;
  return runWithMediaLock(media, async () => {
    const contents: ArchiveContents = {
      kind: 'backup',
      settings: await repository.getSettings(),
      profiles: await repository.getProfiles(),
      feedback: await repository.getFeedback(),
      stations: await repository.getCustomStations(),
    };
    return writeArchive(services, contents, options);
  });
}

/** Exports the station with its photos and recordings, and nothing about any child. */
export function exportStation(
  services: ExportServices,
  customStation: CustomStation,
  options: ExportOptions,
): Promise<ExportedArchive> {
  const contents: ArchiveContents = {
    kind: 'station',
    settings: null,
    profiles: [],
    feedback: [],
    stations: [customStation],
  };
  return runWithMediaLock(services.media, () => writeArchive(services, contents, options));
}
