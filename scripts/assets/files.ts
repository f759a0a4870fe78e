import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Resolves `projectPath`, a POSIX path relative to the project root, to an absolute path. */
export function resolveProjectPath(projectPath: string): string {
  return path.resolve(PROJECT_ROOT, projectPath);
}

/**
 * Lists the files below `directory` whose name ends with `extension`, as sorted POSIX paths
 * relative to `directory`. Returns an empty array when `directory` does not exist.
 */
export function listFiles(directory: string, extension: string): string[] {
  const absoluteDirectory = resolveProjectPath(directory);
  if (!fs.existsSync(absoluteDirectory)) return [];
  return fs
    .readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .filter((file) => fs.statSync(path.join(absoluteDirectory, file)).isFile())
    .map((file) => file.split(path.sep).join('/'))
    .sort();
}

export function readTextFile(projectPath: string): string {
  return fs.readFileSync(resolveProjectPath(projectPath), 'utf8');
}

/** Throws an error that names the file when it is not JSON or violates `schema`. */
export function readJsonFile<Value>(projectPath: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(readTextFile(projectPath)));
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${projectPath} is invalid:\n${detail}`, { cause: error });
  }
}

/** Writes through a rename, so that a running bundler never reads a partial file. */
export function writeFileAtomically(projectPath: string, content: string | Uint8Array): void {
  const absolutePath = resolveProjectPath(projectPath);
  const temporaryPath = `${absolutePath}.${process.pid}.tmp`;
  fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, absolutePath);
}
