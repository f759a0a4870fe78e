import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChildProfile } from '@/domain/schemas/profile';
import { upsertValue } from '@/domain/upsert';
import type { Services } from '@/services/services';

import type { RecordsStore } from './recordsStore';

export interface ProfilesState {
  profiles: ChildProfile[];
  activeChildId: string | null;
  loadProfiles(): Promise<void>;
  /** Loads the child's record, then makes the child active. */
  selectChild(childId: string): Promise<void>;
  saveProfile(profile: ChildProfile): Promise<void>;
  deleteProfile(childId: string): Promise<void>;
  /** Sets the active child's `lastStationId`. A failed write is only logged. */
  visitStation(stationId: string): void;
}
export type ProfilesStore = StoreApi<ProfilesState>;

export function selectActiveProfile(state: ProfilesState): ChildProfile | undefined {
  return state.profiles.find((profile) => profile.id === state.activeChildId);
}

export function createProfilesStore(services: Services, records: RecordsStore): ProfilesStore {
  const { repository, logger } = services;

  return createStore<ProfilesState>((set, get) => {
    function setProfile(profile: ChildProfile): void {
      set({ profiles: upsertValue(get().profiles, profile, ({ id }) => id) });
    }

    return {
      profiles: [],
      activeChildId: null,

      async loadProfiles() {
        set({ profiles: await repository.getProfiles() });
      },

      async selectChild(childId) {
        await records.getState().loadRecord(childId);
        set({ activeChildId: childId });
      },

      async saveProfile(profile) {
        await repository.saveProfile(profile);
        setProfile(profile);
      },

      async deleteProfile(childId) {
        await repository.deleteProfile(childId);
        const { profiles, activeChildId } = get();
        set({
          profiles: profiles.filter((profile) => profile.id !== childId),
          activeChildId: activeChildId === childId ? null : activeChildId,
        });
      },

      visitStation(stationId) {
        const activeProfile = selectActiveProfile(get());
        if (!activeProfile || activeProfile.lastStationId === stationId) return;
        const profile = { ...activeProfile, lastStationId: stationId };
        setProfile(profile);
        repository.saveProfile(profile).catch((error: unknown) => {
          logger.logError(`Could not save lastStationId="${stationId}"`, error);
        });
      },
    };
  });
}
