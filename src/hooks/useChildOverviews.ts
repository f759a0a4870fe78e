import { useMemo, useState } from 'react';

import { getChildOverview, type ChildOverview } from '@/domain/progress/childOverview';
import { EMPTY_SUMMARY } from '@/domain/progress/learningSummary';

import { useChildRecords, type LoadState } from './useChildRecords';
import { useServices, useStoreValue } from './useStores';

interface ChildOverviews extends LoadState {
  /** One per profile; null until every record is loaded. */
  overviews: ChildOverview[] | null;
  now: Date;
}

export function useChildOverviews(): ChildOverviews {
  const [now] = useState(useServices().getNow);
  const profiles = useStoreValue('profiles', (state) => state.profiles);
  const { recordByChild, ...loadState } = useChildRecords(profiles);

  const overviews = useMemo(
    () =>
      recordByChild &&
      profiles.map((profile) =>
        getChildOverview(profile, recordByChild[profile.id]?.summary ?? EMPTY_SUMMARY, now),
      ),
    [profiles, recordByChild, now],
  );

  return { overviews, now, ...loadState };
}
