import { createLexiconItem } from '@/data/lexicon';
import { toFileUri } from '@/domain/schemas/mediaUri';
import type { Item } from '@/domain/schemas/station';

export const CUSTOM_STATION_ID = 'custom-1';

/** Returns a custom item. Its word, picture and recordings are unique to its id by default. */
export function buildItem(overrides: Partial<Item> = {}): Item {
  const id = overrides.id ?? 'item-1';
  return {
    id,
    stationId: CUSTOM_STATION_ID,
    word: `מילה ${id}`,
    imageUri: toFileUri(`${id}.jpg`),
    audioUri: toFileUri(`${id}.m4a`),
    segmentedAudioUri: toFileUri(`${id}-segmented.m4a`),
    unitCount: 3,
    openingUnit: 'ba',
    closingUnit: 'n',
    rhymeGroup: null,
    ...overrides,
  };
}

/** Returns one custom item per entry of `overridesList`, with the ids `item-1`, `item-2`, … */
export function buildItems(overridesList: Partial<Item>[]): Item[] {
  return overridesList.map((overrides, index) =>
    buildItem({ id: `item-${index + 1}`, ...overrides }),
  );
}

/** Returns an item whose sounds derive from `phonemes`, as those of a built-in word do. */
export function buildTranscribedItem(
  id: string,
  word: string,
  phonemes: string,
  flags?: Item['flags'],
): Item {
  const entry = { id, word, phonemes, flags, spellings: [], picture: 'drawn' };
  return createLexiconItem(entry, CUSTOM_STATION_ID);
}

/** Returns four custom items that give rhyme, opening, segment, blend and closing rounds. */
export function buildPlayableItems(stationId = CUSTOM_STATION_ID): Item[] {
  const items = buildItems([
    { word: 'בלון', unitCount: 3, openingUnit: 'ba', closingUnit: 'n', rhymeGroup: 'ון' },
    { word: 'סבון', unitCount: 3, openingUnit: 'sa', closingUnit: 'n', rhymeGroup: 'ון' },
    { word: 'בצל', unitCount: 3, openingUnit: 'ba', closingUnit: 'l', rhymeGroup: 'אל' },
    { word: 'סל', unitCount: 2, openingUnit: 'sa', closingUnit: 'l', rhymeGroup: 'אל' },
  ]);
  return items.map((item) => ({ ...item, stationId }));
}
