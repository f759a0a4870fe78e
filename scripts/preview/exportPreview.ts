import path from 'node:path';

import { PREVIEW_SOURCE_DIRECTORY, PROJECT_DIRECTORY, runExpo } from './expoCli';

const DEFAULT_OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'preview');

/** Exports a production build of the preview and returns `outputDirectory`. */
export async function exportPreview(outputDirectory = DEFAULT_OUTPUT_DIRECTORY): Promise<string> {
  const options = ['--platform', 'web', '--output-dir', outputDirectory];
  await runExpo(PREVIEW_SOURCE_DIRECTORY, ['export', ...options], 'errors');
  return outputDirectory;
}
