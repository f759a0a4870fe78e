import { getAssetId, getFileName, type MediaUri } from '@/domain/schemas/mediaUri';

import type { MediaStore } from './mediaStore';

/** Returns what a player or an image view loads, or null when `assets` lacks the asset. */
export function resolveSource(
  uri: MediaUri,
  assets: Record<string, () => number>,
  media: MediaStore,
): number | { uri: string } | null {
  const fileName = getFileName(uri);
  if (fileName !== null) {
    return { uri: media.resolveUri(fileName) };
  }
  return assets[getAssetId(uri) ?? '']?.() ?? null;
}
