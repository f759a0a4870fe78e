import { IMAGE_ASSETS } from '@/data/generated/imageAssets';
import type { MediaUri } from '@/domain/schemas/mediaUri';
import { resolveSource } from '@/services/media/resolveSource';

import { useServices } from './useStores';

export function useImageSource(uri: MediaUri): ReturnType<typeof resolveSource> {
  return resolveSource(uri, IMAGE_ASSETS, useServices().media);
}
