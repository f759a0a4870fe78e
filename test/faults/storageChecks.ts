import { buildChildRecord } from '@/domain/backup/childHistory';
import { getFileNames } from '@/domain/backup/stationMedia';
import { JOURNAL_KEY, parseKey, STAGED_PREFIX } from '@/storage/keys';

import { readAllData, type Device } from './device';

/** Checks a device that has just restarted. */
export async function expectValidStorage(device: Device): Promise<void> {
  const { children, stations, files } = await readAllData(device);
  const keys = [...device.storage.values.keys()];
  const childIds = children.map(({ profile }) => profile.id);
  const historyChildIds = keys
    .map(parseKey)
    .flatMap(({ kind, id }) => (kind === 'history' ? [id] : []));

  expect(await device.repository.getUnreadableKeys()).toEqual([]);
  expect(keys.filter((key) => key === JOURNAL_KEY || key.startsWith(STAGED_PREFIX))).toEqual([]);
  expect(childIds).toEqual(expect.arrayContaining(historyChildIds));
  expect([...files.keys()].sort()).toEqual(
    getFileNames(stations.flatMap(({ items }) => items)).sort(),
  );
  for (const { record, attempts } of children) {
    expect(new Set(attempts.map(({ id }) => id)).size).toBe(attempts.length);
    if (record) expect(record).toEqual(buildChildRecord({ ...record, attempts }));
  }
}
