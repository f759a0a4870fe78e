import type { PreviewPage } from '../../../test/e2e/support/previewPage';
import { fillField, openAdultScreen, scrollToCenter, scrollToText, tapInOrder } from '../actions';
import { failMediaDevices, fillStorage, muteMicrophone, stallStorage } from '../faults';
import type { Scenario } from '../scenario';

const RECORD_WORD = /^הקלט.* המילה השלמה$/;

async function openNewWord(preview: PreviewPage): Promise<void> {
  await openAdultScreen(preview, 'התחנות שלי', /^מילים מהטיול/, 'מילה חדשה');
  await fillField(preview, 'המילה', 'שולחן');
}

async function recordWord(preview: PreviewPage): Promise<void> {
  await tapInOrder(preview, RECORD_WORD);
  await preview.page.getByText(/^2 מתוך/).waitFor();
  await tapInOrder(preview, /^סיום ההקלטה/);
}

export const WORD_FAULT_SCENARIOS: Scenario[] = [
  {
    name: '46-permissions',
    sampleName: 'family',
    async run(preview, capture) {
      const context = preview.page.context();
      await context.clearPermissions();
      await failMediaDevices(preview, 'NotAllowedError');
      await openNewWord(preview);
      await tapInOrder(preview, 'מצלמה');
      await scrollToText(preview, /^אין גישה למצלמה/);
      await capture('camera-denied');
      await scrollToText(preview, /^אין גישה למיקרופון/);
      await capture('microphone-denied');

      // An empty list blocks every permission.
      await context.grantPermissions([]);
      await tapInOrder(preview, 'מתן גישה', 'מתן גישה');
      await scrollToText(preview, /^אין גישה למצלמה/);
      await capture('camera-blocked');
      await scrollToText(preview, /^אין גישה למיקרופון/);
      await capture('microphone-blocked');
    },
  },
  {
    name: '47-recording',
    sampleName: 'family',
    async run(preview, capture) {
      await openNewWord(preview);
      await tapInOrder(preview, RECORD_WORD);
      await scrollToText(preview, /^ההקלטה נעצרה/);
      await capture('time-limit');
      await muteMicrophone(preview);
      await recordWord(preview);
      await scrollToText(preview, /^כמעט לא שמענו/);
      await capture('silent');
      await failMediaDevices(preview, 'NotReadableError');
      await tapInOrder(preview, RECORD_WORD);
      await capture('failed');
    },
  },
  {
    name: '48-photo',
    sampleName: 'family',
    async run(preview, capture) {
      await openNewWord(preview);
      await failMediaDevices(preview, 'NotReadableError');
      await tapInOrder(preview, 'מצלמה');
      await capture('camera-failed');
      await tapInOrder(preview, 'סגירה');
      await preview.pickFile('גלריה', Buffer.from('Not an image'));
      await scrollToText(preview, /^לא הצלחנו לקרוא את התמונה/);
      await capture('unreadable');
      await stallStorage(preview);
      await tapInOrder(preview, 'גלריה');
      await capture('loading');
    },
  },
  {
    name: '49-storage-full',
    sampleName: 'family',
    async run(preview, capture) {
      await openNewWord(preview);
      await fillStorage(preview);
      await tapInOrder(preview, /^שימוש באיור/);
      await capture('draft');
      await tapInOrder(preview, 'שמירה');
      await capture('word');
      await recordWord(preview);
      await scrollToCenter(preview.getControl('ניסיון נוסף'));
      await capture('recording');
    },
  },
];
