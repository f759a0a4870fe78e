import { formatSound } from '@/domain/phonology/letters';
import {
  INACTIVE_DAY_COUNT,
  type ChildOverview,
  type OverviewStatus,
} from '@/domain/progress/childOverview';
import type { ExerciseType } from '@/domain/schemas/exercise';

import { EXERCISE_NAMES, formatCount } from './commonStrings';
import { describeRating, INSIGHT_STRINGS } from './insightStrings';
import { formatLastPlayed } from './progressStrings';

export const OVERVIEW_STRINGS = {
  title: 'מבט על הקבוצה',
  filter: 'סינון לפי קבוצה',
  allGroups: 'כולם',
  nameColumn: 'דיוק באחוזים',
  neverPlayed: 'אין תרגול',
  legend: 'מקרא',
  emptyGroupTitle: 'אין ילדים בקבוצה הזאת',
  emptyGroupMessage: 'אפשר לשנות את הקבוצה בפרופיל של כל ילד וילדה.',
  showAll: 'הצגת כל הילדים',
  exportTitle: 'ייצוא נתוני הקבוצה',
  statusRule: `„זקוקים לעזרה”: יש מיומנות שדרוש בה חיזוק, או צליל שהטעויות בו חוזרות. „לא תרגלו לאחרונה”: לא היה תרגול ${INACTIVE_DAY_COUNT} ימים או יותר.`,
} as const;

export const STATUS_NAMES: Record<OverviewStatus, string> = {
  needsHelp: 'זקוקים לעזרה',
  inactive: 'לא תרגלו לאחרונה',
  active: 'מתרגלים כרגיל',
};

export const EXERCISE_SHORT_NAMES: Record<ExerciseType, string> = {
  wordCount: 'מילים',
  rhyme: 'חרוז',
  opening: 'פותח',
  segment: 'פירוק',
  blend: 'הרכבה',
  closing: 'סוגר',
  deletion: 'הברה',
};

function formatChildCount(childCount: number): string {
  return formatCount(childCount, 'ילד/ה אחד/ת', 'ילדים');
}

export function formatGroupExportDescription(childCount: number): string {
  return `כל הסבבים של ${formatChildCount(childCount)}, לפתיחה באקסל`;
}

export function formatWeakSounds({ weakSounds }: ChildOverview): string {
  const letters = weakSounds.map((sound) => formatSound(sound.consonant)).join(', ');
  return `${weakSounds.length === 1 ? 'צליל' : 'צלילים'} ${letters}`;
}

export function describeOverview(overview: ChildOverview, now: Date): string {
  const { profile, skills, weakSounds, lastPlayedTime, needsHelp } = overview;
  if (lastPlayedTime === null) return `${profile.name}. ${INSIGHT_STRINGS.noPractice}`;
  return [
    profile.name,
    ...(needsHelp ? ['דרושה עזרה'] : []),
    ...(weakSounds.length > 0 ? [`לחיזוק: ${formatWeakSounds(overview)}`] : []),
    formatLastPlayed(lastPlayedTime, now),
    ...skills.map(
      ({ exerciseType, rating, recentScore }) =>
        `${EXERCISE_NAMES[exerciseType]}: ${describeRating(rating, recentScore)}`,
    ),
  ].join('. ');
}
