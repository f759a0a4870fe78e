import { z } from 'zod';

const ASSET_SCHEME = 'asset:';
const FILE_SCHEME = 'media:';

/**
 * `asset:<asset id>` names a bundled asset. `media:<file name>` names a file in the media
 * directory; the name is relative because the iOS container path changes between updates.
 */
export const mediaUriSchema = z
  .string()
  .regex(/^(asset:[a-z0-9_/]{1,100}|media:[\w-]{1,64}\.[a-z0-9]{2,4})$/);
export type MediaUri = z.infer<typeof mediaUriSchema>;

export function toAssetUri(assetId: string): MediaUri {
  return ASSET_SCHEME + assetId;
}

export function toFileUri(fileName: string): MediaUri {
  return FILE_SCHEME + fileName;
}

/** Returns null when `uri` names a media file. */
export function getAssetId(uri: MediaUri): string | null {
  return uri.startsWith(ASSET_SCHEME) ? uri.slice(ASSET_SCHEME.length) : null;
}

/** Returns null when `uri` names a bundled asset. */
export function getFileName(uri: MediaUri): string | null {
  return uri.startsWith(FILE_SCHEME) ? uri.slice(FILE_SCHEME.length) : null;
}

/** Returns the asset id of the clip of a unit such as `sha`. It spells the onset `?` as `q`. */
export function getUnitClipId(unit: string): string {
  return `units/${unit.replace('?', 'q')}`;
}

export function getUnitAudioUri(unit: string): MediaUri {
  return toAssetUri(getUnitClipId(unit));
}
