import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from '../preview/expoCli';

const COPIED_PATHS = ['app.json', 'package.json', 'plugins', 'assets/app'];

/** Generates `android/` and `ios/` in `outputDirectory`, leaving the work tree untouched. */
export async function prebuildNativeProjects(outputDirectory: string): Promise<void> {
  for (const name of COPIED_PATHS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  fs.symlinkSync(modulesDirectory, path.join(outputDirectory, 'node_modules'), 'junction');
  await runExpo(outputDirectory, ['prebuild', '--no-install'], 'errors');
}
