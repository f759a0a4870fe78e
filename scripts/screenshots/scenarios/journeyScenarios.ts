import { BUILT_IN_STATIONS } from '@/data/builtInStations';
import { getIndexKey, VERSION_KEY } from '@/storage/keys';

import { CHILD_NAME, fillField, goBack, openMapAt, tapInOrder } from '../actions';
import { createStorageFaultScript, stallStorage } from '../faults';
import { updateStoredValue, writeStoredText } from '../previewStorage';
import type { Scenario } from '../scenario';

/** Makes the next screen with a picture throw while it renders. */
const RENDER_FAULT_SCRIPT = `{
  const createElement = document.createElement.bind(document);
  document.createElement = (tagName) => {
    if (tagName === 'img') throw new Error('Injected fault');
    return createElement(tagName);
  };
}`;

export const JOURNEY_SCENARIOS: Scenario[] = [
  {
    name: '01-first-launch',
    async run(preview, capture) {
      await capture('empty-picker');
      await tapInOrder(preview, 'הוספת ילד/ה');
      await capture('gate');
      await preview.holdGateButton();
      await tapInOrder(preview, '9', '9');
      await capture('gate-wrong-answer');
      await goBack(preview);
      await tapInOrder(preview, 'הוספת ילד/ה');
      await preview.passGate();
      await capture('new-child');
      await tapInOrder(preview, 'שמירה');
      await capture('name-error');
      await fillField(preview, 'שם', CHILD_NAME);
      await goBack(preview);
      await capture('unsaved-dialog');
      await tapInOrder(preview, 'המשך עריכה', 'שמירה');
      await capture('one-child');
      await tapInOrder(preview, CHILD_NAME);
      await capture('first-station');
      await tapInOrder(preview, 'החלפת ילד/ה', 'הוספת ילד/ה');
      await preview.passGate();
      await fillField(preview, 'שם', 'איתי');
      await stallStorage(preview);
      await tapInOrder(preview, 'שמירה');
      await capture('saving');
    },
  },
  {
    name: '02-picker',
    sampleName: 'limits',
    tabletStateNames: ['forty-children', 'three-children'],
    async run(preview, capture) {
      await capture('forty-children');
      for (const [stateName, childCount] of [
        ['five-children', 5],
        ['three-children', 3],
      ] as const) {
        await updateStoredValue<string[]>(preview, getIndexKey('profile'), (ids) =>
          ids.slice(0, childCount),
        );
        await preview.page.reload();
        await preview.getControl(CHILD_NAME).waitFor();
        await capture(stateName);
      }
    },
  },
  {
    name: '03-map',
    sampleName: 'limits',
    tabletStateNames: ['stars'],
    async run(preview, capture) {
      await openMapAt(preview, 'jungle');
      await capture('stars');
      await openMapAt(preview, 'sample-station-0');
      await capture('custom-station');
      await preview.scrollToStation('מילים מהטיול');
      await capture('grey-station');
      await preview.rideToStation(/^מילים לתרגול/);
      await capture('custom-station-intro');
      await openMapAt(preview, 'sample-station-29');
      await capture('last-station');
    },
  },
  {
    name: '04-station',
    sampleName: 'family',
    tabletStateNames: ['seasons'],
    async run(preview, capture) {
      await openMapAt(preview, 'seasons');
      for (const { id, title } of BUILT_IN_STATIONS) {
        await preview.rideToStation(title);
        await capture(id.replace('_', '-'));
        await tapInOrder(preview, 'חזרה למפה');
      }
    },
  },
  {
    name: '05-recovery',
    sampleName: 'family',
    async run(preview, capture) {
      const { page } = preview;
      const captureRecovery = async (stateName: string): Promise<void> => {
        await preview.getControl('ניסיון נוסף').waitFor();
        await capture(stateName);
      };
      // The picker's title arrives in its last render, which the fault must not interrupt.
      await page.getByRole('heading').waitFor();
      await page.evaluate(RENDER_FAULT_SCRIPT);
      await preview.tap(CHILD_NAME);
      await captureRecovery('render-failed');
      // The URL has no sample, since loading one would fail before the app starts.
      await writeStoredText(preview, VERSION_KEY, '999');
      await page.goto(new URL(page.url()).origin);
      await captureRecovery('newer-format');
      await page.addInitScript(createStorageFaultScript('get', 'UnknownError'));
      await page.reload();
      await captureRecovery('start-failed');
    },
  },
];
