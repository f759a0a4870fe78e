import { convertWordToSegments, getHb2Symbol, type Phone, type Segment } from './phones';
import type { Boundary, Phrase } from './transcription';

const BASE_PITCH_HZ = 180;
const ACCENT_RATIO = 1.22;
const EXCLAMATION_ACCENT_RATIO = 1.36;
const END_PITCH_RATIOS: Record<Boundary, number> = { ',': 1.1, '.': 0.86, '!': 0.9, '??': 1.45 };
const REGISTER_RANGE = { first: 1.06, last: 0.94 };

const VOWEL_DURATIONS_MS = {
  stressedVowel: { medial: 190, final: 230 },
  unstressedVowel: { medial: 110, final: 140 },
};
const DIPHTHONG_EXTENSION_MS = 60;
const DEFAULT_CONSONANT_DURATION_MS = 95;
const CONSONANT_DURATIONS_MS: Record<string, number> = {
  ...{ p: 115, t: 115, k: 115, b: 90, d: 90, g: 90 },
  ...{ s: 150, S: 150, X: 150, f: 150, Ts: 160, tS: 160 },
  ...{ z: 115, R: 85, j: 85, '?': 55 },
};
const FINAL_CONSONANT_RATIO = 1.3;
/** hb2 ends these about 20 dB below a vowel, and the closing-sound exercise depends on them. */
const FINAL_CONSONANT_GAINS_DB: Record<string, number> = { f: 4, X: 4, p: 4, t: 4, k: 4 };
const UNSTRESSED_LEVEL_DB = -4;

/** These cannot be sustained, so they are released into a short, quiet vowel. */
const RELEASED_CONSONANTS = ['p', 't', 'k', 'b', 'd', 'g', 'j', 'h', 'y', '?'];
const AFFRICATES = ['ts', 'ch'];
const SUSTAINED_CONSONANT = { durationMs: 260, levelDb: -6 };
const RELEASE_VOWEL = { symbol: 'e', durationMs: 55, levelDb: -7 };
/** Keeps an isolated stop audible between the full units of a segmented word. */
const BURST_GAIN_DB = 6;

interface WordContext {
  /** Multiplies every duration. */
  durationRatio: number;
  /** The pitch of the word's unstressed vowels. */
  pitchHz: number;
  /** Set on the last word of a phrase. */
  boundary?: Boundary;
}

function getConsonantDurationMs(symbol: string): number {
  return CONSONANT_DURATIONS_MS[symbol] ?? DEFAULT_CONSONANT_DURATION_MS;
}

/** `endBoundary` is set when `segment` is the last vowel of its phrase. */
function planPitch(
  segment: Segment,
  { pitchHz, boundary }: WordContext,
  endBoundary?: Boundary,
): Phone['pitchPoints'] {
  const accentRatio = boundary === '!' ? EXCLAMATION_ACCENT_RATIO : ACCENT_RATIO;
  const targetHz = Math.round(pitchHz * (segment.kind === 'stressedVowel' ? accentRatio : 1));
  if (!endBoundary) return [[50, targetHz]];
  return [
    [25, targetHz],
    [100, Math.round(pitchHz * END_PITCH_RATIOS[endBoundary])],
  ];
}

function planWord(segments: readonly Segment[], context: WordContext): Phone[] {
  const lastVowelIndex = segments.findLastIndex((segment) => segment.kind !== 'consonant');
  const scaleDuration = (durationMs: number): number =>
    Math.round(durationMs * context.durationRatio);

  return segments.map((segment, index) => {
    const { symbol, kind } = segment;
    if (kind === 'consonant') {
      const durationMs = getConsonantDurationMs(symbol);
      const isFinal = context.boundary !== undefined && index === segments.length - 1;
      if (!isFinal) return { symbol, durationMs: scaleDuration(durationMs) };
      const gainDb = FINAL_CONSONANT_GAINS_DB[symbol] ?? 0;
      return { symbol, durationMs: scaleDuration(durationMs * FINAL_CONSONANT_RATIO), gainDb };
    }
    const endBoundary = index === lastVowelIndex ? context.boundary : undefined;
    const extensionMs = symbol.length > 1 ? DIPHTHONG_EXTENSION_MS : 0;
    const durationMs = VOWEL_DURATIONS_MS[kind][endBoundary ? 'final' : 'medial'] + extensionMs;
    return {
      symbol,
      durationMs: scaleDuration(durationMs),
      pitchPoints: planPitch(segment, context, endBoundary),
      levelDb: kind === 'stressedVowel' ? 0 : UNSTRESSED_LEVEL_DB,
    };
  });
}

function getRegister(wordIndex: number, wordCount: number): number {
  if (wordCount === 1) return 1;
  const { first, last } = REGISTER_RANGE;
  return first + ((last - first) * wordIndex) / (wordCount - 1);
}

/** Assigns durations, pitch and levels to `phrase`. Returns the phones of each word. */
export function planPhrase({ words, boundary }: Phrase, durationRatio = 1): Phone[][] {
  return words.map((word, index) =>
    planWord(convertWordToSegments(word), {
      durationRatio,
      pitchHz: BASE_PITCH_HZ * getRegister(index, words.length),
      boundary: index === words.length - 1 ? boundary : undefined,
    }),
  );
}

/** Plans `consonant` spoken alone: its sound, not the name of its letter. */
export function planIsolatedConsonant(consonant: string): Phone[] {
  const symbol = getHb2Symbol(consonant);
  const pitchPoints: Phone['pitchPoints'] = [[50, BASE_PITCH_HZ]];
  if (RELEASED_CONSONANTS.includes(consonant)) {
    return [
      { symbol, durationMs: getConsonantDurationMs(symbol), gainDb: BURST_GAIN_DB },
      { ...RELEASE_VOWEL, pitchPoints },
    ];
  }
  if (AFFRICATES.includes(consonant)) {
    return [{ symbol, durationMs: SUSTAINED_CONSONANT.durationMs, pitchPoints, gainDb: 0 }];
  }
  return [{ symbol, ...SUSTAINED_CONSONANT, pitchPoints }];
}
