import { strToU8 } from 'fflate';
import { useEffect, useState } from 'react';

import { formatFeedbackFile, formatFeedbackFileName } from '@/data/strings/feedbackStrings';
import { BYTE_ORDER_MARK } from '@/domain/reports/csv';
import type { Feedback } from '@/domain/schemas/feedback';
import { upsertValue } from '@/domain/upsert';
import type { ShareOutcome } from '@/services/documents/documents';

import { useServices } from './useStores';

export type FeedbackShareResult = ShareOutcome | 'failed';

interface FeedbackList {
  /** Newest first. */
  entries: Feedback[];
  hasLoadFailed: boolean;
  retryLoad(): void;
  /** Rejects when the write fails. */
  addFeedback(content: Pick<Feedback, 'text' | 'rating'>): Promise<Feedback>;
  /** Sets `sharedAt` only when the share sheet opened. Never rejects. */
  shareFeedback(feedback: Feedback): Promise<FeedbackShareResult>;
}

export function useFeedback(): FeedbackList {
  const { repository, documents, logger, createId, getNow } = useServices();
  const [entries, setEntries] = useState<Feedback[]>([]);
  const [hasLoadFailed, setLoadFailed] = useState(false);

  useEffect(() => {
    if (hasLoadFailed) return;
    repository.getFeedback().then(setEntries, (error: unknown) => {
      logger.logError('Could not load the feedback', error);
      setLoadFailed(true);
    });
  }, [hasLoadFailed, repository, logger]);

  async function saveFeedback(feedback: Feedback): Promise<void> {
    await repository.saveFeedback(feedback);
    setEntries((current) => upsertValue(current, feedback, ({ id }) => id));
  }

  async function openShareSheet(feedback: Feedback): Promise<ShareOutcome> {
    const file = documents.createFile(formatFeedbackFileName(feedback));
    file.write(strToU8(BYTE_ORDER_MARK + formatFeedbackFile(feedback)));
    return documents.shareFile(file.close(), 'text/plain');
  }

  return {
    entries: [...entries].reverse(),
    hasLoadFailed,
    retryLoad: () => setLoadFailed(false),

    async addFeedback(content) {
      const createdAt = getNow().toISOString();
      const feedback = { id: createId(), ...content, createdAt, sharedAt: null };
      await saveFeedback(feedback);
      return feedback;
    },

    async shareFeedback(feedback) {
      const result = await openShareSheet(feedback).catch((error: unknown) => {
        logger.logError(`Could not share feedbackId="${feedback.id}"`, error);
        return 'failed' as const;
      });
      if (result !== 'opened') return result;
      await saveFeedback({ ...feedback, sharedAt: getNow().toISOString() }).catch(
        (error: unknown) => {
          logger.logError(`Could not save sharedAt of feedbackId="${feedback.id}"`, error);
        },
      );
      return result;
    },
  };
}
