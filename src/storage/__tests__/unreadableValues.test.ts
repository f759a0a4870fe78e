import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { buildAttempt } from '@test/builders/attempts';
import { buildProfile } from '@test/builders/profiles';
import { addClassData, cloneDevice, openDevice, type Device } from '@test/faults/device';

import {
  getChunkPrefix,
  getIndexKey,
  getMemberKey,
  getRecordKey,
  JOURNAL_KEY,
  SETTINGS_KEY,
  VERSION_KEY,
} from '../keys';

const UNREADABLE_TEXT = '{"unfinished":';

let classDevice: Device;

async function restartWithText(key: string, text = UNREADABLE_TEXT): Promise<Device> {
  const device = cloneDevice(classDevice);
  device.storage.values.set(key, text);
  await device.repository.open();
  return device;
}

function countCopies({ storage }: Device, text = UNREADABLE_TEXT): number {
  return [...storage.values.values()].filter((value) => value === text).length;
}

beforeAll(async () => {
  classDevice = await openDevice();
  await addClassData(classDevice);
});

test.each([UNREADABLE_TEXT, '', 'null', '{"voiceVolume":7}'])(
  'settings stored as %p read as absent and are reported',
  async (text) => {
    const { repository } = await restartWithText(SETTINGS_KEY, text);
    expect(await repository.getSettings()).toBeNull();
    expect(await repository.getUnreadableKeys()).toEqual([SETTINGS_KEY]);
  },
);

test('a value that was never read is preserved before it is overwritten', async () => {
  const device = await restartWithText(SETTINGS_KEY);
  await device.repository.saveSettings(DEFAULT_SETTINGS);
  expect(countCopies(device)).toBe(1);
  expect(await device.repository.getSettings()).toEqual(DEFAULT_SETTINGS);
});

test('a value is not overwritten when preserving it fails', async () => {
  const device = await restartWithText(SETTINGS_KEY);
  device.storage.scheduleFault('fail', 2);
  await expect(device.repository.saveSettings(DEFAULT_SETTINGS)).rejects.toThrow('preserved');
  expect(device.storage.values.get(SETTINGS_KEY)).toBe(UNREADABLE_TEXT);
});

test('a second unreadable text under the same key does not replace the first copy', async () => {
  const device = await restartWithText(SETTINGS_KEY);
  await device.repository.saveSettings(DEFAULT_SETTINGS);
  device.storage.values.set(SETTINGS_KEY, 'second');
  await device.repository.saveSettings(DEFAULT_SETTINGS);
  expect([countCopies(device), countCopies(device, 'second')]).toEqual([1, 1]);
});

test('an unreadable value is reported on a full disk', async () => {
  const { repository, storage } = await restartWithText(SETTINGS_KEY);
  storage.isFull = true;
  expect(await repository.getSettings()).toBeNull();
  expect(await repository.getUnreadableKeys()).toEqual([SETTINGS_KEY]);
});

test('a value that was first read on a full disk can be dismissed once it is preserved', async () => {
  const { repository, storage } = await restartWithText(SETTINGS_KEY);
  storage.isFull = true;
  await repository.getSettings();
  storage.isFull = false;
  await repository.getSettings();
  await repository.dismissUnreadableKeys();
  expect(await repository.getUnreadableKeys()).toEqual([]);
});

test('a dismissed value is no longer listed, and its copy is kept', async () => {
  const device = await restartWithText(SETTINGS_KEY);
  await device.repository.saveSettings(DEFAULT_SETTINGS);
  await device.repository.dismissUnreadableKeys();
  expect(await device.repository.getUnreadableKeys()).toEqual([]);
  expect(countCopies(device)).toBe(1);
});

test('an unreadable profile hides no other profile', async () => {
  const { repository } = await restartWithText(getMemberKey('profile', 'child-1'));
  expect((await repository.getProfiles()).map(({ id }) => id)).toEqual(['child-2']);
});

test('an unreadable index is rebuilt from the key list', async () => {
  const { repository } = await restartWithText(getIndexKey('profile'));
  await repository.saveProfile(buildProfile({ id: 'child-3' }));
  expect(await repository.getProfiles()).toHaveLength(3);
});

test.each([VERSION_KEY, JOURNAL_KEY])('an unreadable %s is preserved by open', async (key) => {
  const device = await restartWithText(key);
  expect(countCopies(device)).toBe(1);
  expect(await device.repository.getProfiles()).toHaveLength(2);
});

test('an unreadable chunk hides only its own attempts', async () => {
  const { repository } = await restartWithText(`${getChunkPrefix('child-1')}0`);
  expect(await repository.getAttempts('child-1')).toHaveLength(25);
});

test('play continues from the chunks after the record became unreadable', async () => {
  const device = await restartWithText(getRecordKey('child-1'));
  await device.repository.updateChildRecord('child-1', { attempt: buildAttempt({ id: 'next' }) });
  expect(await device.repository.getAttempts('child-1')).toHaveLength(101);
  expect(countCopies(device)).toBe(1);
});

test('a record with an invalid summary is rebuilt without loss', async () => {
  const head = JSON.parse(classDevice.storage.values.get(getRecordKey('child-1'))!);
  head.record.summary = 'invalid';
  const { repository } = await restartWithText(getRecordKey('child-1'), JSON.stringify(head));
  expect(await repository.getChildRecord('child-1')).toEqual(
    await classDevice.repository.getChildRecord('child-1'),
  );
});

test("deleting a child deletes the child's unreadable values and their copies", async () => {
  const device = await restartWithText(getRecordKey('child-1'));
  await device.repository.getChildRecord('child-1');
  await device.repository.deleteProfile('child-1');
  expect(countCopies(device)).toBe(0);
  expect(await device.repository.getUnreadableKeys()).toEqual([]);
});
