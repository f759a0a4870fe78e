import { z } from 'zod';

import { mediaUriSchema } from './mediaUri';
import { idSchema } from './primitives';

/** Unsaved input of the station editor. `id` is the id of the station. */
const stationDraftSchema = z.lazy(() =>
  z.object({
    kind: z.literal('station'),
    id: idSchema,
    title: z.string(),
    iconId: idSchema,
  }),
);
export type StationDraft = z.infer<typeof stationDraftSchema>;

/** Unsaved input of the item editor. `id` is the id of the item. */
const itemDraftSchema = z.lazy(() =>
  z.object({
    kind: z.literal('item'),
    id: idSchema,
    stationId: idSchema,
    word: z.string(),
    imageUri: mediaUriSchema.nullable(),
    audioUri: mediaUriSchema.nullable(),
    segmentedAudioUri: mediaUriSchema.nullable(),
    unitCount: z.int().nullable(),
    openingUnit: z.string().nullable(),
    closingUnit: z.string().nullable(),
    rhymeGroup: z.string().nullable(),
    /** True while the photo picker is open, during which Android may terminate the app. */
    isAwaitingPhoto: z.boolean().optional(),
  }),
);
export type ItemDraft = z.infer<typeof itemDraftSchema>;

export const draftSchema = z.discriminatedUnion('kind', [stationDraftSchema, itemDraftSchema]);
export type Draft = z.infer<typeof draftSchema>;
