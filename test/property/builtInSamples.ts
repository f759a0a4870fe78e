import { getBuiltInContents } from '@/data/builtInStations';
import { createSeededRandom } from '@/domain/random';
import { buildRounds } from '@/domain/rounds/buildRounds';
import type { Round } from '@/domain/rounds/round';
import { EXERCISE_TYPES, LEVELS, type ExerciseType, type Level } from '@/domain/schemas/exercise';
import type { StationContent } from '@/domain/schemas/station';

import { listSeeds } from './roundInspection';

export interface Sample {
  content: StationContent;
  exerciseType: ExerciseType;
  level: Level;
  /** The rounds of one exercise per replay. */
  replays: Round[][];
}

const REPLAY_COUNT = 20;
export const CONTENTS = getBuiltInContents();
const random = createSeededRandom(1);

/** Every built-in station, exercise and level. */
export const SAMPLES: Sample[] = CONTENTS.flatMap((content) =>
  EXERCISE_TYPES.flatMap((exerciseType) =>
    LEVELS.map((level) => ({
      content,
      exerciseType,
      level,
      replays: listSeeds(REPLAY_COUNT).map(() =>
        buildRounds(content, exerciseType, { level, random }),
      ),
    })),
  ),
);

export function selectRounds(level: Level, ...exerciseTypes: ExerciseType[]): Round[] {
  return SAMPLES.filter(
    (sample) => sample.level === level && exerciseTypes.includes(sample.exerciseType),
  ).flatMap((sample) => sample.replays.flat());
}
