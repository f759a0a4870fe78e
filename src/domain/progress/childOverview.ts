import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { LearningSummary } from './learningSummary';
import { getLastPlayedTime, getSkillInsights, type SkillInsight } from './skillInsights';
import { getWeakSounds, type SoundInsight } from './soundInsights';
import type { ChildProfile } from '../schemas/profile';

export const INACTIVE_DAY_COUNT = 14;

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

/** Orders children who need help first, then inactive children, and by name within each set. */
export function compareByAttention(first: ChildOverview, second: ChildOverview): number {
  return (
    Number(second.needsHelp) - Number(first.needsHelp) ||
    Number(second.isInactive) - Number(first.isInactive) ||
    first.profile.name.localeCompare(second.profile.name, 'he')
  );
}
