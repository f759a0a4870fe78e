/** Calls `processItem` for every item, with at most `maxConcurrency` calls pending. */
export async function runConcurrently<Item>(
  items: readonly Item[],
  maxConcurrency: number,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const sharedIterator = items.values();
  const runWorker = async (): Promise<void> => {
    for (const item of sharedIterator) await processItem(item);
  };
  await Promise.all(Array.from({ length: maxConcurrency }, runWorker));
}
