import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_NOTICE_COUNT, type Notice } from '@/domain/schemas/notice';
import type { Services } from '@/services/services';

interface NoticesState {
  notices: Notice[];
  loadNotices(): Promise<void>;
  /** Ignores a notice that is already listed. */
  addNotice(notice: Notice): void;
  clearNotices(): void;
}
export type NoticesStore = StoreApi<NoticesState>;

export function createNoticesStore({ repository, logger }: Services): NoticesStore {
  return createStore<NoticesState>((set, get) => {
    function setNotices(notices: Notice[]): void {
      set({ notices });
      repository
        .saveNotices(notices)
        .catch((error: unknown) => logger.logError('Could not save the notices', error));
    }

    return {
      notices: [],

      async loadNotices() {
        set({ notices: (await repository.getNotices()) ?? [] });
      },

      addNotice(notice) {
        const { notices } = get();
        if (!notices.some((other) => JSON.stringify(other) === JSON.stringify(notice))) {
          setNotices([...notices, notice].slice(-MAX_NOTICE_COUNT));
        }
      },

      clearNotices: () => setNotices([]),
    };
  });
}
