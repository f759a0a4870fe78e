import { z } from 'zod';

import { levelSchema, MAX_COUNT_ANSWER } from '@/domain/schemas/exercise';
import { MAX_TITLE_LENGTH, UNIT_PATTERN } from '@/domain/schemas/station';

const UNIT = `'?${UNIT_PATTERN}`;
const WORD = `${UNIT}(?:\\.${UNIT})*`;
const PAUSE = '[,.!]';

function createPatternSchema(pattern: string, description: string): z.ZodString {
  return z.string().regex(new RegExp(`^${pattern}$`), `Expected ${description}`);
}

const idSchema = createPatternSchema('[a-z][a-z0-9_]*', 'an ASCII snake_case id');
const wordPhonemesSchema = createPatternSchema(WORD, "one transcribed word, such as sha.'lo.m");
const unpointedWordSchema = createPatternSchema('[א-ת׳]+', 'one unpointed Hebrew word');
const pointedWordSchema = createPatternSchema(
  '[\\u05B0-\\u05BC\\u05C1\\u05C2\\u05C7א-ת׳]+',
  'one pointed Hebrew word',
);

const flagsSchema = z.strictObject({
  /** Speakers stress the word differently, so it is not used for rhyme. */
  hasVariableStress: z.literal(true).optional(),
  /** Another common pronunciation. The word is not used where the two give different answers. */
  alternatePhonemes: wordPhonemesSchema.optional(),
  /** Another name that a child may give the picture. */
  alternateName: z.string().min(1).optional(),
});

const lexiconEntrySchema = z.strictObject({
  id: idSchema,
  word: pointedWordSchema,
  phonemes: wordPhonemesSchema,
  /** The unpointed spellings that adults type, full spelling first. */
  spellings: z.array(unpointedWordSchema).min(1),
  picture: createPatternSchema('(?:drawn|noto:[a-z0-9-]+)', '"drawn" or "noto:<icon name>"'),
  flags: flagsSchema.optional(),
});

export const lexiconSchema = z.array(lexiconEntrySchema);

const welcomeSchema = z.strictObject({
  text: z.string().min(1),
  phonemes: createPatternSchema(
    `${WORD}(?: (?:${WORD}|${PAUSE}))*`,
    'transcribed words and pause tokens separated by one space',
  ),
});

const sentenceSchema = z.strictObject({
  id: idSchema,
  text: z.string().min(1),
  phonemes: createPatternSchema(`${WORD}(?: ${WORD})*`, 'transcribed words separated by one space'),
  wordCount: z.int().min(1).max(MAX_COUNT_ANSWER),
  /** The lowest level that may use the sentence. */
  level: levelSchema,
});

const deletionTaskSchema = z.strictObject({
  id: idSchema,
  stationId: idSchema,
  sourceItemId: idSchema,
  side: z.enum(['head', 'tail']),
  answerItemId: idSchema,
  /** Ordered from unrelated in sound to close in sound. */
  distractorItemIds: z.array(idSchema).min(4),
  /** The dropped syllable, with a stress mark. */
  syllablePhonemes: wordPhonemesSchema,
});

export const stationFileSchema = z.strictObject({
  id: idSchema,
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  /** The id of the lexicon entry whose picture is the topic icon. */
  iconId: idSchema,
  order: z.int().min(0),
  welcome: welcomeSchema,
  itemIds: z.array(idSchema).min(1),
  sentences: z.array(sentenceSchema),
  hasDeletion: z.boolean(),
  deletionTasks: z.array(deletionTaskSchema),
});

export type LexiconEntry = z.infer<typeof lexiconEntrySchema>;
export type StationFile = z.infer<typeof stationFileSchema>;
