import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import type { Bundle, BundleFile, RequiredAsset } from './bundleChecks';
import { listFiles, readJsonFile, resolveProjectPath } from '../assets/files';
import { PROJECT_DIRECTORY, runExpo } from '../preview/expoCli';

const PLATFORMS = ['android', 'ios'] as const;
const REQUIRED_ASSET_DIRECTORIES = ['assets/audio', 'assets/images'];
/** The asset builds' record of source hashes, which the app does not load. */
const BUILD_MANIFEST_NAME = 'manifest.json';

const KINDS_BY_EXTENSION: Record<string, BundleFile['kind']> = {
  m4a: 'audio',
  png: 'images',
  webp: 'images',
  ttf: 'fonts',
};

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({
      bundle: z.string().endsWith('.hbc'),
      assets: z.array(z.object({ path: z.string(), ext: z.string() })),
    }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function hashFile(filePath: string): string {
  return createHash('md5').update(fs.readFileSync(filePath)).digest('hex');
}

export function listRequiredAssets(): RequiredAsset[] {
  return REQUIRED_ASSET_DIRECTORIES.flatMap((directory) =>
    listFiles(directory, '').map((file) => `${directory}/${file}`),
  )
    .filter((assetPath) => path.posix.basename(assetPath) !== BUILD_MANIFEST_NAME)
    .map((assetPath) => ({ path: assetPath, hash: hashFile(resolveProjectPath(assetPath)) }));
}

/** Exports the production Hermes bundles of the phone app and describes their contents. */
export async function exportBundles(outputDirectory: string): Promise<Bundle[]> {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputOptions = ['--source-maps', '--output-dir', outputDirectory];
  await runExpo(PROJECT_DIRECTORY, ['export', ...platformOptions, ...outputOptions], 'errors');

  function describeFile(relativePath: string, kind: BundleFile['kind']): BundleFile {
    const filePath = path.join(outputDirectory, relativePath);
    return { kind, size: fs.statSync(filePath).size, hash: hashFile(filePath) };
  }

  const metadata = readJsonFile(path.join(outputDirectory, 'metadata.json'), metadataSchema);
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = metadata.fileMetadata[platform];
    const { sources } = readJsonFile(path.join(outputDirectory, `${bundle}.map`), sourceMapSchema);
    return {
      platform,
      sourcePaths: sources.map((source) => source.replace(/^\//, '')),
      files: [
        describeFile(bundle, 'bytecode'),
        ...assets.map((asset) =>
          describeFile(asset.path, KINDS_BY_EXTENSION[asset.ext] ?? 'other'),
        ),
      ],
    };
  });
}
