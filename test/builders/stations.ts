import { getBuiltInContent } from '@/data/builtInStations';
import {
  toStationContent,
  type CustomStation,
  type Item,
  type Station,
  type StationContent,
} from '@/domain/schemas/station';

import { buildPlayableItems, CUSTOM_STATION_ID } from './items';

/** Returns a custom station. */
function buildStation(overrides: Partial<Station> = {}): Station {
  return {
    id: CUSTOM_STATION_ID,
    title: 'התחנה שלי',
    iconId: 'sun',
    builtIn: false,
    order: 100,
    hasDeletion: false,
    createdAt: '2026-01-01T08:00:00.000Z',
    ...overrides,
  };
}

/** Returns a stored custom station that owns `items`; by default, four playable ones. */
export function buildCustomStation(
  items: Item[] = buildPlayableItems(),
  overrides: Partial<Station> = {},
): CustomStation {
  const station = buildStation(overrides);
  return { station, items: items.map((item) => ({ ...item, stationId: station.id })) };
}

export function buildStationContent(
  items?: Item[],
  overrides: Partial<Station> = {},
): StationContent {
  return toStationContent(buildCustomStation(items, overrides));
}

/** Returns the content of a built-in station, and throws if there is no such station. */
export function requireBuiltInContent(stationId: string): StationContent {
  const content = getBuiltInContent(stationId);
  if (!content) throw new Error(`No built-in station has the id "${stationId}"`);
  return content;
}
