import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { waitForRound } from './support/playRounds';

const JUNGLE = 'ג׳ונגל';

/** Returns the play state of each looping animation on the visible screen, or on covered ones. */
function readLoopStates(page: Page, { isVisible }: { isVisible: boolean }): Promise<string[]> {
  return page
    .locator('[style*="infinite"]')
    .filter({ visible: isVisible })
    .evaluateAll((elements) =>
      elements
        .map((element) => getComputedStyle(element))
        .filter(({ animationName }) => animationName !== 'none')
        .map(({ animationPlayState }) => animationPlayState),
    );
}

test.beforeEach(async ({ page, preview }) => {
  await page.goto('/?sample=family');
  await preview.tap('נועה');
  await preview.getControl(JUNGLE).waitFor();
});

test('a round has one looping animation', async ({ page, preview }) => {
  await preview.rideToStation(JUNGLE);
  await preview.tap('יוצאים לדרך');
  await waitForRound(preview);

  expect(await readLoopStates(page, { isVisible: true })).toEqual(['running']);
});

test('the animations of a covered screen pause', async ({ page }) => {
  const states = await readLoopStates(page, { isVisible: false });

  expect(new Set(states)).toEqual(new Set(['paused']));
});

test('the animations of a screen resume when it is uncovered', async ({ page, preview }) => {
  await preview.tap('החלפת ילד/ה');
  await preview.getControl('איתי').waitFor();

  const states = await readLoopStates(page, { isVisible: true });

  expect(new Set(states)).toEqual(new Set(['running']));
});
