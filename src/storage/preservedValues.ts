import { z } from 'zod';

import { getIndexKey, getOriginalKey, getPreservedKey, PRESERVED_PREFIX } from './keys';
import { getKeysWithPrefix, type KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';

const INDEX_KEY = getIndexKey('preserved');
const indexSchema = z.array(z.string().startsWith(PRESERVED_PREFIX));

/** The raw text of an unreadable value that was found under `key`. */
interface PreservedValue {
  key: string;
  preservedKey: string;
  text: string;
}

async function readIndex(storage: KeyValueStorage): Promise<string[]> {
  const index = parseJson(await storage.getItem(INDEX_KEY), indexSchema);
  return index ?? getKeysWithPrefix(storage, PRESERVED_PREFIX);
}

async function writeIndex(storage: KeyValueStorage, preservedKeys: string[]): Promise<void> {
  const index = new Set(preservedKeys);
  const currentText = await storage.getItem(INDEX_KEY);
  if (currentText !== null && parseJson(currentText, indexSchema) === null) {
    const preservedKey = await findPreservedKey(storage, INDEX_KEY, currentText);
    await storage.setItem(preservedKey, currentText);
    index.add(preservedKey);
  }
  await storage.setItem(INDEX_KEY, JSON.stringify([...index]));
}

/** Returns the first copy key of `key` that is unused or already holds `text`. */
async function findPreservedKey(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<string> {
  for (let copyIndex = 0; ; copyIndex++) {
    const preservedKey = getPreservedKey(key, copyIndex);
    const preservedText = await storage.getItem(preservedKey);
    if (preservedText === null || preservedText === text) return preservedKey;
  }
}

/** Copies the unreadable `text` of `key` to a key of its own. Idempotent. */
export async function preserveValue(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  const preservedKey = await findPreservedKey(storage, key, text);
  if ((await storage.getItem(preservedKey)) === text) return;
  // The index is written first: an entry without a copy is ignored, but an unlisted copy is lost.
  await writeIndex(storage, [...(await readIndex(storage)), preservedKey]);
  await storage.setItem(preservedKey, text);
}

export async function readPreservedValues(storage: KeyValueStorage): Promise<PreservedValue[]> {
  const values: PreservedValue[] = [];
  for (const preservedKey of await readIndex(storage)) {
    const text = await storage.getItem(preservedKey);
    if (text !== null) values.push({ key: getOriginalKey(preservedKey), preservedKey, text });
  }
  return values;
}

export async function deletePreservedValues(
  storage: KeyValueStorage,
  isDeletedKey: (originalKey: string) => boolean,
): Promise<void> {
  const index = await readIndex(storage);
  const deletedKeys = index.filter((preservedKey) => isDeletedKey(getOriginalKey(preservedKey)));
  if (deletedKeys.length === 0) return;
  for (const preservedKey of deletedKeys) await storage.removeItem(preservedKey);
  const remainingKeys = index.filter((preservedKey) => !deletedKeys.includes(preservedKey));
  await writeIndex(storage, remainingKeys);
}
