import type { Manifest } from './archiveFormat';
import { getNewProfiles, getNewValues, mergeStations } from './merge';
import { isSameTile } from '../profileTiles';
import type { ChildProfile } from '../schemas/profile';
import type { CustomStation, Station } from '../schemas/station';

export interface ChildPreview {
  /** A new child has the tile that the import assigns. */
  profile: ChildProfile;
  isNew: boolean;
  isTileChanged: boolean;
}

export interface StationPreview {
  station: Station;
  isNew: boolean;
  words: string[];
  newItemCount: number;
}

/** What an archive holds, compared with the data on this device. */
export interface ArchivePreview {
  kind: Manifest['kind'];
  createdAt: string;
  children: ChildPreview[];
  stations: StationPreview[];
}

interface LocalData {
  profiles: ChildProfile[];
  stations: CustomStation[];
}

function previewChild(imported: ChildProfile, newProfiles: ChildProfile[]): ChildPreview {
  const newProfile = newProfiles.find(({ id }) => id === imported.id);
  const profile = newProfile ?? imported;
  return {
    profile,
    isNew: newProfile !== undefined,
    isTileChanged: !isSameTile(profile, imported),
  };
}

function previewStation(imported: CustomStation, localStations: CustomStation[]): StationPreview {
  const local = localStations.find(({ station }) => station.id === imported.station.id) ?? null;
  return {
    station: mergeStations(local, imported).station,
    isNew: local === null,
    words: imported.items.map(({ word }) => word),
    newItemCount: getNewValues(local?.items ?? [], imported.items).length,
  };
}

/** Throws `ArchiveError` when a station cannot be merged. */
export function buildArchivePreview(
  manifest: Manifest,
  stations: CustomStation[],
  local: LocalData,
): ArchivePreview {
  const newProfiles = getNewProfiles(local.profiles, manifest.profiles);
  return {
    kind: manifest.kind,
    createdAt: manifest.createdAt,
    children: manifest.profiles.map((profile) => previewChild(profile, newProfiles)),
    stations: stations.map((station) => previewStation(station, local.stations)),
  };
}
