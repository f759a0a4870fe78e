import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { createFakeLogger } from '@test/fakes/fakeSystem';

import { createExpoPhotos } from '../expoPhotos';

const SOURCE_URI = 'file:///cache/original.heic';
const RESIZED_URI = 'file:///cache/resized.jpg';
const PICKED_RESULT = {
  canceled: false as const,
  assets: [{ uri: SOURCE_URI, width: 4032, height: 3024 }],
};

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const deleteFile = jest.fn();
const photos = createExpoPhotos(deleteFile, createFakeLogger());

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockImage, { width: 4032, height: 3024 });
  mockImage.saveAsync.mockResolvedValue({ uri: RESIZED_URI });
});

test.each([
  [{ width: 4032, height: 3024 }, { width: 768 }],
  [{ width: 3024, height: 4032 }, { height: 768 }],
])('resizes the longest side of %j', async (size, expectedSize) => {
  Object.assign(mockImage, size);
  await photos.resizePhoto(SOURCE_URI);

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test('re-encodes a small photo as JPEG without enlarging it', async () => {
  Object.assign(mockImage, { width: 300, height: 200 });
  await photos.resizePhoto(SOURCE_URI);

  expect(mockContext.resize).not.toHaveBeenCalled();
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('releases the native bitmaps when saving fails', async () => {
  mockImage.saveAsync.mockRejectedValue(new Error('No space'));

  await expect(photos.resizePhoto(SOURCE_URI)).rejects.toThrow('No space');
  expect(mockContext.release).toHaveBeenCalledTimes(1);
  expect(mockImage.release).toHaveBeenCalledTimes(2);
});

test('returns the resized copy of a picked photo', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKED_RESULT);

  await expect(photos.pickFromLibrary()).resolves.toBe(RESIZED_URI);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(SOURCE_URI);
});

test.each([
  ['image/png', 'png'],
  ['image/webp', 'png'],
  ['image/gif', 'png'],
  ['image/heic', 'jpeg'],
  [undefined, 'jpeg'],
])('saves a picked file of type %s as %s', async (mimeType, format) => {
  const assets = [{ uri: SOURCE_URI, width: 4032, height: 3024, mimeType }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  await photos.pickFromLibrary();

  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
});

test('deletes the full-size file after resizing it', async () => {
  await photos.resizePhoto(SOURCE_URI);

  expect(deleteFile.mock.calls).toEqual([[SOURCE_URI]]);
});

test('returns the resized copy when the full-size file cannot be deleted', async () => {
  deleteFile.mockImplementationOnce(() => {
    throw new Error('Permission denied');
  });

  await expect(photos.resizePhoto(SOURCE_URI)).resolves.toBe(RESIZED_URI);
});

test('returns null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(photos.pickFromLibrary()).resolves.toBeNull();
});

test.each([
  ['a photo', PICKED_RESULT, RESIZED_URI],
  ['nothing', null, null],
  ['an error', { code: 'ERR_FAILED', message: 'Failed' }, null],
])('handles %s pending after Android terminated the app', async (_, result, expectedUri) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  await expect(photos.getPendingPhoto()).resolves.toBe(expectedUri);
});
