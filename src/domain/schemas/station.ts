import { z } from 'zod';

import { MAX_COUNT_ANSWER, type Level } from './exercise';
import { mediaUriSchema, type MediaUri } from './mediaUri';
import { idSchema, timestampSchema } from './primitives';

export const MAX_TITLE_LENGTH = 30;
export const MAX_WORD_LENGTH = 40;
export const MAX_RHYME_TAG_LENGTH = 20;
export const MIN_PLAYABLE_ITEM_COUNT = 4;
export const MAX_ITEM_COUNT = 100;

export const stationSchema = z.lazy(() =>
  z.object({
    id: idSchema,
    title: z.string().min(1).max(MAX_TITLE_LENGTH),
    /** The lexicon id whose picture is the topic icon. */
    iconId: idSchema,
    builtIn: z.boolean(),
    order: z.int(),
    hasDeletion: z.boolean(),
    createdAt: timestampSchema,
  }),
);
export type Station = z.infer<typeof stationSchema>;

/** A consonant with an optional vowel and no stress mark, such as `sha` or `m`. */
export const UNIT_PATTERN = '(?:ts|sh|zh|ch|[bvgdhzxtyklmnspfrj?])[aeiou]?';
export const unitSchema = z.string().regex(new RegExp(`^${UNIT_PATTERN}$`));

const itemFlagsSchema = z.lazy(() =>
  z.object({
    hasVariableStress: z.literal(true).optional(),
    alternatePhonemes: z.string().max(60).optional(),
    alternateName: z.string().max(MAX_WORD_LENGTH).optional(),
  }),
);

export const itemSchema = z.lazy(() =>
  z.object({
    id: idSchema,
    stationId: idSchema,
    word: z.string().min(1).max(MAX_WORD_LENGTH),
    imageUri: mediaUriSchema,
    audioUri: mediaUriSchema,
    segmentedAudioUri: mediaUriSchema.nullable(),
    unitCount: z.int().min(1).max(MAX_COUNT_ANSWER),
    openingUnit: unitSchema,
    closingUnit: unitSchema,
    rhymeGroup: z.string().min(1).max(MAX_RHYME_TAG_LENGTH).nullable(),
    /** The full pronunciation, such as `sha.'lo.m`. Only words from the lexicon have it. */
    phonemes: z.string().max(60).optional(),
    flags: itemFlagsSchema.optional(),
  }),
);
export type Item = z.infer<typeof itemSchema>;

export interface Sentence {
  id: string;
  stationId: string;
  text: string;
  audioUri: MediaUri;
  wordCount: number;
  /** The lowest level that may use the sentence. */
  level: Level;
}

export interface DeletionTask {
  id: string;
  stationId: string;
  sourceItemId: string;
  side: 'head' | 'tail';
  answerItemId: string;
  distractorItemIds: string[];
  syllableAudioUri: MediaUri;
}

/** The shape in which built-in and custom stations reach the round builders. */
export interface StationContent {
  station: Station;
  items: Item[];
  sentences: Sentence[];
  deletionTasks: DeletionTask[];
  /** The answers and distractors of `deletionTasks`, which may come from other stations. */
  deletionItems: Item[];
}

/** A custom station as it is stored. */
export const customStationSchema = z.lazy(() =>
  z.object({
    station: stationSchema,
    items: z.array(itemSchema).max(MAX_ITEM_COUNT),
  }),
);
export type CustomStation = z.infer<typeof customStationSchema>;

export function toStationContent({ station, items }: CustomStation): StationContent {
  return { station, items, sentences: [], deletionTasks: [], deletionItems: [] };
}
