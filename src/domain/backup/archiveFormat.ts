import { z } from 'zod';

import type { ChildHistory } from './childHistory';
import { childRecordSchema } from '../progress/childRecord';
import { attemptSchema } from '../schemas/attempt';
import { feedbackSchema } from '../schemas/feedback';
import { idSchema, timestampSchema } from '../schemas/primitives';
import { childProfileSchema } from '../schemas/profile';
import { settingsSchema } from '../schemas/settings';
import { customStationSchema, type CustomStation } from '../schemas/station';

export const ARCHIVE_APP_ID = 'tslili';
export const ARCHIVE_FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'tslili.json';

const MEDIA_DIRECTORY = 'media/';

/** The fields that every format version keeps, so that a newer file is recognized as one. */
export const archiveHeaderSchema = z.object({
  app: z.literal(ARCHIVE_APP_ID),
  formatVersion: z.int().min(1),
});

function hasNoDuplicates(values: string[]): boolean {
  return new Set(values).size === values.length;
}

/** A station file has one station and no settings, profiles or feedback. */
export const manifestSchema = archiveHeaderSchema.extend({
  kind: z.enum(['backup', 'station']),
  createdAt: timestampSchema,
  settings: settingsSchema.nullable(),
  profiles: z
    .array(childProfileSchema)
    .refine((profiles) => hasNoDuplicates(profiles.map(({ id }) => id)), 'Duplicate profile id'),
  feedback: z.array(feedbackSchema),
  stationIds: z.array(idSchema).refine(hasNoDuplicates, 'Duplicate station id'),
  /** Files that words refer to and that the exporting device had already lost. */
  lostFileNames: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function createStationEntrySchema(stationId: string): z.ZodType<CustomStation> {
  return customStationSchema.refine(
    ({ station, items }) =>
      station.id === stationId &&
      !station.builtIn &&
      items.every((item) => item.stationId === stationId) &&
      hasNoDuplicates(items.map(({ id }) => id)),
    `Expected a custom station with id "${stationId}" and its own distinct items`,
  );
}

export function createHistoryEntrySchema(childId: string): z.ZodType<ChildHistory> {
  return childRecordSchema
    .omit({ summary: true })
    .extend({ attempts: z.array(attemptSchema) })
    .refine(
      ({ attempts, progressByStation }) =>
        attempts.every((attempt) => attempt.childId === childId) &&
        hasNoDuplicates(attempts.map(({ id }) => id)) &&
        Object.entries(progressByStation).every(
          ([stationId, progress]) =>
            progress.childId === childId && progress.stationId === stationId,
        ),
      `Expected distinct attempts and progress with childId "${childId}"`,
    );
}

export function getStationEntryName(stationId: string): string {
  return `stations/${stationId}.json`;
}

export function getHistoryEntryName(childId: string): string {
  return `children/${childId}.json`;
}

export function getMediaEntryName(fileName: string): string {
  return MEDIA_DIRECTORY + fileName;
}

/** Whether unpacking `name` would write outside its own directory. */
export function isUnsafeEntryName(name: string): boolean {
  return /^\/|^[A-Za-z]:|\\/.test(name) || name.split('/').includes('..');
}
