import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

/** Calls `runTask` with a new empty directory, and deletes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  runTask: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'tslili-'));
  try {
    return await runTask(directory);
  } finally {
    await fs.rm(directory, { recursive: true, force: true });
  }
}
