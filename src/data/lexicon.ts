import {
  getClosingUnit,
  getOpeningUnit,
  getRhymeGroup,
  getUnits,
} from '@/domain/phonology/phonemes';
import { toAssetUri } from '@/domain/schemas/mediaUri';
import type { Item } from '@/domain/schemas/station';

import type { LexiconEntry } from './contentSchemas';
import lexiconJson from './lexicon.json';

// The content tests validate the file against its schema, so start-up does not parse it.
export const LEXICON = lexiconJson as readonly LexiconEntry[];

const ENTRIES_BY_ID = new Map(LEXICON.map((entry) => [entry.id, entry]));

export function getLexiconEntry(id: string): LexiconEntry | null {
  return ENTRIES_BY_ID.get(id) ?? null;
}

/** Returns the item for `entry`, with the entry's id and its bundled picture and clips. */
export function createLexiconItem(entry: LexiconEntry, stationId: string): Item {
  const { id, word, phonemes, flags } = entry;
  return {
    id,
    stationId,
    word,
    imageUri: toAssetUri(`words/${id}`),
    audioUri: toAssetUri(`words/${id}`),
    segmentedAudioUri: toAssetUri(`segmented/${id}`),
    unitCount: getUnits(phonemes).length,
    openingUnit: getOpeningUnit(phonemes),
    closingUnit: getClosingUnit(phonemes),
    rhymeGroup: flags?.hasVariableStress ? null : getRhymeGroup(phonemes),
    phonemes,
    ...(flags && { flags }),
  };
}
