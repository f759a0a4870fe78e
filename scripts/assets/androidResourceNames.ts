import { groupBy } from '@/domain/collections';

/** Returns the Android resource name that React Native derives from `assetPath`. */
function getAndroidResourceName(assetPath: string): string {
  return assetPath
    .replace(/\.[^./]+$/, '')
    .toLowerCase()
    .replaceAll('/', '_')
    .replace(/[^a-z0-9_]/g, '');
}

/** Returns each group of `assetPaths` that would overwrite one another in an Android build. */
export function findAndroidNameCollisions(assetPaths: readonly string[]): string[][] {
  const pathsByName = groupBy(assetPaths, getAndroidResourceName);
  return [...pathsByName.values()].filter((paths) => paths.length > 1);
}
