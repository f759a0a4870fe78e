import { buildProfile } from '@test/builders/profiles';

import { findUnusedTile } from '../profileTiles';
import { AVATAR_COUNT, PROFILE_COLOR_COUNT, type ChildProfile } from '../schemas/profile';

const TILE_COUNT = AVATAR_COUNT * PROFILE_COLOR_COUNT;

function addChildren(childCount: number): ChildProfile[] {
  const profiles: ChildProfile[] = [];
  while (profiles.length < childCount) profiles.push(buildProfile(findUnusedTile(profiles)));
  return profiles;
}

describe('findUnusedTile', () => {
  it('uses every avatar before it repeats one', () => {
    const avatarIds = addChildren(AVATAR_COUNT).map(({ avatarId }) => avatarId);

    expect(new Set(avatarIds).size).toBe(AVATAR_COUNT);
  });

  it('never repeats a tile', () => {
    const tiles = addChildren(TILE_COUNT).map(({ avatarId, colorId }) => `${avatarId}:${colorId}`);

    expect(new Set(tiles).size).toBe(TILE_COUNT);
  });

  it('returns undefined when every tile is in use', () => {
    expect(findUnusedTile(addChildren(TILE_COUNT))).toBeUndefined();
  });
});
