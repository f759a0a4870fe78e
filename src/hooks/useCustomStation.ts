import type { CustomStation } from '@/domain/schemas/station';
import { findCustomStation } from '@/stores/stationsStore';

import { useStoreValue } from './useStores';

export function useCustomStation(stationId: string): CustomStation | undefined {
  return useStoreValue('stations', (state) => findCustomStation(state.customStations, stationId));
}
