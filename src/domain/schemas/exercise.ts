import { z } from 'zod';

/** Every exercise type, in the fixed order in which a station plays them. */
export const EXERCISE_TYPES = [
  'wordCount',
  'rhyme',
  'opening',
  'segment',
  'blend',
  'closing',
  'deletion',
] as const;

export const exerciseTypeSchema = z.enum(EXERCISE_TYPES);
export type ExerciseType = z.infer<typeof exerciseTypeSchema>;

export const LEVELS = [1, 2, 3] as const;
export const levelSchema = z.literal(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const ROUNDS_PER_EXERCISE = 5;
export const MIN_ROUND_COUNT = 2;
export const MAX_TRY_COUNT = 3;

/** Upper bound of the units in a word and of the words in a sentence. */
export const MAX_COUNT_ANSWER = 6;
