import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getBoard, giveAnswer, waitForRound } from './support/playRounds';
import type { PreviewPage } from './support/previewPage';

const JUNGLE = 'ג׳ונגל';
const INTERACTIVE_SELECTOR = 'button, a[href], input, textarea, [tabindex="0"]';
/** A Hebrew letter, or a number, which a screen reader says in the language of the app. */
const HEBREW_NAME_PATTERN = /[א-ת]|^\d+$/;
/** React Navigation's header button in a browser. A phone shows the system's own instead. */
const WEB_BACK_BUTTON_PATTERN = /back$/i;

/** The controls to tap from the adult home to each screen. */
const ADULT_SCREEN_PATHS: Record<string, (string | RegExp)[]> = {
  'the adult home': [],
  Progress: ['התקדמות'],
  'the group overview': ['מבט על הקבוצה'],
  'the practice setup': ['תרגול ממוקד'],
  'the list of children': ['ילדים'],
  'the profile editor': ['ילדים', /^עריכת נועה/, /^רמות הקושי/],
  'My stations': ['התחנות שלי'],
  'the station editor': ['התחנות שלי', /^המילים של הגן/],
  'the item editor': ['התחנות שלי', /^המילים של הגן/, 'מילה חדשה'],
  'the word library': ['התחנות שלי', /^המילים של הגן/, 'מילים מוכנות'],
  Backup: ['גיבוי ושחזור'],
  Settings: ['הגדרות'],
  Feedback: ['שליחת משוב'],
};

interface Control {
  /** Null when the element has neither a `role` attribute nor a tag that implies a role. */
  role: string | null;
  name: string;
}

function readControls(page: Page): Promise<Control[]> {
  return page
    .locator(INTERACTIVE_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => ({
          role: element.role ?? (element.matches('div, span') ? null : element.localName),
          name: element.ariaLabel ?? element.textContent ?? '',
        })),
    );
}

async function expectLabelledControls(page: Page): Promise<void> {
  const controls = (await readControls(page)).filter(
    ({ name }) => !WEB_BACK_BUTTON_PATTERN.test(name),
  );

  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, name }) => !role || !HEBREW_NAME_PATTERN.test(name))).toEqual([]);
}

function countRunningAnimations(page: Page): Promise<number> {
  return page.evaluate(
    () => document.getAnimations().filter(({ playState }) => playState === 'running').length,
  );
}

/** Goes from the picker to the first round, and calls `checkScreen` on each of the four screens. */
async function visitChildScreens(
  preview: PreviewPage,
  checkScreen: () => Promise<void>,
): Promise<void> {
  await preview.page.goto('/?sample=family');
  await preview.getControl('נועה').waitFor();
  await checkScreen();
  await preview.tap('נועה');
  await preview.getControl(JUNGLE).waitFor();
  await checkScreen();
  await preview.rideToStation(JUNGLE);
  await checkScreen();
  await preview.tap('יוצאים לדרך');
  await waitForRound(preview);
  await checkScreen();
}

test.describe('every control has a role and a Hebrew name', () => {
  test('on the picker, the map, the intro and the player', async ({ page, preview }) => {
    await visitChildScreens(preview, () => expectLabelledControls(page));
  });

  test('on the gate', async ({ page, preview }) => {
    await page.goto('/?sample=family');
    await preview.tap('אזור המבוגרים');
    await preview.holdGateButton();

    await expectLabelledControls(page);
  });

  for (const [screenName, labels] of Object.entries(ADULT_SCREEN_PATHS)) {
    test(`on ${screenName}`, async ({ page, preview }) => {
      await page.goto('/?sample=family');
      await preview.openAdultHome();
      await preview.getControl('הגדרות').waitFor();
      for (const label of labels) await preview.tap(label);
      await expect(preview.getControl('הגדרות')).toBeVisible({ visible: labels.length === 0 });
      await expect(page.getByLabel('טוען…')).toBeHidden();

      await expectLabelledControls(page);
    });
  }
});

test('the picker is animated by default', async ({ page }) => {
  await page.goto('/?sample=family');

  await expect.poll(() => countRunningAnimations(page)).toBeGreaterThan(0);
});

test.describe('under reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('no animation runs on the way from the picker to a round', async ({ page, preview }) => {
    await visitChildScreens(preview, async () => {
      expect(await countRunningAnimations(page)).toBe(0);
    });
  });

  test('a station opens and its first round can be answered', async ({ page, preview }) => {
    await page.goto('/?sample=family');
    await preview.tap('נועה');
    await preview.rideToStation('חווה');
    await preview.tap('יוצאים לדרך');
    const round = await waitForRound(preview);

    await giveAnswer(preview, round!.correct);

    await expect(preview.getControl(/סבב 2 מתוך/)).toBeVisible();
    await expect(getBoard(preview)).toBeVisible();
  });
});
