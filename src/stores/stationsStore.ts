import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBuiltInContent, getBuiltInContents } from '@/data/builtInStations';
import {
  toStationContent,
  type CustomStation,
  type Item,
  type StationContent,
} from '@/domain/schemas/station';
import { upsertValue } from '@/domain/upsert';
import { deleteOrphanedMedia } from '@/services/backup/orphanedMedia';
import type { Services } from '@/services/services';
import { createSerialQueue } from '@/storage/serialQueue';

import type { RecordsStore } from './recordsStore';

interface StationsState {
  customStations: CustomStation[];
  loadStations(): Promise<void>;
  saveStation(customStation: CustomStation): Promise<void>;
  /** Saves the result of `update`. Calls run one at a time, so none overwrites another. */
  updateItems(stationId: string, update: (items: Item[]) => Item[]): Promise<void>;
  /** Also deletes the station's files, drafts and progress. */
  deleteStation(stationId: string): Promise<void>;
  /** Deletes the files that nothing stored refers to. A failure is only logged. */
  deleteUnusedMedia(): Promise<void>;
}
export type StationsStore = StoreApi<StationsState>;

export function findCustomStation(
  customStations: CustomStation[],
  stationId: string,
): CustomStation | undefined {
  return customStations.find(({ station }) => station.id === stationId);
}

/** Returns the content of a built-in or custom station, or null when `stationId` is unknown. */
export function findStationContent(
  customStations: CustomStation[],
  stationId: string,
): StationContent | null {
  const customStation = findCustomStation(customStations, stationId);
  return customStation ? toStationContent(customStation) : getBuiltInContent(stationId);
}

/** Returns the content of every station, built-in ones first. */
export function getAllContents(customStations: CustomStation[]): StationContent[] {
  return [...getBuiltInContents(), ...customStations.map(toStationContent)];
}

export function createStationsStore(services: Services, records: RecordsStore): StationsStore {
  const { repository, media, logger } = services;
  const enqueue = createSerialQueue();

  return createStore<StationsState>((set, get) => ({
    customStations: [],

    async loadStations() {
      set({ customStations: await repository.getCustomStations() });
    },

    async saveStation(customStation) {
      await repository.saveCustomStation(customStation);
      const { customStations } = get();
      set({
        customStations: upsertValue(customStations, customStation, ({ station }) => station.id),
      });
    },

    updateItems: (stationId, update) =>
      enqueue(async () => {
        const stored = findCustomStation(get().customStations, stationId);
        if (!stored) throw new Error(`No custom station has stationId="${stationId}"`);
        await get().saveStation({ ...stored, items: update(stored.items) });
      }),

    async deleteStation(stationId) {
      await records.getState().flushChanges();
      await repository.deleteCustomStation(stationId);
      set({
        customStations: get().customStations.filter(({ station }) => station.id !== stationId),
      });
      records.getState().discardChanges(stationId);
      await records.getState().reloadRecords();
      await get().deleteUnusedMedia();
    },

    async deleteUnusedMedia() {
      try {
        await deleteOrphanedMedia(repository, media);
      } catch (error) {
        logger.logError('Could not delete orphaned media', error);
      }
    },
  }));
}
