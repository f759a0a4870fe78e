import type { ChildLayout } from '@/hooks/useChildLayout';
import { SPACING } from '@/theme/metrics';

import { RAILS_HEIGHT } from '../common/child/TiledLayer';

export const TILE_HEIGHT_RATIO = 1.08;

/** Tile sizes on a typical phone, in points. */
const ONLY_TILE_SIZE = 210;
const LARGE_TILE_SIZE = 156;
const SMALL_TILE_SIZE = 108;
/** The limits of the header's share of the screen height. */
const MIN_HEADER_FRACTION = 0.32;
const MAX_HEADER_FRACTION = 0.52;

interface PickerLayout {
  tileSize: number;
  gap: number;
  columnCount: number;
  rowCount: number;
  /** The rows that are mostly in view before scrolling. */
  visibleRowCount: number;
  railY: number;
  /** The space between the rails and the first row. */
  gridMargin: number;
}

/** Uses large tiles when all of them fit; otherwise small ones, under a header that makes room. */
export function getPickerLayout(
  { width, height, insets, scale }: ChildLayout,
  tileCount: number,
): PickerLayout {
  const gap = SPACING.md * scale;
  const minMargin = SPACING.lg * scale;
  const minRailY = height * MIN_HEADER_FRACTION;

  function layOutTiles(tileSize: number): PickerLayout {
    const maxColumnCount = Math.max(1, Math.floor((width - gap) / (tileSize + gap)));
    const rowCount = Math.ceil(tileCount / maxColumnCount);
    const columnCount = Math.ceil(tileCount / rowCount);
    const rowHeight = tileSize * TILE_HEIGHT_RATIO + gap;
    const gridHeight = rowCount * rowHeight;
    const spareHeight = height - insets.bottom - RAILS_HEIGHT * scale - gridHeight;
    const fittingRailY = Math.min(spareHeight - 2 * minMargin, height * MAX_HEADER_FRACTION);
    const railY = Math.max(minRailY, fittingRailY);
    const gridMargin = Math.max(minMargin, (spareHeight - railY) / 2);
    const visibleRowCount = Math.min(rowCount, Math.round((height - railY) / rowHeight));
    return { tileSize, gap, columnCount, rowCount, visibleRowCount, railY, gridMargin };
  }

  const largeLayout = layOutTiles((tileCount === 1 ? ONLY_TILE_SIZE : LARGE_TILE_SIZE) * scale);
  if (largeLayout.railY > minRailY) return largeLayout;
  return layOutTiles(Math.min(SMALL_TILE_SIZE * Math.max(1, scale), width / 3.5));
}
