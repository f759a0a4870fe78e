import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/schemas/settings';
import type { Services } from '@/services/services';

interface SettingsState {
  settings: Settings;
  loadSettings(): Promise<void>;
  /** Applies `change` at once. When the write fails, restores the stored settings and rejects. */
  updateSettings(change: Partial<Settings>): Promise<void>;
}
export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ repository }: Services): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      set({ settings: (await repository.getSettings()) ?? DEFAULT_SETTINGS });
    },

    async updateSettings(change) {
      const settings = { ...get().settings, ...change };
      set({ settings });
      try {
        await repository.saveSettings(settings);
      } catch (error) {
        await get().loadSettings();
        throw error;
      }
    },
  }));
}
