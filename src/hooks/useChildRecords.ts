import { useEffect, useState } from 'react';

import type { ChildRecord } from '@/domain/progress/childRecord';
import type { ChildProfile } from '@/domain/schemas/profile';

import { useServices, useStoreValue } from './useStores';

export interface LoadState {
  hasFailed: boolean;
  retry(): void;
}

export interface ChildRecords extends LoadState {
  /** Null until the record of every profile is loaded. */
  recordByChild: Record<string, ChildRecord> | null;
}

/** Loads the records of `profiles`, whose identity must be stable between renders. */
export function useChildRecords(profiles: ChildProfile[]): ChildRecords {
  const { logger } = useServices();
  const loadRecord = useStoreValue('records', (state) => state.loadRecord);
  // Selecting null until the last record arrives avoids one render per child.
  const recordByChild = useStoreValue('records', (state) =>
    profiles.every(({ id }) => state.recordByChild[id]) ? state.recordByChild : null,
  );
  const [failedProfiles, setFailedProfiles] = useState<ChildProfile[] | null>(null);
  const hasFailed = failedProfiles === profiles;

  useEffect(() => {
    if (hasFailed) return;
    Promise.all(profiles.map(({ id }) => loadRecord(id))).catch((error: unknown) => {
      logger.logError(`Could not load the records of ${profiles.length} children`, error);
      setFailedProfiles(profiles);
    });
  }, [profiles, hasFailed, loadRecord, logger]);

  return { recordByChild, hasFailed, retry: () => setFailedProfiles(null) };
}
