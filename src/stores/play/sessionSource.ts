import { getBuiltInContents } from '@/data/builtInStations';
import { GENERIC_SCENE_ID, getSceneId } from '@/data/stationArt';
import { buildRounds } from '@/domain/rounds/buildRounds';
import { getExercisePlan } from '@/domain/rounds/exercisePlan';
import { buildPracticeRounds } from '@/domain/rounds/practiceRounds';
import type { Round, RoundOptions } from '@/domain/rounds/round';
import { PRACTICE_STATION_ID } from '@/domain/schemas/attempt';
import type { ExerciseType } from '@/domain/schemas/exercise';
import type { PracticePlan } from '@/domain/schemas/practice';
import type { StationContent } from '@/domain/schemas/station';

/** Where the rounds of a session come from: one station, or focused practice. */
export interface SessionSource {
  stationId: string;
  sceneId: string;
  plan: ExerciseType[];
  buildRounds(exerciseType: ExerciseType, options: RoundOptions): Round[];
  /** The stations to try, in order, for a worked example. */
  getExampleContents(): StationContent[];
}

export function createStationSessionSource(content: StationContent): SessionSource {
  return {
    stationId: content.station.id,
    sceneId: getSceneId(content.station),
    plan: getExercisePlan(content),
    buildRounds: (exerciseType, options) => buildRounds(content, exerciseType, options),
    getExampleContents: () => [content, ...getBuiltInContents()],
  };
}

export function createPracticeSessionSource(
  contents: StationContent[],
  plan: PracticePlan,
): SessionSource {
  return {
    stationId: PRACTICE_STATION_ID,
    sceneId: GENERIC_SCENE_ID,
    plan: [plan.exerciseType],
    buildRounds: (_exerciseType, options) => buildPracticeRounds(contents, plan, options),
    getExampleContents: () => contents,
  };
}
