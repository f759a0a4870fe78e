import { expect, test } from './support/fixtures';
import { playToEnd } from './support/playRounds';

const JUNGLE = /^ג.ונגל/;

test('a new child plays all of the jungle by touch, and the stars survive a restart', async ({
  page,
  preview,
}) => {
  await page.goto('/');
  await preview.addChild('נועה');
  await preview.tap('נועה');
  await preview.rideToStation(JUNGLE);
  await preview.tap('יוצאים לדרך');

  const boardIds = await playToEnd(preview);

  expect([...new Set(boardIds)]).toEqual([
    'board-wordCount-choice',
    'board-rhyme-pairs',
    'board-opening-basket',
    'board-opening-pairs',
    'board-segment-choice',
    'board-blend-choice',
    'board-closing-basket',
    'board-closing-pairs',
    'board-deletion-choice',
  ]);
  await expect(preview.getControl('3 כוכבים')).toBeVisible();
  await page.reload();
  await preview.tap('נועה');
  await expect(preview.getControl(JUNGLE)).toHaveAccessibleName(/3 כוכבים/);
});
