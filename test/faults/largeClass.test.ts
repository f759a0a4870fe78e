import { BUILT_IN_STATIONS } from '@/data/builtInStations';
import type { ChildHistory } from '@/domain/backup/childHistory';
import type { Attempt } from '@/domain/schemas/attempt';
import { EXERCISE_TYPES, ROUNDS_PER_EXERCISE } from '@/domain/schemas/exercise';
import { MAX_ITEM_COUNT } from '@/domain/schemas/station';
import { createStores, startStores } from '@/stores/createStores';
import { buildAttempt, buildStationProgress } from '@test/builders/attempts';
import { buildRecordedStation } from '@test/builders/backupData';
import { buildProfile } from '@test/builders/profiles';

import { cloneDevice, openDevice, type Device } from './device';
import { flushPromises } from './runningApp';
import { ASYNC_STORAGE_DATABASE_SIZE_MB } from '../../plugins/withAsyncStorageSize';

const CHILD_COUNT = 40;
const RUN_COUNT = 100;
const ROUNDS_PER_RUN = EXERCISE_TYPES.length * ROUNDS_PER_EXERCISE;
const MAX_VALUE_BYTES = 500_000;
const UUID_LENGTH = 36;
const START_TIME = Date.parse('2026-09-01T08:00:00.000Z');
const RUN_INTERVAL_MS = 2 * 24 * 60 * 60 * 1000;
const SOUNDS = [...'bvgdhzxtyklmnspfr?'].map((consonant) => `${consonant}a`);

let device: Device;

function toUuidLength(id: string): string {
  return id.padStart(UUID_LENGTH, '0');
}

/** Every attempt is larger than a typical one: it has two targets and two misses. */
function buildRun(childId: string, stationId: string, runIndex: number): Attempt[] {
  return Array.from({ length: ROUNDS_PER_RUN }, (_, index) => {
    const exerciseType = EXERCISE_TYPES[Math.floor(index / ROUNDS_PER_EXERCISE)];
    const hasSound = exerciseType === 'opening' || exerciseType === 'closing';
    return buildAttempt({
      id: toUuidLength(`${runIndex}-${index}`),
      childId,
      stationId,
      runId: toUuidLength(`${runIndex}`),
      exerciseType,
      roundIndex: index % ROUNDS_PER_EXERCISE,
      tries: 3,
      targetIds: ['watermelon', 'strawberry'],
      targetSound: hasSound ? SOUNDS[(runIndex + index) % SOUNDS.length] : null,
      wrongAnswers: ['watermelon+elephant', 'strawberry+crocodile'],
      at: new Date(START_TIME + runIndex * RUN_INTERVAL_MS + index * 1000).toISOString(),
    });
  });
}

async function buildHistory(childId: string): Promise<ChildHistory> {
  const stationIds = BUILT_IN_STATIONS.map(({ id }) => id);
  return {
    progressByStation: Object.fromEntries(
      stationIds.map((stationId) => [stationId, buildStationProgress({ childId, stationId })]),
    ),
    demonstratedTypes: [...EXERCISE_TYPES],
    attempts: Array.from({ length: RUN_COUNT }, (_, runIndex) =>
      buildRun(childId, stationIds[runIndex % stationIds.length]!, runIndex),
    ).flat(),
  };
}

function getStoredSizes(): number[] {
  return [...device.storage.values].map(([key, value]) => Buffer.byteLength(key + value));
}

beforeAll(async () => {
  device = await openDevice();
  await device.repository.importData({
    settings: null,
    feedback: [],
    stations: [buildRecordedStation(toUuidLength('station'), MAX_ITEM_COUNT)],
    profiles: Array.from({ length: CHILD_COUNT }, (_, index) =>
      buildProfile({ id: toUuidLength(`${index}`) }),
    ),
    readHistory: buildHistory,
  });
});

test('the class has its whole history', async () => {
  const attempts = await device.repository.getAttempts(toUuidLength(`${CHILD_COUNT - 1}`));
  expect(attempts).toHaveLength(RUN_COUNT * ROUNDS_PER_RUN);
});

test('no stored value exceeds 500 kB', () => {
  expect(Math.max(...getStoredSizes())).toBeLessThan(MAX_VALUE_BYTES);
});

// A restore stages a second copy of what it changes, and SQLite has its own overhead.
test('three times the stored data fits the Android database', () => {
  const totalBytes = getStoredSizes().reduce((sum, size) => sum + size);
  expect(3 * totalBytes).toBeLessThan(ASYNC_STORAGE_DATABASE_SIZE_MB * 1024 * 1024);
});

test('start-up reads no history and lists no keys', async () => {
  const restarted = cloneDevice(device);
  await restarted.media.writeBytes('orphan.jpg', new Uint8Array(1));
  const getItem = jest.spyOn(restarted.storage, 'getItem');
  const getAllKeys = jest.spyOn(restarted.storage, 'getAllKeys');

  await startStores(restarted, createStores(restarted));
  await flushPromises();

  expect(getItem).not.toHaveBeenCalledWith(expect.stringContaining('/history/'));
  expect(getAllKeys).not.toHaveBeenCalled();
});

test('saving a round is one write and reads no chunk', async () => {
  const { repository, storage } = cloneDevice(device);
  const childId = toUuidLength('0');
  await repository.open();
  const getItem = jest.spyOn(storage, 'getItem');
  const setItem = jest.spyOn(storage, 'setItem');

  await repository.updateChildRecord(childId, { attempt: buildAttempt({ childId }) });

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(getItem).not.toHaveBeenCalledWith(expect.stringContaining('/chunk/'));
});
