import { EXERCISE_TYPES } from '@/domain/schemas/exercise';
import { buildAttempts, buildRunAttempts, buildStationProgress } from '@test/builders/attempts';
import { buildProfile } from '@test/builders/profiles';
import { buildCustomStation } from '@test/builders/stations';
import { openDevice, type Device } from '@test/faults/device';

import { getRecordKey } from '../keys';

const RECORD_KEY = getRecordKey('child-1');
const NOT_JSON = '\0\0\0\0';
const SEA_PROGRESS = buildStationProgress({ stationId: 'sea', currentType: null, stars: 2 });
const FARM_PROGRESS = buildStationProgress({ stationId: 'farm', currentType: null, stars: 1 });

/** The first chunk holds `firstAttempts` and practice rounds. The tail holds 20 practice rounds. */
async function openDeviceWith(firstAttempts = buildRunAttempts(EXERCISE_TYPES)): Promise<Device> {
  const device = await openDevice();
  const { repository } = device;
  await repository.saveProfile(buildProfile());
  const practiceAttempts = buildAttempts(120 - firstAttempts.length, {
    id: 'practice',
    stationId: 'practice',
    at: '2026-09-03T08:00:00.000Z',
  });
  for (const attempt of [...firstAttempts, ...practiceAttempts]) {
    await repository.updateChildRecord('child-1', { attempt });
  }
  for (const progress of [SEA_PROGRESS, FARM_PROGRESS]) {
    await repository.updateChildRecord('child-1', { progress, demonstratedType: 'rhyme' });
  }
  return device;
}

async function openDamagedDevice(damageText: (text: string) => string): Promise<Device> {
  const device = await openDeviceWith();
  const { values } = device.storage;
  values.set(RECORD_KEY, damageText(values.get(RECORD_KEY)!));
  return device;
}

test('a valid record is read without any other key', async () => {
  const { repository, storage } = await openDeviceWith();
  const getItem = jest.spyOn(storage, 'getItem');
  const getAllKeys = jest.spyOn(storage, 'getAllKeys');
  await repository.getChildRecord('child-1');
  expect(getItem.mock.calls).toEqual([[RECORD_KEY]]);
  expect(getAllKeys).not.toHaveBeenCalled();
});

describe('a record with no readable part', () => {
  test('gets the stars of the runs in the chunks', async () => {
    const { repository } = await openDamagedDevice(() => NOT_JSON);
    const record = await repository.getChildRecord('child-1');
    expect(record?.progressByStation).toEqual({ jungle: expect.objectContaining({ stars: 3 }) });
  });

  test('gets the stars of a custom station', async () => {
    const exerciseTypes = ['rhyme', 'opening', 'segment', 'blend', 'closing'] as const;
    const attempts = buildRunAttempts(exerciseTypes, { stationId: 'custom-1' });
    const { repository, storage } = await openDeviceWith(attempts);
    await repository.saveCustomStation(buildCustomStation());
    storage.values.set(RECORD_KEY, NOT_JSON);
    const record = await repository.getChildRecord('child-1');
    expect(record?.progressByStation['custom-1']?.stars).toBe(3);
  });

  test('counts the example of each played exercise as seen', async () => {
    const { repository } = await openDamagedDevice(() => NOT_JSON);
    const record = await repository.getChildRecord('child-1');
    expect(record?.demonstratedTypes).toEqual(EXERCISE_TYPES);
  });

  test('is replaced by the rebuilt record at the next write, and its text is kept', async () => {
    const { repository, storage } = await openDamagedDevice(() => NOT_JSON);
    await repository.updateChildRecord('child-1', { progress: SEA_PROGRESS });
    const head = JSON.parse(storage.values.get(RECORD_KEY)!);
    expect(head.record.progressByStation.jungle.stars).toBe(3);
    expect([...storage.values.values()]).toContain(NOT_JSON);
  });
});

describe('a truncated record', () => {
  const truncateText = (text: string): string => text.slice(0, -10);

  test('keeps its progress and its examples', async () => {
    const { repository } = await openDamagedDevice(truncateText);
    expect(await repository.getChildRecord('child-1')).toMatchObject({
      progressByStation: { sea: SEA_PROGRESS, farm: FARM_PROGRESS },
      demonstratedTypes: ['rhyme'],
    });
  });

  test('loses only the attempt that was cut', async () => {
    const { repository } = await openDamagedDevice(truncateText);
    expect(await repository.getAttempts('child-1')).toHaveLength(119);
  });
});

test('an invalid attempt in the record hides no other attempt', async () => {
  const { repository } = await openDamagedDevice((text) => text.replace('"tries":1', '"tries":0'));
  expect(await repository.getAttempts('child-1')).toHaveLength(119);
});

test('invalid progress at one station hides no other station', async () => {
  const { repository } = await openDamagedDevice((text) => text.replace('"stars":2', '"stars":9'));
  const record = await repository.getChildRecord('child-1');
  expect(record?.progressByStation.farm).toEqual(FARM_PROGRESS);
});

test('a part whose childId is damaged is left out, so that a backup still restores', async () => {
  const { repository } = await openDamagedDevice((text) =>
    text.replaceAll('"child-1"', '"child-9"').slice(0, -1),
  );
  expect(JSON.stringify(await repository.getChildHistory('child-1'))).not.toContain('child-9');
});
