import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { formatSkippedAudio } from '@/data/strings/adultHomeStrings';
import { WRITE_RETRY_DELAY_MS } from '@/stores/recordsStore';

import { useStores } from './useStores';

interface WriteFailure {
  isStorageFull: boolean;
  /** True once no change is waiting to be written. */
  isResolved: boolean;
}

export interface NoticeReport {
  writeFailure: WriteFailure | null;
  /** Tries the pending writes now. Resolves with false when one of them fails again. */
  retryWrite(): Promise<boolean>;
  dismissWriteFailure(): void;
}

/** Reports the stored notices each time the screen gains focus, and clears them. */
export function useNoticeReport(): NoticeReport {
  const { notices, records, toast } = useStores();
  const isFocused = useIsFocused();
  const [writeFailure, setWriteFailure] = useState<WriteFailure | null>(null);

  function showWriteOutcome(isResolved: boolean): boolean {
    const isStorageFull = notices
      .getState()
      .notices.some((notice) => notice.kind === 'writeFailed' && notice.isStorageFull);
    setWriteFailure({ isStorageFull, isResolved });
    if (isResolved) notices.getState().clearNotices();
    return isResolved;
  }

  function retryWrite(): Promise<boolean> {
    return records.getState().flushChanges().then(showWriteOutcome);
  }

  const reportNotices = useEffectEvent(() => {
    const storedNotices = notices.getState().notices;
    if (storedNotices.length === 0) return;
    const texts = storedNotices.flatMap((notice) =>
      notice.kind === 'audioSkipped' ? [notice.text] : [],
    );
    if (texts.length > 0) toast.getState().showToast(formatSkippedAudio(texts));
    notices.getState().clearNotices();
    // A write that fails again adds its notice back, so it is reported until it succeeds.
    if (storedNotices.some(({ kind }) => kind === 'writeFailed')) void retryWrite();
  });

  useEffect(() => {
    if (isFocused) reportNotices();
  }, [isFocused]);

  // The records store does not publish the outcome of its own retries.
  const refreshWriteFailure = useEffectEvent(() => void retryWrite());
  const shouldPoll = isFocused && writeFailure?.isResolved === false;
  useEffect(() => {
    if (!shouldPoll) return;
    const timer = setInterval(() => refreshWriteFailure(), WRITE_RETRY_DELAY_MS);
    return () => clearInterval(timer);
  }, [shouldPoll]);

  return { writeFailure, retryWrite, dismissWriteFailure: () => setWriteFailure(null) };
}
