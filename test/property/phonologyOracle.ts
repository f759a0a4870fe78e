/**
 * The phonology rules, restated as patterns over a transcription. This module imports none of the
 * code that builds rounds, so that the two cannot share a mistake.
 */
import type { Item } from '@/domain/schemas/station';

export type SoundKind = 'opening' | 'openingConsonant' | 'closing';
export type Verdict = 'match' | 'near' | 'different';

/** The spellings that a basket label may use, with the mark that tells the sound. */
const LABEL_LETTERS: Record<string, string> = {
  '?': 'א ע',
  b: 'בּ',
  v: 'ב ו',
  g: 'ג',
  j: 'ג׳',
  d: 'ד',
  h: 'ה',
  z: 'ז',
  zh: 'ז׳',
  x: 'ח כ ך',
  y: 'י',
  l: 'ל',
  m: 'מ ם',
  n: 'נ ן',
  s: 'ס שׂ',
  p: 'פּ',
  f: 'פ ף',
  ts: 'צ ץ',
  ch: 'צ׳ ץ׳',
  k: 'ק כּ',
  r: 'ר',
  sh: 'שׁ',
  t: 'ט ת',
};
const LABEL_VOWELS: Record<string, string> = {
  a: '\u05B8',
  e: '\u05B6',
  i: '\u05B4',
  o: 'וֹ',
  u: 'וּ',
};

function getPhonemes(item: Item): string {
  if (!item.phonemes) throw new Error(`Item "${item.id}" has no phonemes`);
  return item.phonemes;
}

function getPronunciations(item: Item): string[] {
  return [getPhonemes(item), item.flags?.alternatePhonemes ?? getPhonemes(item)];
}

function splitUnits(phonemes: string): string[] {
  return phonemes.match(/[^.']+/g) ?? [];
}

export function listUnits(item: Item): string[] {
  return splitUnits(getPhonemes(item));
}

export function stripVowel(sound: string): string {
  return sound.replace(/[aeiou]/, '');
}

export function findLastVowel(sounds: string): string {
  return sounds.match(/[aeiou](?=[^aeiou]*$)/)?.[0] ?? '';
}

/** Replaces each consonant that is never the only contrast with its counterpart. */
function mergeConfusable(sounds: string): string {
  return sounds
    .replace(/n/g, 'm')
    .replace(/r/g, 'l')
    .replace(/(?<![szc])h/g, '?');
}

function deriveSound(phonemes: string, kind: SoundKind): string {
  const unit = splitUnits(phonemes).at(kind === 'closing' ? -1 : 0) ?? '';
  return kind === 'openingConsonant' ? stripVowel(unit) : unit;
}

export function getSound(item: Item, kind: SoundKind): string {
  return deriveSound(getPhonemes(item), kind);
}

export function isUsableForSound(item: Item, kind: SoundKind): boolean {
  const sound = getSound(item, kind);
  if (getPronunciations(item).some((form) => deriveSound(form, kind) !== sound)) return false;
  return kind === 'closing' ? sound === stripVowel(sound) : sound !== '?';
}

export function compareSounds(first: string, second: string): Verdict {
  if (first === second) return 'match';
  const consonants = [first, second].map(stripVowel).sort();
  const isNear =
    consonants[0] === consonants[1] ||
    consonants.join('') === '?h' ||
    mergeConfusable(first) === mergeConfusable(second);
  return isNear ? 'near' : 'different';
}

function deriveRhyme(phonemes: string): string {
  const [, onset = '', ending = ''] = phonemes.replace(/\./g, '').match(/'([^aeiou]+)(.*)/) ?? [];
  return /^([aeiou]|im|ot|ayim)$/.test(ending) ? onset + ending : ending;
}

export function isUsableForRhyme(item: Item): boolean {
  const rhymes = new Set(getPronunciations(item).map(deriveRhyme));
  return rhymes.size === 1 && !item.flags?.hasVariableStress;
}

export function compareRhymes(first: Item, second: Item): Verdict {
  if (deriveRhyme(getPhonemes(first)) === deriveRhyme(getPhonemes(second))) return 'match';
  const [firstEnding, secondEnding] = [first, second].map((item) =>
    mergeConfusable(listUnits(item).join('')).replace(/.*(?=[aeiou])/, ''),
  );
  return firstEnding === secondEnding ? 'near' : 'different';
}

export function hasDisputedCount(item: Item): boolean {
  const counts = new Set(getPronunciations(item).map((form) => splitUnits(form).length));
  return counts.size > 1 || /\.\?a\.x$/.test(getPhonemes(item)) || /ע\P{L}*$/u.test(item.word);
}

export function areNearHomophones(first: Item, second: Item): boolean {
  return mergeConfusable(listUnits(first).join()) === mergeConfusable(listUnits(second).join());
}

/** Returns the label of the basket that takes `item`, or null if its letter has another sound. */
export function getExpectedLabel(item: Item, kind: SoundKind): string | null {
  const sound = getSound(item, kind);
  const writtenLetter = item.word.match(/[א-ת]/g)?.at(kind === 'closing' ? -1 : 0) ?? '';
  const letters = LABEL_LETTERS[stripVowel(sound)]?.split(' ') ?? [];
  const letter = letters.find((candidate) => candidate.startsWith(writtenLetter));
  if (!letter) return null;
  const label = letter + (LABEL_VOWELS[findLastVowel(sound)] ?? '');
  return label.replace(/׳(\p{M})/u, '$1׳').normalize('NFC');
}
