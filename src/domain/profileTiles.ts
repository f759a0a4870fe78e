import { AVATAR_COUNT, PROFILE_COLOR_COUNT, type ChildProfile } from './schemas/profile';

/** What a child who cannot read recognizes in the profile picker. */
export type ProfileTile = Pick<ChildProfile, 'avatarId' | 'colorId'>;

/** The two counts are coprime, so this lists every tile once, and neighbours differ in both ids. */
const ALL_TILES: ProfileTile[] = Array.from(
  { length: AVATAR_COUNT * PROFILE_COLOR_COUNT },
  (_, index) => ({ avatarId: index % AVATAR_COUNT, colorId: index % PROFILE_COLOR_COUNT }),
);

export function isSameTile(first: ProfileTile, second: ProfileTile): boolean {
  return first.avatarId === second.avatarId && first.colorId === second.colorId;
}

export function findTileOwner(
  profiles: ChildProfile[],
  tile: ProfileTile,
): ChildProfile | undefined {
  return profiles.find((profile) => isSameTile(profile, tile));
}

/** Returns the unused tile with the rarest avatar, then the rarest colour, if any is unused. */
export function findUnusedTile(profiles: ChildProfile[]): ProfileTile | undefined {
  const countUses = (key: keyof ProfileTile, tile: ProfileTile): number =>
    profiles.filter((profile) => profile[key] === tile[key]).length;

  return ALL_TILES.filter((tile) => !findTileOwner(profiles, tile)).sort(
    (first, second) =>
      countUses('avatarId', first) - countUses('avatarId', second) ||
      countUses('colorId', first) - countUses('colorId', second),
  )[0];
}
