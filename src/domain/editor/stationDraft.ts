import type { StationDraft } from '../schemas/draft';
import {
  MAX_TITLE_LENGTH,
  MIN_PLAYABLE_ITEM_COUNT,
  type CustomStation,
  type Station,
} from '../schemas/station';
import { cleanSingleLineText } from '../userText';

const DEFAULT_ICON_ID = 'train';

export type TitleError = 'empty' | 'tooLong';

/** Returns the draft of the saved `station`, or an empty draft when there is none. */
export function createStationDraft(id: string, station?: Station): StationDraft {
  return {
    kind: 'station',
    id,
    title: station?.title ?? '',
    iconId: station?.iconId ?? DEFAULT_ICON_ID,
  };
}

export function findTitleError(text: string): TitleError | null {
  const title = cleanSingleLineText(text);
  if (title === '') return 'empty';
  return title.length > MAX_TITLE_LENGTH ? 'tooLong' : null;
}

/** Returns an untitled station without items, which follows `stations` on the map. */
export function createCustomStation(id: string, stations: Station[], now: Date): CustomStation {
  const station = {
    id,
    title: '',
    iconId: DEFAULT_ICON_ID,
    builtIn: false,
    order: Math.max(0, ...stations.map(({ order }) => order + 1)),
    hasDeletion: false,
    createdAt: now.toISOString(),
  };
  return { station, items: [] };
}

export function applyStationDraft(target: CustomStation, draft: StationDraft): CustomStation {
  const title = cleanSingleLineText(draft.title);
  return { ...target, station: { ...target.station, title, iconId: draft.iconId } };
}

/** Returns how many more items the station needs before it plays. */
export function countMissingItems({ items }: CustomStation): number {
  return Math.max(0, MIN_PLAYABLE_ITEM_COUNT - items.length);
}
