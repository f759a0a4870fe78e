import type { Word } from './transcription';

export const SILENCE_SYMBOL = '_';

/** One line of MBROLA input, plus the corrections that are applied to its output. */
export interface Phone {
  /** A symbol of the hb2 database. */
  symbol: string;
  durationMs: number;
  pitchPoints?: [positionPercent: number, frequencyHz: number][];
  /** Target level relative to a stressed vowel. Without it, the neighbours set the gain. */
  levelDb?: number;
  /** A fixed gain, for a consonant that must stay audible next to an attenuated vowel. */
  gainDb?: number;
  /** The phone is the first of a word or unit whose start time the app needs. */
  isTimingMark?: boolean;
}

/** A phone before it has a duration and a pitch. */
export interface Segment {
  symbol: string;
  kind: 'consonant' | 'stressedVowel' | 'unstressedVowel';
}

const HB2_SYMBOLS: Record<string, string> = {
  x: 'X',
  r: 'R',
  ts: 'Ts',
  sh: 'S',
  y: 'j',
  ch: 'tS',
  zh: 'Z',
  j: 'dZ',
};

export function getHb2Symbol(consonant: string): string {
  return HB2_SYMBOLS[consonant] ?? consonant;
}

/**
 * Maps `word` to hb2 symbols. The database has `?` and `j` only before a vowel, so a vowelless
 * `?` is dropped, and a vowelless `y` merges with the preceding vowel into a diphthong.
 */
export function convertWordToSegments(word: Word): Segment[] {
  return word.flatMap(({ consonant, vowel, isStressed }, index): Segment[] => {
    const onset: Segment = { symbol: getHb2Symbol(consonant), kind: 'consonant' };
    if (!vowel) {
      const isMergedGlide = consonant === 'y' && Boolean(word[index - 1]?.vowel);
      return consonant === '?' || isMergedGlide ? [] : [onset];
    }
    const nextUnit = word[index + 1];
    const isDiphthong = nextUnit?.consonant === 'y' && !nextUnit.vowel && vowel !== 'i';
    const symbol = isDiphthong ? `${vowel}i` : vowel;
    return [onset, { symbol, kind: isStressed ? 'stressedVowel' : 'unstressedVowel' }];
  });
}

/** Formats `phones` as the content of an MBROLA `.pho` file. */
export function formatPho(phones: readonly Phone[]): string {
  return phones
    .map(({ symbol, durationMs, pitchPoints = [] }) => [symbol, durationMs, ...pitchPoints.flat()])
    .map((fields) => `${fields.join(' ')}\n`)
    .join('');
}

/** Returns the start time of each of `phones`. */
export function getStartTimesMs(phones: readonly Phone[]): number[] {
  let elapsedMs = 0;
  return phones.map((phone) => {
    const startMs = elapsedMs;
    elapsedMs += phone.durationMs;
    return startMs;
  });
}
