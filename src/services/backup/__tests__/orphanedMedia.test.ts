import { getMemberKey } from '@/storage/keys';
import { buildRecordedStation, buildUnsavedItem } from '@test/builders/backupData';
import { createFakeInputFile } from '@test/fakes/fakeDocuments';
import { addStation, exportBackupBytes, openDevice, type Device } from '@test/faults/device';

import { importArchive } from '../importArchive';
import { openArchive } from '../openArchive';
import { deleteOrphanedMedia } from '../orphanedMedia';

const STATION_FILE_NAMES = ['family-1.jpg', 'family-1.m4a', 'family-1-segmented.m4a'];

let device: Device;

async function listRemainingFiles(): Promise<string[]> {
  await deleteOrphanedMedia(device.repository, device.media);
  return device.media.listFileNames();
}

beforeEach(async () => {
  device = await openDevice();
  await addStation(device, buildRecordedStation('family', 1));
});

test('deletes a file that nothing refers to', async () => {
  await device.media.writeBytes('orphan.m4a', new Uint8Array(1));
  expect(await listRemainingFiles()).toEqual(STATION_FILE_NAMES);
});

test('keeps the recording of a draft', async () => {
  await device.media.writeBytes('draft.m4a', new Uint8Array(1));
  await device.repository.saveDraft(buildUnsavedItem({ audioUri: 'media:draft.m4a' }));
  expect(await listRemainingFiles()).toContain('draft.m4a');
});

test('keeps the files of an unreadable station that has been replaced', async () => {
  const key = getMemberKey('station', 'family');
  device.storage.values.set(key, device.storage.values.get(key)!.slice(1));
  await device.repository.saveCustomStation(buildRecordedStation('family', 0));
  expect(await listRemainingFiles()).toEqual(STATION_FILE_NAMES);
});

test('keeps the files of an import in progress', async () => {
  const archive = await openArchive(createFakeInputFile(await exportBackupBytes(device)));
  device = await openDevice();
  const cleanUps: Promise<void>[] = [];

  await importArchive(device, archive, async () => {
    cleanUps.push(deleteOrphanedMedia(device.repository, device.media));
    await new Promise(setImmediate);
  });
  await Promise.all(cleanUps);

  expect(await device.media.listFileNames()).toEqual(STATION_FILE_NAMES);
});
