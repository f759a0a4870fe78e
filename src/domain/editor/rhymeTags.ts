import type { WordAnalysis } from './analyzeWord';
import { groupBy } from '../collections';
import { stripPoints } from '../phonology/normalizeHebrew';
import { getRhymeGroup, getUnits, getVowel } from '../phonology/phonemes';
import type { Item } from '../schemas/station';

export interface RhymeTag {
  tag: string;
  words: string[];
  /** Whether one of `words` ends like the edited word. Only the adult knows the stress. */
  isSuggested: boolean;
}

/** The tag of a built-in word is in phoneme notation, which an adult is never shown. */
export function isPhonemeTag(tag: string): boolean {
  return /^[a-z?]+$/.test(tag);
}

function getLastVowel(units: string[]): string | undefined {
  return units.flatMap((unit) => getVowel(unit) ?? []).pop();
}

/** Returns the ו or י before the last letter of `word`, if there is one. */
function getLastVowelLetter(word: string): string | undefined {
  return /([וי]).$/.exec(stripPoints(word))?.[1];
}

function hasSameEnding(
  item: Item,
  { word, units }: WordAnalysis,
  closingUnit: string | null,
): boolean {
  if (item.closingUnit !== closingUnit) return false;
  if (getVowel(closingUnit) !== null) return true;
  return item.phonemes && units.length > 0
    ? getLastVowel(getUnits(item.phonemes)) === getLastVowel(units)
    : getLastVowelLetter(item.word) === getLastVowelLetter(word);
}

/** Lists the tags of `items` for the analysed word, suggested tags first. */
export function listRhymeTags(
  items: Item[],
  analysis: WordAnalysis,
  closingUnit: string | null,
): RhymeTag[] {
  return [...groupBy(items, (item) => item.rhymeGroup)]
    .map(([tag, members]) => ({
      tag,
      words: members.map((item) => item.word),
      isSuggested: members.some((item) => hasSameEnding(item, analysis, closingUnit)),
    }))
    .sort((first, second) => Number(second.isSuggested) - Number(first.isSuggested));
}

/** Returns the tag under which `items` hold a rhyme of `builtInItem`, or else its own tag. */
export function findRhymeTag(builtInItem: Item, items: Item[]): string | null {
  if (builtInItem.rhymeGroup === null) return null;
  const rhymingItem = items.find(
    ({ phonemes, rhymeGroup }) =>
      rhymeGroup !== null && phonemes && getRhymeGroup(phonemes) === builtInItem.rhymeGroup,
  );
  return rhymingItem?.rhymeGroup ?? builtInItem.rhymeGroup;
}
