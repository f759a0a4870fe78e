import type { ChildHistory } from '@/domain/backup/childHistory';
import { getNewProfiles, getNewValues, mergeHistories, mergeStations } from '@/domain/backup/merge';
import { settingsSchema } from '@/domain/schemas/settings';

import { readHistory, writeHistory } from './childHistories';
import { FEEDBACK, PROFILES, readMember, readMembers, STATIONS, writeMember } from './collections';
import { SETTINGS_KEY } from './keys';
import type { ImportedData } from './repository';
import type { ValidatedStorage } from './validatedStorage';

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
  for (const feedback of getNewValues(await readMembers(transaction, FEEDBACK), data.feedback)) {
    await writeMember(transaction, FEEDBACK, feedback);
  }

  for (const imported of data.stations) {
    const local = await readMember(transaction, STATIONS, imported.station.id);
    const merged = mergeStations(local, imported);
    if (merged.items.length !== local?.items.length) {
      await writeMember(transaction, STATIONS, merged);
    }
  }

  for (const profile of getNewProfiles(await readMembers(transaction, PROFILES), data.profiles)) {
    await writeMember(transaction, PROFILES, profile);
  }
  for (const profile of data.profiles) {
    const local = await readHistory(transaction, profile.id);
    const merged = mergeHistories(local, await data.readHistory(profile.id));
    if (!isSameHistory(local, merged)) await writeHistory(transaction, profile.id, merged);
  }
}
