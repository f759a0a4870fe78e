import { z } from 'zod';

import { StorageWriteError } from '@/domain/storageWriteError';

import { getStagedKey, JOURNAL_KEY, STAGED_PREFIX } from './keys';
import { getKeysWithPrefix, type KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';
import { preserveValue } from './preservedValues';

const journalSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('staging') }),
  z.object({
    state: z.literal('committed'),
    changes: z.array(z.tuple([z.string(), z.enum(['set', 'remove'])])),
  }),
]);
type Journal = z.infer<typeof journalSchema>;
type Changes = Map<string, 'set' | 'remove'>;

/** Adds multi-key transactions to a storage. Calls must not overlap. */
interface JournalledStorage extends KeyValueStorage {
  /**
   * Completes or rolls back an interrupted transaction. When a write fails, reads still see the
   * transaction's outcome, and the recovery is repeated before the next write.
   */
  recoverTransaction(): Promise<void>;
  /** Stores all the writes of `update` and resolves, or stores none and rejects. */
  runTransaction<T>(update: (transaction: KeyValueStorage) => Promise<T>): Promise<T>;
}

/** Returns a view of `storage` with `changes` applied. Its writes are staged. */
function createTransactionView(storage: KeyValueStorage, changes: Changes): KeyValueStorage {
  async function getItem(key: string): Promise<string | null> {
    const change = changes.get(key);
    if (change === 'remove') return null;
    const stagedText = change === 'set' ? await storage.getItem(getStagedKey(key)) : null;
    return stagedText ?? storage.getItem(key);
  }

  return {
    getItem,
    getItems: (keys) => Promise.all(keys.map(getItem)),
    async setItem(key, value) {
      await storage.setItem(getStagedKey(key), value);
      changes.set(key, 'set');
    },
    async removeItem(key) {
      if (changes.get(key) === 'set') await storage.removeItem(getStagedKey(key));
      changes.set(key, 'remove');
    },
    async getAllKeys() {
      const keys = new Set([...(await storage.getAllKeys()), ...changes.keys()]);
      return [...keys].filter((key) => changes.get(key) !== 'remove');
    },
  };
}

/** Idempotent. Removals come first, so that they free space for the new values. */
async function applyChanges(storage: KeyValueStorage, changes: Changes): Promise<void> {
  for (const [key, change] of changes) {
    if (change === 'remove') await storage.removeItem(key);
  }
  for (const [key, change] of changes) {
    const stagedText = change === 'set' ? await storage.getItem(getStagedKey(key)) : null;
    if (stagedText === null) continue;
    await storage.setItem(key, stagedText);
    await storage.removeItem(getStagedKey(key));
  }
}

async function discardStagedValues(storage: KeyValueStorage): Promise<void> {
  for (const key of await getKeysWithPrefix(storage, STAGED_PREFIX)) await storage.removeItem(key);
}

export function createJournalledStorage(storage: KeyValueStorage): JournalledStorage {
  let isRecoveryNeeded = true;
  /** Differs from `storage` while a committed transaction is not fully applied. */
  let committedView = storage;

  function writeJournal(journal: Journal): Promise<void> {
    return storage.setItem(JOURNAL_KEY, JSON.stringify(journal));
  }

  async function finishTransaction(): Promise<void> {
    if (!isRecoveryNeeded) return;
    const text = await storage.getItem(JOURNAL_KEY);
    if (text !== null) {
      const journal = parseJson(text, journalSchema);
      if (journal?.state === 'committed') {
        const changes: Changes = new Map(journal.changes);
        committedView = createTransactionView(storage, changes);
        await applyChanges(storage, changes);
      } else {
        if (journal === null) await preserveValue(storage, JOURNAL_KEY, text);
        await discardStagedValues(storage);
      }
      await storage.removeItem(JOURNAL_KEY);
    }
    committedView = storage;
    isRecoveryNeeded = false;
  }

  async function recoverTransaction(): Promise<void> {
    try {
      await finishTransaction();
    } catch (error) {
      if (!(error instanceof StorageWriteError)) throw error;
    }
  }

  return {
    recoverTransaction,
    getItem: (key) => committedView.getItem(key),
    getItems: (keys) => committedView.getItems(keys),
    getAllKeys: () => committedView.getAllKeys(),

    async setItem(key, value) {
      await finishTransaction();
      await storage.setItem(key, value);
    },

    async removeItem(key) {
      await finishTransaction();
      await storage.removeItem(key);
    },

    async runTransaction(update) {
      await finishTransaction();
      isRecoveryNeeded = true;
      try {
        await writeJournal({ state: 'staging' });
        const changes: Changes = new Map();
        const result = await update(createTransactionView(storage, changes));
        await writeJournal({ state: 'committed', changes: [...changes] });
        return result;
      } finally {
        // The journal has decided the outcome. The next call repeats a recovery that fails here.
        await finishTransaction().catch(() => undefined);
      }
    },
  };
}
