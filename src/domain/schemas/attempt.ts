import { z } from 'zod';

import { exerciseTypeSchema, levelSchema, MAX_TRY_COUNT } from './exercise';
import { idSchema, timestampSchema } from './primitives';

/** The `stationId` of attempts made in focused practice, which draws on every station. */
export const PRACTICE_STATION_ID = 'practice';

export const attemptSchema = z.lazy(() =>
  z.object({
    id: idSchema,
    childId: idSchema,
    stationId: idSchema,
    runId: idSchema,
    exerciseType: exerciseTypeSchema,
    level: levelSchema,
    roundIndex: z.int().min(0),
    /** False only after the third miss. */
    correct: z.boolean(),
    tries: z.int().min(1).max(MAX_TRY_COUNT),
    /** The id of the sentence or item that the round asked about, or both ids of a pair. */
    targetIds: z.array(idSchema).min(1).max(2),
    /** The unit or bare consonant that an opening or closing round asked about. */
    targetSound: z.string().max(3).nullable(),
    /** One entry per miss: a sound (opening, closing), a number (counts) or item ids (others). */
    wrongAnswers: z.array(z.string().max(130)).max(MAX_TRY_COUNT),
    at: timestampSchema,
  }),
);
export type Attempt = z.infer<typeof attemptSchema>;

export function isFirstTry(attempt: Attempt): boolean {
  return attempt.correct && attempt.tries === 1;
}
