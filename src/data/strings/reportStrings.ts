import { format } from 'date-fns/format';

import { formatCount } from './commonStrings';

export const REPORT_STRINGS = {
  title: 'דוח תרגול מודעות פונולוגית',
  createdAt: 'הופק בתאריך',
  lastPlayed: 'תרגול אחרון',
  group: 'קבוצה',
  skill: 'מיומנות',
  accuracy: 'דיוק',
  firstTries: 'בניסיון הראשון',
  rating: 'מצב',
  level: 'רמה',
  trend: 'לפי שבוע (מימין לשמאל)',
  station: 'תחנה',
  stars: 'כוכבים',
  date: 'תאריך',
  stationNote: 'הדיוק בתחנות מחושב מכל הסבבים שנעשו בהן.',
  disclaimer:
    'הדוח מסכם תרגול במשחק. הוא אינו אבחון, לא עבר תיקוף קליני ואינו מחליף הערכה של איש או אשת מקצוע.',
} as const;

export const CSV_HEADERS = [
  'שם',
  'קבוצה',
  'תאריך',
  'שעה',
  'תחנה',
  'תרגיל',
  'רמה',
  'סבב',
  'מילה או משפט',
  'צליל',
  'תוצאה',
  'ניסיונות',
  'תשובות שגויות',
];

export const CSV_STRINGS = {
  firstTry: 'נכון בניסיון הראשון',
  laterTry: 'נכון אחרי טעות',
  revealed: 'התשובה הוצגה',
  deletedWord: 'מילה שנמחקה',
  deletedStation: 'תחנה שנמחקה',
} as const;

export function formatOmittedStations(stationCount: number): string {
  return `באפליקציה יש תוצאות של עוד ${formatCount(stationCount, 'תחנה אחת', 'תחנות')}.`;
}

export function formatOmittedSounds(letters: string[]): string {
  return `צלילים נוספים לחיזוק: ${letters.join(', ')}`;
}

export function formatPdfFileName(childName: string, now: Date): string {
  return `דוח ${childName} ${format(now, 'yyyy-MM-dd')}.pdf`;
}

/** `subject` is the name of a child or of a group. */
export function formatCsvFileName(subject: string, now: Date): string {
  return `סבבים ${subject} ${format(now, 'yyyy-MM-dd')}.csv`;
}
