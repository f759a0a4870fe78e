import { strFromU8, unzipSync } from 'fflate';

import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { buildAttempts, buildStationProgress } from '@test/builders/attempts';
import {
  buildRecordedItem,
  buildRecordedStation,
  buildUnsavedItem,
} from '@test/builders/backupData';
import { buildProfile } from '@test/builders/profiles';
import { createFakeInputFile } from '@test/fakes/fakeDocuments';
import {
  addClassData,
  addStation,
  exportBackupBytes,
  exportStationBytes,
  importBytes,
  openDevice,
  type Device,
} from '@test/faults/device';

import { importArchive, previewArchive } from '../importArchive';
import { openArchive } from '../openArchive';

let source: Device;
let target: Device;

async function copyBackup(): Promise<void> {
  await importBytes(target, await exportBackupBytes(source));
}

beforeEach(async () => {
  source = await openDevice();
  target = await openDevice();
  await addClassData(source);
});

describe('restoring a backup', () => {
  test('a second restore changes nothing', async () => {
    await copyBackup();
    const expectedValues = new Map(target.storage.values);
    const expectedFiles = new Map(target.media.files);
    await copyBackup();
    expect(target.storage.values).toEqual(expectedValues);
    expect(target.media.files).toEqual(expectedFiles);
  });

  test("two tablets' attempts of one child are joined in time order", async () => {
    const localAttempts = buildAttempts(2, { id: 'local', at: '2026-09-02T20:00:00.000Z' });
    await target.repository.saveProfile(buildProfile());
    for (const attempt of localAttempts) {
      await target.repository.updateChildRecord('child-1', { attempt });
    }
    await copyBackup();
    const attempts = await target.repository.getAttempts('child-1');
    expect(attempts).toHaveLength(127);
    expect(attempts.slice(110, 112)).toEqual(localAttempts);
  });

  test.each([
    [1, 2],
    [3, 3],
  ])('a local run with %i stars continues with %i stars', async (stars, expectedStars) => {
    const progress = buildStationProgress({ runId: 'local', stars });
    await target.repository.saveProfile(buildProfile());
    await target.repository.updateChildRecord('child-1', { progress });
    await copyBackup();
    const record = await target.repository.getChildRecord('child-1');
    expect(record?.progressByStation.jungle).toEqual({ ...progress, stars: expectedStars });
  });

  test('a local profile and local settings win', async () => {
    await target.repository.saveProfile(buildProfile({ name: 'נועה כהן' }));
    await target.repository.saveSettings(DEFAULT_SETTINGS);
    await copyBackup();
    expect((await target.repository.getProfiles())[0]?.name).toBe('נועה כהן');
    expect(await target.repository.getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test("a new child whose tile is a local child's gets an unused tile", async () => {
    await target.repository.saveProfile(buildProfile({ id: 'local' }));
    await copyBackup();
    const profiles = await target.repository.getProfiles();
    const tiles = profiles.map(({ avatarId, colorId }) => `${avatarId}:${colorId}`);
    expect(new Set(tiles).size).toBe((await source.repository.getProfiles()).length + 1);
  });

  test('a station keeps its local items and gains the others', async () => {
    const localItem = buildRecordedItem('family-1', { word: 'אמא' });
    await addStation(target, { ...buildRecordedStation(), items: [localItem] });
    await copyBackup();
    const [customStation] = await target.repository.getCustomStations();
    expect(customStation?.items).toEqual([localItem, ...buildRecordedStation().items.slice(1)]);
  });

  test('a file name that is in use gets a new name', async () => {
    await target.media.writeBytes('family-1.jpg', new Uint8Array([7]));
    await copyBackup();
    const [customStation] = await target.repository.getCustomStations();
    const newName = customStation!.items[0]!.imageUri.replace('media:', '');
    expect(target.media.files.get('family-1.jpg')).toEqual(new Uint8Array([7]));
    expect(target.media.files.get(newName)).toEqual(source.media.files.get('family-1.jpg'));
  });

  test('a recording that the device has lost comes back', async () => {
    await copyBackup();
    await target.media.deleteFile('family-2.m4a');
    await copyBackup();
    expect(target.media.files).toEqual(source.media.files);
  });

  test('a backup of a device that had lost a recording restores the rest', async () => {
    await source.media.deleteFile('family-2.m4a');
    await copyBackup();
    expect(target.media.files).toEqual(source.media.files);
  });

  test('drafts are not exported', async () => {
    await source.repository.saveDraft(buildUnsavedItem());
    await copyBackup();
    expect(await target.repository.getDrafts()).toEqual([]);
  });

  test('the preview tells new children and words from existing ones', async () => {
    await target.repository.saveProfile(buildProfile());
    await addStation(target, buildRecordedStation('family', 1));
    const archive = await openArchive(createFakeInputFile(await exportBackupBytes(source)));
    expect(await previewArchive(target, archive)).toMatchObject({
      kind: 'backup',
      children: [{ isNew: false }, { isNew: true }],
      stations: [{ isNew: false, newItemCount: 3 }],
    });
  });

  test('the preview shows the tile that a new child gets in place of a taken one', async () => {
    await target.repository.saveProfile(buildProfile({ id: 'local' }));
    const archive = await openArchive(createFakeInputFile(await exportBackupBytes(source)));
    const [child] = (await previewArchive(target, archive)).children;
    await copyBackup();
    const profile = (await target.repository.getProfiles()).find(({ id }) => id === 'child-1');
    expect(child).toEqual({ profile, isNew: true, isTileChanged: true });
  });

  test('progress rises to 1', async () => {
    const fractions: number[] = [];
    const archive = await openArchive(createFakeInputFile(await exportBackupBytes(source)));
    await importArchive(target, archive, (fraction) => void fractions.push(fraction));
    expect(fractions).toEqual(Array.from({ length: 15 }, (_, index) => (index + 1) / 15));
  });

  test('each media file is written before the next one is read', async () => {
    const archive = await openArchive(createFakeInputFile(await exportBackupBytes(source)));
    const writtenCounts: number[] = [];
    const readMedia = (fileName: string): Promise<Uint8Array | null> => {
      writtenCounts.push(target.media.files.size);
      return archive.readMedia(fileName);
    };
    await importArchive(target, { ...archive, readMedia }, () => {});
    expect(writtenCounts).toEqual([...Array(12).keys()]);
  });
});

describe('a station file', () => {
  test('imports the station with its media', async () => {
    await importBytes(target, await exportStationBytes(source, buildRecordedStation()));
    expect(await target.repository.getCustomStations()).toEqual([buildRecordedStation()]);
    expect(target.media.files).toEqual(source.media.files);
  });

  test("holds no child's id or name", async () => {
    const entries = unzipSync(await exportStationBytes(source, buildRecordedStation()));
    const text = Object.entries(entries).map(([name, bytes]) => name + strFromU8(bytes));
    expect(text.join()).not.toMatch(/child-|נועה|איתי/);
  });
});
