import * as fc from 'fast-check';

import { ArchiveError } from '@/domain/backup/archiveError';
import { buildRecordedStation } from '@test/builders/backupData';

import {
  addClassData,
  addStation,
  exportBackupBytes,
  importBytes,
  openDevice,
  readAllData,
  type Device,
} from './device';

const SEED = 20270110;
const ZIP_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0x50, 0x4b, 0x07, 0x08],
  [0x50, 0x4b, 0x01, 0x02],
  [0x50, 0x4b, 0x05, 0x06],
];

interface Mutation {
  offset: number;
  deletedLength: number;
  insertedBytes: readonly number[];
}

let source: Device;

function applyMutation(bytes: Uint8Array, mutation: Mutation): Uint8Array {
  const offset = mutation.offset % bytes.length;
  const remainder = bytes.subarray(offset + mutation.deletedLength);
  return Uint8Array.from([...bytes.subarray(0, offset), ...mutation.insertedBytes, ...remainder]);
}

beforeEach(async () => {
  source = await openDevice();
  await addClassData(source);
});

test('export and import reproduce the data under a different document directory', async () => {
  const target = await openDevice({ mediaDirectoryUri: 'file:///other-container/media/' });
  await importBytes(target, await exportBackupBytes(source));
  expect(await readAllData(target)).toEqual(await readAllData(source));
});

test('any title and any media bytes survive, zip signatures included', async () => {
  const fragment = fc.oneof(fc.constantFrom(...ZIP_SIGNATURES), fc.array(fc.nat(255)));
  const title = fc.string({ unit: 'binary', minLength: 1, maxLength: 15 });
  const property = fc.asyncProperty(title, fc.array(fragment), async (title, fragments) => {
    const { station, items } = buildRecordedStation('family', 1);
    const [sender, receiver] = [await openDevice(), await openDevice()];
    await addStation(sender, { station: { ...station, title }, items });
    await sender.media.writeBytes('family-1.m4a', Uint8Array.from(fragments.flat()));
    await importBytes(receiver, await exportBackupBytes(sender));
    expect(await readAllData(receiver)).toEqual(await readAllData(sender));
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('a mutated archive is imported whole or refused without a change', async () => {
  const bytes = await exportBackupBytes(source);
  const expectedData = await readAllData(source);
  const emptyValues = (await openDevice()).storage.values;
  const outcomes = new Set<string>();

  const offset = fc.noBias(fc.nat(bytes.length - 1));
  const mutation = fc.oneof(
    fc.record({ offset, deletedLength: fc.nat(8), insertedBytes: fc.array(fc.nat(255)) }),
    fc.record({ offset, deletedLength: fc.constant(1), insertedBytes: fc.tuple(fc.nat(255)) }),
    fc.record({ offset, deletedLength: fc.constant(bytes.length), insertedBytes: fc.constant([]) }),
  );
  const property = fc.asyncProperty(mutation, async (mutation) => {
    const target = await openDevice();
    try {
      await importBytes(target, applyMutation(bytes, mutation));
    } catch (error) {
      if (!(error instanceof ArchiveError)) throw error;
      outcomes.add(error.reason);
      expect(target.storage.values).toEqual(emptyValues);
      expect(target.media.files.size).toBe(0);
      return;
    }
    outcomes.add('imported');
    expect(await readAllData(target)).toEqual(expectedData);
  });
  await fc.assert(property, { seed: SEED, numRuns: 1000 });

  expect([...outcomes]).toEqual(expect.arrayContaining(['imported', 'corrupt', 'truncated']));
});
