import { z } from 'zod';

import { NewerFormatError } from '@/domain/newerFormatError';

import { getCollectionPrefix, getIndexKey, PRESERVED_PREFIX, VERSION_KEY } from './keys';
import { getKeysWithPrefix, type KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';
import { preserveValue } from './preservedValues';

/** Upgrades the data by one format version. It runs again when interrupted, so it is idempotent. */
type MigrationStep = (storage: KeyValueStorage) => Promise<void>;

const versionSchema = z.int().min(0);

async function createIndexes(storage: KeyValueStorage): Promise<void> {
  for (const name of ['profile', 'station', 'draft', 'feedback', 'preserved'] as const) {
    if ((await storage.getItem(getIndexKey(name))) !== null) continue;
    const prefix = name === 'preserved' ? PRESERVED_PREFIX : getCollectionPrefix(name);
    const keys = await getKeysWithPrefix(storage, prefix);
    const index = name === 'preserved' ? keys : keys.map((key) => key.slice(prefix.length));
    await storage.setItem(getIndexKey(name), JSON.stringify(index));
  }
}

/** The step at index n upgrades version n. Empty storage has version 0. */
export const MIGRATION_STEPS: readonly MigrationStep[] = [createIndexes];

/**
 * An absent or unreadable `markerText` reads as version 0, and a version beyond `steps` throws
 * `NewerFormatError`.
 */
export function parseFormatVersion(
  markerText: string | null,
  steps: readonly MigrationStep[],
): number {
  const version = parseJson(markerText, versionSchema) ?? 0;
  if (version > steps.length) throw new NewerFormatError(version, steps.length);
  return version;
}

export async function runMigrations(
  storage: KeyValueStorage,
  steps: readonly MigrationStep[],
): Promise<void> {
  const markerText = await storage.getItem(VERSION_KEY);
  const storedVersion = parseFormatVersion(markerText, steps);
  if (markerText !== null && parseJson(markerText, versionSchema) === null) {
    await preserveValue(storage, VERSION_KEY, markerText);
  }
  for (const [version, runStep] of steps.entries()) {
    if (version < storedVersion) continue;
    await runStep(storage);
    await storage.setItem(VERSION_KEY, JSON.stringify(version + 1));
  }
}
