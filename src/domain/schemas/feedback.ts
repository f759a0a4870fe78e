import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 1000;
export const MAX_RATING = 5;

export const feedbackSchema = z.object({
  id: idSchema,
  text: z.string().min(MIN_FEEDBACK_LENGTH).max(MAX_FEEDBACK_LENGTH),
  rating: z.int().min(1).max(MAX_RATING).nullable(),
  createdAt: timestampSchema,
  sharedAt: timestampSchema.nullable(),
});
export type Feedback = z.infer<typeof feedbackSchema>;
