import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import type { ArchiveErrorReason } from '@/domain/backup/archiveError';
import { MAX_ARCHIVE_BYTES, MAX_ENTRY_BYTES, MAX_ENTRY_COUNT } from '@/domain/backup/archiveLimits';
import { MAX_ITEM_COUNT } from '@/domain/schemas/station';
import { buildRecordedItem, buildRecordedStation } from '@test/builders/backupData';
import {
  addClassData,
  exportBackupBytes,
  importBytes,
  openDevice,
  readAllData,
  type Device,
} from '@test/faults/device';

import { openArchive } from '../openArchive';

const MANIFEST = 'tslili.json';
const STATION = 'stations/family.json';
const HISTORY = 'children/child-2.json';
const LAST_MEDIA = 'media/family-4-segmented.m4a';
const CENTRAL_HEADER_SIZE = 46;
const UNPACKED_SIZE_OFFSET = 24;

let source: Device;
let backupBytes: Uint8Array;

function addEntries(entries: Unzipped): Uint8Array {
  return zipSync({ ...unzipSync(backupBytes), ...entries });
}

function removeEntry(name: string): Uint8Array {
  const entries = unzipSync(backupBytes);
  delete entries[name];
  return zipSync(entries);
}

function replaceText(name: string, oldText: string, newText: string): Uint8Array {
  const text = strFromU8(unzipSync(backupBytes)[name]!);
  return addEntries({ [name]: strToU8(text.replace(oldText, newText)) });
}

function flipLastMediaByte(): Uint8Array {
  const bytes = Buffer.from(backupBytes);
  bytes[bytes.lastIndexOf('Contents of')]! ^= 1;
  return bytes;
}

/** Edits the central directory, so that no large entry has to be built. */
function declareUnpackedSize(archiveBytes: Uint8Array, names: string[], size: number): Uint8Array {
  const bytes = Buffer.from(archiveBytes);
  for (const name of names) {
    bytes.writeUInt32LE(size, bytes.lastIndexOf(name) - CENTRAL_HEADER_SIZE + UNPACKED_SIZE_OFFSET);
  }
  return bytes;
}

function buildEmptyEntries(count: number): Unzipped {
  const names = Array.from({ length: count }, (_, index) => `media/extra-${index}.jpg`);
  return Object.fromEntries(names.map((name) => [name, new Uint8Array()]));
}

function buildOversizedArchive(): Uint8Array {
  const entries = buildEmptyEntries(Math.ceil(MAX_ARCHIVE_BYTES / MAX_ENTRY_BYTES));
  return declareUnpackedSize(addEntries(entries), Object.keys(entries), MAX_ENTRY_BYTES);
}

function buildStationWithReservedId(): Uint8Array {
  const entries = unzipSync(replaceText(MANIFEST, '"family"', '"jungle"'));
  const stationBytes = strToU8(JSON.stringify(buildRecordedStation('jungle', 0)));
  return zipSync({ ...entries, 'stations/jungle.json': stationBytes });
}

const BAD_FILES: [string, ArchiveErrorReason, () => Uint8Array][] = [
  ['an empty file', 'foreignFile', () => new Uint8Array()],
  ['a text file', 'foreignFile', () => strToU8('name,score\n'.repeat(20))],
  ["another app's zip", 'foreignFile', () => zipSync({ 'document.xml': strToU8('<a/>') })],
  ["another app's manifest", 'foreignFile', () => replaceText(MANIFEST, 'tslili', 'other')],
  ['the first half', 'truncated', () => backupBytes.subarray(0, backupBytes.length / 2)],
  ['all but the last byte', 'truncated', () => backupBytes.subarray(0, -1)],
  ['format version 2', 'newerVersion', () => replaceText(MANIFEST, 'Version":1', 'Version":2')],
  ['a missing recording', 'missingMedia', () => removeEntry(LAST_MEDIA)],
  ['a missing history', 'corrupt', () => removeEntry(HISTORY)],
  ['a flipped bit in the last recording', 'corrupt', flipLastMediaByte],
  ['an understated size', 'corrupt', () => declareUnpackedSize(backupBytes, [HISTORY], 10)],
  ['an entry that is not JSON', 'invalidContent', () => replaceText(HISTORY, '{', '')],
  ["another child's attempt", 'invalidContent', () => replaceText(HISTORY, 'child-2', 'child-1')],
  ['a built-in station id', 'invalidContent', buildStationWithReservedId],
  ['a media URI with a path', 'invalidContent', () => replaceText(STATION, 'media:', 'media:../')],
  ['an unknown icon', 'unknownAsset', () => replaceText(STATION, '"sun"', '"future"')],
  [
    'an unknown picture',
    'unknownAsset',
    () => replaceText(STATION, 'media:family-1.jpg', 'asset:words/future'),
  ],
  ['a parent path', 'unsafeEntryName', () => addEntries({ 'media/../a.jpg': strToU8('a') })],
  ['an absolute path', 'unsafeEntryName', () => addEntries({ '/a.jpg': strToU8('a') })],
  ['a backslash path', 'unsafeEntryName', () => addEntries({ 'media\\..\\a.jpg': strToU8('a') })],
  ['too many entries', 'tooManyEntries', () => addEntries(buildEmptyEntries(MAX_ENTRY_COUNT))],
  ['too many unpacked bytes', 'tooLarge', buildOversizedArchive],
  [
    'an oversized entry',
    'entryTooLarge',
    () => declareUnpackedSize(backupBytes, [LAST_MEDIA], MAX_ENTRY_BYTES + 1),
  ],
];

beforeAll(async () => {
  source = await openDevice();
  await addClassData(source);
  backupBytes = await exportBackupBytes(source);
});

test.each(BAD_FILES)('%s is refused as %s and changes nothing', async (_, reason, buildBytes) => {
  const target = await openDevice();
  const expectedValues = new Map(target.storage.values);
  await expect(importBytes(target, buildBytes())).rejects.toMatchObject({ reason });
  expect(target.storage.values).toEqual(expectedValues);
  expect(target.media.files.size).toBe(0);
});

test('an oversized file is refused without being read', async () => {
  const file = { size: MAX_ARCHIVE_BYTES + 1, read: jest.fn(), close: jest.fn() };
  await expect(openArchive(file)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(file.read).not.toHaveBeenCalled();
});

test('a merge that would overfill a station is refused', async () => {
  const target = await openDevice();
  const items = Array.from({ length: MAX_ITEM_COUNT }, (_, index) =>
    buildRecordedItem(`local-${index}`),
  );
  await target.repository.saveCustomStation({ ...buildRecordedStation(), items });
  await expect(importBytes(target, backupBytes)).rejects.toMatchObject({ reason: 'stationFull' });
  expect(await target.repository.getProfiles()).toEqual([]);
});

test('an archive that another zip tool packed again still imports', async () => {
  const target = await openDevice();
  await importBytes(target, addEntries({ 'media/': new Uint8Array(), '.DS_Store': strToU8('a') }));
  expect(await readAllData(target)).toEqual(await readAllData(source));
});
