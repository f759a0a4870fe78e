import AsyncStorage from '@react-native-async-storage/async-storage';

import { describeRepositoryContract } from './repositoryContract';
import { createAsyncStorageAdapter } from '../asyncStorageAdapter';
import { createRepository } from '../createRepository';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterEach(() => AsyncStorage.clear());

describe('repository over AsyncStorage', () => {
  describeRepositoryContract(() => createRepository(createAsyncStorageAdapter(() => false)));
});

test.each([
  { message: 'Failed to write manifest file', isDiskFull: true, isStorageFull: true },
  { message: 'database or disk is full (code 13)', isDiskFull: false, isStorageFull: true },
  { message: 'disk I/O error', isDiskFull: false, isStorageFull: false },
])(
  '"$message" with isDiskFull=$isDiskFull rejects with isStorageFull=$isStorageFull',
  async ({ message, isDiskFull, isStorageFull }) => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error(message));
    const write = createAsyncStorageAdapter(() => isDiskFull).setItem('key', 'value');
    await expect(write).rejects.toMatchObject({ name: 'StorageWriteError', isStorageFull });
  },
);

describe('a write that iOS caches and then rejects', () => {
  const storage = createAsyncStorageAdapter(() => true);
  const diskError = new Error('Failed to write manifest file');

  /** Applies to the write under test, and to the write that restores the cache. */
  function failAfterCaching(...methodNames: ('setItem' | 'removeItem')[]) {
    for (const methodName of methodNames) {
      jest.mocked(AsyncStorage[methodName]).mockImplementationOnce(async (key, value) => {
        if (typeof value === 'string') await AsyncStorage.multiSet([[key, value]]);
        else await AsyncStorage.multiRemove([key]);
        throw diskError;
      });
    }
  }

  test('leaves the previous value readable', async () => {
    await storage.setItem('key', 'previous');
    failAfterCaching('setItem', 'setItem');

    await expect(storage.setItem('key', 'rejected')).rejects.toMatchObject({ cause: diskError });

    expect(await storage.getItem('key')).toBe('previous');
  });

  test('leaves a new key absent', async () => {
    failAfterCaching('setItem', 'removeItem');

    await expect(storage.setItem('key', 'rejected')).rejects.toMatchObject({ cause: diskError });

    expect(await storage.getItem('key')).toBeNull();
  });

  test('leaves a removed value readable', async () => {
    await storage.setItem('key', 'previous');
    failAfterCaching('removeItem', 'setItem');

    await expect(storage.removeItem('key')).rejects.toMatchObject({ cause: diskError });

    expect(await storage.getItem('key')).toBe('previous');
  });
});

test('a value that cannot be read can be removed', async () => {
  await AsyncStorage.setItem('key', 'value');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big'));

  await createAsyncStorageAdapter(() => false).removeItem('key');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
