import { z } from 'zod';

import { sortByTime } from '@/domain/backup/childHistory';
import { noticeSchema } from '@/domain/schemas/notice';
import { settingsSchema } from '@/domain/schemas/settings';

import {
  readChildRecord,
  readHistory,
  removeStationHistory,
  writeRecordChange,
} from './childHistories';
import {
  DRAFTS,
  FEEDBACK,
  PROFILES,
  readIds,
  readMembers,
  removeMember,
  STATIONS,
  writeMember,
  type Collection,
} from './collections';
import { removeChild, removeStation } from './deletions';
import { mergeImportedData } from './importMerge';
import { createJournalledStorage } from './journal';
import { DISMISSED_KEY, getMemberKey, NOTICES_KEY, SETTINGS_KEY, VERSION_KEY } from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { readReferencedFileNames } from './mediaReferences';
import { MIGRATION_STEPS, parseFormatVersion, runMigrations } from './migrations';
import { readPreservedValues } from './preservedValues';
import type { Repository } from './repository';
import { createSerialQueue } from './serialQueue';
import { createValidatedStorage, type ValidatedStorage } from './validatedStorage';

const noticesSchema = z.array(noticeSchema);
const dismissedKeysSchema = z.array(z.string());

export function createRepository(keyValueStorage: KeyValueStorage): Repository {
  const enqueue = createSerialQueue();
  const unpreservedKeys = new Set<string>();
  const journalledStorage = createJournalledStorage(keyValueStorage);
  const storage = createValidatedStorage(journalledStorage, unpreservedKeys);

  function runCall<T>(call: () => Promise<T>): Promise<T> {
    return enqueue(async () => {
      await journalledStorage.recoverTransaction();
      return call();
    });
  }

  function runTransaction<T>(update: (transaction: ValidatedStorage) => Promise<T>): Promise<T> {
    return journalledStorage.runTransaction((transaction) =>
      update(createValidatedStorage(transaction, unpreservedKeys)),
    );
  }

  async function saveMember<T>(collection: Collection<T>, member: T): Promise<void> {
    const isIndexed = (await readIds(storage, collection.name)).includes(collection.getId(member));
    if (isIndexed) await writeMember(storage, collection, member);
    else await runTransaction((transaction) => writeMember(transaction, collection, member));
  }

  return {
    open: () =>
      enqueue(async () => {
        // The version comes first: the journal of a later release must stay untouched.
        const markerText = await keyValueStorage.getItem(VERSION_KEY);
        const version = parseFormatVersion(markerText, MIGRATION_STEPS);
        await journalledStorage.recoverTransaction();
        if (version < MIGRATION_STEPS.length)
          await runMigrations(journalledStorage, MIGRATION_STEPS);
      }),
    getUnreadableKeys: () =>
      runCall(async () => {
        const dismissedKeys = await storage.readValue(DISMISSED_KEY, dismissedKeysSchema);
        const keys = (await readPreservedValues(journalledStorage))
          .filter(({ preservedKey }) => !dismissedKeys?.includes(preservedKey))
          .map(({ key }) => key);
        return [...new Set([...keys, ...unpreservedKeys])];
      }),
    dismissUnreadableKeys: () =>
      runCall(async () => {
        const preservedValues = await readPreservedValues(journalledStorage);
        const dismissedKeys = preservedValues.map(({ preservedKey }) => preservedKey);
        await storage.writeValue(DISMISSED_KEY, dismissedKeysSchema, dismissedKeys);
      }),
    getReferencedFileNames: () => runCall(() => readReferencedFileNames(storage)),

    getSettings: () => runCall(() => storage.readValue(SETTINGS_KEY, settingsSchema)),
    saveSettings: (settings) =>
      runCall(() => storage.writeValue(SETTINGS_KEY, settingsSchema, settings)),

    getProfiles: () =>
      runCall(async () =>
        sortByTime(await readMembers(storage, PROFILES), (profile) => profile.createdAt),
      ),
    saveProfile: (profile) => runCall(() => saveMember(PROFILES, profile)),
    deleteProfile: (childId) =>
      runCall(() => runTransaction((transaction) => removeChild(transaction, childId))),

    getChildRecord: (childId) => runCall(() => readChildRecord(storage, childId)),
    updateChildRecord: (childId, change) =>
      runCall(async () => {
        const profileText = await journalledStorage.getItem(getMemberKey('profile', childId));
        if (profileText !== null) await writeRecordChange(storage, childId, change);
      }),
    getAttempts: (childId) => runCall(async () => (await readHistory(storage, childId)).attempts),
    getChildHistory: (childId) => runCall(() => readHistory(storage, childId)),
    resetStation: (childId, stationId) =>
      runCall(() =>
        runTransaction((transaction) => removeStationHistory(transaction, childId, stationId)),
      ),

    getCustomStations: () =>
      runCall(async () =>
        sortByTime(await readMembers(storage, STATIONS), ({ station }) => station.createdAt),
      ),
    saveCustomStation: (customStation) => runCall(() => saveMember(STATIONS, customStation)),
    deleteCustomStation: (stationId) =>
      runCall(() => runTransaction((transaction) => removeStation(transaction, stationId))),

    getDrafts: () => runCall(() => readMembers(storage, DRAFTS)),
    saveDraft: (draft) => runCall(() => saveMember(DRAFTS, draft)),
    deleteDraft: (draftId) =>
      runCall(async () => {
        if (!(await readIds(storage, 'draft')).includes(draftId)) return;
        await runTransaction((transaction) => removeMember(transaction, DRAFTS, draftId));
      }),

    getFeedback: () => runCall(() => readMembers(storage, FEEDBACK)),
    saveFeedback: (feedback) => runCall(() => saveMember(FEEDBACK, feedback)),

    getNotices: () => runCall(() => storage.readValue(NOTICES_KEY, noticesSchema)),
    saveNotices: (notices) =>
      runCall(() => storage.writeValue(NOTICES_KEY, noticesSchema, notices)),

    importData: (data) =>
      runCall(() => runTransaction((transaction) => mergeImportedData(transaction, data))),
  };
}
