import { toFileUri } from '@/domain/schemas/mediaUri';
import { buildAttempts } from '@test/builders/attempts';
import { buildRecordedItem, buildRecordedStation } from '@test/builders/backupData';
import { buildProfile } from '@test/builders/profiles';
import type { FaultKind } from '@test/fakes/inMemoryStorage';

import {
  addClassData,
  addStation,
  exportBackupBytes,
  importBytes,
  openDevice,
  readAllData,
  type Device,
} from './device';
import { flushPromises, installFakeTimers, startApp, type RunningApp } from './runningApp';
import { expectValidStorage } from './storageChecks';

type Update = (app: RunningApp) => Promise<void>;

let initialDevice: Device;
let otherTabletBackup: Uint8Array;

const UPDATES: Record<string, Update> = {
  async 'saving an item'({ device, stores }) {
    const imageUri = toFileUri(await device.media.importFile('file:///cache/photo.jpg'));
    const audioUri = toFileUri(await device.media.importFile('file:///cache/recording.m4a'));
    const item = buildRecordedItem('family-1', { imageUri, audioUri, segmentedAudioUri: null });
    await stores.stations.getState().updateItems('family', (items) => [item, ...items.slice(1)]);
    await stores.stations.getState().deleteUnusedMedia();
  },
  'adding a child': ({ stores }) =>
    stores.profiles.getState().saveProfile(buildProfile({ id: 'new' })),
  'deleting a child': ({ stores }) => stores.profiles.getState().deleteProfile('child-1'),
  'resetting a station': ({ stores }) =>
    stores.records.getState().resetStation('child-1', 'jungle'),
  'deleting a station': ({ stores }) => stores.stations.getState().deleteStation('family'),
  restoring: ({ device }) => importBytes(device, otherTabletBackup),
};

/** Holds a new child, a new station, and more attempts of a child whom both tablets know. */
async function createOtherTabletBackup(): Promise<Uint8Array> {
  const tablet = await openDevice();
  await addStation(tablet, buildRecordedStation('toys', 2));
  for (const childId of ['child-1', 'child-3']) {
    await tablet.repository.saveProfile(buildProfile({ id: childId }));
    for (const attempt of buildAttempts(10, { id: 'tablet', childId, stationId: 'toys' })) {
      await tablet.repository.updateChildRecord(childId, { attempt });
    }
  }
  return exportBackupBytes(tablet);
}

async function runWithFault(update: Update, kind: FaultKind, writeNumber: number) {
  const app = await startApp(initialDevice);
  app.device.storage.scheduleFault(kind, writeNumber);
  const [result] = await Promise.allSettled([update(app)]);
  await flushPromises();
  const hasFaultOccurred = app.device.storage.hasFaultOccurred();
  const { device } = await startApp(app.device);
  return { isConfirmed: result.status === 'fulfilled', hasFaultOccurred, device };
}

beforeAll(async () => {
  installFakeTimers();
  initialDevice = await openDevice();
  await addClassData(initialDevice);
  otherTabletBackup = await createOtherTabletBackup();
});

describe.each(Object.entries(UPDATES))('%s', (_, update) => {
  test.each<FaultKind>(['fail', 'terminate'])(
    'with a %s fault at each write, it is stored whole if confirmed and otherwise not at all',
    async (kind) => {
      const initialData = await readAllData(initialDevice);
      const updatedData = await readAllData((await runWithFault(update, kind, Infinity)).device);
      expect(updatedData).not.toEqual(initialData);

      const confirmations = new Set<boolean>();
      for (let writeNumber = 1; ; writeNumber++) {
        const { isConfirmed, hasFaultOccurred, device } = await runWithFault(
          update,
          kind,
          writeNumber,
        );
        if (!hasFaultOccurred) break;
        confirmations.add(isConfirmed);
        await expectValidStorage(device);
        expect(await readAllData(device)).toEqual(isConfirmed ? updatedData : initialData);
      }
      expect(confirmations).toEqual(new Set([false, true]));
    },
  );
});
