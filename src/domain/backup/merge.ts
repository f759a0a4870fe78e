import { ArchiveError } from './archiveError';
import { sortByTime, type ChildHistory } from './childHistory';
import { findTileOwner, findUnusedTile } from '../profileTiles';
import type { ChildProfile } from '../schemas/profile';
import { MAX_ITEM_COUNT, type CustomStation } from '../schemas/station';

/** Returns the `imported` values whose id is not among the `local` ones. */
export function getNewValues<T extends { id: string }>(local: T[], imported: T[]): T[] {
  const localIds = new Set(local.map(({ id }) => id));
  return imported.filter(({ id }) => !localIds.has(id));
}

/** Adds the new items. The local title, icon and items win. */
export function mergeStations(local: CustomStation | null, imported: CustomStation): CustomStation {
  if (local === null) return imported;
  const items = [...local.items, ...getNewValues(local.items, imported.items)];
  if (items.length > MAX_ITEM_COUNT) {
    const detail = `stationId="${local.station.id}" would have itemCount=${items.length}`;
    throw new ArchiveError('stationFull', detail);
  }
  return { station: local.station, items };
}

function mergeProgress(
  local: ChildHistory['progressByStation'],
  imported: ChildHistory['progressByStation'],
): ChildHistory['progressByStation'] {
  const merged = { ...local };
  for (const [stationId, importedProgress] of Object.entries(imported)) {
    const progress = local[stationId] ?? importedProgress;
    merged[stationId] = { ...progress, stars: Math.max(progress.stars, importedProgress.stars) };
  }
  return merged;
}

/** Joins the attempts by id and keeps the best stars. The local run of each station wins. */
export function mergeHistories(local: ChildHistory, imported: ChildHistory): ChildHistory {
  const attempts = [...local.attempts, ...getNewValues(local.attempts, imported.attempts)];
  return {
    progressByStation: mergeProgress(local.progressByStation, imported.progressByStation),
    demonstratedTypes: [...new Set([...local.demonstratedTypes, ...imported.demonstratedTypes])],
    attempts: sortByTime(attempts, (attempt) => attempt.at),
  };
}

/**
 * Returns the `imported` profiles that are new. One whose tile belongs to a `local` child gets an
 * unused tile, since a child who cannot read finds the profile by it.
 */
export function getNewProfiles(local: ChildProfile[], imported: ChildProfile[]): ChildProfile[] {
  const profiles = getNewValues(local, imported);
  for (const [index, profile] of profiles.entries()) {
    if (!findTileOwner(local, profile)) continue;
    profiles[index] = { ...profile, ...findUnusedTile([...local, ...profiles]) };
  }
  return profiles;
}
