import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { LearningSummary } from './learningSummary';
import { getLastPlayedTime, getSkillInsights, type SkillInsight } from './skillInsights';
import { getWeakSounds, type SoundInsight } from './soundInsights';
import type { ChildProfile } from '../schemas/profile';

export const INACTIVE_DAY_COUNT = 14;

const OVERVIEW_STATUSES = ['needsHelp', 'inactive', 'active'] as const;
export type OverviewStatus = (typeof OVERVIEW_STATUSES)[number];

export interface OverviewSection {
  status: OverviewStatus;
  overviews: ChildOverview[];
}

/** One row of the group overview. */
export interface ChildOverview {
  profile: ChildProfile;
  skills: SkillInsight[];
  weakSounds: SoundInsight[];
  /** Epoch milliseconds, or null when the child has never played. */
  lastPlayedTime: number | null;
  /** Whether a skill or a sound is weak. */
  needsHelp: boolean;
  /** Whether the child has never played, or last played `INACTIVE_DAY_COUNT` or more days ago. */
  isInactive: boolean;
}

export function getChildOverview(
  profile: ChildProfile,
  summary: LearningSummary,
  now: Date,
): ChildOverview {
  const skills = getSkillInsights(summary);
  const weakSounds = getWeakSounds(summary);
  const lastPlayedTime = getLastPlayedTime(summary);
  return {
    profile,
    skills,
    weakSounds,
    lastPlayedTime,
    needsHelp: weakSounds.length > 0 || skills.some((skill) => skill.rating === 'weak'),
    isInactive:
      lastPlayedTime === null ||
      differenceInCalendarDays(now, lastPlayedTime) >= INACTIVE_DAY_COUNT,
  };
}

function getStatus({ needsHelp, isInactive }: ChildOverview): OverviewStatus {
  if (needsHelp) return 'needsHelp';
  return isInactive ? 'inactive' : 'active';
}

/** Returns one section per status, the most urgent first, with its children in name order. */
export function groupByStatus(overviews: ChildOverview[]): OverviewSection[] {
  const sorted = [...overviews].sort((first, second) =>
    compareNames(first.profile, second.profile),
  );
  return OVERVIEW_STATUSES.map((status) => ({
    status,
    overviews: sorted.filter((overview) => getStatus(overview) === status),
  }));
}

export function compareNames(first: ChildProfile, second: ChildProfile): number {
  return first.name.localeCompare(second.name, 'he');
}
