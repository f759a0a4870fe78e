import { z } from 'zod';

import { addAttempt, EMPTY_SUMMARY, learningSummarySchema } from './learningSummary';
import type { Attempt } from '../schemas/attempt';
import { exerciseTypeSchema, type ExerciseType } from '../schemas/exercise';
import { idSchema } from '../schemas/primitives';
import { stationProgressSchema, type StationProgress } from '../schemas/stationProgress';

/** Everything that play and Progress need about one child. Its size is independent of history. */
export const childRecordSchema = z.object({
  progressByStation: z.record(idSchema, stationProgressSchema),
  /** The exercises whose worked example the child has seen or skipped. */
  demonstratedTypes: z.array(exerciseTypeSchema),
  summary: learningSummarySchema,
});
export type ChildRecord = z.infer<typeof childRecordSchema>;

export const EMPTY_CHILD_RECORD: ChildRecord = {
  progressByStation: {},
  demonstratedTypes: [],
  summary: EMPTY_SUMMARY,
};

/** An update that is stored atomically. */
export interface RecordChange {
  attempt?: Attempt;
  progress?: StationProgress;
  demonstratedType?: ExerciseType;
}

export function applyRecordChange(record: ChildRecord, change: RecordChange): ChildRecord {
  const { attempt, progress, demonstratedType } = change;
  return {
    progressByStation: progress
      ? { ...record.progressByStation, [progress.stationId]: progress }
      : record.progressByStation,
    demonstratedTypes: demonstratedType
      ? [...new Set([...record.demonstratedTypes, demonstratedType])]
      : record.demonstratedTypes,
    summary: attempt ? addAttempt(record.summary, attempt) : record.summary,
  };
}
