import type { Services } from '@/services/services';

import { createNoticesStore, type NoticesStore } from './noticesStore';
import type { PlayStore } from './play/playState';
import { createPlayStore } from './play/playStore';
import { createProfilesStore, type ProfilesStore } from './profilesStore';
import { createRecordsStore, type RecordsStore } from './recordsStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSpeechStore, type SpeechStore } from './speechStore';
import { createStationsStore, type StationsStore } from './stationsStore';
import { createToastStore, type ToastStore } from './toastStore';

export interface Stores {
  settings: SettingsStore;
  notices: NoticesStore;
  toast: ToastStore;
  records: RecordsStore;
  profiles: ProfilesStore;
  stations: StationsStore;
  speech: SpeechStore;
  play: PlayStore;
}

export function createStores(services: Services): Stores {
  const settings = createSettingsStore(services);
  const notices = createNoticesStore(services);
  const records = createRecordsStore(services, notices);
  const profiles = createProfilesStore(services, records);
  const stations = createStationsStore(services, records);
  const speech = createSpeechStore(services, settings);
  const shared = { settings, notices, records, profiles, stations, speech };
  return { ...shared, toast: createToastStore(), play: createPlayStore(services, shared) };
}

/** Reads the stored data into the stores. Call it again after an import. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.settings.getState().loadSettings(),
    stores.notices.getState().loadNotices(),
    stores.profiles.getState().loadProfiles(),
    stores.stations.getState().loadStations(),
    stores.records.getState().reloadRecords(),
  ]);
}

/** Opens the storage and loads what the first screen needs. Reads no history. */
export async function startStores(services: Services, stores: Stores): Promise<void> {
  await services.repository.open();
  await loadStores(stores);
  // Not awaited: it ends long before an adult can pass the gate and create a file.
  void stores.stations.getState().deleteUnusedMedia();
}
