import path from 'node:path';

import { PREVIEW_SOURCE_DIRECTORY, PROJECT_DIRECTORY, runExpo } from './expoCli';

/** Exports a production build of the Expo root `sourceDirectory`, and returns its directory. */
export async function exportPreview(
  sourceDirectory = PREVIEW_SOURCE_DIRECTORY,
  buildName = 'preview',
): Promise<string> {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', buildName);
  const options = ['--platform', 'web', '--output-dir', outputDirectory];
  await runExpo(sourceDirectory, ['export', ...options], 'errors');
  return outputDirectory;
}
