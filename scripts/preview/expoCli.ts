import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { resolveProjectPath } from '../assets/files';

export const PROJECT_DIRECTORY = resolveProjectPath('.');
export const PREVIEW_SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI without network access, and rejects when it exits with an error code. */
export async function runExpo(
  projectDirectory: string,
  args: string[],
  output: 'all' | 'errors',
): Promise<void> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ['inherit', output === 'all' ? 'inherit' : 'ignore', 'inherit'],
  });
  const stopChild = (): void => void child.kill();
  process.once('SIGTERM', stopChild);
  await once(child, 'exit');
  process.off('SIGTERM', stopChild);

  if (child.exitCode !== 0) {
    throw new Error(`"expo ${args.join(' ')}" ended with ${child.exitCode ?? child.signalCode}`);
  }
}
