import type { LearningSummary } from './learningSummary';
import type { ExerciseType, Level } from '../schemas/exercise';
import type { ChildProfile, Group } from '../schemas/profile';

const START_LEVELS: Record<Group, Level> = { kg: 1, g1: 2, older: 3 };
const HIGHER_LEVELS: Record<Level, Level> = { 1: 2, 2: 3, 3: 3 };
const LOWER_LEVELS: Record<Level, Level> = { 1: 1, 2: 1, 3: 2 };

/** The number of consecutive rounds at one level on which a level change is decided. */
const DECISION_ROUND_COUNT = 10;
const MIN_FIRST_TRY_COUNT_TO_RAISE = 9;
const MAX_FIRST_TRY_COUNT_TO_LOWER = 4;

type LevelProfile = Pick<ChildProfile, 'group' | 'fixedLevels'>;

/** Returns the level of the next pass. Call it once, at the start of the exercise. */
export function getLevel(
  profile: LevelProfile,
  summary: LearningSummary,
  exerciseType: ExerciseType,
): Level {
  return profile.fixedLevels[exerciseType] ?? getAdaptiveLevel(profile, summary, exerciseType);
}

/** Returns the level that applies when none is fixed: at most one step from the last one played. */
export function getAdaptiveLevel(
  profile: Pick<LevelProfile, 'group'>,
  summary: LearningSummary,
  exerciseType: ExerciseType,
): Level {
  const history = summary.skills[exerciseType];
  if (!history) return START_LEVELS[profile.group];
  if (history.levelRoundCount < DECISION_ROUND_COUNT) return history.level;

  const firstTryCount = history.recentOutcomes.slice(-DECISION_ROUND_COUNT).filter(Boolean).length;
  if (firstTryCount >= MIN_FIRST_TRY_COUNT_TO_RAISE) return HIGHER_LEVELS[history.level];
  if (firstTryCount <= MAX_FIRST_TRY_COUNT_TO_LOWER) return LOWER_LEVELS[history.level];
  return history.level;
}
