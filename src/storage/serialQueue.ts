/** Runs `task` after every task that was enqueued before it has settled. */
export type SerialQueue = <T>(task: () => Promise<T>) => Promise<T>;

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue only needs it settled.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
