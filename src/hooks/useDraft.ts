import { useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Draft } from '@/domain/schemas/draft';

import { useServices, useStores } from './useStores';

/** Resolves when the result of `update` is stored, or the write has failed. Never rejects. */
export type UpdateDraft<Value> = (update: (draft: Value) => Value) => Promise<void>;

export interface DraftState<Value> {
  draft: Value;
  isChanged: boolean;
  /** True while the latest input exists only in memory. */
  hasWriteFailed: boolean;
  updateDraft: UpdateDraft<Value>;
  /** Shows `savedValue`, and deletes the stored draft and the files that it replaced or added. */
  resetDraft(savedValue: Value): Promise<void>;
}

/** Holds the input of an editor, and stores it on every change while it differs from `saved`. */
export function useDraft<Value extends Draft>(saved: Value, restored?: Value): DraftState<Value> {
  const { repository, logger } = useServices();
  const { stations } = useStores();
  const [draft, setDraft] = useState<Value>({ ...saved, ...restored });
  const [hasWriteFailed, setWriteFailed] = useState(false);
  const latestDraftRef = useRef(draft);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function storeDraft(value: Value, isChanged: boolean): Promise<void> {
    latestDraftRef.current = value;
    setDraft(value);
    try {
      await (isChanged ? repository.saveDraft(value) : repository.deleteDraft(value.id));
      setWriteFailed(false);
    } catch (error) {
      logger.logError(`Could not write draftId="${value.id}"`, error);
      setWriteFailed(isChanged);
    }
  }

  return {
    draft,
    isChanged: !shallow(draft, saved),
    hasWriteFailed,
    async updateDraft(update) {
      // An import that ends after the editor closed must not restore a discarded draft.
      if (!isMountedRef.current) return;
      const value = update(latestDraftRef.current);
      await storeDraft(value, !shallow(value, saved));
    },
    async resetDraft(savedValue) {
      await storeDraft(savedValue, false);
      void stations.getState().deleteUnusedMedia();
    },
  };
}
