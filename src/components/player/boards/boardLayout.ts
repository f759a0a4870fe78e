import { getBasketId } from '@/data/scripts/cues';
import type { Move, Round } from '@/domain/rounds/round';
import { MAX_COUNT_ANSWER } from '@/domain/schemas/exercise';

import type { Box, Point } from '../../common/placement';

export const COUNT_ANSWERS = Array.from({ length: MAX_COUNT_ANSWER }, (_, index) => index + 1);
/** Three baskets on a phone are narrower than their drawing, so that their labels stay large. */
const BASKET_ASPECT_RATIOS = { min: 0.9, max: 200 / 170 };

/** Sizes on a typical phone, in points. */
const GAP = 16;
const WAGON_ROW_HEIGHT = 88;
const MAX_NUMBER_SIZE = 112;
const MAX_CARD_SIZE = 160;
const MAX_BASKET_SLOT_WIDTH = 200;
const MAX_BASKET_HEIGHT = 153;
/** How far outside a target the centre of a dropped card may be, relative to the target's size. */
const DROP_TOLERANCE = 0.15;

export interface BoardLayout {
  area: Box;
  /** Keyed by item id, `getNumberId` or `getBasketId`. */
  boxById: Record<string, Box>;
  /** The strip above the options of a choice round. */
  wagonRow: Box;
}

export function getNumberId(value: number): string {
  return `number:${value}`;
}

export function getBox(layout: BoardLayout, id: string): Box {
  const box = layout.boxById[id];
  if (!box) throw new Error(`The board has no option with id "${id}"`);
  return box;
}

/** Arranges squares from right to left, in as many rows as makes them largest. */
function layOutGrid(ids: string[], area: Box, maxSize: number, gap: number): Record<string, Box> {
  const grids = [1, 2, 3].map((rowCount) => {
    const columnCount = Math.ceil(ids.length / rowCount);
    const size = Math.min(
      maxSize,
      (area.width - gap * (columnCount - 1)) / columnCount,
      (area.height - gap * (rowCount - 1)) / rowCount,
    );
    return { rowCount, columnCount, size };
  });
  const { rowCount, columnCount, size } = grids.reduce((best, grid) =>
    grid.size > best.size ? grid : best,
  );
  const entries = ids.map((id, index): [string, Box] => {
    const row = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, ids.length - row * columnCount);
    const x = ((rowLength - 1) / 2 - (index % columnCount)) * (size + gap);
    const y = area.y + (row - (rowCount - 1) / 2) * (size + gap);
    return [id, { x, y, width: size, height: size }];
  });
  return Object.fromEntries(entries);
}

function layOutBaskets(
  itemId: string,
  basketIds: string[],
  area: Box,
  scale: number,
): Record<string, Box> {
  const gap = GAP * scale;
  // The baskets' drawings have their own side margins, so their slots may overhang `area`.
  const slotWidth = Math.min(MAX_BASKET_SLOT_WIDTH * scale, (area.width + gap) / basketIds.length);
  const maxWidth = slotWidth - gap / 2;
  const height = Math.min(
    MAX_BASKET_HEIGHT * scale,
    area.height * 0.42,
    maxWidth / BASKET_ASPECT_RATIOS.min,
  );
  const width = Math.min(maxWidth, height * BASKET_ASPECT_RATIOS.max);
  const cardSize = Math.min(MAX_CARD_SIZE * scale, (area.height - height) * 0.72);
  const margin = (area.height - height - cardSize) * 0.18;
  const cardY = area.y - (area.height - cardSize) / 2 + margin;
  const y = area.y + (area.height - height) / 2 - margin;
  const basketEntries = basketIds.map((id, index): [string, Box] => {
    const x = ((basketIds.length - 1) / 2 - index) * slotWidth;
    return [id, { x, y, width, height }];
  });
  const cardBox = { x: 0, y: cardY, width: cardSize, height: cardSize };
  return { [itemId]: cardBox, ...Object.fromEntries(basketEntries) };
}

/** Computes every position from `area`, so that a drop needs no measuring. */
export function getBoardLayout(round: Round, area: Box, scale: number): BoardLayout {
  const gap = GAP * scale;
  const rowHeight = WAGON_ROW_HEIGHT * scale;
  const belowRow = { ...area, y: area.y + rowHeight / 2, height: area.height - rowHeight };
  let boxById: Record<string, Box>;

  if (round.mode === 'pairs') {
    const itemIds = round.payload.items.map(({ id }) => id);
    boxById = layOutGrid(itemIds, area, MAX_CARD_SIZE * scale, gap * 1.25);
  } else if (round.mode === 'basket') {
    const basketIds = round.payload.baskets.map(({ sound }) => getBasketId(sound));
    boxById = layOutBaskets(round.payload.item.id, basketIds, area, scale);
  } else if ('options' in round.payload) {
    const itemIds = round.payload.options.map(({ id }) => id);
    boxById = layOutGrid(itemIds, belowRow, MAX_CARD_SIZE * scale, gap);
  } else {
    // Numbers take at most two rows, even where three rows would be larger.
    const numberArea = {
      ...belowRow,
      height: Math.min(belowRow.height, MAX_NUMBER_SIZE * scale * 2 + gap),
    };
    boxById = layOutGrid(COUNT_ANSWERS.map(getNumberId), numberArea, MAX_NUMBER_SIZE * scale, gap);
  }

  const areaTop = area.y - area.height / 2;
  const optionsTop = Math.min(...Object.values(boxById).map((box) => box.y - box.height / 2));
  const wagonRow = {
    ...area,
    y: (areaTop + optionsTop - gap * 1.75) / 2,
    height: rowHeight - gap * 2,
  };
  return { area, boxById, wagonRow };
}

/** Returns the nearest of `targetIds` under `point`, or null on empty space. */
export function findDropTarget(
  layout: BoardLayout,
  targetIds: string[],
  point: Point,
): string | null {
  const hits = targetIds
    .map((id) => {
      const box = getBox(layout, id);
      const offset = Math.max(
        Math.abs(point.x - box.x) / box.width,
        Math.abs(point.y - box.y) / box.height,
      );
      return { id, offset };
    })
    .filter(({ offset }) => offset <= 0.5 + DROP_TOLERANCE)
    .sort((first, second) => first.offset - second.offset);
  return hits[0]?.id ?? null;
}

/** Returns the ids of the option that `move` touches first and of the one it ends on. */
export function getMoveIds(round: Round, move: Move): [string, string] {
  switch (move.kind) {
    case 'number':
      return [getNumberId(move.value), getNumberId(move.value)];
    case 'picture':
      return [move.itemId, move.itemId];
    case 'pair':
      return [move.draggedId, move.targetId];
    case 'basket':
      return [round.mode === 'basket' ? round.payload.item.id : '', getBasketId(move.sound)];
  }
}
