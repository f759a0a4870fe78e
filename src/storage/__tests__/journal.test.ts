import { createInMemoryStorage } from '@test/fakes/inMemoryStorage';

import { createJournalledStorage } from '../journal';
import type { KeyValueStorage } from '../keyValueStorage';

const OLD_VALUES = new Map(Object.entries({ changed: 'old', removed: 'old' }));
const NEW_VALUES = new Map(Object.entries({ changed: 'new', added: 'new' }));
/** The staging marker, two staged values, and the commit marker. */
const COMMIT_WRITE_NUMBER = 4;
const WRITE_COUNT = 10;

async function updateValues(transaction: KeyValueStorage): Promise<void> {
  await transaction.setItem('changed', 'new');
  await transaction.setItem('added', 'new');
  await transaction.removeItem('removed');
}

test('a transaction reads its own writes', async () => {
  const storage = createJournalledStorage(createInMemoryStorage(OLD_VALUES));
  const texts = await storage.runTransaction(async (transaction) => {
    await updateValues(transaction);
    return [await transaction.getItem('changed'), await transaction.getItem('removed')];
  });
  expect(texts).toEqual(['new', null]);
});

test('a value that a transaction sets and then removes leaves nothing behind', async () => {
  const storage = createInMemoryStorage();
  await createJournalledStorage(storage).runTransaction(async (transaction) => {
    await transaction.setItem('key', 'value');
    await transaction.removeItem('key');
  });
  expect(storage.values.size).toBe(0);
});

test('a transaction that throws changes nothing', async () => {
  const storage = createInMemoryStorage(OLD_VALUES);
  const result = createJournalledStorage(storage).runTransaction(async (transaction) => {
    await updateValues(transaction);
    throw new Error('Refused');
  });
  await expect(result).rejects.toThrow('Refused');
  expect(storage.values).toEqual(OLD_VALUES);
});

test.each(Array.from({ length: WRITE_COUNT }, (_, index) => index + 1))(
  'a transaction terminated at write %i is completed only if it had committed',
  async (writeNumber) => {
    const storage = createInMemoryStorage(OLD_VALUES);
    storage.scheduleFault('terminate', writeNumber);
    await Promise.allSettled([createJournalledStorage(storage).runTransaction(updateValues)]);

    const restartedStorage = createInMemoryStorage(storage.values);
    await createJournalledStorage(restartedStorage).recoverTransaction();

    expect(storage.hasFaultOccurred()).toBe(true);
    const expectedValues = writeNumber > COMMIT_WRITE_NUMBER ? NEW_VALUES : OLD_VALUES;
    expect(restartedStorage.values).toEqual(expectedValues);
  },
);

test('a committed transaction is readable while a full disk prevents applying it', async () => {
  const storage = createInMemoryStorage(OLD_VALUES);
  storage.scheduleFault('terminate', COMMIT_WRITE_NUMBER + 1);
  await createJournalledStorage(storage).runTransaction(updateValues);
  const fullStorage = createInMemoryStorage(storage.values);
  fullStorage.isFull = true;

  const journalledStorage = createJournalledStorage(fullStorage);
  await journalledStorage.recoverTransaction();

  expect(await journalledStorage.getItem('changed')).toBe('new');
  expect(await journalledStorage.getItem('removed')).toBeNull();
});

test('a later write is not overwritten by the recovery of an earlier transaction', async () => {
  const storage = createInMemoryStorage(OLD_VALUES);
  const journalledStorage = createJournalledStorage(storage);
  storage.scheduleFault('fail', COMMIT_WRITE_NUMBER + 1);
  await journalledStorage.runTransaction(updateValues);

  await journalledStorage.setItem('changed', 'newest');
  await journalledStorage.recoverTransaction();

  expect(storage.values).toEqual(new Map([...NEW_VALUES, ['changed', 'newest']]));
});
