import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Draft } from '@/domain/schemas/draft';

import { useServices, useStores } from './useStores';

export interface StoredDrafts {
  /** Null until they are read. */
  drafts: Draft[] | null;
  /** Also deletes the files that only the draft refers to. */
  deleteDraft(draftId: string): Promise<void>;
}

/** Reads the stored drafts each time the screen gains focus. */
export function useStoredDrafts(): StoredDrafts {
  const { repository, logger } = useServices();
  const { stations } = useStores();
  const [drafts, setDrafts] = useState<Draft[] | null>(null);

  useFocusEffect(
    useCallback(() => {
      repository.getDrafts().then(setDrafts, (error: unknown) => {
        logger.logError('Could not read the drafts', error);
        setDrafts([]);
      });
    }, [repository, logger]),
  );

  async function deleteDraft(draftId: string): Promise<void> {
    await repository.deleteDraft(draftId);
    await stations.getState().deleteUnusedMedia();
    setDrafts((current) => current?.filter(({ id }) => id !== draftId) ?? null);
  }

  return { drafts, deleteDraft };
}
