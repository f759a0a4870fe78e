import type { ChildProfile } from '@/domain/schemas/profile';
import { getMemberKey } from '@/storage/keys';

import { playToEnd } from '../../../test/e2e/support/playRounds';
import { openAdultScreen, scrollToText, tapInOrder } from '../actions';
import { disableSharing, failReads, fillStorage, stallStorage } from '../faults';
import { updateStoredValue } from '../previewStorage';
import type { Scenario } from '../scenario';

export const PROGRESS_SCENARIOS: Scenario[] = [
  {
    name: '30-progress',
    sampleName: 'family',
    tabletStateNames: ['summary'],
    async run(preview, capture) {
      await openAdultScreen(preview, 'התקדמות');
      await capture('summary');
      await tapInOrder(preview, 'צליל סוגר');
      await scrollToText(preview, /^בסבבים האחרונים/);
      await capture('weekly-chart');
      await scrollToText(preview, /^תחנות$/);
      await capture('sounds-and-stations');
      await tapInOrder(preview, /^איפוס התחנה/);
      await capture('reset-dialog');
      await fillStorage(preview);
      await tapInOrder(preview, 'איפוס');
      await capture('reset-failed');
      await tapInOrder(preview, 'ביטול', 'ייצוא');
      await capture('export-dialog');
      await disableSharing(preview);
      await tapInOrder(preview, 'דוח PDF');
      await capture('sharing-unavailable');
      await stallStorage(preview);
      await tapInOrder(preview, /^טבלת סבבים/);
      await capture('exporting');
    },
  },
  {
    name: '31-group',
    sampleName: 'class',
    tabletStateNames: ['table'],
    async run(preview, capture) {
      await openAdultScreen(preview, 'מבט על הקבוצה');
      await preview.getControl(/^נועה\./).waitFor();
      await capture('table');
      await tapInOrder(preview, 'כיתה א׳');
      await scrollToText(preview, /מקרא/);
      await capture('legend');
      await tapInOrder(preview, /^אלכסנדרה/);
      await capture('child-progress');
      await tapInOrder(preview, /^בחירת ילד/);
      await capture('child-selector');

      await preview.page.reload();
      await preview.openAdultHome();
      await failReads(preview);
      await tapInOrder(preview, 'מבט על הקבוצה');
      await capture('load-failed');
      await stallStorage(preview);
      await tapInOrder(preview, 'ניסיון נוסף');
      await capture('loading');
    },
  },
  {
    name: '32-group-filter',
    sampleName: 'family',
    async run(preview, capture) {
      const key = getMemberKey('profile', 'sample-child-2');
      await updateStoredValue<ChildProfile>(preview, key, (profile) => ({
        ...profile,
        group: 'kg',
      }));
      await preview.page.reload();
      await openAdultScreen(preview, 'מבט על הקבוצה', 'ייצוא');
      await capture('export-dialog');
      await tapInOrder(preview, 'סגירה', 'גדולים');
      await capture('empty');
    },
  },
  {
    name: '33-suggestion',
    sampleName: 'class',
    async run(preview, capture) {
      await openAdultScreen(preview, 'התקדמות', /^בחירת ילד/, 'יונתן');
      await capture('on-track');
      await tapInOrder(preview, /^בחירת ילד/, 'תמר');
      await capture('weak-skill');
      await tapInOrder(preview, /^בחירת ילד/, 'מאיה', 'בחירת תרגול ממוקד', 'פירוק לצלילים');
      await preview.tap('התחלה ומסירת המכשיר');
      await playToEnd(preview);
      await preview.page.reload();
      await openAdultScreen(preview, 'התקדמות', /^בחירת ילד/, 'מאיה');
      await capture('first-practice');
      await scrollToText(preview, /^עד עכשיו היה רק תרגול/);
      await capture('no-stations');
      await stallStorage(preview);
      await tapInOrder(preview, /^בחירת ילד/, 'אורי');
      await capture('loading');
    },
  },
];
