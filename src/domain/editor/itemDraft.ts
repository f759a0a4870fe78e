import { analyzeWord, type WordAnalysis } from './analyzeWord';
import type { BuiltInWord } from './builtInWord';
import { findRhymeTag } from './rhymeTags';
import type { ItemDraft } from '../schemas/draft';
import { getAssetId } from '../schemas/mediaUri';
import type { Item } from '../schemas/station';

export interface EditorContext {
  builtInWords: BuiltInWord[];
  /** The items of the station, without the edited one. */
  otherItems: Item[];
}

export type Sounds = Pick<ItemDraft, 'unitCount' | 'openingUnit' | 'closingUnit'>;

const MEDIA_FIELDS = ['imageUri', 'audioUri', 'segmentedAudioUri'] as const;
export type MediaField = (typeof MEDIA_FIELDS)[number];

/** Returns the draft of the saved `item`, or an empty draft when there is none. */
export function createItemDraft(id: string, stationId: string, item?: Item): ItemDraft {
  return {
    kind: 'item',
    id,
    stationId,
    word: item?.word ?? '',
    imageUri: item?.imageUri ?? null,
    audioUri: item?.audioUri ?? null,
    segmentedAudioUri: item?.segmentedAudioUri ?? null,
    unitCount: item?.unitCount ?? null,
    openingUnit: item?.openingUnit ?? null,
    closingUnit: item?.closingUnit ?? null,
    rhymeGroup: item?.rhymeGroup ?? null,
    isAwaitingPhoto: false,
  };
}

function getSounds({ units }: WordAnalysis): Sounds {
  return {
    unitCount: units.length > 0 ? units.length : null,
    openingUnit: units[0] ?? null,
    closingUnit: units.at(-1) ?? null,
  };
}

export function haveSameSounds(first: Sounds, second: Sounds): boolean {
  return (
    first.unitCount === second.unitCount &&
    first.openingUnit === second.openingUnit &&
    first.closingUnit === second.closingUnit
  );
}

export function getKnownItem({ kind, matches }: WordAnalysis): Item | undefined {
  return kind === 'known' ? matches[0] : undefined;
}

/**
 * Sets the text of the word. Another word gets its own sounds, and loses the bundled media and the
 * rhyme tag of the built-in word that it replaces.
 */
export function changeWord(draft: ItemDraft, text: string, context: EditorContext): ItemDraft {
  const previous = analyzeWord(draft.word, context.builtInWords);
  const next = analyzeWord(text, context.builtInWords);
  const previousItem = getKnownItem(previous);
  const nextItem = getKnownItem(next);
  const isUnchanged = previous.word === next.word || (nextItem && nextItem === previousItem);
  if (isUnchanged) return { ...draft, word: text };

  const result = { ...draft, word: text, ...getSounds(next) };
  if (previousItem) result.rhymeGroup = null;
  if (nextItem) result.rhymeGroup = findRhymeTag(nextItem, context.otherItems);
  for (const field of MEDIA_FIELDS) {
    if (result[field] === previousItem?.[field]) result[field] = null;
  }
  return result;
}

/** Applies `change`. A bundled segmented clip is removed, since it says the previous sounds. */
export function changeSounds(draft: ItemDraft, change: Partial<Sounds>): ItemDraft {
  const result = { ...draft, ...change };
  const hasBundledClip = getAssetId(draft.segmentedAudioUri ?? '') !== null;
  const isClipOutdated = hasBundledClip && !haveSameSounds(draft, result);
  return isClipOutdated ? { ...result, segmentedAudioUri: null } : result;
}

/** Returns the empty media fields of `draft` for which `builtInItem` has fitting media. */
export function listFillableFields(draft: ItemDraft, builtInItem: Item): MediaField[] {
  return MEDIA_FIELDS.filter(
    (field) =>
      draft[field] === null &&
      (field !== 'segmentedAudioUri' || haveSameSounds(draft, builtInItem)),
  );
}

/** Takes the bundled media of `builtInItem`, and keeps the adult's own photo and recordings. */
export function fillBuiltInMedia(draft: ItemDraft, builtInItem: Item): ItemDraft {
  const result = { ...draft };
  for (const field of listFillableFields(draft, builtInItem)) result[field] = builtInItem[field];
  return result;
}
