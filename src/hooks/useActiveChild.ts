import { EMPTY_CHILD_RECORD, type ChildRecord } from '@/domain/progress/childRecord';
import type { ChildProfile } from '@/domain/schemas/profile';
import { selectActiveProfile } from '@/stores/profilesStore';

import { useStoreValue } from './useStores';

export function useActiveProfile(): ChildProfile | undefined {
  return useStoreValue('profiles', selectActiveProfile);
}

/** Renders again only when the progress changes, not on every saved round. */
export function useActiveProgress(): ChildRecord['progressByStation'] {
  const childId = useStoreValue('profiles', (state) => state.activeChildId);
  return useStoreValue(
    'records',
    (state) => (state.recordByChild[childId ?? ''] ?? EMPTY_CHILD_RECORD).progressByStation,
  );
}
