import { z } from 'zod';

export const settingsSchema = z.object({
  voiceVolume: z.number().min(0).max(1),
  music: z.boolean(),
  hint: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { voiceVolume: 1, music: true, hint: true };
