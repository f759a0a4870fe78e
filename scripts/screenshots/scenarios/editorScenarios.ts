import { fillField, goBack, openAdultScreen, scrollToCenter, tapInOrder } from '../actions';
import { fillStorage } from '../previewStorage';
import type { Scenario } from '../scenario';

const MY_STATIONS = 'התחנות שלי';
const WORD_FIELD = 'המילה';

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
    name: '43-word-faults',
    sampleName: 'family',
    async run(preview, capture) {
      // An empty list denies every permission.
      await preview.page.context().clearPermissions();
      await preview.page.context().grantPermissions([]);
      await openAdultScreen(preview, MY_STATIONS, /^מילים מהטיול/, 'מילה חדשה', 'מצלמה');
      await capture('camera-denied');
      await scrollToCenter(preview.page.getByText(/^אין גישה למיקרופון/));
      await capture('microphone-denied');
      await fillField(preview, WORD_FIELD, 'שולחן');
      await tapInOrder(preview, /^שימוש באיור/);
      await fillStorage(preview);
      await tapInOrder(preview, 'שמירה');
      await capture('storage-full');
    },
  },
];
