import type { z } from 'zod';

import { getBuiltInContent } from '@/data/builtInStations';
import { buildChildRecord } from '@/domain/backup/childHistory';
import { getNewValues } from '@/domain/backup/merge';
import { groupBy } from '@/domain/collections';
import { childRecordSchema, type ChildRecord } from '@/domain/progress/childRecord';
import { replayRuns } from '@/domain/progress/replayRuns';
import { attemptSchema, type Attempt } from '@/domain/schemas/attempt';
import { toStationContent, type StationContent } from '@/domain/schemas/station';
import { stationProgressSchema, type StationProgress } from '@/domain/schemas/stationProgress';

import { readMember, STATIONS } from './collections';
import { parseJson } from './parseJson';
import type { ValidatedStorage } from './validatedStorage';

// These find the intact parts of a text that is not valid as a whole, such as a truncated one.
/** An object that holds no other object. */
const ATTEMPT_PATTERN = /(\{[^{}]*\})/g;
/** An object that holds exactly one other object, which is `runScore`. */
const PROGRESS_PATTERN = /(\{[^{}]*\{[^{}]*\}[^{}]*\})/g;
const DEMONSTRATED_TYPES_PATTERN = /"demonstratedTypes":(\[[^\]]*\])/g;

/** Returns the values that the first group of `pattern` captures in `text` and `schema` accepts. */
function findValues<T>(text: string, pattern: RegExp, schema: z.ZodType<T>): T[] {
  return [...text.matchAll(pattern)]
    .map(([, json = '']) => parseJson(json, schema))
    .filter((value) => value !== null);
}

/** Returns null for focused practice and for an unreadable station. */
async function readStationContent(
  storage: ValidatedStorage,
  stationId: string,
): Promise<StationContent | null> {
  const customStation = await readMember(storage, STATIONS, stationId);
  return customStation ? toStationContent(customStation) : getBuiltInContent(stationId);
}

/** Replays `attempts` at each station that `intactProgress` does not cover. */
async function recoverProgress(
  storage: ValidatedStorage,
  intactProgress: StationProgress[],
  attempts: Attempt[],
): Promise<ChildRecord['progressByStation']> {
  const progressByStation = Object.fromEntries(
    intactProgress.map((progress) => [progress.stationId, progress]),
  );
  for (const [stationId, stationAttempts] of groupBy(attempts, (attempt) => attempt.stationId)) {
    if (progressByStation[stationId]) continue;
    const content = await readStationContent(storage, stationId);
    const progress = content && replayRuns(stationAttempts, content);
    if (progress) progressByStation[stationId] = progress;
  }
  return progressByStation;
}

/** Keeps the intact parts of the unreadable `text`, and derives the rest from the attempts. */
export async function recoverRecord(
  storage: ValidatedStorage,
  childId: string,
  text: string,
  chunkedAttempts: Attempt[],
): Promise<{ record: ChildRecord; tail: Attempt[] }> {
  const isOwnValue = (value: { childId: string }): boolean => value.childId === childId;
  const intactAttempts = findValues(text, ATTEMPT_PATTERN, attemptSchema).filter(isOwnValue);
  const intactProgress = findValues(text, PROGRESS_PATTERN, stationProgressSchema).filter(
    isOwnValue,
  );
  const typesSchema = childRecordSchema.shape.demonstratedTypes;
  const [intactTypes] = findValues(text, DEMONSTRATED_TYPES_PATTERN, typesSchema);

  const tail = getNewValues(chunkedAttempts, intactAttempts);
  const attempts = [...chunkedAttempts, ...tail];
  const record = buildChildRecord({
    progressByStation: await recoverProgress(storage, intactProgress, attempts),
    demonstratedTypes: intactTypes ?? [...new Set(attempts.map((attempt) => attempt.exerciseType))],
    attempts,
  });
  return { record, tail };
}
