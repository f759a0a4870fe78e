import { disk, resetDisk } from '@test/fakes/fakeExpoFileSystem';

import { createExpoMediaStore } from '../expoMediaStore';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));

const SOURCE_URI = 'file:///cache/photo.JPG';
const BYTES = Uint8Array.of(1, 2, 3);

const store = createExpoMediaStore(() => 'new-id');

beforeEach(resetDisk);

test('importFile moves the file and returns a relative name', async () => {
  disk.files.set(SOURCE_URI, BYTES);

  await expect(store.importFile(SOURCE_URI)).resolves.toBe('new-id.jpg');
  expect([...disk.files]).toEqual([['file:///document/media/new-id.jpg', BYTES]]);
});

test('a failed import keeps the source and leaves no partial file', async () => {
  disk.files.set(SOURCE_URI, BYTES);
  disk.failingOperation = 'relocate';

  await expect(store.importFile(SOURCE_URI)).rejects.toMatchObject({ name: 'StorageWriteError' });
  expect([...disk.files.keys()]).toEqual([SOURCE_URI]);
});

test('resolves a name against the current document directory', () => {
  expect(store.resolveUri('word.m4a')).toBe('file:///document/media/word.m4a');
});

test('writeBytes replaces an existing file', async () => {
  await store.writeBytes('word.m4a', Uint8Array.of(9));
  await store.writeBytes('word.m4a', BYTES);

  await expect(store.readBytes('word.m4a')).resolves.toEqual(BYTES);
});

test('a failed write keeps the previous contents and leaves no partial file', async () => {
  await store.writeBytes('word.m4a', BYTES);
  disk.failingOperation = 'write';

  await expect(store.writeBytes('word.m4a', Uint8Array.of(8, 9))).rejects.toThrow();
  expect([...disk.files.values()]).toEqual([BYTES]);
});

test.each([
  [1000, true],
  [10 ** 9, false],
])('a failed write with %d free bytes has isStorageFull=%s', async (freeBytes, isStorageFull) => {
  disk.availableBytes = freeBytes;
  disk.failingOperation = 'write';

  await expect(store.writeBytes('word.m4a', BYTES)).rejects.toMatchObject({ isStorageFull });
});

test('lists no files on a fresh install', async () => {
  await expect(store.listFileNames()).resolves.toEqual([]);
});

test('lists the files that were written and not deleted', async () => {
  await store.writeBytes('kept.m4a', BYTES);
  await store.writeBytes('deleted.m4a', BYTES);
  await store.deleteFile('deleted.m4a');

  await expect(store.listFileNames()).resolves.toEqual(['kept.m4a']);
});

test('reads a missing file as null', async () => {
  await expect(store.readBytes('missing.m4a')).resolves.toBeNull();
});

test('deleting a missing file does nothing', async () => {
  await expect(store.deleteFile('missing.m4a')).resolves.toBeUndefined();
});

test.each(['../outside.m4a', 'nested/word.m4a', ''])('rejects fileName=%j', async (fileName) => {
  await expect(store.writeBytes(fileName, BYTES)).rejects.toThrow('Invalid media fileName');
});
