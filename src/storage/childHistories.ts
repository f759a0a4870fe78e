import { z } from 'zod';

import {
  buildChildRecord,
  omitStation,
  sortByTime,
  type ChildHistory,
} from '@/domain/backup/childHistory';
import {
  applyRecordChange,
  childRecordSchema,
  EMPTY_CHILD_RECORD,
  type ChildRecord,
  type RecordChange,
} from '@/domain/progress/childRecord';
import { attemptSchema, type Attempt } from '@/domain/schemas/attempt';

import { getChunkPrefix, getRecordKey } from './keys';
import { getKeysWithPrefix } from './keyValueStorage';
import { recoverRecord } from './recordRecovery';
import type { ValidatedStorage } from './validatedStorage';

const CHUNK_LENGTH = 100;
/** A rollover leaves this many attempts in the tail, so that a retried write is recognized. */
const MIN_TAIL_LENGTH = 20;

const chunkSchema = z.array(attemptSchema);

/** The record and the newest attempts share a key, so that saving a round is one write. */
const headSchema = z.object({
  record: childRecordSchema,
  chunkCount: z.int().min(0),
  tail: chunkSchema,
});
type Head = z.infer<typeof headSchema>;

const EMPTY_HEAD: Head = { record: EMPTY_CHILD_RECORD, chunkCount: 0, tail: [] };

async function readChunks(
  storage: ValidatedStorage,
  childId: string,
  chunkCount: number,
): Promise<Attempt[]> {
  const attempts: Attempt[] = [];
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const chunk = await storage.readValue(getChunkPrefix(childId) + chunkIndex, chunkSchema);
    attempts.push(...(chunk ?? []));
  }
  return attempts;
}

/** Reads every chunk, so its time grows with the history. The next write stores the result. */
async function recoverHead(
  storage: ValidatedStorage,
  childId: string,
  headText: string,
): Promise<Head> {
  const prefix = getChunkPrefix(childId);
  const chunkKeys = await getKeysWithPrefix(storage.raw, prefix);
  const chunkCount = Math.max(0, ...chunkKeys.map((key) => Number(key.slice(prefix.length)) + 1));
  const chunkedAttempts = await readChunks(storage, childId, chunkCount);
  return { ...(await recoverRecord(storage, childId, headText, chunkedAttempts)), chunkCount };
}

async function readHead(storage: ValidatedStorage, childId: string): Promise<Head | null> {
  const head = await storage.readValue(getRecordKey(childId), headSchema);
  if (head !== null) return head;
  const headText = await storage.raw.getItem(getRecordKey(childId));
  return headText === null ? null : recoverHead(storage, childId, headText);
}

/**
 * Moves the oldest attempts of a full tail into chunks, then writes the head. A chunk that an
 * interruption leaves beyond `chunkCount` is never read, and the next rollover replaces it.
 */
async function writeHead(storage: ValidatedStorage, childId: string, head: Head): Promise<number> {
  let { chunkCount, tail } = head;
  while (tail.length >= CHUNK_LENGTH + MIN_TAIL_LENGTH) {
    const chunk = tail.slice(0, CHUNK_LENGTH);
    await storage.writeValue(getChunkPrefix(childId) + chunkCount, chunkSchema, chunk);
    tail = tail.slice(CHUNK_LENGTH);
    chunkCount += 1;
  }
  await storage.writeValue(getRecordKey(childId), headSchema, { ...head, chunkCount, tail });
  return chunkCount;
}

export async function readChildRecord(
  storage: ValidatedStorage,
  childId: string,
): Promise<ChildRecord | null> {
  return (await readHead(storage, childId))?.record ?? null;
}

export async function writeRecordChange(
  storage: ValidatedStorage,
  childId: string,
  change: RecordChange,
): Promise<void> {
  const { record, chunkCount, tail } = (await readHead(storage, childId)) ?? EMPTY_HEAD;
  const { attempt } = change;
  if (attempt && tail.some(({ id }) => id === attempt.id)) return;
  await writeHead(storage, childId, {
    record: applyRecordChange(record, change),
    chunkCount,
    tail: attempt ? [...tail, attempt] : tail,
  });
}

export async function readHistory(
  storage: ValidatedStorage,
  childId: string,
): Promise<ChildHistory> {
  const { record, chunkCount, tail } = (await readHead(storage, childId)) ?? EMPTY_HEAD;
  const attempts = [...(await readChunks(storage, childId, chunkCount)), ...tail];
  return {
    progressByStation: record.progressByStation,
    demonstratedTypes: record.demonstratedTypes,
    attempts: sortByTime(attempts, (attempt) => attempt.at),
  };
}

/** Replaces the child's record and every chunk, which needs a transaction. */
export async function writeHistory(
  storage: ValidatedStorage,
  childId: string,
  history: ChildHistory,
): Promise<void> {
  const record = buildChildRecord(history);
  const head = { record, chunkCount: 0, tail: history.attempts };
  const chunkCount = await writeHead(storage, childId, head);
  const prefix = getChunkPrefix(childId);
  for (const key of await getKeysWithPrefix(storage.raw, prefix)) {
    if (Number(key.slice(prefix.length)) >= chunkCount) await storage.removeValue(key, chunkSchema);
  }
}

/** Needs a transaction. */
export async function removeStationHistory(
  storage: ValidatedStorage,
  childId: string,
  stationId: string,
): Promise<void> {
  const history = await readHistory(storage, childId);
  const remainingHistory = omitStation(history, stationId);
  if (remainingHistory !== history) await writeHistory(storage, childId, remainingHistory);
}
