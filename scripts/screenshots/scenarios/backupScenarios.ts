import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { toFileUri } from '@/domain/schemas/mediaUri';
import type { CustomStation } from '@/domain/schemas/station';
import { getMemberKey, SETTINGS_KEY } from '@/storage/keys';

import { PROJECT_DIRECTORY } from '../../preview/expoCli';
import { goBack, openAdultScreen, scrollToCenter, tapInOrder } from '../actions';
import { disableSharing, fillStorage, stallTransfer } from '../faults';
import { updateStoredValue, writeStoredText } from '../previewStorage';
import type { Scenario } from '../scenario';

const BACKUP_PATH = path.join(PROJECT_DIRECTORY, 'test/fixtures/v1/backup.zip');
const BACKUP = 'גיבוי ושחזור';

export const BACKUP_SCENARIOS: Scenario[] = [
  {
    name: '50-backup',
    sampleName: 'class',
    async run(preview, capture) {
      const backup = await readFile(BACKUP_PATH);
      await openAdultScreen(preview, BACKUP);
      await capture('menu');
      await preview.tap('יצירת גיבוי');
      await preview.getControl('שיתוף הקובץ שוב').waitFor();
      await capture('exported');
      await tapInOrder(preview, 'שחזור מגיבוי');
      await capture('restore');
      await preview.pickFile('בחירת קובץ', backup.subarray(0, backup.length / 2));
      await capture('refused');
      await preview.pickFile('בחירת קובץ אחר', backup);
      await capture('contents');
      await tapInOrder(preview, 'שחזור');
      await preview.getControl('סיום').waitFor();
      await capture('restored');

      await writeStoredText(preview, SETTINGS_KEY, '{');
      await writeStoredText(preview, getMemberKey('profile', 'sample-child-9'), '{');
      await preview.page.reload();
      await openAdultScreen(preview, BACKUP);
      await capture('unreadable-data');
    },
  },
  {
    name: '51-station-file',
    sampleName: 'family',
    async run(preview, capture) {
      await openAdultScreen(preview, 'התחנות שלי', /^המילים של הגן/, 'שיתוף התחנה');
      await capture('share');
      const stationFile = await preview.downloadFile('שיתוף התחנה');
      await goBack(preview);
      await tapInOrder(preview, 'מחיקת התחנה', 'מחיקה', 'ייבוא תחנה');
      await preview.pickFile('בחירת קובץ', stationFile);
      await capture('import', 3500);
      await tapInOrder(preview, 'הוספת התחנה');
      await capture('imported');
    },
  },
  {
    name: '52-transfer',
    sampleName: 'class',
    async run(preview, capture) {
      await openAdultScreen(preview, BACKUP);
      const backup = await preview.downloadFile('יצירת גיבוי');
      await stallTransfer(preview, 'שיתוף הקובץ שוב');
      await capture('exporting');

      await preview.page.reload();
      await openAdultScreen(preview, BACKUP, 'שחזור מגיבוי');
      await preview.pickFile('בחירת קובץ', backup);
      await stallTransfer(preview, 'שחזור');
      await capture('restoring');
      await goBack(preview);
      await capture('back-refused');
    },
  },
  {
    name: '53-transfer-faults',
    sampleName: 'family',
    async run(preview, capture) {
      const key = getMemberKey('station', 'sample-station-1');
      await updateStoredValue<CustomStation>(preview, key, ({ station, items }) => ({
        station,
        items: items.map((item) => ({ ...item, imageUri: toFileUri(`${item.id}.jpg`) })),
      }));
      await preview.page.reload();
      await openAdultScreen(preview, BACKUP, 'יצירת גיבוי');
      await scrollToCenter(preview.getControl('שיתוף הקובץ שוב'));
      await capture('lost-files');
      await disableSharing(preview);
      await tapInOrder(preview, 'שיתוף הקובץ שוב');
      await preview.getControl('יצירת גיבוי').waitFor();
      await capture('sharing-unavailable');
      await tapInOrder(preview, 'שחזור מגיבוי');
      await preview.pickFile('בחירת קובץ', await readFile(BACKUP_PATH));
      await preview.getControl('שחזור').waitFor();
      await fillStorage(preview);
      await tapInOrder(preview, 'שחזור');
      await capture('storage-full');
    },
  },
];
