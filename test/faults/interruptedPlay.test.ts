import type { RecordChange } from '@/domain/progress/childRecord';
import { WRITE_RETRY_DELAY_MS } from '@/stores/recordsStore';
import { buildAttempts } from '@test/builders/attempts';
import { buildProfile } from '@test/builders/profiles';

import { openDevice, type Device } from './device';
import {
  advanceTime,
  installFakeTimers,
  playRounds,
  startApp,
  type RunningApp,
} from './runningApp';
import { expectValidStorage } from './storageChecks';

const CHILD_ID = 'child-1';
const STATION_ID = 'jungle';
const STATION_ROUND_COUNT = 35;
/** The tail rolls over into a chunk in the third round of the run. */
const INITIAL_ATTEMPT_COUNT = 117;

let initialDevice: Device;

async function startWithChild(): Promise<RunningApp> {
  const app = await startApp(initialDevice);
  await app.stores.profiles.getState().selectChild(CHILD_ID);
  return app;
}

function playStation(app: RunningApp, shouldStop = () => false): Promise<number> {
  app.stores.profiles.getState().visitStation(STATION_ID);
  app.stores.play.getState().startStation(STATION_ID);
  return playRounds(app, shouldStop);
}

/** Returns a list that grows by each change that the repository confirms. */
function trackConfirmedChanges({ repository }: Device): RecordChange[] {
  const changes: RecordChange[] = [];
  const { updateChildRecord } = repository;
  repository.updateChildRecord = async (childId, change) => {
    await updateChildRecord(childId, change);
    changes.push(change);
  };
  return changes;
}

async function restartAndReadRun(app: RunningApp) {
  const { device } = await startApp(app.device);
  await expectValidStorage(device);
  return {
    attempts: (await device.repository.getAttempts(CHILD_ID)).slice(INITIAL_ATTEMPT_COUNT),
    progress: (await device.repository.getChildRecord(CHILD_ID))?.progressByStation[STATION_ID],
  };
}

beforeAll(async () => {
  installFakeTimers();
  initialDevice = await openDevice();
  await initialDevice.repository.saveProfile(buildProfile());
  for (const attempt of buildAttempts(INITIAL_ATTEMPT_COUNT)) {
    await initialDevice.repository.updateChildRecord(CHILD_ID, { attempt });
  }
});

test('a termination at any write of a station keeps exactly the confirmed rounds', async () => {
  let writeNumber = 1;
  for (; ; writeNumber++) {
    const app = await startWithChild();
    const changes = trackConfirmedChanges(app.device);
    app.device.storage.scheduleFault('terminate', writeNumber);
    await playStation(app, app.device.storage.hasFaultOccurred);
    if (!app.device.storage.hasFaultOccurred()) break;

    expect(await restartAndReadRun(app)).toEqual({
      attempts: changes.flatMap(({ attempt }) => attempt ?? []),
      progress: changes.flatMap(({ progress }) => progress ?? []).at(-1),
    });
  }
  expect(writeNumber).toBeGreaterThan(STATION_ROUND_COUNT);
});

test('a failure at any write of a station loses no round and no star', async () => {
  let writeNumber = 1;
  for (; ; writeNumber++) {
    const app = await startWithChild();
    app.device.storage.scheduleFault('fail', writeNumber);
    await playStation(app);
    await advanceTime(WRITE_RETRY_DELAY_MS);
    if (!app.device.storage.hasFaultOccurred()) break;

    const { attempts, progress } = await restartAndReadRun(app);
    expect(attempts).toHaveLength(STATION_ROUND_COUNT);
    expect(progress).toMatchObject({ currentType: null, stars: 3 });
  }
  expect(writeNumber).toBeGreaterThan(STATION_ROUND_COUNT);
});

describe('on a full disk', () => {
  let app: RunningApp;

  beforeEach(async () => {
    app = await startWithChild();
    app.device.storage.isFull = true;
    await playStation(app);
  });

  test('the child plays the station to its end', () => {
    expect(app.stores.play.getState().phase).toEqual({ name: 'complete', starCount: 3 });
  });

  test('the adult gets one notice', () => {
    expect(app.stores.notices.getState().notices).toEqual([
      { kind: 'writeFailed', isStorageFull: true },
    ]);
  });

  test('every round is stored once space is freed, with no further action', async () => {
    app.device.storage.isFull = false;
    await advanceTime(WRITE_RETRY_DELAY_MS);
    expect((await restartAndReadRun(app)).attempts).toHaveLength(STATION_ROUND_COUNT);
  });
});
