import { memoize } from '../collections';
import { getConfusionClass, type Sound } from '../phonology/contrast';
import { stripPoints } from '../phonology/normalizeHebrew';
import { getConsonant, getUnits, getVowel, type Vowel } from '../phonology/phonemes';
import type { Item } from '../schemas/station';

/** An item with the derived values that the round builders compare. */
export interface Word {
  item: Item;
  /** The word without points. */
  spelling: string;
  /** Every unit, or only the opening and closing units of an item without `phonemes`. */
  units: string[];
  opening: Sound;
  closing: Sound;
  /** Null when it is unknown: the item has no `phonemes` and ends in a consonant. */
  lastVowel: Vowel | null;
  rhymeGroup: string | null;
}

export function toSound(symbol: string): Sound {
  return { symbol, consonant: getConsonant(symbol), vowel: getVowel(symbol) };
}

export const toWord = memoize((item: Item): Word => {
  const units = item.phonemes ? getUnits(item.phonemes) : [item.openingUnit, item.closingUnit];
  const finalUnits = item.phonemes ? units : [item.closingUnit];
  return {
    item,
    spelling: stripPoints(item.word),
    units,
    opening: toSound(item.openingUnit),
    closing: toSound(item.closingUnit),
    lastVowel: finalUnits.reduceRight<Vowel | null>((vowel, unit) => vowel ?? getVowel(unit), null),
    rhymeGroup: item.rhymeGroup,
  };
});

/** Returns true if two words share a spelling, a pronunciation or a picture. */
export function areDuplicates(first: Word, second: Word): boolean {
  return (
    first.spelling === second.spelling ||
    first.item.imageUri === second.item.imageUri ||
    (first.item.phonemes !== undefined && first.item.phonemes === second.item.phonemes)
  );
}

/** Keeps each word that shares no spelling, pronunciation or picture with a word kept earlier. */
export function removeDuplicates(words: Word[]): Word[] {
  const seenKeys = new Set<string>();
  return words.filter(({ spelling, item }) => {
    const keys = [spelling, item.imageUri, item.phonemes ?? spelling];
    if (keys.some((key) => seenKeys.has(key))) return false;
    keys.forEach((key) => seenKeys.add(key));
    return true;
  });
}

/** Returns an upper bound on how many of `words` can appear in one round. */
export function countDistinctWords(words: Word[]): number {
  const spellings = new Set(words.map((word) => word.spelling));
  const pictures = new Set(words.map((word) => word.item.imageUri));
  return Math.min(spellings.size, pictures.size);
}

/** Returns true unless the alternate pronunciation of `word` changes the result of `derive`. */
export function isStableAcrossPronunciations(
  { item }: Word,
  derive: (phonemes: string) => string | number | null,
): boolean {
  const alternatePhonemes = item.flags?.alternatePhonemes;
  if (!alternatePhonemes || !item.phonemes) return true;
  return derive(alternatePhonemes) === derive(item.phonemes);
}

/** Returns true if two words differ at most by ה against א, m against n, or l against r. */
function areNearHomophones(first: Word, second: Word): boolean {
  if (!first.item.phonemes || !second.item.phonemes) return false;
  if (first.units.length !== second.units.length) return false;
  return first.units.every((unit, index) => {
    const otherUnit = second.units[index] ?? '';
    return (
      getVowel(unit) === getVowel(otherUnit) &&
      getConfusionClass(getConsonant(unit)) === getConfusionClass(getConsonant(otherUnit))
    );
  });
}

/** Returns the names of a picture without vowel letters, so full and pointed spellings are equal. */
function getPictureNames({ spelling, item }: Word): string[] {
  const names = [spelling, stripPoints(item.flags?.alternateName ?? spelling)];
  return names.map((name) => name.charAt(0) + name.slice(1).replace(/[וי]/g, ''));
}

function hasCommonPictureName(first: Word, second: Word): boolean {
  if (!first.item.flags?.alternateName && !second.item.flags?.alternateName) return false;
  const secondNames = getPictureNames(second);
  return getPictureNames(first).some((name) => secondNames.includes(name));
}

/** Returns true if a child can tell two pictures apart in a round that does not name them. */
export function areDistinguishable(first: Word, second: Word): boolean {
  return (
    !areDuplicates(first, second) &&
    !areNearHomophones(first, second) &&
    !hasCommonPictureName(first, second)
  );
}
