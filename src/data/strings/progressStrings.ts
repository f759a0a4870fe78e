import { formatSound } from '@/domain/phonology/letters';
import type { ExerciseResult } from '@/domain/progress/stationResults';
import type { SkillReport } from '@/domain/reports/childReport';
import type { ChildProfile } from '@/domain/schemas/profile';
import { isStorageFullError } from '@/domain/storageWriteError';

import { EXERCISE_NAMES, formatWriteError, GROUP_NAMES } from './commonStrings';
import { formatPlayedDate } from './dateStrings';
import {
  describeRating,
  DIRECTION_NAMES,
  formatAccuracy,
  formatScore,
  formatSkillLevel,
} from './insightStrings';

export const PROGRESS_STRINGS = {
  title: 'התקדמות',
  chooseChild: 'בחירת ילד/ה',
  noChildrenTitle: 'עוד אין ילדים',
  noChildrenMessage: 'הוסיפו ילד או ילדה, ואחרי התרגול הראשון תראו כאן מה הולך טוב ומה כדאי לחזק.',
  noPracticeMessage: 'אחרי התחנה הראשונה יופיעו כאן הדיוק בכל תרגיל, הכוכבים וההמלצות להמשך.',
  loadErrorTitle: 'לא הצלחנו לטעון את הנתונים',
  loadErrorMessage: 'נסו שוב. אם זה חוזר, סגרו את האפליקציה ופתחו אותה מחדש.',
  startPractice: 'תרגול ממוקד',
  choosePractice: 'בחירת תרגול ממוקד',
  practiseSound: 'תרגול',
  otherPractice: 'תרגיל אחר',
  skillsHint: 'הקשה על מיומנות פותחת גרף שבועי.',
  weeklyAccuracy: 'דיוק לפי שבוע.',
  thisWeek: 'השבוע',
  noStations: 'עד עכשיו היה רק תרגול ממוקד. תוצאות התחנות יופיעו כאן אחרי ביקור בתחנה.',
  resetStation: 'איפוס התחנה',
  resetConfirm: 'איפוס',
  resetDone: 'התחנה אופסה',
  export: 'ייצוא',
  exportPdf: 'דוח PDF',
  exportPdfDescription: 'סיכום בעמוד אחד',
  exportCsv: 'טבלת סבבים (CSV)',
  exportCsvDescription: 'כל הסבבים, לפתיחה באקסל',
  exportPrivacy: 'הקובץ כולל שמות ותוצאות של ילדים. שתפו אותו רק עם מי שמורשה לראות אותם.',
  exportUnavailable: 'אי אפשר לשתף קבצים במכשיר הזה.',
} as const;

export function formatLastPlayed(lastPlayedTime: number, now: Date): string {
  return `תרגול אחרון: ${formatPlayedDate(lastPlayedTime, now)}`;
}

export function formatSelectorLabel({ name, group }: ChildProfile): string {
  return `${PROGRESS_STRINGS.chooseChild}: ${name}, ${GROUP_NAMES[group]}`;
}

export function describeSkill(skill: SkillReport): string {
  const { exerciseType, rating, recentScore, trend } = skill;
  const parts = [
    EXERCISE_NAMES[exerciseType],
    describeRating(rating, recentScore),
    formatSkillLevel(skill),
  ];
  return (trend.direction ? [...parts, DIRECTION_NAMES[trend.direction]] : parts).join(', ');
}

export function formatRecentScore({ recentScore }: SkillReport): string {
  return `בסבבים האחרונים: ${formatScore(recentScore)} בניסיון הראשון.`;
}

export function describeExerciseResult(result: ExerciseResult, now: Date): string {
  const { exerciseType, score, lastPlayedTime } = result;
  return `${EXERCISE_NAMES[exerciseType]}: דיוק ${formatAccuracy(score)}, ${formatScore(score)}, ${formatLastPlayed(lastPlayedTime, now)}`;
}

export function formatPractiseSoundLabel(consonant: string): string {
  return `תרגול הצליל ${formatSound(consonant)}`;
}

export function formatResetLabel(stationTitle: string): string {
  return `${PROGRESS_STRINGS.resetStation} ${stationTitle}`;
}

export function formatResetTitle(stationTitle: string): string {
  return `לאפס את התחנה „${stationTitle}”?`;
}

export function formatResetMessage(childName: string): string {
  return `הכוכבים וכל הסבבים של ${childName} בתחנה הזאת יימחקו, והמיומנויות יחושבו מחדש בלעדיהם. אי אפשר לבטל את האיפוס.`;
}

export function formatExportTitle(childName: string): string {
  return `ייצוא הנתונים של ${childName}`;
}

export function formatExportError(error: unknown): string {
  return isStorageFullError(error) ? formatWriteError(error) : 'לא הצלחנו להכין את הקובץ. נסו שוב.';
}
