import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { z } from 'zod';

import { readJsonFile, resolveProjectPath, writeFileAtomically } from './files';

const HASH_LENGTH = 16;

const manifestSchema = z.record(z.string(), z.string());

/** Maps the key of each output (its id or path) to the hash of the source it was built from. */
export type Manifest = z.infer<typeof manifestSchema>;

export interface OutputStatus {
  /** Expected keys without an output file. */
  missing: string[];
  /** Output files that no source produces. */
  unused: string[];
  /** Output files built from a source that has changed since. */
  stale: string[];
}

/** Hashes everything that determines an output: its source content and its build parameters. */
export function hashSource(...parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part).update('\0');
  return hash.digest('hex').slice(0, HASH_LENGTH);
}

/** Returns an empty manifest when `manifestPath` does not exist, which forces a full build. */
export function readManifest(manifestPath: string): Manifest {
  if (!fs.existsSync(resolveProjectPath(manifestPath))) return {};
  return readJsonFile(manifestPath, manifestSchema);
}

export function writeManifest(manifestPath: string, manifest: Manifest): void {
  const sortedEntries = Object.keys(manifest)
    .sort()
    .map((key) => [key, manifest[key]]);
  const json = JSON.stringify(Object.fromEntries(sortedEntries), null, 2);
  writeFileAtomically(manifestPath, `${json}\n`);
}

/**
 * Compares the hashes of the current sources (`expected`) with those of the last build
 * (`recorded`) and with the keys of the output files on disk (`existingKeys`).
 */
export function getOutputStatus(
  expected: Manifest,
  recorded: Manifest,
  existingKeys: readonly string[],
): OutputStatus {
  const existing = new Set(existingKeys);
  const expectedKeys = Object.keys(expected);
  return {
    missing: expectedKeys.filter((key) => !existing.has(key)),
    unused: existingKeys.filter((key) => !(key in expected)),
    stale: expectedKeys.filter((key) => existing.has(key) && recorded[key] !== expected[key]),
  };
}
