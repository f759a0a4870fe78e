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
