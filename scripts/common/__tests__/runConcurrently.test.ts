import { setImmediate } from 'node:timers/promises';

import { runConcurrently } from '../runConcurrently';

test('processes each item once', async () => {
  const processedItems: number[] = [];

  await runConcurrently([1, 2, 3, 4, 5], 2, async (item) => {
    processedItems.push(await setImmediate(item));
  });

  expect(processedItems).toEqual([1, 2, 3, 4, 5]);
});

test('keeps at most maxConcurrency calls pending', async () => {
  let pendingCount = 0;
  let maxPendingCount = 0;

  await runConcurrently([1, 2, 3, 4, 5, 6, 7], 3, async () => {
    pendingCount += 1;
    maxPendingCount = Math.max(maxPendingCount, pendingCount);
    await setImmediate();
    pendingCount -= 1;
  });

  expect(maxPendingCount).toBe(3);
});
