import { useMemo } from 'react';

import { BUILT_IN_STATIONS } from '@/data/builtInStations';
import { createChildReport, type ChildReport } from '@/domain/reports/childReport';
import type { ChildProfile } from '@/domain/schemas/profile';

import { useChildRecords, type LoadState } from './useChildRecords';
import { useServices, useStoreValue } from './useStores';

/** `report` is null until the record of the child is loaded. Reads no history. */
export function useChildReport(profile: ChildProfile): LoadState & { report: ChildReport | null } {
  const { getNow } = useServices();
  const customStations = useStoreValue('stations', (state) => state.customStations);
  const profiles = useMemo(() => [profile], [profile]);
  const { recordByChild, ...loadState } = useChildRecords(profiles);
  const record = recordByChild?.[profile.id];

  const report = useMemo(() => {
    if (!record) return null;
    const stations = [...BUILT_IN_STATIONS, ...customStations.map(({ station }) => station)];
    return createChildReport(profile, record, stations, getNow());
  }, [profile, record, customStations, getNow]);

  return { report, ...loadState };
}
