import { z } from 'zod';

import { exerciseTypeSchema, levelSchema } from './exercise';
import { idSchema, timestampSchema } from './primitives';

export const MAX_NAME_LENGTH = 20;
export const AVATAR_COUNT = 12;
export const PROFILE_COLOR_COUNT = 7;
export const GROUPS = ['kg', 'g1', 'older'] as const;
export type Group = (typeof GROUPS)[number];

export const childProfileSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  avatarId: z.int().min(0).lt(AVATAR_COUNT),
  colorId: z.int().min(0).lt(PROFILE_COLOR_COUNT),
  group: z.enum(GROUPS),
  /** Levels fixed by an adult. The level of any other exercise adapts. */
  fixedLevels: z.partialRecord(exerciseTypeSchema, levelSchema),
  lastStationId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type ChildProfile = z.infer<typeof childProfileSchema>;
