import { getFileName, toFileUri, type MediaUri } from '../schemas/mediaUri';
import type { Item } from '../schemas/station';

export function getItemUris({ imageUri, audioUri, segmentedAudioUri }: Item): MediaUri[] {
  return segmentedAudioUri ? [imageUri, audioUri, segmentedAudioUri] : [imageUri, audioUri];
}

/** Returns the distinct media files that `items` refer to. */
export function getFileNames(items: Item[]): string[] {
  return [...new Set(items.flatMap(getItemUris).flatMap((uri) => getFileName(uri) ?? []))];
}

export function renameItemFiles(item: Item, newNameByOldName: Map<string, string>): Item {
  function renameUri(uri: MediaUri): MediaUri {
    const newName = newNameByOldName.get(getFileName(uri) ?? '');
    return newName === undefined ? uri : toFileUri(newName);
  }
  return {
    ...item,
    imageUri: renameUri(item.imageUri),
    audioUri: renameUri(item.audioUri),
    segmentedAudioUri: item.segmentedAudioUri && renameUri(item.segmentedAudioUri),
  };
}
