import { getBuiltInWords } from '@/data/builtInWords';
import { MAX_ITEM_COUNT, type CustomStation } from '@/domain/schemas/station';
import { getMemberKey } from '@/storage/keys';

import { fillField, goBack, openAdultScreen, scrollToCenter, tapInOrder } from '../actions';
import { stallStorage } from '../faults';
import { updateStoredValue, writeStoredText } from '../previewStorage';
import type { Scenario } from '../scenario';

const MY_STATIONS = 'התחנות שלי';
const WORD_FIELD = 'המילה';
const DRAFT_WRITE_MS = 1000;
const FIRST_STATION_KEY = getMemberKey('station', 'sample-station-0');

export const EDITOR_SCENARIOS: Scenario[] = [
  {
    name: '40-my-stations',
    sampleName: 'limits',
    tabletStateNames: ['station', 'word'],
    async run(preview, capture) {
      await openAdultScreen(preview, MY_STATIONS);
      await capture('thirty-stations');
      await tapInOrder(preview, /^המילים של הגן/);
      await capture('station');
      await tapInOrder(preview, /^עריכת /);
      await capture('word');
      await goBack(preview);
      await scrollToCenter(preview.getControl(/^פירוק לצלילים/));
      await capture('exercises');
      await tapInOrder(preview, 'מחיקת התחנה');
      await capture('delete-dialog');
      await stallStorage(preview);
      await preview.tap(preview.getControl('מחיקה', preview.page.getByRole('alertdialog')));
      await capture('deleting');
    },
  },
  {
    name: '41-new-station',
    sampleName: 'family',
    tabletStateNames: ['word-library'],
    async run(preview, capture) {
      await openAdultScreen(preview, MY_STATIONS, 'הוספת תחנה', 'המשך להוספת מילים');
      await capture('title-error');
      await fillField(preview, 'שם התחנה', 'המשפחה שלי');
      await tapInOrder(preview, 'החלפת סמל התחנה');
      await capture('icon-picker');
      await tapInOrder(preview, 'סגירה', 'המשך להוספת מילים');
      await capture('no-words');
      await tapInOrder(preview, 'מילים מוכנות');
      for (const index of [0, 1, 4]) {
        await preview.tap(preview.page.getByRole('checkbox').nth(index));
      }
      await capture('word-library');
      await fillField(preview, 'חיפוש מילה', 'קקק');
      await capture('no-results');
      await tapInOrder(preview, 'סיום');
      await capture('too-few-words');
    },
  },
  {
    name: '42-new-word',
    sampleName: 'family',
    async run(preview, capture) {
      await openAdultScreen(preview, MY_STATIONS, /^המילים של הגן/, 'מילה חדשה');
      await capture('empty');
      await fillField(preview, WORD_FIELD, 'בית ספר');
      await capture('word-error');
      await fillField(preview, WORD_FIELD, 'שולחן');
      await capture('known-word');
      await fillField(preview, WORD_FIELD, 'סכה');
      await capture('homograph');
      await fillField(preview, WORD_FIELD, 'ספרון');
      await tapInOrder(preview, 'שמירה');
      await capture('missing-fields');
      await tapInOrder(preview, 'מצלמה');
      await capture('camera', 1500);
      await tapInOrder(preview, 'צילום');
      await preview.getControl('צילום').waitFor({ state: 'hidden' });
      await tapInOrder(preview, 'הקלטת המילה השלמה');
      await capture('recording', 1200);
      await tapInOrder(preview, /^סיום ההקלטה/, 'מספר הצלילים 4', 'צליל פותח סִ');
      await scrollToCenter(preview.getControl('צליל פותח סִ'));
      await capture('sounds');
      await tapInOrder(preview, 'בחירת צליל סוגר אחר', 'האות נ', 'התנועה נ');
      await capture('sound-picker');
      await tapInOrder(preview, 'אישור', 'קבוצה חדשה');
      await scrollToCenter(preview.getControl('שם הקבוצה'));
      await capture('rhyme');
      await preview.page.reload();
      await openAdultScreen(preview, MY_STATIONS);
      await capture('draft');
    },
  },
  {
    name: '43-station-changes',
    sampleName: 'family',
    async run(preview, capture) {
      await openAdultScreen(preview, MY_STATIONS, /^מילים מהטיול/, /^מחיקת (?!התחנה)/);
      await capture('delete-word-dialog');
      await tapInOrder(preview, 'ביטול');
      await fillField(preview, 'שם התחנה', 'הטיול לצפון');
      await capture('renamed');
      await fillField(preview, 'שם התחנה', 'מילים מהטיול');
      await tapInOrder(preview, 'מילים מוכנות', 'חגים');
      await preview.tap(preview.page.getByRole('checkbox', { checked: true }).first());
      await capture('already-added');
    },
  },
  {
    name: '44-full-station',
    sampleName: 'family',
    async run(preview, capture) {
      await updateStoredValue<CustomStation>(preview, FIRST_STATION_KEY, ({ station }) => ({
        station,
        items: getBuiltInWords(null)
          .slice(0, MAX_ITEM_COUNT - 1)
          .map(({ item }) => ({ ...item, stationId: station.id })),
      }));
      await preview.page.reload();
      await openAdultScreen(preview, MY_STATIONS, /^המילים של הגן/, 'מילים מוכנות');
      await fillField(preview, 'חיפוש מילה', 'ת');
      await preview.tap(preview.page.getByRole('checkbox', { checked: false }).first());
      await capture('word-library');
      await tapInOrder(preview, 'סיום');
      await capture('editor');
    },
  },
  {
    name: '45-missing-station',
    sampleName: 'family',
    async run(preview, capture) {
      await openAdultScreen(preview, MY_STATIONS, /^המילים של הגן/, 'מילה חדשה');
      await fillField(preview, WORD_FIELD, 'ספרון');
      await preview.page.waitForTimeout(DRAFT_WRITE_MS);
      await writeStoredText(preview, FIRST_STATION_KEY, '{');
      await preview.page.reload();
      await openAdultScreen(preview, MY_STATIONS, /^מחיקת הטיוטה/);
      await capture('delete-draft-dialog');
      await tapInOrder(preview, 'ביטול', /^המשך הטיוטה/);
      await capture('not-found');
      await goBack(preview);
      await stallStorage(preview);
      await tapInOrder(preview, /^מילים מהטיול/);
      await capture('loading');
    },
  },
];
