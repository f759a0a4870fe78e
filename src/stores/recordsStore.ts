import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyRecordChange,
  EMPTY_CHILD_RECORD,
  type ChildRecord,
  type RecordChange,
} from '@/domain/progress/childRecord';
import { isStorageFullError } from '@/domain/storageWriteError';
import type { Services } from '@/services/services';

import type { NoticesStore } from './noticesStore';

export const WRITE_RETRY_DELAY_MS = 5000;

interface PendingChange {
  childId: string;
  change: RecordChange;
}

interface RecordsState {
  /** Holds only the records that were loaded. */
  recordByChild: Record<string, ChildRecord>;
  /** Returns the cached record, or reads it. */
  loadRecord(childId: string): Promise<ChildRecord>;
  /** Reads every cached record again, after the repository changed them. */
  reloadRecords(): Promise<void>;
  /** Applies `change` at once and writes it in the background, retrying until it is stored. */
  recordChange(childId: string, change: RecordChange): void;
  /** Tries the pending writes now. Resolves with false when one of them failed again. */
  flushChanges(): Promise<boolean>;
  /** Drops the pending changes of a deleted station, or of one child's reset of it. */
  discardChanges(stationId: string, childId?: string): void;
  resetStation(childId: string, stationId: string): Promise<void>;
}
export type RecordsStore = StoreApi<RecordsState>;

export function createRecordsStore(services: Services, notices: NoticesStore): RecordsStore {
  const { repository, logger } = services;
  let pendingChanges: PendingChange[] = [];
  let lastFlush = Promise.resolve(true);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<RecordsState>((set, get) => {
    function setRecord(childId: string, record: ChildRecord): void {
      set({ recordByChild: { ...get().recordByChild, [childId]: record } });
    }

    async function readRecord(childId: string): Promise<ChildRecord> {
      const storedRecord = (await repository.getChildRecord(childId)) ?? EMPTY_CHILD_RECORD;
      const record = pendingChanges
        .filter((pending) => pending.childId === childId)
        .reduce((result, pending) => applyRecordChange(result, pending.change), storedRecord);
      setRecord(childId, record);
      return record;
    }

    async function writePendingChanges(): Promise<boolean> {
      clearTimeout(retryTimer);
      try {
        while (pendingChanges[0]) {
          const written = pendingChanges[0];
          await repository.updateChildRecord(written.childId, written.change);
          pendingChanges = pendingChanges.filter((pending) => pending !== written);
        }
        return true;
      } catch (error) {
        logger.logError(`Could not save ${pendingChanges.length} record changes`, error);
        const isStorageFull = isStorageFullError(error);
        notices.getState().addNotice({ kind: 'writeFailed', isStorageFull });
        retryTimer = setTimeout(get().flushChanges, WRITE_RETRY_DELAY_MS);
        return false;
      }
    }

    return {
      recordByChild: {},

      loadRecord: async (childId) => get().recordByChild[childId] ?? readRecord(childId),

      async reloadRecords() {
        await Promise.all(Object.keys(get().recordByChild).map(readRecord));
      },

      recordChange(childId, change) {
        const record = get().recordByChild[childId];
        if (record) setRecord(childId, applyRecordChange(record, change));
        pendingChanges.push({ childId, change });
        void get().flushChanges();
      },

      flushChanges() {
        lastFlush = lastFlush.then(writePendingChanges);
        return lastFlush;
      },

      discardChanges(stationId, childId) {
        pendingChanges = pendingChanges.filter((pending) => {
          const isSameChild = childId === undefined || pending.childId === childId;
          const { attempt, progress } = pending.change;
          return !(isSameChild && (attempt ?? progress)?.stationId === stationId);
        });
      },

      async resetStation(childId, stationId) {
        await get().flushChanges();
        await repository.resetStation(childId, stationId);
        get().discardChanges(stationId, childId);
        await readRecord(childId);
      },
    };
  });
}
