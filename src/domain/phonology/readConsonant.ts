import type { PointedLetter } from './pointedLetter';

const LETTERS_BY_CONSONANT: Readonly<Record<string, string>> = {
  '?': 'אע',
  v: 'בו',
  g: 'ג',
  d: 'ד',
  h: 'ה',
  z: 'ז',
  x: 'חכך',
  t: 'טת',
  y: 'י',
  l: 'ל',
  m: 'מם',
  n: 'נן',
  s: 'ס',
  f: 'פף',
  ts: 'צץ',
  k: 'ק',
  r: 'ר',
  sh: 'ש',
};
const PLOSIVE_LETTERS: Readonly<Record<string, string>> = { b: 'ב', k: 'כך', p: 'פף' };
const GERESH_LETTERS: Readonly<Record<string, string>> = { j: 'ג', zh: 'ז', ch: 'צץ' };

function findConsonant(table: Readonly<Record<string, string>>, base: string): string | undefined {
  return Object.entries(table).find(([, letters]) => letters.includes(base))?.[0];
}

/** Without a dagesh, an initial ב or כ and a final non-final-form פ are still plosives. */
function isPlosive(letter: PointedLetter, isFirst: boolean, isLast: boolean): boolean {
  if (letter.hasDagesh) return true;
  return letter.base === 'פ' ? isLast && letter.point === null : isFirst;
}

/** Returns the consonant phoneme of `letters[index]`. A ש without a dot is read as `sh`. */
export function readConsonant(letters: readonly PointedLetter[], index: number): string {
  const letter = letters[index];
  if (letter === undefined) throw new RangeError(`No letter at index ${index}`);
  if (letter.base === 'ש' && letter.hasSinDot) return 's';
  const tables = [
    ...(letter.hasGeresh ? [GERESH_LETTERS] : []),
    ...(isPlosive(letter, index === 0, index === letters.length - 1) ? [PLOSIVE_LETTERS] : []),
    LETTERS_BY_CONSONANT,
  ];
  return tables.map((table) => findConsonant(table, letter.base)).find(Boolean) ?? '?';
}
