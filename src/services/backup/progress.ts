/** Receives a fraction from 0 to 1. The operation waits for the result, so the UI can render. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

/** Returns a function to call after each of `stepCount` steps. */
export function createStepCounter(
  stepCount: number,
  onProgress: ProgressListener,
): () => Promise<void> {
  let completedCount = 0;
  return async () => {
    completedCount += 1;
    await onProgress(completedCount / stepCount);
  };
}
