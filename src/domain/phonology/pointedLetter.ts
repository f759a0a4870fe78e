import { GERESH } from './normalizeHebrew';

const VOWEL_POINTS = {
  '\u05B0': 'shva',
  '\u05B1': 'hatafSegol',
  '\u05B2': 'hatafPatach',
  '\u05B3': 'hatafQamats',
  '\u05B4': 'hiriq',
  '\u05B5': 'tsere',
  '\u05B6': 'segol',
  '\u05B7': 'patach',
  '\u05B8': 'qamats',
  '\u05B9': 'holam',
  '\u05BA': 'holam',
  '\u05BB': 'qubuts',
  '\u05C7': 'qamatsQatan',
} as const;
const DAGESH = '\u05BC';
const SHIN_DOT = '\u05C1';
const SIN_DOT = '\u05C2';

export type VowelPoint = (typeof VOWEL_POINTS)[keyof typeof VOWEL_POINTS];

export interface PointedLetter {
  base: string;
  point: VowelPoint | null;
  hasDagesh: boolean;
  hasShinDot: boolean;
  hasSinDot: boolean;
  hasGeresh: boolean;
}

/** Parses one element of `splitLetters`: a letter followed by its marks. */
export function parsePointedLetter(letterWithMarks: string): PointedLetter {
  const pointEntry = Object.entries(VOWEL_POINTS).find(([mark]) => letterWithMarks.includes(mark));
  return {
    base: letterWithMarks.charAt(0),
    point: pointEntry?.[1] ?? null,
    hasDagesh: letterWithMarks.includes(DAGESH),
    hasShinDot: letterWithMarks.includes(SHIN_DOT),
    hasSinDot: letterWithMarks.includes(SIN_DOT),
    hasGeresh: letterWithMarks.includes(GERESH),
  };
}
