import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { disk, resetDisk } from '@test/fakes/fakeExpoFileSystem';
import { createFakeLogger } from '@test/fakes/fakeSystem';

import type { Documents } from '../documents';
import { createExpoDocuments } from '../expoDocuments';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const PICKED_URI = 'content://documents/backup';
const PRINTED_URI = 'file:///cache/printed.pdf';
const BYTES = Uint8Array.of(1, 2, 3, 4);

let documents: Documents;

function createDocuments(): Documents {
  let idCount = 0;
  return createExpoDocuments(() => `id-${++idCount}`, createFakeLogger());
}

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
  documents = createDocuments();
});

describe('createFile', () => {
  test('writes the chunks in order and closes the handle', () => {
    const file = documents.createFile('backup.zip');
    file.write(BYTES.slice(0, 2));
    file.write(BYTES.slice(2));

    expect(disk.files.get(file.close())).toEqual(BYTES);
    expect(disk.openHandleCount).toBe(0);
  });

  test('keeps a name with separators inside the cache directory', () => {
    const uri = documents.createFile('../../תחנה.zip').close();

    expect(uri).toBe('file:///cache/documents/id-1/תחנה.zip');
  });

  test('gives equal names different URIs', () => {
    expect(documents.createFile('a.csv').close()).not.toBe(documents.createFile('a.csv').close());
  });

  test('reports a full disk and leaves no partial file or open handle', () => {
    const file = documents.createFile('backup.zip');
    disk.failingOperation = 'write';
    disk.availableBytes = 0;

    expect(() => file.write(BYTES)).toThrow('isStorageFull=true');
    expect([disk.files.size, disk.openHandleCount]).toEqual([0, 0]);
  });

  test('the next launch deletes the file', () => {
    documents.createFile('backup.zip').close();
    createDocuments();

    expect(disk.files.size).toBe(0);
  });
});

describe('createPdf', () => {
  const HTML = '<head><style>@page { margin: 12mm; }</style></head>';

  beforeEach(() => {
    disk.files.set(PRINTED_URI, BYTES);
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: PRINTED_URI, numberOfPages: 1 });
  });

  afterEach(() => jest.restoreAllMocks());

  test('prints A4 pages and gives the file its name', async () => {
    const uri = await documents.createPdf('<p>דוח</p>', 'דוח נועה.pdf');

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: '<p>דוח</p>', width: 595, height: 842 }),
    );
    expect(uri).toBe('file:///cache/documents/id-1/דוח נועה.pdf');
    expect([...disk.files.keys()]).toEqual([uri]);
  });

  test('replaces the @page margins with the margins option on iOS', async () => {
    await documents.createPdf(HTML, 'report.pdf');

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        html: expect.stringMatching(/margin: 12mm.*@page \{ margin: 0; \}/),
        margins: { top: 36, right: 36, bottom: 36, left: 36 },
      }),
    );
  });

  test('ignores the system font size on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await documents.createPdf(HTML, 'report.pdf');

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: HTML, textZoom: 100 }),
    );
  });
});

describe('shareFile', () => {
  test('opens the share sheet with the MIME type', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);

    await expect(documents.shareFile(PRINTED_URI, 'application/pdf')).resolves.toBe('opened');
    expect(shareAsync).toHaveBeenCalledWith(PRINTED_URI, { mimeType: 'application/pdf' });
  });

  test('reports that sharing is unavailable', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    await expect(documents.shareFile(PRINTED_URI, 'application/pdf')).resolves.toBe('unavailable');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  beforeEach(() => {
    disk.files.set(PICKED_URI, BYTES);
    disk.pickedUri = PICKED_URI;
  });

  test('returns null when the user cancels', async () => {
    disk.pickedUri = null;

    await expect(documents.pickFile()).resolves.toBeNull();
  });

  test('reads parts in any order, up to the end of the file', async () => {
    const file = await documents.pickFile();

    expect(file?.size).toBe(4);
    expect(await file?.read(2, 100)).toEqual(Uint8Array.of(3, 4));
    expect(await file?.read(0, 1)).toEqual(Uint8Array.of(1));
    expect(await file?.read(9, 1)).toEqual(new Uint8Array());
  });

  test("close deletes the temporary copy and keeps the user's file", async () => {
    (await documents.pickFile())?.close();

    expect([...disk.files.keys()]).toEqual([PICKED_URI]);
    expect(disk.openHandleCount).toBe(0);
  });

  test('a failed copy leaves no partial file', async () => {
    disk.failingOperation = 'relocate';

    await expect(documents.pickFile()).rejects.toMatchObject({ name: 'StorageWriteError' });
    expect([...disk.files.keys()]).toEqual([PICKED_URI]);
  });
});
