import { toAssetUri, type MediaUri } from '@/domain/schemas/mediaUri';
import type { Station } from '@/domain/schemas/station';

/** The scene of custom stations and of focused practice. */
export const GENERIC_SCENE_ID = 'custom';

export type SceneLayer =
  | 'distance'
  | 'ground'
  | 'surroundings_left'
  | 'surroundings_right'
  | 'foreground_left'
  | 'foreground_right'
  | 'building'
  | 'patch';

export function getSceneId(station: Station): string {
  return station.builtIn ? station.id : GENERIC_SCENE_ID;
}

export function getSceneLayerUri(sceneId: string, layer: SceneLayer): MediaUri {
  return toAssetUri(`scenes/${sceneId}/${layer}`);
}

export function getStationIconUri(iconId: string): MediaUri {
  return toAssetUri(`words/${iconId}`);
}
