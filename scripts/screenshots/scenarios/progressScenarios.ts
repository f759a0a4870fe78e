import { openAdultScreen, scrollToCenter, tapInOrder } from '../actions';
import { createStorageFaultScript } from '../previewStorage';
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
      await scrollToCenter(preview.page.getByText(/^בסבבים האחרונים/));
      await capture('weekly-chart');
      await scrollToCenter(preview.page.getByText('תחנות', { exact: true }));
      await capture('sounds-and-stations');
      await tapInOrder(preview, /^איפוס התחנה/);
      await capture('reset-dialog');
      await tapInOrder(preview, 'ביטול', 'ייצוא');
      await capture('export-dialog');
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
      await scrollToCenter(preview.page.getByText('מקרא'));
      await capture('legend');
      await tapInOrder(preview, /^אלכסנדרה/);
      await capture('child-progress');
      await tapInOrder(preview, /^בחירת ילד/);
      await capture('child-selector');

      await preview.page.reload();
      await preview.openAdultHome();
      await preview.page.evaluate(createStorageFaultScript('get', 'UnknownError'));
      await tapInOrder(preview, 'מבט על הקבוצה');
      await capture('load-failed');
    },
  },
];
