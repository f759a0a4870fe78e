import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { SETTINGS_KEY } from '@/storage/keys';
import { buildRecordedStation } from '@test/builders/backupData';
import { buildProfile } from '@test/builders/profiles';
import {
  addClassData,
  exportBackupBytes,
  exportStationBytes,
  importBytes,
  openDevice,
  readAllData,
  type Device,
} from '@test/faults/device';
import { advanceTime, openAdultHome, pressControl, renderApp } from '@test/support/renderApp';

/** An export or an import yields to the renderer on a timer after each step. */
const TRANSFER_DURATION_MS = 500;

let source: Device;
let target: Device;

async function openBackupScreen(device: Device): Promise<void> {
  await renderApp(device);
  await openAdultHome();
  await pressControl(/^גיבוי ושחזור,/);
}

async function runTransfer(label: string): Promise<void> {
  await pressControl(label);
  await advanceTime(TRANSFER_DURATION_MS);
}

async function pickFile(rowLabel: RegExp, bytes: Uint8Array | null): Promise<void> {
  await openBackupScreen(target);
  await pressControl(rowLabel);
  target.documents.nextPickedFile = bytes;
  await pressControl('בחירת קובץ');
}

beforeEach(async () => {
  source = await openDevice();
  target = await openDevice();
  await addClassData(source);
  await target.repository.saveProfile(buildProfile());
});

describe('creating a backup', () => {
  test("the screen says that the file holds children's data", async () => {
    await openBackupScreen(source);
    expect(screen.getByText(/הקובץ מכיל שמות של ילדים/)).toBeOnTheScreen();
  });

  test('the share sheet receives a file that restores everything', async () => {
    await openBackupScreen(source);
    await runTransfer('יצירת גיבוי');

    const [sharedFile] = source.documents.sharedFiles;
    await importBytes(target, sharedFile!.bytes);
    expect(sharedFile?.fileName).toBe('tslili-backup-2027-01-10.zip');
    expect(await readAllData(target)).toEqual(await readAllData(source));
  });

  test('a full disk is named as the cause', async () => {
    source.documents.isFull = true;
    await openBackupScreen(source);
    await runTransfer('יצירת גיבוי');
    expect(screen.getByText(/אין מספיק מקום פנוי/)).toBeOnTheScreen();
  });

  test('a device without a share sheet does not report success', async () => {
    source.documents.isSharingAvailable = false;
    await openBackupScreen(source);
    await runTransfer('יצירת גיבוי');
    expect(screen.getByText(/אי אפשר לשתף קבצים/)).toBeOnTheScreen();
    expect(screen.queryByText(/הקובץ מוכן/)).toBeNull();
  });

  test('a recording that the device has lost is reported', async () => {
    await source.media.deleteFile('family-1.m4a');
    await openBackupScreen(source);
    await runTransfer('יצירת גיבוי');
    expect(screen.getByText(/תמונה או הקלטה אחת חסרה/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('the preview lists the contents and changes nothing', async () => {
    await pickFile(/^שחזור מגיבוי,/, await exportBackupBytes(source));
    expect(screen.getByText('איתי')).toBeOnTheScreen();
    expect(screen.getByText('תחנה חדשה, 4 מילים')).toBeOnTheScreen();
    expect(await target.repository.getProfiles()).toHaveLength(1);
  });

  test('the restored data appears without a restart', async () => {
    await pickFile(/^שחזור מגיבוי,/, await exportBackupBytes(source));
    await runTransfer('שחזור');
    await pressControl('סיום');
    expect(screen.getByText('2 ילדים, תחנה אחת משלכם')).toBeOnTheScreen();
  });

  test('a restore that met a full disk succeeds on retry', async () => {
    await pickFile(/^שחזור מגיבוי,/, await exportBackupBytes(source));
    target.storage.isFull = true;
    await runTransfer('שחזור');
    expect(screen.getByText(/אין מספיק מקום פנוי/)).toBeOnTheScreen();

    target.storage.isFull = false;
    await runTransfer('ניסיון נוסף');
    expect(await readAllData(target)).toEqual(await readAllData(source));
  });

  test('cancelling the picker shows no error', async () => {
    await pickFile(/^שחזור מגיבוי,/, null);
    expect(screen.getByText('בחרו קובץ גיבוי')).toBeOnTheScreen();
  });

  test("another app's file is refused with the cause", async () => {
    await pickFile(/^שחזור מגיבוי,/, strToU8('%PDF-1.7'));
    expect(screen.getByText(/זה אינו קובץ גיבוי/)).toBeOnTheScreen();
  });
});

test.each([/^ייבוא תחנה,/, /^שחזור מגיבוי,/])(
  'a station file imports through %p',
  async (label) => {
    await pickFile(label, await exportStationBytes(source, buildRecordedStation()));
    await runTransfer('הוספת התחנה');
    expect(screen.getByText('התחנה נוספה')).toBeOnTheScreen();
    expect(await target.repository.getCustomStations()).toEqual([buildRecordedStation()]);
  },
);

test('a station shared from its editor imports without any child', async () => {
  await renderApp(source);
  await openAdultHome();
  await pressControl(/^התחנות שלי,/);
  await pressControl(/^המשפחה שלי/);
  await pressControl(/^שיתוף התחנה,/);
  await runTransfer('שיתוף התחנה');

  const colleague = await openDevice();
  await importBytes(colleague, source.documents.sharedFiles[0]!.bytes);
  expect(await readAllData(colleague)).toMatchObject({
    stations: [buildRecordedStation()],
    children: [],
  });
});

describe('unreadable settings', () => {
  beforeEach(async () => {
    target.storage.values.set(SETTINGS_KEY, '{"music":');
    await openBackupScreen(target);
  });

  test('are named to the adult and stay as they were', () => {
    expect(screen.getByText('ההגדרות')).toBeOnTheScreen();
    expect(target.storage.values.get(SETTINGS_KEY)).toBe('{"music":');
  });

  test('can be dismissed', async () => {
    await pressControl('הבנתי, אפשר להסתיר');
    expect(screen.queryByText('נתונים שלא הצלחנו לקרוא')).toBeNull();
  });
});
