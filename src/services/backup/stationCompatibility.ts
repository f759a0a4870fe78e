import { getBuiltInContent } from '@/data/builtInStations';
import { AUDIO_ASSETS } from '@/data/generated/audioAssets';
import { IMAGE_ASSETS } from '@/data/generated/imageAssets';
import { ArchiveError } from '@/domain/backup/archiveError';
import { getItemUris } from '@/domain/backup/stationMedia';
import { PRACTICE_STATION_ID } from '@/domain/schemas/attempt';
import { getAssetId } from '@/domain/schemas/mediaUri';
import type { CustomStation } from '@/domain/schemas/station';

const ASSET_IDS = new Set([...Object.keys(IMAGE_ASSETS), ...Object.keys(AUDIO_ASSETS)]);

/** Throws `ArchiveError` when the station has a reserved id or needs an asset that is not bundled. */
export function assertCompatibleStation({ station, items }: CustomStation): void {
  if (station.id === PRACTICE_STATION_ID || getBuiltInContent(station.id) !== null) {
    throw new ArchiveError('invalidContent', `stationId="${station.id}" is reserved`);
  }
  const itemAssetIds = items.flatMap(getItemUris).flatMap((uri) => getAssetId(uri) ?? []);
  const unknownId = [`words/${station.iconId}`, ...itemAssetIds].find((id) => !ASSET_IDS.has(id));
  if (unknownId !== undefined) throw new ArchiveError('unknownAsset', `assetId="${unknownId}"`);
}
