import { readChildRecord, removeStationHistory } from './childHistories';
import { DRAFTS, PROFILES, readIds, readMembers, removeMember, STATIONS } from './collections';
import { getHistoryPrefix, getMemberKey } from './keys';
import { getKeysWithPrefix } from './keyValueStorage';
import { deletePreservedValues } from './preservedValues';
import type { ValidatedStorage } from './validatedStorage';

/** Removes everything about the child, including unreadable values and their copies. */
export async function removeChild(transaction: ValidatedStorage, childId: string): Promise<void> {
  const historyPrefix = getHistoryPrefix(childId);
  await removeMember(transaction, PROFILES, childId);
  for (const key of await getKeysWithPrefix(transaction.raw, historyPrefix)) {
    await transaction.raw.removeItem(key);
  }
  await deletePreservedValues(
    transaction.raw,
    (key) => key === getMemberKey('profile', childId) || key.startsWith(historyPrefix),
  );
}

export async function removeStation(
  transaction: ValidatedStorage,
  stationId: string,
): Promise<void> {
  await removeMember(transaction, STATIONS, stationId);
  for (const draft of await readMembers(transaction, DRAFTS)) {
    const draftStationId = draft.kind === 'item' ? draft.stationId : draft.id;
    if (draftStationId === stationId) await removeMember(transaction, DRAFTS, draft.id);
  }
  for (const childId of await readIds(transaction, 'profile')) {
    // The record tells whether the child played here, which saves reading every child's history.
    const record = await readChildRecord(transaction, childId);
    const hasPlayed = record?.progressByStation[stationId] ?? record?.summary.stations[stationId];
    if (hasPlayed) await removeStationHistory(transaction, childId, stationId);
  }
}
