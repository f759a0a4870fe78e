import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { Photos } from './photos';
import type { Logger } from '../services';

const MAX_SIDE_PIXELS = 768;
const JPEG_OPTIONS: SaveOptions = { format: SaveFormat.JPEG, compress: 0.8 };
const PNG_OPTIONS: SaveOptions = { format: SaveFormat.PNG };
/** Android's JPEG encoder turns the transparent pixels of these types black. */
const TRANSPARENT_MIME_TYPE = /^image\/(png|webp|gif)$/;

/** Re-encodes a small photo too, which converts HEIC and removes location metadata. */
async function saveResizedCopy(sourceUri: string, options: SaveOptions): Promise<string> {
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
    const { uri } = await image.saveAsync(options);
    return uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/** `deleteFile` removes the full-size file that the camera or the picker wrote to the cache. */
export function createExpoPhotos(deleteFile: (uri: string) => void, logger: Logger): Photos {
  function deleteSource(sourceUri: string): void {
    try {
      deleteFile(sourceUri);
    } catch (error) {
      logger.logError(`Could not delete sourceUri="${sourceUri}"`, error);
    }
  }

  async function resizePhoto(sourceUri: string, options = JPEG_OPTIONS): Promise<string> {
    try {
      return await saveResizedCopy(sourceUri, options);
    } finally {
      deleteSource(sourceUri);
    }
  }

  async function resizePickedPhoto(result: ImagePickerResult): Promise<string | null> {
    const asset = result.assets?.[0];
    if (!asset) return null;
    const mayBeTransparent = TRANSPARENT_MIME_TYPE.test(asset.mimeType ?? '');
    return resizePhoto(asset.uri, mayBeTransparent ? PNG_OPTIONS : JPEG_OPTIONS);
  }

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
