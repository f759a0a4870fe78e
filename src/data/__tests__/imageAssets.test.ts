import fs from 'node:fs';

import { findAndroidNameCollisions } from '../../../scripts/assets/androidResourceNames';
import { listFiles, readTextFile, resolveProjectPath } from '../../../scripts/assets/files';
import {
  generateImageMap,
  getImageStatus,
  IMAGE_MAP_PATH,
  listBundledImagePaths,
} from '../../../scripts/images/imageOutputs';
import { listImageSources } from '../../../scripts/images/imageSources';

const MAX_WORD_IMAGE_BYTES = 4_500_000;

describe('committed images (regenerate with `npm run build:images`)', () => {
  const status = getImageStatus(listImageSources());

  test('every source has an image', () => {
    expect(status.missing).toEqual([]);
  });

  test('every image has a source', () => {
    expect(status.unused).toEqual([]);
  });

  test('every image was rendered from the current version of its source', () => {
    expect(status.stale).toEqual([]);
  });

  test('the asset map lists exactly the images on disk', () => {
    expect(readTextFile(IMAGE_MAP_PATH).replaceAll('\r\n', '\n')).toBe(generateImageMap());
  });

  test('no two images share an Android resource name', () => {
    expect(findAndroidNameCollisions(listBundledImagePaths())).toEqual([]);
  });

  test('the word images total less than 4.5 MB', () => {
    const totalBytes = listFiles('assets/images/words', '.webp')
      .map((file) => fs.statSync(resolveProjectPath(`assets/images/words/${file}`)).size)
      .reduce((sum, size) => sum + size, 0);

    expect(totalBytes).toBeLessThan(MAX_WORD_IMAGE_BYTES);
  });
});
