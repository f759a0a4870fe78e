import { format } from 'date-fns/format';
import { he } from 'date-fns/locale/he';

import { ArchiveError, type ArchiveErrorReason } from '@/domain/backup/archiveError';
import {
  BYTES_PER_GIGABYTE,
  BYTES_PER_MEGABYTE,
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_BYTES,
  MAX_ENTRY_COUNT,
} from '@/domain/backup/archiveLimits';
import type { ChildPreview, StationPreview } from '@/domain/backup/archivePreview';
import type { StoredValueName } from '@/domain/backup/storedValueName';
import { MAX_ITEM_COUNT } from '@/domain/schemas/station';
import { isStorageFullError } from '@/domain/storageWriteError';

import { formatCount, formatItemCount, formatStationCount } from './commonStrings';

export const BACKUP_STRINGS = {
  backupTitle: 'גיבוי ושחזור',
  createTitle: 'גיבוי כל הנתונים',
  createDescription:
    'הנתונים נשמרים רק במכשיר הזה. הגיבוי אוסף לקובץ אחד את הילדים, ההתקדמות, ההגדרות והתחנות שלכם, עם התמונות וההקלטות.',
  privacyWarning:
    'הקובץ מכיל שמות של ילדים ואת נתוני התרגול שלהם, ואינו מוצפן. שמרו אותו במקום פרטי.',
  create: 'יצירת גיבוי',
  creating: 'מכינים את הקובץ…',
  shareAgain: 'שיתוף הקובץ שוב',
  sharingUnavailable: 'אי אפשר לשתף קבצים במכשיר הזה, ולכן הקובץ לא יצא מהאפליקציה.',
  unsavedRounds: 'הסבבים האחרונים עוד לא נשמרו במכשיר, ולכן אינם בגיבוי.',
  waitUntilDone: 'עוד רגע, הפעולה עדיין לא הסתיימה.',

  fromFileTitle: 'הוספה מקובץ',
  restoreTitle: 'שחזור מגיבוי',
  restoreDescription: 'למכשיר חדש או לאיחוד מכשירים',
  stationImportTitle: 'ייבוא תחנה',
  stationImportDescription: 'תחנה ששיתפו איתכם',

  pickFile: 'בחירת קובץ',
  pickOtherFile: 'בחירת קובץ אחר',
  refusedTitle: 'הקובץ לא נוסף',
  nothingChanged: 'הנתונים במכשיר לא השתנו.',
  words: 'המילים בתחנה',
  importing: 'מוסיפים את הנתונים…',
  done: 'סיום',

  shareTitle: 'שיתוף תחנה',
  share: 'שיתוף התחנה',
  shareContents: 'הקובץ כולל את המילים, התמונות וההקלטות של התחנה, בלי פרופילים ובלי נתוני תרגול.',
  shareStepsTitle: 'איך פותחים את התחנה במכשיר אחר?',
  shareSteps: [
    'שומרים את הקובץ במכשיר האחר.',
    'פותחים את צלילי ונכנסים לאזור המבוגרים.',
    'בוחרים „התחנות שלי” ואז „ייבוא תחנה”.',
  ],

  unreadableTitle: 'נתונים שלא הצלחנו לקרוא',
  unreadableMessage:
    'הנתונים האלה נפגמו. שמרנו אותם במכשיר כפי שהם, וכל השאר פועל כרגיל. אם יש לכם גיבוי, שחזור ישלים את החסר.',
  dismissUnreadable: 'הבנתי, אפשר להסתיר',
} as const;

/** The texts that depend on whether the file is a backup or a station. */
export const IMPORT_STRINGS = {
  backup: {
    introTitle: 'בחרו קובץ גיבוי',
    introMessage: 'לפני השחזור תראו מה יש בקובץ. שום דבר במכשיר לא יימחק.',
    fileTitle: 'קובץ גיבוי',
    mergeNote:
      'שום דבר לא יימחק. פרטים שכבר במכשיר יישארו כפי שהם, ובכל תחנה תישמר התוצאה הטובה ביותר.',
    confirm: 'שחזור',
    doneTitle: 'השחזור הושלם',
    doneMessage: 'כל מה שבגיבוי נמצא עכשיו במכשיר.',
  },
  station: {
    introTitle: 'בחרו קובץ של תחנה',
    introMessage: 'קיבלתם תחנה בהודעה או במייל? שמרו את הקובץ במכשיר, ואז בחרו אותו כאן.',
    fileTitle: 'קובץ תחנה',
    mergeNote: 'אחרי ההוספה אפשר לערוך את התחנה, כמו כל תחנה שיצרתם בעצמכם.',
    confirm: 'הוספת התחנה',
    doneTitle: 'התחנה נוספה',
    doneMessage: 'היא מחכה לילדים על המפה. אפשר לערוך אותה במסך „התחנות שלי”.',
  },
} as const;

const ARCHIVE_SIZE_LIMIT = `${MAX_ARCHIVE_BYTES / BYTES_PER_GIGABYTE} ג׳יגה־בייט`;
const ENTRY_SIZE_LIMIT = `${MAX_ENTRY_BYTES / BYTES_PER_MEGABYTE} מגה־בייט`;
const ENTRY_COUNT_LIMIT = MAX_ENTRY_COUNT.toLocaleString('en-US');

const REFUSAL_MESSAGES: Record<ArchiveErrorReason, string> = {
  foreignFile: 'זה אינו קובץ גיבוי או קובץ תחנה של צלילי.',
  truncated: 'הקובץ נקטע באמצע, כנראה בזמן ההעברה. הורידו אותו מחדש, או בקשו שישלחו אותו שוב.',
  corrupt: 'חלק מהקובץ נפגם. הורידו אותו מחדש, או צרו קובץ חדש במכשיר המקורי.',
  invalidContent:
    'הנתונים שבקובץ אינם תקינים, ואולי נערכו מחוץ לאפליקציה. צרו קובץ חדש במכשיר המקורי.',
  newerVersion: 'הקובץ נוצר בגרסה חדשה יותר של צלילי. עדכנו את האפליקציה ונסו שוב.',
  missingMedia: 'חסרות בקובץ תמונות או הקלטות. צרו קובץ חדש במכשיר המקורי.',
  unknownAsset:
    'יש בקובץ תמונות או מילים מהמאגר שאינן בגרסה הזאת של צלילי. עדכנו את האפליקציה ונסו שוב.',
  unsafeEntryName: 'יש בקובץ פריט שמפנה אל מחוץ לתיקייה של האפליקציה, ולכן לא בטוח לפתוח אותו.',
  tooLarge: `התוכן גדול מדי. קובץ אחד יכול להכיל עד ${ARCHIVE_SIZE_LIMIT}.`,
  entryTooLarge: `אחד הפריטים גדול מדי. כל פריט יכול להיות בגודל של עד ${ENTRY_SIZE_LIMIT}.`,
  tooManyEntries: `יש יותר מדי פריטים. קובץ אחד יכול להכיל עד ${ENTRY_COUNT_LIMIT} פריטים.`,
  stationFull: `עם המילים שבקובץ יהיו באחת התחנות יותר מ־${MAX_ITEM_COUNT} מילים. מחקו ממנה כמה מילים ונסו שוב.`,
};

const STORED_VALUE_NAMES: Record<StoredValueName['kind'], string> = {
  profile: 'פרופיל של ילד/ה',
  history: 'חלק מנתוני התרגול',
  station: 'תחנה שיצרתם',
  draft: 'טיוטה שלא נשמרה',
  feedback: 'משוב שכתבתם',
  settings: 'ההגדרות',
  internal: 'רישום פנימי של האפליקציה',
};

function formatTransferError(error: unknown, fallbackMessage: string): string {
  if (error instanceof ArchiveError) return REFUSAL_MESSAGES[error.reason];
  return isStorageFullError(error)
    ? 'אין מספיק מקום פנוי במכשיר. פנו מקום ונסו שוב.'
    : fallbackMessage;
}

export function formatImportError(error: unknown): string {
  return formatTransferError(error, 'לא הצלחנו לקרוא את הקובץ או לשמור את התוכן שלו. נסו שוב.');
}

export function formatExportError(error: unknown): string {
  return formatTransferError(error, 'לא הצלחנו להכין את הקובץ או לשתף אותו. נסו שוב.');
}

export function formatStoredValueName(kind: StoredValueName['kind'], childName?: string): string {
  const name = STORED_VALUE_NAMES[kind];
  return kind === 'history' && childName ? `${name} של ${childName}` : name;
}

export function formatBackupFileName(date: Date): string {
  return `tslili-backup-${format(date, 'yyyy-MM-dd')}.zip`;
}

export function formatStationFileName(title: string): string {
  return `תחנה - ${title}.zip`;
}

export function formatChildPreview({ isNew, isTileChanged }: ChildPreview): string {
  if (!isNew) return 'כבר במכשיר, התרגול יאוחד';
  return isTileChanged
    ? 'פרופיל חדש עם דמות וצבע חדשים, כי הקודמים תפוסים במכשיר הזה'
    : 'פרופיל חדש';
}

export function formatChildCount(childCount: number): string {
  return childCount === 0 ? 'אין ילדים' : formatCount(childCount, 'פרופיל אחד', 'ילדים');
}

export function formatContents(childCount: number, stationCount: number): string {
  const children = formatChildCount(childCount);
  return stationCount === 0 ? children : `${children}, ${formatStationCount(stationCount)} משלכם`;
}

export function formatCreationTime(createdAt: string): string {
  return `נוצר ב־${format(new Date(createdAt), 'd בMMMM yyyy, HH:mm', { locale: he })}`;
}

export function formatStationPreview({ isNew, words, newItemCount }: StationPreview): string {
  if (isNew) return `תחנה חדשה, ${formatItemCount(words.length)}`;
  if (newItemCount === 0) return 'כבר במכשיר, אין מילים חדשות';
  return `כבר במכשיר, ${formatCount(newItemCount, 'מילה אחת תתווסף', 'מילים יתווספו')}`;
}

export function formatFileReady(byteCount: number): string {
  const megabytes = Math.max(0.1, byteCount / BYTES_PER_MEGABYTE).toFixed(1);
  return `הקובץ מוכן (${megabytes} מגה־בייט). אם סגרתם את חלון השיתוף בלי לשמור או לשלוח, שתפו אותו שוב.`;
}

export function formatLostFiles(fileCount: number): string {
  return fileCount === 1
    ? 'תמונה או הקלטה אחת חסרה במכשיר, ולכן אינה בקובץ.'
    : `${fileCount} תמונות או הקלטות חסרות במכשיר, ולכן אינן בקובץ.`;
}
