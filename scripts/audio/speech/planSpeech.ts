import { type Phone, SILENCE_SYMBOL } from './phones';
import { planIsolatedConsonant, planPhrase } from './prosody';
import { type Boundary, parsePhrases, parseWord, type Unit } from './transcription';

/**
 * - `word`: one word or syllable, slow and clear.
 * - `units`: each unit of one word alone, with long pauses.
 * - `sentence`: a short pause after each word, so that a child can count the words.
 * - `narration`: connected speech, with pauses at boundary tokens only.
 * - `praise`: faster narration, because the next round waits for it.
 */
export type SpeechStyle = 'word' | 'units' | 'sentence' | 'narration' | 'praise';

export const PADDING_MS = { leading: 80, trailing: 120 };

const UNIT_PAUSE_MS = 550;
const WORD_PAUSE_MS = 200;
const BOUNDARY_PAUSES_MS: Record<Boundary, number> = { ',': 180, '.': 380, '!': 380, '??': 420 };
const DURATION_RATIOS = { word: 1, sentence: 0.85, narration: 0.85, praise: 0.66 };

function createPause(durationMs: number): Phone {
  return { symbol: SILENCE_SYMBOL, durationMs };
}

/** Joins `groups` with pauses of `pauseMs`, and marks the first phone of each group. */
function joinTimedGroups(groups: readonly Phone[][], pauseMs: number): Phone[] {
  return groups.flatMap((phones, groupIndex) => [
    ...(groupIndex > 0 ? [createPause(pauseMs)] : []),
    ...phones.map((phone, index) => (index === 0 ? { ...phone, isTimingMark: true } : phone)),
  ]);
}

/** Every unit is stressed. Only the last one falls in pitch, which signals the end of the word. */
function planUnit(unit: Unit, isLast: boolean): Phone[] {
  if (!unit.vowel) return planIsolatedConsonant(unit.consonant);
  const words = [[{ ...unit, isStressed: true }]];
  return planPhrase({ words, boundary: isLast ? '.' : ',' }).flat();
}

function planUnpaddedSpeech(phonemes: string, style: SpeechStyle): Phone[] {
  if (style === 'units') {
    const units = parseWord(phonemes);
    const groups = units.map((unit, index) => planUnit(unit, index === units.length - 1));
    return joinTimedGroups(groups, UNIT_PAUSE_MS);
  }
  const phrases = parsePhrases(phonemes);
  if (style === 'sentence') {
    const groups = phrases.flatMap((phrase) => planPhrase(phrase, DURATION_RATIOS.sentence));
    return joinTimedGroups(groups, WORD_PAUSE_MS);
  }
  return phrases.flatMap((phrase, index) => [
    ...planPhrase(phrase, DURATION_RATIOS[style]).flat(),
    ...(index < phrases.length - 1 ? [createPause(BOUNDARY_PAUSES_MS[phrase.boundary])] : []),
  ]);
}

/** Converts the transcription `phonemes` to the phones of one clip. */
export function planSpeech(phonemes: string, style: SpeechStyle): Phone[] {
  return [
    createPause(PADDING_MS.leading),
    ...planUnpaddedSpeech(phonemes, style),
    createPause(PADDING_MS.trailing),
  ];
}
