import { analyzeWord, isSameWord, type WordError } from './analyzeWord';
import { getKnownItem, haveSameSounds, type EditorContext } from './itemDraft';
import { groupBy, memoize } from '../collections';
import { stripPoints } from '../phonology/normalizeHebrew';
import type { ItemDraft } from '../schemas/draft';
import { MAX_ITEM_COUNT, type Item } from '../schemas/station';
import { cleanSingleLineText } from '../userText';

const REQUIRED_FIELDS = [
  'imageUri',
  'audioUri',
  'unitCount',
  'openingUnit',
  'closingUnit',
] as const;
export type RequiredField = (typeof REQUIRED_FIELDS)[number];

export interface ItemValidation {
  wordError: WordError | 'duplicate' | null;
  missingFields: RequiredField[];
  /** A word of one unit opens and closes with that unit. */
  hasConflictingUnits: boolean;
  isStationFull: boolean;
  /** The item to save, or null when the draft has an error. */
  item: Item | null;
}

/** Returns the `phonemes` and `flags` of `builtInItem` that still describe `item`. */
function getLexiconFields(item: Item, builtInItem: Item): Pick<Item, 'phonemes' | 'flags'> {
  const flags = { ...builtInItem.flags };
  if (item.imageUri !== builtInItem.imageUri) delete flags.alternateName;
  if (item.rhymeGroup !== null) delete flags.hasVariableStress;
  return { phonemes: builtInItem.phonemes, ...(Object.keys(flags).length > 0 && { flags }) };
}

function createItem(draft: ItemDraft, word: string, builtInItem?: Item): Item | null {
  const { id, stationId, imageUri, audioUri, unitCount, openingUnit, closingUnit } = draft;
  if (!imageUri || !audioUri || !unitCount || !openingUnit || !closingUnit) return null;
  const item = {
    id,
    stationId,
    word,
    imageUri,
    audioUri,
    segmentedAudioUri: draft.segmentedAudioUri,
    unitCount,
    openingUnit,
    closingUnit,
    rhymeGroup: cleanSingleLineText(draft.rhymeGroup ?? '') || null,
  };
  return builtInItem ? { ...item, ...getLexiconFields(item, builtInItem) } : item;
}

// The word library looks up each visible tile, and normalizing every item each time is slow.
const groupByLetters = memoize((items: Item[]) => groupBy(items, ({ word }) => stripPoints(word)));

export function findItemWithWord(items: Item[], word: string): Item | undefined {
  return groupByLetters(items)
    .get(stripPoints(word))
    ?.find((item) => isSameWord(item.word, word));
}

/** A known word whose sounds the adult kept is saved in its pointed spelling. */
export function validateItem(draft: ItemDraft, context: EditorContext): ItemValidation {
  const analysis = analyzeWord(draft.word, context.builtInWords);
  const knownItem = getKnownItem(analysis);
  const builtInItem = knownItem && haveSameSounds(draft, knownItem) ? knownItem : undefined;
  const word = builtInItem?.word ?? analysis.word;

  const isDuplicate = findItemWithWord(context.otherItems, word) !== undefined;
  const duplicateError = isDuplicate ? 'duplicate' : null;
  const wordError = analysis.kind === 'invalid' ? analysis.error : duplicateError;
  const hasConflictingUnits = draft.unitCount === 1 && draft.openingUnit !== draft.closingUnit;
  const isStationFull = context.otherItems.length >= MAX_ITEM_COUNT;
  const hasError = wordError !== null || hasConflictingUnits || isStationFull;
  return {
    wordError,
    missingFields: REQUIRED_FIELDS.filter((field) => draft[field] === null),
    hasConflictingUnits,
    isStationFull,
    item: hasError ? null : createItem(draft, word, builtInItem),
  };
}
