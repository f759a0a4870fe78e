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

async function loadPickerData({ settings, profiles }: Stores): Promise<void> {
  await Promise.all([settings.getState().loadSettings(), profiles.getState().loadProfiles()]);
}

async function loadRemainingData({ notices, stations, records }: Stores): Promise<void> {
  await Promise.all([
    notices.getState().loadNotices(),
    stations.getState().loadStations(),
    records.getState().reloadRecords(),
  ]);
}

/** Reads the stored data into the stores again, after an import. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([loadPickerData(stores), loadRemainingData(stores)]);
}

/**
 * Opens the storage and loads the stores, without reading any history. `onPickerReady` is called
 * before the stations load. The map still opens after them, because it waits for a child's record
 * and the repository runs its calls in order.
 */
export async function startStores(
  services: Services,
  stores: Stores,
  onPickerReady?: () => void,
): Promise<void> {
  await services.repository.open();
  await loadPickerData(stores);
  onPickerReady?.();
  await loadRemainingData(stores);
  // Not awaited: it ends long before an adult can pass the gate and create a file.
  void stores.stations.getState().deleteUnusedMedia();
}
