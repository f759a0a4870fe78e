import { z } from 'zod';

import { exerciseTypeSchema } from './exercise';
import { idSchema, timestampSchema } from './primitives';

export const MAX_STAR_COUNT = 3;

const scoreSchema = z.object({ roundCount: z.int().min(0), firstTryCount: z.int().min(0) });
export type Score = z.infer<typeof scoreSchema>;

export const stationProgressSchema = z.lazy(() =>
  z.object({
    childId: idSchema,
    stationId: idSchema,
    runId: idSchema,
    completedTypes: z.array(exerciseTypeSchema),
    /** Null once the run is complete. */
    currentType: exerciseTypeSchema.nullable(),
    /** The sum over the exercises in `completedTypes`. */
    runScore: scoreSchema,
    /** The best result of any run. */
    stars: z.int().min(0).max(MAX_STAR_COUNT),
    updatedAt: timestampSchema,
  }),
);
export type StationProgress = z.infer<typeof stationProgressSchema>;
