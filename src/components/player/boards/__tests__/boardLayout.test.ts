import { createSeededRandom } from '@/domain/random';
import { buildRounds } from '@/domain/rounds/buildRounds';
import { EXERCISE_TYPES, LEVELS } from '@/domain/schemas/exercise';
import { TOUCH_TARGET } from '@/theme/metrics';
import { requireBuiltInContent } from '@test/builders/stations';

import type { Box } from '../../../common/placement';
import { getBoardLayout } from '../boardLayout';

const random = createSeededRandom(1);
const ROUNDS = EXERCISE_TYPES.flatMap((exerciseType) =>
  LEVELS.flatMap((level) =>
    buildRounds(requireBuiltInContent('jungle'), exerciseType, { level, random }),
  ),
);

function isOverlapping(first: Box, second: Box) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

describe.each([
  { name: 'a small phone', width: 326, height: 330, scale: 0.84 },
  { name: 'a phone', width: 350, height: 460, scale: 1 },
  { name: 'a portrait tablet', width: 758, height: 630, scale: 1.55 },
  { name: 'a landscape tablet', width: 1128, height: 400, scale: 1.28 },
])('on $name', ({ width, height, scale }) => {
  const area = { x: 0, y: height / 2, width, height };
  const boards = ROUNDS.map((round) => Object.values(getBoardLayout(round, area, scale).boxById));

  test('every option is a full touch target', () => {
    expect(
      Math.min(...boards.flat().map((box) => Math.min(box.width, box.height))),
    ).toBeGreaterThanOrEqual(TOUCH_TARGET.child);
  });

  test('no two options overlap', () => {
    const overlaps = boards.flatMap((boxes) =>
      boxes.filter((box) => boxes.some((other) => other !== box && isOverlapping(box, other))),
    );

    expect(overlaps).toEqual([]);
  });
});
