import { NewerFormatError } from '@/domain/newerFormatError';
import { createInMemoryRepository } from '@test/fakes/inMemoryRepository';
import { createInMemoryStorage } from '@test/fakes/inMemoryStorage';

import { JOURNAL_KEY, VERSION_KEY } from '../keys';
import { runMigrations } from '../migrations';

test('a fresh install is marked with format version 1', async () => {
  const storage = createInMemoryStorage();
  await createInMemoryRepository(storage).open();
  expect(storage.values.get(VERSION_KEY)).toBe('1');
});

test('only the steps after the stored version run', async () => {
  const steps = [jest.fn(), jest.fn(), jest.fn()];
  await runMigrations(createInMemoryStorage([[VERSION_KEY, '1']]), steps);
  expect(steps.map((step) => step.mock.calls.length)).toEqual([0, 1, 1]);
});

test('a failed step leaves the marker at the last completed version', async () => {
  const storage = createInMemoryStorage();
  const steps = [jest.fn(), jest.fn().mockRejectedValue(new Error('Interrupted'))];
  await expect(runMigrations(storage, steps)).rejects.toThrow('Interrupted');
  expect(storage.values.get(VERSION_KEY)).toBe('1');
});

test.each([1, 2, 3, 4, 5, 6])('a first launch terminated at write %i resumes', async (number) => {
  const expectedStorage = createInMemoryStorage();
  await createInMemoryRepository(expectedStorage).open();
  const storage = createInMemoryStorage();
  storage.scheduleFault('terminate', number);
  await expect(createInMemoryRepository(storage).open()).rejects.toThrow('Could not write');

  const restartedStorage = createInMemoryStorage(storage.values);
  await createInMemoryRepository(restartedStorage).open();

  expect(restartedStorage.values).toEqual(expectedStorage.values);
});

test('data of a newer version is refused and left untouched', async () => {
  const values = new Map([
    [VERSION_KEY, '2'],
    [JOURNAL_KEY, '{"state":"unknown"}'],
  ]);
  const storage = createInMemoryStorage(values);
  await expect(createInMemoryRepository(storage).open()).rejects.toThrow(NewerFormatError);
  expect(storage.values).toEqual(values);
});
