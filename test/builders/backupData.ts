import type { ItemDraft } from '@/domain/schemas/draft';
import type { Feedback } from '@/domain/schemas/feedback';
import type { CustomStation, Item } from '@/domain/schemas/station';

import { buildItem } from './items';
import { buildCustomStation } from './stations';

const CREATED_AT = '2026-09-01T09:00:00.000Z';

/** Returns an item whose photo and two recordings are media files named after `id`. */
export function buildRecordedItem(id: string, overrides: Partial<Item> = {}): Item {
  const sounds = { unitCount: 3, openingUnit: 'sa', closingUnit: 'ta' };
  return buildItem({ id, stationId: 'family', word: 'סבתא', ...sounds, ...overrides });
}

/** The items have the ids `<stationId>-1`, `<stationId>-2` and so on. */
export function buildRecordedStation(stationId = 'family', itemCount = 4): CustomStation {
  const items = Array.from({ length: itemCount }, (_, index) =>
    buildRecordedItem(`${stationId}-${index + 1}`, { unitCount: (index % 4) + 2 }),
  );
  return buildCustomStation(items, { id: stationId, title: 'המשפחה שלי', createdAt: CREATED_AT });
}

export function buildUnsavedItem(overrides: Partial<ItemDraft> = {}): ItemDraft {
  return {
    kind: 'item',
    id: 'draft-1',
    stationId: 'family',
    word: 'סבא',
    imageUri: null,
    audioUri: null,
    segmentedAudioUri: null,
    unitCount: null,
    openingUnit: null,
    closingUnit: null,
    rhymeGroup: null,
    ...overrides,
  };
}

export function buildSavedFeedback(overrides: Partial<Feedback> = {}): Feedback {
  return {
    id: 'feedback-1',
    text: 'הילדים אוהבים את הקטר',
    rating: 5,
    createdAt: CREATED_AT,
    sharedAt: null,
    ...overrides,
  };
}
