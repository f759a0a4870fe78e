import { z } from 'zod';

import { StorageWriteError } from '@/domain/storageWriteError';

import type { KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';
import { preserveValue } from './preservedValues';

/** JSON values that are checked against a schema in both directions. */
export interface ValidatedStorage {
  raw: KeyValueStorage;
  /** Returns null for an absent or unreadable value. */
  readValue<T>(key: string, schema: z.ZodType<T>): Promise<T | null>;
  /** Reads `keys` in one request, and leaves out the absent and unreadable values. */
  readValues<T>(keys: string[], schema: z.ZodType<T>): Promise<T[]>;
  /** Preserves an unreadable value under `key` first, and rejects when it cannot. */
  writeValue<T>(key: string, schema: z.ZodType<T>, value: T): Promise<void>;
  /** Preserves an unreadable value under `key` first, and rejects when it cannot. */
  removeValue(key: string, schema: z.ZodType): Promise<void>;
}

/** Collects in `unpreservedKeys` each unreadable key that a read could not copy. */
export function createValidatedStorage(
  raw: KeyValueStorage,
  unpreservedKeys: Set<string>,
): ValidatedStorage {
  // Every round reads and replaces the record that the previous round wrote. This remembers that
  // the text is valid, so that it is validated once.
  let lastValid: { key: string; text: string } | null = null;

  function isKnownValid(key: string, text: string): boolean {
    return key === lastValid?.key && text === lastValid.text;
  }

  async function parseOrPreserve<T>(
    key: string,
    text: string | null,
    schema: z.ZodType<T>,
  ): Promise<T | null> {
    if (text === null) return null;
    const value = isKnownValid(key, text) ? JSON.parse(text) : parseJson(text, schema);
    if (value !== null) return value;
    try {
      await preserveValue(raw, key, text);
      unpreservedKeys.delete(key);
    } catch (error) {
      // A read must succeed on a full disk. The original stays in place until it is copied.
      if (!(error instanceof StorageWriteError)) throw error;
      unpreservedKeys.add(key);
    }
    return null;
  }

  async function preserveIfUnreadable(key: string, schema: z.ZodType): Promise<void> {
    const text = await raw.getItem(key);
    if (text !== null && !isKnownValid(key, text) && parseJson(text, schema) === null) {
      await preserveValue(raw, key, text);
    }
    unpreservedKeys.delete(key);
  }

  return {
    raw,

    readValue: async (key, schema) => parseOrPreserve(key, await raw.getItem(key), schema),

    async readValues<T>(keys: string[], schema: z.ZodType<T>) {
      const texts = await raw.getItems(keys);
      const values: T[] = [];
      // Preserving updates one shared index, so the values are parsed in turn.
      for (const [index, key] of keys.entries()) {
        const value = await parseOrPreserve(key, texts[index] ?? null, schema);
        if (value !== null) values.push(value);
      }
      return values;
    },

    async writeValue(key, schema, value) {
      const result = schema.safeParse(value);
      if (!result.success) {
        throw new TypeError(`Invalid value for key "${key}": ${z.prettifyError(result.error)}`);
      }
      await preserveIfUnreadable(key, schema);
      const text = JSON.stringify(result.data);
      await raw.setItem(key, text);
      lastValid = { key, text };
    },

    async removeValue(key, schema) {
      await preserveIfUnreadable(key, schema);
      await raw.removeItem(key);
    },
  };
}
