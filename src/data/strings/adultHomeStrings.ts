import type { Settings } from '@/domain/schemas/settings';

import { formatStationCount } from './commonStrings';
import { formatVolume } from './settingsStrings';

export const ADULT_HOME_STRINGS = {
  title: 'אזור המבוגרים',
  backToGame: 'חזרה למשחק',
  learningSection: 'מעקב ותרגול',
  contentSection: 'ניהול',
  appSection: 'האפליקציה',
  practiceDescription: 'חיזוק של תרגיל או צליל אחד',
  backupDescription: 'שמירת כל הנתונים בקובץ אחד',
  feedbackDescription: 'הערות, תקלות ורעיונות',
  aboutDescription: 'הדרכה ופרטיות',
  myStations: 'התחנות שלי',
  saveNow: 'לשמור עכשיו',
  dismiss: 'הבנתי',
  writeRecovered:
    'במהלך המשחק הייתה תקלה בשמירה, והיא נפתרה. הסבבים שחיכו נשמרו, אלא אם האפליקציה נסגרה בזמן התקלה.',
  retryFailed: 'השמירה נכשלה שוב.',
  unreadableData: 'חלק מהנתונים השמורים לא נפתחו. שום דבר לא נמחק, וכל השאר פועל כרגיל.',
  unreadableDataAction: 'לפרטים ולשחזור',
} as const;

const MAX_NAMED_TEXT_COUNT = 5;

export function describeProgress(activeChildName: string | undefined): string {
  return activeChildName
    ? `הדיוק, הכוכבים וההמלצות של ${activeChildName}`
    : 'דיוק, כוכבים והמלצות לכל ילד וילדה';
}

export function describeGroup(childCount: number): string {
  return childCount > 1 ? `${childCount} ילדים בטבלה אחת` : 'מי צריך עזרה ומי עוד לא שיחק';
}

export function describeProfiles(names: string[]): string {
  if (names.length === 0) return 'עוד לא נוספו ילדים';
  return names.length <= 3 ? names.join(', ') : `${names.length} ילדים · הוספה, עריכה והחלפה`;
}

export function describeStations(stationCount: number): string {
  return stationCount === 0
    ? 'בנו תחנה עם מילים, תמונות וקול משלכם'
    : `${formatStationCount(stationCount)} עם המילים שלכם`;
}

export function describeSettings({ voiceVolume, music, hint }: Settings): string {
  return [
    voiceVolume === 0 ? 'הקול מושתק' : `קול ${formatVolume(voiceVolume)}`,
    music ? 'עם מוזיקה' : 'בלי מוזיקה',
    hint ? 'עם רמז' : 'בלי רמז',
  ].join(' · ');
}

/** `texts` are the words and sentences whose audio could not be played. */
export function formatSkippedAudio(texts: string[]): string {
  const namedTexts = texts.slice(0, MAX_NAMED_TEXT_COUNT).map((text) => `„${text}”`);
  const otherCount = texts.length - namedTexts.length;
  const list = namedTexts.join(', ') + (otherCount > 0 ? ` ועוד ${otherCount}` : '');
  return texts.length === 1
    ? `דילגנו על סבב כי ההקלטה של ${list} חסרה או פגומה.`
    : `דילגנו על סבבים כי ההקלטות של ${list} חסרות או פגומות.`;
}

export function formatPendingWrite(isStorageFull: boolean): string {
  return isStorageFull
    ? 'הסבבים האחרונים עוד לא נשמרו כי אין מקום פנוי במכשיר. פנו מקום בלי לסגור את האפליקציה.'
    : 'הסבבים האחרונים עוד לא נשמרו בגלל תקלה. אל תסגרו את האפליקציה עד שיישמרו.';
}
