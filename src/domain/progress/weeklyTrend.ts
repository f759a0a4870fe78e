import { subWeeks } from 'date-fns/subWeeks';

import { getAccuracyPercent, isConclusive, sumScores } from './accuracy';
import { getWeekKey, WEEK_COUNT, type LearningSummary } from './learningSummary';
import type { ExerciseType } from '../schemas/exercise';
import type { Score } from '../schemas/stationProgress';

/** A smaller change is within the noise of ten or twenty rounds. */
const MIN_CHANGE_PERCENT = 20;

export interface WeekScore extends Score {
  /** 0 for the current week, up to `WEEK_COUNT - 1`. */
  weeksAgo: number;
  /** The Sunday that starts the week, as `yyyy-MM-dd`. */
  weekKey: string;
}

export type TrendDirection = 'rising' | 'falling' | 'steady';

export interface WeeklyTrend {
  /** The weeks among the last `WEEK_COUNT` that have a round, oldest first. */
  weeks: WeekScore[];
  /** Null unless the earlier and the later half of `weeks` are both conclusive. */
  direction: TrendDirection | null;
}

export function getWeeklyTrend(
  summary: LearningSummary,
  exerciseType: ExerciseType,
  now: Date,
): WeeklyTrend {
  const tallies = summary.skills[exerciseType]?.weeks ?? [];
  const weeks: WeekScore[] = [];
  for (let weeksAgo = WEEK_COUNT - 1; weeksAgo >= 0; weeksAgo -= 1) {
    const weekKey = getWeekKey(subWeeks(now, weeksAgo));
    const tally = tallies.find(([, , key]) => key === weekKey);
    if (tally) weeks.push({ weeksAgo, weekKey, roundCount: tally[0], firstTryCount: tally[1] });
  }
  return { weeks, direction: getDirection(weeks) };
}

function getDirection(weeks: WeekScore[]): TrendDirection | null {
  const middleIndex = Math.floor(weeks.length / 2);
  const earlierScore = sumScores(weeks.slice(0, middleIndex));
  const laterScore = sumScores(weeks.slice(middleIndex));
  if (!isConclusive(earlierScore) || !isConclusive(laterScore)) return null;

  const change = getAccuracyPercent(laterScore) - getAccuracyPercent(earlierScore);
  if (Math.abs(change) < MIN_CHANGE_PERCENT) return 'steady';
  return change > 0 ? 'rising' : 'falling';
}
