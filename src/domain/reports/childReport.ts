import type { ChildRecord } from '../progress/childRecord';
import { getLevel } from '../progress/levels';
import { getLastPlayedTime, getSkillInsights, type SkillInsight } from '../progress/skillInsights';
import { getInconclusiveSounds, getWeakSounds, type SoundInsight } from '../progress/soundInsights';
import { getStationResults, type StationResult } from '../progress/stationResults';
import { getSuggestion, type Suggestion } from '../progress/suggestion';
import { getWeeklyTrend, type WeeklyTrend } from '../progress/weeklyTrend';
import type { Level } from '../schemas/exercise';
import type { ChildProfile } from '../schemas/profile';
import type { Station } from '../schemas/station';

const MIN_CHART_WEEK_COUNT = 4;

export interface SkillReport extends SkillInsight {
  level: Level;
  isLevelFixed: boolean;
  trend: WeeklyTrend;
}

/** Everything that the Progress screen and the PDF report show about one child. */
export interface ChildReport {
  profile: ChildProfile;
  createdAt: Date;
  /** Epoch milliseconds, or null when the child has never played. */
  lastPlayedTime: number | null;
  suggestion: Suggestion;
  skills: SkillReport[];
  /** The number of weeks on the time axis, which the charts of all skills share. */
  chartWeekCount: number;
  weakSounds: SoundInsight[];
  inconclusiveSounds: SoundInsight[];
  stations: StationResult[];
}

export function createChildReport(
  profile: ChildProfile,
  record: ChildRecord,
  stations: Station[],
  now: Date,
): ChildReport {
  const { summary } = record;
  const skills = getSkillInsights(summary).map((skill) => ({
    ...skill,
    level: getLevel(profile, summary, skill.exerciseType),
    isLevelFixed: profile.fixedLevels[skill.exerciseType] !== undefined,
    trend: getWeeklyTrend(summary, skill.exerciseType, now),
  }));
  const weekCounts = skills.map(({ trend }) => (trend.weeks[0]?.weeksAgo ?? 0) + 1);
  return {
    profile,
    createdAt: now,
    lastPlayedTime: getLastPlayedTime(summary),
    suggestion: getSuggestion(summary),
    skills,
    chartWeekCount: Math.max(MIN_CHART_WEEK_COUNT, ...weekCounts),
    weakSounds: getWeakSounds(summary),
    inconclusiveSounds: getInconclusiveSounds(summary),
    stations: getStationResults(record, stations),
  };
}
