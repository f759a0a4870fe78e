import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { Photos } from './photos';

const MAX_SIDE_PIXELS = 768;
const JPEG_QUALITY = 0.8;

/** Re-encodes a small photo too, which converts HEIC and removes location metadata. */
async function resizePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);

    const { width, height } = image;
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

async function resizePickedPhoto(result: ImagePickerResult): Promise<string | null> {
  const asset = result.assets?.[0];
  return asset ? resizePhoto(asset.uri) : null;
}

export function createExpoPhotos(): Photos {
  return {
    resizePhoto,
    async pickFromLibrary() {
      return resizePickedPhoto(await launchImageLibraryAsync({ mediaTypes: ['images'] }));
    },
    async getPendingPhoto() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? resizePickedPhoto(result) : null;
    },
  };
}
