import path from 'node:path';

import { findBundleProblems, formatSizes } from './bundle/bundleChecks';
import { exportBundles, listRequiredAssets } from './bundle/exportBundles';
import { findNativeProjectProblems } from './bundle/nativeProjectChecks';
import { prebuildNativeProjects } from './bundle/prebuildNativeProjects';
import { runInTemporaryDirectory } from './common/temporaryDirectory';

async function findProblems(temporaryDirectory: string): Promise<string[]> {
  const requiredAssets = listRequiredAssets();
  const bundles = await exportBundles(path.join(temporaryDirectory, 'export'));
  const nativeDirectory = path.join(temporaryDirectory, 'native');
  await prebuildNativeProjects(nativeDirectory);

  console.log(`\n${bundles.map(formatSizes).join('\n')}`);
  console.log(`Required audio and image files: ${requiredAssets.length}`);
  return [
    ...bundles.flatMap((bundle) => findBundleProblems(bundle, requiredAssets)),
    ...findNativeProjectProblems(nativeDirectory),
  ];
}

async function checkBundle(): Promise<void> {
  const problems = await runInTemporaryDirectory(findProblems);
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('The bundles and the native projects pass every check.');
}

checkBundle().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
