import { expect, test } from './support/fixtures';
import { getBoard, giveAnswer, waitForRound } from './support/playRounds';

test.beforeEach(async ({ page, preview }) => {
  await page.goto('/?sample=family');
  await preview.tap('נועה');
});

test('the next station lies to the left, partly in view', async ({ preview }) => {
  const box = await preview.getControl('חווה').boundingBox();

  expect(box!.x).toBeLessThan(0);
  expect(box!.x + box!.width).toBeGreaterThan(30);
});

test('the map follows a finger that drags it to the right', async ({ preview }) => {
  const jungle = preview.getControl(/^ג.ונגל/);
  const start = await preview.getCenter(jungle);

  await preview.moveFinger({ x: 100, y: 250 }, { x: 260, y: 250 });

  await expect.poll(async () => (await preview.getCenter(jungle)).x - start.x).toBeGreaterThan(110);
});

test('a card stays under the finger that drags it, and springs back from empty space', async ({
  preview,
}) => {
  await preview.rideToStation(/^ג.ונגל/);
  await preview.tap('יוצאים לדרך');
  let round = await waitForRound(preview);
  while (round!.boardId !== 'board-rhyme-pairs') {
    await giveAnswer(preview, round!.correct);
    round = await waitForRound(preview);
  }
  const card = preview.getControl(round!.correct[0], getBoard(preview));
  const start = await preview.getCenter(card);
  const finger = { x: start.x > 195 ? 60 : 330, y: 200 };
  const getDistance = async (point: typeof start) => {
    const { x, y } = await preview.getCenter(card);
    return Math.hypot(x - point.x, y - point.y);
  };

  await preview.moveFinger(start, finger);
  await expect.poll(() => getDistance(finger)).toBeLessThan(5);
  await preview.sendTouch('touchEnd');
  await expect.poll(() => getDistance(start)).toBeLessThan(2);
});
