import type { ExerciseType, Level } from '@/domain/schemas/exercise';
import type { Group } from '@/domain/schemas/profile';
import { isStorageFullError } from '@/domain/storageWriteError';

export const COMMON_STRINGS = {
  appName: 'צְלִילִי',
  save: 'שמירה',
  cancel: 'ביטול',
  close: 'סגירה',
  delete: 'מחיקה',
  retry: 'ניסיון נוסף',
  loading: 'טוען…',
  addChild: 'הוספת ילד/ה',
  unsavedTitle: 'לצאת בלי לשמור?',
  unsavedMessage: 'השינויים שעשיתם לא יישמרו.',
  unsavedConfirm: 'יציאה בלי לשמור',
  unsavedCancel: 'המשך עריכה',
} as const;

export const EXERCISE_NAMES: Record<ExerciseType, string> = {
  wordCount: 'ספירת מילים',
  rhyme: 'חרוזים',
  opening: 'צליל פותח',
  segment: 'פירוק לצלילים',
  blend: 'הרכבת מילה',
  closing: 'צליל סוגר',
  deletion: 'השמטת הברה',
};

export const GROUP_NAMES: Record<Group, string> = { kg: 'גן', g1: 'כיתה א׳', older: 'גדולים' };

export function formatLevel(level: Level): string {
  return `רמה ${level}`;
}

/** Returns `singular`, which includes its numeral, for 1, and otherwise `count` with `plural`. */
export function formatCount(count: number, singular: string, plural: string): string {
  return count === 1 ? singular : `${count} ${plural}`;
}

export function formatStationCount(stationCount: number): string {
  return formatCount(stationCount, 'תחנה אחת', 'תחנות');
}

export function formatItemCount(itemCount: number): string {
  return itemCount === 0 ? 'עדיין בלי מילים' : formatCount(itemCount, 'מילה אחת', 'מילים');
}

export function formatStarCount(starCount: number): string {
  return starCount === 0 ? 'אין עדיין כוכבים' : formatCount(starCount, 'כוכב אחד', 'כוכבים');
}

export function formatWriteError(error: unknown): string {
  return isStorageFullError(error)
    ? 'אין מספיק מקום פנוי במכשיר. פנו מקום ונסו שוב.'
    : 'לא הצלחנו לשמור את השינוי במכשיר. נסו שוב.';
}
