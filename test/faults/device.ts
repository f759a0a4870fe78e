import { getFileNames } from '@/domain/backup/stationMedia';
import type { CustomStation } from '@/domain/schemas/station';
import { exportBackup, exportStation, type ExportedArchive } from '@/services/backup/exportArchive';
import { importArchive } from '@/services/backup/importArchive';
import { openArchive } from '@/services/backup/openArchive';
import type { Services } from '@/services/services';
import { buildAttempts, buildStationProgress } from '@test/builders/attempts';
import { buildRecordedStation, buildSavedFeedback } from '@test/builders/backupData';
import { buildProfile } from '@test/builders/profiles';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { createFakeInputFile } from '@test/fakes/fakeDocuments';
import { createFakeMediaStore } from '@test/fakes/fakeMediaStore';
import { createInMemoryRepository } from '@test/fakes/inMemoryRepository';
import { createInMemoryStorage, type InMemoryStorage } from '@test/fakes/inMemoryStorage';

/** Fake services whose storage and media writes share one fault schedule. */
export interface Device extends FakeServices {
  storage: InMemoryStorage;
}

interface DeviceOptions {
  values?: Iterable<readonly [string, string]>;
  files?: Iterable<readonly [string, Uint8Array]>;
  mediaDirectoryUri?: string;
}

const EXPORT_OPTIONS = { fileName: 'archive.zip', onProgress: () => {} };

let createdIdCount = 0;

/** Ids are unique across devices and restarts, as they are on a phone. */
function createId(): string {
  createdIdCount += 1;
  return `generated-${createdIdCount}`;
}

function createDevice({ values, files, mediaDirectoryUri }: DeviceOptions = {}): Device {
  const storage = createInMemoryStorage(values);
  const media = createFakeMediaStore(mediaDirectoryUri);
  const { writeBytes, deleteFile } = media;
  media.files = new Map(files);
  media.writeBytes = async (fileName, bytes) => {
    storage.registerWrite(fileName);
    await writeBytes(fileName, bytes);
  };
  media.deleteFile = async (fileName) => {
    storage.registerWrite(fileName);
    await deleteFile(fileName);
  };
  const repository = createInMemoryRepository(storage);
  return { ...createFakeServices({ repository, media, createId }), storage };
}

export async function openDevice(options?: DeviceOptions): Promise<Device> {
  const device = createDevice(options);
  await device.repository.open();
  return device;
}

/** Returns a new process, not yet opened, over a copy of what `device` has on disk. */
export function cloneDevice({ storage, media }: Device): Device {
  return createDevice({ values: storage.values, files: media.files });
}

export async function addStationFiles(
  { media }: Services,
  { items }: CustomStation,
): Promise<void> {
  for (const fileName of getFileNames(items)) {
    await media.writeBytes(fileName, new TextEncoder().encode(`Contents of ${fileName}`));
  }
}

export async function addStation(services: Services, customStation: CustomStation): Promise<void> {
  await addStationFiles(services, customStation);
  await services.repository.saveCustomStation(customStation);
}

/** Adds two children, of whom the first has a history chunk, a station, settings and feedback. */
export async function addClassData(services: Services): Promise<void> {
  const { repository } = services;
  await repository.saveSettings({ voiceVolume: 0.5, music: false, hint: true });
  await repository.saveFeedback(buildSavedFeedback());
  await repository.saveProfile(buildProfile());
  await repository.saveProfile(buildProfile({ id: 'child-2', name: 'איתי', avatarId: 3 }));
  await addStation(services, buildRecordedStation());

  const familyAttempt = { id: 'family', stationId: 'family', at: '2026-09-03T08:00:00.000Z' };
  const attempts = [
    ...buildAttempts(110),
    ...buildAttempts(15, familyAttempt),
    ...buildAttempts(3, { id: 'other', childId: 'child-2' }),
  ];
  for (const attempt of attempts) await repository.updateChildRecord(attempt.childId, { attempt });
  await repository.updateChildRecord('child-1', {
    progress: buildStationProgress({ currentType: null, stars: 2 }),
    demonstratedType: 'segment',
  });
}

/** Returns everything that a backup must reproduce. */
export async function readAllData({ repository, media }: FakeServices) {
  const children = [];
  for (const profile of await repository.getProfiles()) {
    const record = await repository.getChildRecord(profile.id);
    children.push({ profile, record, attempts: await repository.getAttempts(profile.id) });
  }
  return {
    settings: await repository.getSettings(),
    feedback: await repository.getFeedback(),
    stations: await repository.getCustomStations(),
    children,
    files: new Map(media.files),
  };
}

async function readExportedBytes(
  { documents }: FakeServices,
  { uri }: ExportedArchive,
): Promise<Uint8Array> {
  await documents.shareFile(uri, 'application/zip');
  return documents.sharedFiles.pop()!.bytes;
}

export async function exportBackupBytes(services: FakeServices): Promise<Uint8Array> {
  return readExportedBytes(services, await exportBackup(services, EXPORT_OPTIONS));
}

export async function exportStationBytes(
  services: FakeServices,
  customStation: CustomStation,
): Promise<Uint8Array> {
  return readExportedBytes(services, await exportStation(services, customStation, EXPORT_OPTIONS));
}

export async function importBytes(services: Services, bytes: Uint8Array): Promise<void> {
  await importArchive(services, await openArchive(createFakeInputFile(bytes)), () => {});
}
