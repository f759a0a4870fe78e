import fs from 'node:fs';

import { resolveProjectPath, writeFileAtomically } from './assets/files';
import { type Manifest, writeManifest } from './assets/manifest';
import {
  generateImageMap,
  getImageStatus,
  hashImageSource,
  IMAGE_MANIFEST_PATH,
  IMAGE_MAP_PATH,
} from './images/imageOutputs';
import { listImageSources } from './images/imageSources';
import { renderImage } from './images/renderImage';

/** Renders missing and stale images and deletes unused ones. A failed image stops no other. */
async function buildImages(): Promise<void> {
  const sources = listImageSources();
  const { missing, stale, unused } = getImageStatus(sources);
  const outdatedPaths = new Set([...missing, ...stale]);
  const manifest: Manifest = {};
  const failures: string[] = [];

  for (const source of sources) {
    try {
      if (outdatedPaths.has(source.outputPath)) {
        writeFileAtomically(source.outputPath, await renderImage(source));
      }
      manifest[source.outputPath] = hashImageSource(source);
    } catch (error) {
      failures.push(`${source.outputPath}: ${error instanceof Error ? error.message : error}`);
    }
  }
  for (const unusedPath of unused) fs.rmSync(resolveProjectPath(unusedPath), { force: true });
  writeManifest(IMAGE_MANIFEST_PATH, manifest);
  writeFileAtomically(IMAGE_MAP_PATH, generateImageMap());

  const renderedCount = outdatedPaths.size - failures.length;
  console.log(`${sources.length} images: ${renderedCount} rendered, ${unused.length} deleted.`);
  if (failures.length > 0) {
    console.error(`Failed to build ${failures.length} images:\n${failures.join('\n')}`);
    process.exitCode = 1;
  }
}

void buildImages();
