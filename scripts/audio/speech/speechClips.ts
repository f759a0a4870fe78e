import { z } from 'zod';

import type { LexiconEntry, StationFile } from '@/data/contentSchemas';
import { CONSONANTS, formatSound } from '@/domain/phonology/letters';
import { getUnits, VOWELS } from '@/domain/phonology/phonemes';
import { getUnitClipId } from '@/domain/schemas/mediaUri';

import { readJsonFile } from '../../assets/files';
import { readContent } from '../../content/readContent';
import type { Encoding } from '../clipSource';
import type { SpeechStyle } from './planSpeech';

/**
 * With `-q:a 1`, the `fast` coder gives each frame of speech the same bit rate and pauses almost
 * none. The default rate control spends the bits saved in a pause, and starves continuous speech.
 */
export const SPEECH_ENCODING: Encoding = {
  sampleRate: 22_050,
  encoderArgs: ['-b:a', '40k', '-q:a', '1', '-aac_coder', 'fast', '-cutoff', '8500'],
};

const SPEECH_RMS_DB = -20;
/** A sustained hiss is perceived as much louder than a vowel with the same RMS level. */
const BARE_CONSONANT_RMS_DB = -25;

const promptsSchema = z.record(
  z.string().regex(/^[a-z0-9_]+$/),
  z.strictObject({ text: z.string().min(1), phonemes: z.string().min(1) }),
);

export interface SpeechContent {
  lexicon: Pick<LexiconEntry, 'id' | 'word' | 'phonemes'>[];
  stations: Pick<StationFile, 'id' | 'welcome' | 'sentences' | 'deletionTasks'>[];
  prompts: z.infer<typeof promptsSchema>;
}

export interface SpeechClip {
  clipId: string;
  /** Pointed Hebrew. */
  text: string;
  phonemes: string;
  style: SpeechStyle;
  rmsDb: number;
}

export function readSpeechContent(): SpeechContent {
  return { ...readContent(), prompts: readJsonFile('src/data/prompts.json', promptsSchema) };
}

function createClip(
  clipId: string,
  style: SpeechStyle,
  { text, phonemes }: { text: string; phonemes: string },
): SpeechClip {
  return { clipId, text, phonemes, style, rmsDb: SPEECH_RMS_DB };
}

function createUnitClip(unit: string): SpeechClip {
  const content = { text: formatSound(unit), phonemes: unit };
  return createClip(getUnitClipId(unit), 'units', content);
}

/** Lists every unit of the notation, because a custom station may label a basket with any. */
function listUnitClips(): SpeechClip[] {
  return CONSONANTS.flatMap((consonant) => [
    ...(consonant === '?' ? [] : [{ ...createUnitClip(consonant), rmsDb: BARE_CONSONANT_RMS_DB }]),
    ...VOWELS.map((vowel) => createUnitClip(consonant + vowel)),
  ]);
}

function listStationClips(station: SpeechContent['stations'][number]): SpeechClip[] {
  return [
    createClip(`welcomes/${station.id}`, 'narration', station.welcome),
    ...station.sentences.map((sentence) =>
      createClip(`sentences/${sentence.id}`, 'sentence', sentence),
    ),
    ...station.deletionTasks.map(({ id, syllablePhonemes: phonemes }) =>
      createClip(`syllables/${id}`, 'word', {
        text: getUnits(phonemes).map(formatSound).join(''),
        phonemes,
      }),
    ),
  ];
}

/** Lists every spoken clip that `content` needs. Throws when two of them have the same id. */
export function listSpeechClips({ lexicon, stations, prompts }: SpeechContent): SpeechClip[] {
  const clips = [
    ...Object.entries(prompts).map(([id, prompt]) =>
      createClip(`prompts/${id}`, id.startsWith('praise_') ? 'praise' : 'narration', prompt),
    ),
    ...listUnitClips(),
    ...lexicon.flatMap(({ id, word: text, phonemes }) => [
      createClip(`words/${id}`, 'word', { text, phonemes }),
      createClip(`segmented/${id}`, 'units', { text, phonemes }),
    ]),
    ...stations.flatMap(listStationClips),
  ];
  const clipIds = new Set<string>();
  for (const { clipId } of clips) {
    if (clipIds.has(clipId)) throw new Error(`Duplicate clip id "${clipId}"`);
    clipIds.add(clipId);
  }
  return clips;
}

/** Returns how many start times the app needs for `clip`: one per word or unit, or none. */
export function getTimingCount({ clipId, phonemes }: SpeechClip): number {
  if (clipId.startsWith('sentences/')) return phonemes.split(' ').length;
  if (clipId.startsWith('segmented/')) return getUnits(phonemes).length;
  return 0;
}
