import { APP_ICON_DIRECTORY, IMAGE_DIRECTORY, type ImageSource } from './imageSources';
import { generateAssetMap } from '../assets/assetMap';
import { listFiles } from '../assets/files';
import {
  getOutputStatus,
  hashSource,
  type Manifest,
  type OutputStatus,
  readManifest,
} from '../assets/manifest';

export const IMAGE_MANIFEST_PATH = `${IMAGE_DIRECTORY}/manifest.json`;
export const IMAGE_MAP_PATH = 'src/data/generated/imageAssets.ts';

export function hashImageSource({ svg = '', size, encoding }: ImageSource): string {
  // Git may convert line endings on checkout, which does not change the image.
  return hashSource(svg.replaceAll('\r\n', '\n'), JSON.stringify({ size, encoding }));
}

/** Lists the WebP files that the app bundles, relative to the project root. */
export function listBundledImagePaths(): string[] {
  return listFiles(IMAGE_DIRECTORY, '.webp').map((file) => `${IMAGE_DIRECTORY}/${file}`);
}

/** Compares the files on disk with `sources`. The keys of the result are output paths. */
export function getImageStatus(sources: readonly ImageSource[]): OutputStatus {
  const expected: Manifest = Object.fromEntries(
    sources.map((source) => [source.outputPath, hashImageSource(source)]),
  );
  const appIconPaths = listFiles(APP_ICON_DIRECTORY, '.png').map(
    (file) => `${APP_ICON_DIRECTORY}/${file}`,
  );
  return getOutputStatus(expected, readManifest(IMAGE_MANIFEST_PATH), [
    ...listBundledImagePaths(),
    ...appIconPaths,
  ]);
}

/** Maps only files that exist, because one unresolved `require` fails the whole bundle. */
export function generateImageMap(): string {
  const entries = listFiles(IMAGE_DIRECTORY, '.webp').map((file) => [
    file.replace(/\.webp$/, ''),
    `${IMAGE_DIRECTORY}/${file}`,
  ]);
  return generateAssetMap({
    modulePath: IMAGE_MAP_PATH,
    exportName: 'IMAGE_ASSETS',
    buildCommand: 'npm run build:images',
    assetPaths: Object.fromEntries(entries),
  });
}
