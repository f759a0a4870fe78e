import type { Notice } from '@/domain/schemas/notice';
import { NOTICES_KEY, SETTINGS_KEY } from '@/storage/keys';

import { fillField, goBack, openAdultScreen, scrollToCenter, tapInOrder } from '../actions';
import { fillStorage, writeStoredText } from '../previewStorage';
import type { Scenario } from '../scenario';

const NOTICES: Notice[] = [
  { kind: 'audioSkipped', text: 'סבתא' },
  { kind: 'writeFailed', isStorageFull: true },
];

export const ADULT_SCENARIOS: Scenario[] = [
  {
    name: '20-adult-home',
    sampleName: 'family',
    tabletStateNames: ['menu'],
    async run(preview, capture) {
      await preview.openAdultHome();
      await capture('menu');
      await tapInOrder(preview, 'אודות');
      await capture('about');
      await tapInOrder(preview, /^רישיונות/);
      await capture('licenses');
      await writeStoredText(preview, NOTICES_KEY, JSON.stringify(NOTICES));
      await writeStoredText(preview, SETTINGS_KEY, '{');
      await preview.page.reload();
      await preview.openAdultHome();
      await capture('notices');
    },
  },
  {
    name: '21-children',
    sampleName: 'limits',
    async run(preview, capture) {
      await openAdultScreen(preview, 'ילדים');
      await capture('list');
      await tapInOrder(preview, /^עריכת אלכסנדרה/);
      await capture('editor');
      await tapInOrder(preview, /^רמות הקושי/, 'חרוזים: רמה 2 קבועה');
      await scrollToCenter(preview.getControl('צליל פותח: רמה אוטומטית'));
      await capture('levels');
      await tapInOrder(preview, 'מחיקת הילד/ה');
      await capture('delete-dialog');
      await fillStorage(preview);
      await tapInOrder(preview, 'ביטול', 'שמירה');
      await capture('save-failed');
      await tapInOrder(preview, 'פנדה', 'כחול');
      await capture('tile-conflict');
    },
  },
  {
    name: '22-settings',
    sampleName: 'family',
    async run(preview, capture) {
      await openAdultScreen(preview, 'הגדרות');
      await capture('defaults');
      const slider = await preview.getCenter(preview.getControl('עוצמת הקול'));
      await preview.drag(slider, { ...slider, x: preview.page.viewportSize()?.width ?? 0 });
      await capture('muted');
    },
  },
  {
    name: '23-feedback',
    sampleName: 'family',
    async run(preview, capture) {
      await openAdultScreen(preview, 'שליחת משוב');
      await capture('empty');
      await tapInOrder(preview, 'שמירה ושיתוף');
      await capture('error');
      await fillField(preview, 'המשוב שלכם', 'הילדים אוהבים מאוד את הקטר. אשמח לעוד תחנות.');
      await tapInOrder(preview, 'דירוג 4 מתוך 5', 'שמירה ושיתוף');
      await capture('saved');
    },
  },
  {
    name: '24-empty',
    async run(preview, capture) {
      await preview.addChild('דן');
      await openAdultScreen(preview, 'התקדמות');
      await capture('no-practice');
      await goBack(preview);
      await tapInOrder(preview, 'התחנות שלי');
      await capture('no-stations');
      await goBack(preview);
      await tapInOrder(preview, 'ילדים', /^עריכת דן/, 'מחיקת הילד/ה', 'מחיקה');
      await capture('no-children');
      await goBack(preview);
      await tapInOrder(preview, 'מבט על הקבוצה');
      await capture('no-group');
    },
  },
];
