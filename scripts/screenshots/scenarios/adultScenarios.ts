import type { Notice } from '@/domain/schemas/notice';
import { NOTICES_KEY, SETTINGS_KEY } from '@/storage/keys';

import { giveAnswer } from '../../../test/e2e/support/playRounds';
import type { PreviewPage } from '../../../test/e2e/support/previewPage';
import {
  CHILD_NAME,
  fillField,
  goBack,
  openAdultScreen,
  openExercise,
  scrollToCenter,
  scrollToText,
  tapInOrder,
  waitForOpenRound,
} from '../actions';
import { disableSharing, failReads, fillStorage } from '../faults';
import { writeStoredText } from '../previewStorage';
import type { Scenario } from '../scenario';

const NOTICES: Notice[] = [
  { kind: 'audioSkipped', text: 'סבתא' },
  { kind: 'writeFailed', isStorageFull: true },
];

const TOAST_DURATION_MS = 4000;

/** The drag is short, because Chromium takes a long one for its back gesture. */
async function muteVoice(preview: PreviewPage): Promise<void> {
  const slider = preview.getControl('עוצמת הקול');
  const { y } = await preview.getCenter(slider);
  const x = await slider.evaluate((element) => element.getBoundingClientRect().right);
  await preview.drag({ x: x - 40, y }, { x, y });
}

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
      await tapInOrder(preview, /^Noto Emoji/);
      await capture('license-text');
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
      await fillField(preview, 'שם', CHILD_NAME);
      await capture('duplicate-name');
      await fillField(preview, 'שם', 'אלכסנדרה־מרים בן־דוד');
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

      await preview.page.reload();
      await openAdultScreen(preview, 'ילדים');
      await failReads(preview);
      await tapInOrder(preview, 'למשחק של אביגיל');
      await capture('open-failed');
      await tapInOrder(preview, /^עריכת אביגיל/, /^רמות הקושי/);
      await scrollToCenter(preview.getControl('ניסיון נוסף'));
      await capture('levels-load-failed');
    },
  },
  {
    name: '22-settings',
    sampleName: 'family',
    async run(preview, capture) {
      await openAdultScreen(preview, 'הגדרות');
      await capture('defaults');
      await muteVoice(preview);
      await capture('muted');
      await fillStorage(preview);
      await preview.tap(preview.page.getByRole('switch').first());
      await capture('save-failed');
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
      await disableSharing(preview);
      await fillField(preview, 'המשוב שלכם', 'נשמח לתחנה על כלי נגינה.');
      await tapInOrder(preview, 'שמירה ושיתוף');
      await scrollToText(preview, /נשמר, עוד לא שותף/);
      await capture('sharing-unavailable');
      await goBack(preview);
      await failReads(preview);
      await tapInOrder(preview, 'שליחת משוב');
      await scrollToCenter(preview.getControl('ניסיון נוסף'));
      await capture('history-failed');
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
  {
    name: '25-pending-write',
    sampleName: 'family',
    async run(preview, capture) {
      await openExercise(preview, { stationId: 'jungle', exerciseType: 'segment', level: 1 });
      const round = await waitForOpenRound(preview);
      await fillStorage(preview);
      await giveAnswer(preview, round.correct);
      await waitForOpenRound(preview);
      await tapInOrder(preview, 'חזרה למפה', 'כן, למפה');
      await preview.openAdultHome();
      await capture('banner');
      await tapInOrder(preview, 'לשמור עכשיו');
      await capture('retry-failed');
      await tapInOrder(preview, 'גיבוי ושחזור', 'יצירת גיבוי');
      await preview.getControl('שיתוף הקובץ שוב').waitFor();
      await capture('incomplete-backup', TOAST_DURATION_MS);
    },
  },
];
