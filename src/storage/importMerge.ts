import type { ChildHistory } from '@/domain/backup/childHistory';
import { mergeHistories, mergeStations } from '@/domain/backup/merge';
import { settingsSchema } from '@/domain/schemas/settings';

import { readHistory, writeHistory } from './childHistories';
import {
  FEEDBACK,
  PROFILES,
  readMember,
  STATIONS,
  writeMember,
  type Collection,
} from './collections';
import { SETTINGS_KEY } from './keys';
import type { ImportedData } from './repository';
import type { ValidatedStorage } from './validatedStorage';

async function addMemberIfAbsent<T>(
  transaction: ValidatedStorage,
  collection: Collection<T>,
  member: T,
): Promise<void> {
  const localMember = await readMember(transaction, collection, collection.getId(member));
  if (localMember === null) await writeMember(transaction, collection, member);
}

function isSameHistory(local: ChildHistory, merged: ChildHistory): boolean {
  return (
    local.attempts.length === merged.attempts.length &&
    local.demonstratedTypes.length === merged.demonstratedTypes.length &&
    JSON.stringify(local.progressByStation) === JSON.stringify(merged.progressByStation)
  );
}

/** Writes only the values that the merge changes. */
export async function mergeImportedData(
  transaction: ValidatedStorage,
  data: ImportedData,
): Promise<void> {
  if (data.settings && (await transaction.readValue(SETTINGS_KEY, settingsSchema)) === null) {
    await transaction.writeValue(SETTINGS_KEY, settingsSchema, data.settings);
  }
  for (const feedback of data.feedback) await addMemberIfAbsent(transaction, FEEDBACK, feedback);

  for (const imported of data.stations) {
    const local = await readMember(transaction, STATIONS, imported.station.id);
    const merged = mergeStations(local, imported);
    if (merged.items.length !== local?.items.length) {
      await writeMember(transaction, STATIONS, merged);
    }
  }

  for (const profile of data.profiles) {
    await addMemberIfAbsent(transaction, PROFILES, profile);
    const local = await readHistory(transaction, profile.id);
    const merged = mergeHistories(local, await data.readHistory(profile.id));
    if (!isSameHistory(local, merged)) await writeHistory(transaction, profile.id, merged);
  }
}
