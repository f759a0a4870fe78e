import { buildArchivePreview, type ArchivePreview } from '@/domain/backup/archivePreview';
import { getNewValues } from '@/domain/backup/merge';
import { getFileNames, renameItemFiles } from '@/domain/backup/stationMedia';
import type { CustomStation } from '@/domain/schemas/station';

import type { Archive } from './openArchive';
import { runWithMediaLock } from './orphanedMedia';
import { createStepCounter, type ProgressListener } from './progress';
import type { Services } from '../services';

type ImportServices = Pick<Services, 'repository' | 'media' | 'createId' | 'logger'>;

export async function previewArchive(
  { repository }: ImportServices,
  { manifest, stations }: Archive,
): Promise<ArchivePreview> {
  return buildArchivePreview(manifest, stations, {
    profiles: await repository.getProfiles(),
    stations: await repository.getCustomStations(),
  });
}

/** Returns the files of the items to add, and the files that local items have lost. */
function getNeededFileNames(
  importedStations: CustomStation[],
  localStations: CustomStation[],
  existingFileNames: Set<string>,
): string[] {
  const neededFileNames = importedStations.flatMap((imported) => {
    const local = localStations.find(({ station }) => station.id === imported.station.id);
    const localItems = local?.items ?? [];
    return [
      ...getFileNames(getNewValues(localItems, imported.items)),
      ...getFileNames(localItems).filter((fileName) => !existingFileNames.has(fileName)),
    ];
  });
  return [...new Set(neededFileNames)];
}

/** The media is written first, so the stored data never refers to a file that is not there yet. */
async function mergeArchive(
  { repository, media, createId }: ImportServices,
  archive: Archive,
  writtenFileNames: string[],
  onProgress: ProgressListener,
): Promise<void> {
  const { settings, profiles, feedback } = archive.manifest;
  const existingFileNames = new Set(await media.listFileNames());
  const localStations = await repository.getCustomStations();
  const fileNames = getNeededFileNames(archive.stations, localStations, existingFileNames);
  const completeStep = createStepCounter(fileNames.length + profiles.length + 1, onProgress);

  const newNameByOldName = new Map<string, string>();
  for (const fileName of fileNames) {
    const bytes = await archive.readMedia(fileName);
    if (bytes !== null) {
      // A local file is never overwritten, because its contents may differ.
      const extension = fileName.slice(fileName.lastIndexOf('.'));
      const newName = existingFileNames.has(fileName) ? createId() + extension : fileName;
      await media.writeBytes(newName, bytes);
      writtenFileNames.push(newName);
      newNameByOldName.set(fileName, newName);
    }
    await completeStep();
  }

  await repository.importData({
    settings,
    profiles,
    feedback,
    stations: archive.stations.map(({ station, items }) => ({
      station,
      items: items.map((item) => renameItemFiles(item, newNameByOldName)),
    })),
    async readHistory(childId) {
      await completeStep();
      return archive.readHistory(childId);
    },
  });
  await completeStep();
}

/**
 * Merges the whole archive, or rejects and changes nothing. Holds one media file, or one child's
 * history, in memory at a time. Files left by an interruption are orphans that start-up deletes.
 */
export function importArchive(
  services: ImportServices,
  archive: Archive,
  onProgress: ProgressListener,
): Promise<void> {
  const { media, logger } = services;
  return runWithMediaLock(media, async () => {
    const writtenFileNames: string[] = [];
    try {
      await mergeArchive(services, archive, writtenFileNames, onProgress);
    } catch (error) {
      for (const fileName of writtenFileNames) {
        await media.deleteFile(fileName).catch((cause: unknown) => {
          logger.logError(`Could not delete the imported fileName="${fileName}"`, cause);
        });
      }
      throw error;
    }
  });
}
