import { useState } from 'react';

import type { ChildProfile } from '@/domain/schemas/profile';

import { useStoreValue } from './useStores';

interface ChildSelection {
  /** Undefined only when there are no profiles. */
  profile: ChildProfile | undefined;
  selectChild(childId: string): void;
}

/** The child that an adult screen shows: `initialChildId`, or the active child, or the first. */
export function useChildSelection(initialChildId: string | undefined): ChildSelection {
  const profiles = useStoreValue('profiles', (state) => state.profiles);
  const activeChildId = useStoreValue('profiles', (state) => state.activeChildId);
  const [childId, selectChild] = useState(initialChildId ?? activeChildId);
  return { profile: profiles.find(({ id }) => id === childId) ?? profiles[0], selectChild };
}
