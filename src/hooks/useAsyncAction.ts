import { useRef, useState } from 'react';

import { formatWriteError } from '@/data/strings/commonStrings';

import { useServices } from './useStores';

export interface AsyncAction {
  isRunning: boolean;
  /** The Hebrew message for the last failure, or null. */
  errorMessage: string | null;
  /** Runs `action` unless one is running, so a double tap saves once. Never rejects. */
  runAction(action: () => Promise<unknown>): Promise<void>;
}

export function useAsyncAction(
  formatError: (error: unknown) => string = formatWriteError,
): AsyncAction {
  const { logger } = useServices();
  const [isRunning, setRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunning(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      logger.logError('A user action failed', error);
      setErrorMessage(formatError(error));
    }
    isRunningRef.current = false;
    setRunning(false);
  }

  return { isRunning, errorMessage, runAction };
}
