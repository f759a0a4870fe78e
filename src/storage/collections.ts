import { z } from 'zod';

import { draftSchema, type Draft } from '@/domain/schemas/draft';
import { feedbackSchema, type Feedback } from '@/domain/schemas/feedback';
import { idSchema } from '@/domain/schemas/primitives';
import { childProfileSchema, type ChildProfile } from '@/domain/schemas/profile';
import { customStationSchema, type CustomStation } from '@/domain/schemas/station';

import { getCollectionPrefix, getIndexKey, getMemberKey, type CollectionName } from './keys';
import { getKeysWithPrefix } from './keyValueStorage';
import type { ValidatedStorage } from './validatedStorage';

/** Values that are stored one per key, with an index of their ids. */
export interface Collection<T> {
  name: CollectionName;
  schema: z.ZodType<T>;
  getId(member: T): string;
}

export const PROFILES: Collection<ChildProfile> = {
  name: 'profile',
  schema: childProfileSchema,
  getId: (profile) => profile.id,
};
export const STATIONS: Collection<CustomStation> = {
  name: 'station',
  schema: customStationSchema,
  getId: ({ station }) => station.id,
};
export const DRAFTS: Collection<Draft> = {
  name: 'draft',
  schema: draftSchema,
  getId: (draft) => draft.id,
};
export const FEEDBACK: Collection<Feedback> = {
  name: 'feedback',
  schema: feedbackSchema,
  getId: (feedback) => feedback.id,
};

const indexSchema = z.array(idSchema);

/** Lists all keys only when the index is absent or unreadable. */
export async function readIds(storage: ValidatedStorage, name: CollectionName): Promise<string[]> {
  const ids = await storage.readValue(getIndexKey(name), indexSchema);
  if (ids !== null) return ids;
  const prefix = getCollectionPrefix(name);
  const keys = await getKeysWithPrefix(storage.raw, prefix);
  return keys.map((key) => key.slice(prefix.length)).filter((id) => idSchema.safeParse(id).success);
}

export function readMember<T>(
  storage: ValidatedStorage,
  collection: Collection<T>,
  id: string,
): Promise<T | null> {
  return storage.readValue(getMemberKey(collection.name, id), collection.schema);
}

/** Returns the readable members in index order. */
export async function readMembers<T>(
  storage: ValidatedStorage,
  collection: Collection<T>,
): Promise<T[]> {
  const ids = await readIds(storage, collection.name);
  return storage.readValues(
    ids.map((id) => getMemberKey(collection.name, id)),
    collection.schema,
  );
}

/** Writes two keys when `member` is new, which needs a transaction. */
export async function writeMember<T>(
  storage: ValidatedStorage,
  collection: Collection<T>,
  member: T,
): Promise<void> {
  const id = collection.getId(member);
  const ids = await readIds(storage, collection.name);
  await storage.writeValue(getMemberKey(collection.name, id), collection.schema, member);
  if (!ids.includes(id)) {
    await storage.writeValue(getIndexKey(collection.name), indexSchema, [...ids, id]);
  }
}

/** Writes two keys, which needs a transaction. */
export async function removeMember<T>(
  storage: ValidatedStorage,
  collection: Collection<T>,
  id: string,
): Promise<void> {
  const ids = await readIds(storage, collection.name);
  await storage.removeValue(getMemberKey(collection.name, id), collection.schema);
  const remainingIds = ids.filter((memberId) => memberId !== id);
  await storage.writeValue(getIndexKey(collection.name), indexSchema, remainingIds);
}
