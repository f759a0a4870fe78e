import type { TitleError } from '@/domain/editor/stationDraft';
import type { Shortfall } from '@/domain/rounds/exercisePlan';
import { MAX_ITEM_COUNT, MAX_TITLE_LENGTH } from '@/domain/schemas/station';

import { formatCount } from './commonStrings';

export const STATION_STRINGS = {
  listTitle: 'התחנות שלי',
  addStation: 'הוספת תחנה',
  emptyTitle: 'תחנה משלכם על המסילה',
  emptyMessage:
    'בוחרים מילים מוכנות, או מצלמים ומקליטים מילים משלכם. ארבע מילים מספיקות כדי להתחיל לשחק.',

  missingTitle: 'התחנה לא נמצאה',
  missingMessage: 'ייתכן שהיא נמחקה או נפגמה. אם יש לכם גיבוי, אפשר לשחזר אותה ממנו.',
  leaveMissing: 'חזרה',
  newTitle: 'תחנה חדשה',
  editTitle: 'עריכת תחנה',
  titleLabel: 'שם התחנה',
  titlePlaceholder: 'למשל: המשפחה שלי',
  changeIcon: 'החלפת סמל התחנה',
  iconPickerTitle: 'סמל לתחנה',
  newHint: 'התחנה תופיע בסוף המסילה, אצל כל הילדים. בשלב הבא מוסיפים לה מילים.',
  create: 'המשך להוספת מילים',
  saveDetails: 'שמירת השם והסמל',
  detailsSaved: 'השם והסמל נשמרו',

  addFirstWords: 'איך מוסיפים מילים?',
  newWord: 'מילה חדשה',
  newWordDescription: 'עם תמונה שלכם ובקול שלכם',
  builtInWords: 'מילים מוכנות',
  builtInWordsDescription: 'נגיעה אחת מוסיפה מילה עם איור וקול',
  stationFull: `בתחנה יש ${MAX_ITEM_COUNT} מילים, וזה המספר המרבי. כדי להוסיף מילה, מחקו אחרת.`,
  deleteItemMessage: 'המילה תימחק מהתחנה, יחד עם התמונה וההקלטות שלה.',

  exercisesTitle: 'התרגילים בתחנה',
  exerciseReady: 'מוכן',
  shareDescription: 'קובץ שאפשר לפתוח במכשיר אחר',
  deleteStation: 'מחיקת התחנה',
  deleteStationMessage:
    'המילים, התמונות וההקלטות של התחנה יימחקו, וגם ההתקדמות של כל הילדים בה. אי אפשר לבטל את המחיקה.',
  stationDeleted: 'התחנה נמחקה',
} as const;

export const DRAFT_STRINGS = {
  title: 'טיוטות שלא נשמרו',
  untitledStation: 'תחנה בלי שם',
  untitledWord: 'מילה חדשה',
  orphanedWord: 'מילה מתחנה שלא נמצאה',
  stationDescription: 'שם וסמל של תחנה',
  deleteTitle: 'למחוק את הטיוטה?',
  deleteMessage: 'מה שהקלדתם, צילמתם והקלטתם בה יימחק.',
  writeFailed: 'הטיוטה לא נשמרה במכשיר. אל תסגרו את האפליקציה לפני השמירה.',
} as const;

export const LIBRARY_STRINGS = {
  searchLabel: 'חיפוש מילה',
  searchPlaceholder: 'עם ניקוד או בלי',
  topics: 'נושאים',
  allTopics: 'הכול',
  noResultsTitle: 'לא מצאנו מילה כזאת',
  noResultsMessage: 'נסו כתיב אחר, או רק את תחילת המילה.',
  searchAllTopics: 'חיפוש בכל הנושאים',
  full: 'התחנה מלאה',
  done: 'סיום',
  alreadyAdded: 'המילה כבר בתחנה. אפשר לערוך או למחוק אותה במסך התחנה.',
} as const;

export const PLAYBACK_STRINGS = {
  muted: 'עוצמת הקול באפליקציה היא אפס. אפשר להגביר אותה בהגדרות.',
  failed: 'לא הצלחנו להשמיע את ההקלטה. הקליטו אותה מחדש.',
} as const;

export const TITLE_ERRORS: Record<TitleError, string> = {
  empty: 'כתבו שם לתחנה.',
  tooLong: `השם ארוך מדי. אפשר לכתוב עד ${MAX_TITLE_LENGTH} תווים.`,
};

export const SHORTFALL_MESSAGES: Record<Shortfall, string> = {
  sentences: 'התרגיל קיים רק בתחנות המובנות',
  rhymePairs: 'דרושות שתי קבוצות חרוזים, עם שתי מילים בכל אחת',
  openingPairs: 'דרושים שני זוגות של מילים עם אותו צליל פותח',
  segmentItems: 'דרושות לפחות שתי מילים',
  segmentedAudio: 'דרושות שלוש מילים, שתיים מהן עם הקלטה בצלילים',
  closingPairs: 'דרושים שני זוגות של מילים עם אותו צליל סוגר',
  deletionTasks: 'התרגיל קיים רק בתחנות המובנות',
};

function formatMissingItems(missingCount: number): string {
  return missingCount === 1 ? 'חסרה מילה אחת' : `חסרות ${missingCount} מילים`;
}

export function formatStationStatus(missingCount: number): string {
  return missingCount === 0 ? 'מוכנה למשחק' : formatMissingItems(missingCount);
}

export function formatGreyStation(missingCount: number): string {
  return `${formatMissingItems(missingCount)} כדי לשחק. בינתיים התחנה אפורה במפה.`;
}

export function formatReadyStation(exerciseCount: number): string {
  return `התחנה מוכנה למשחק, ויש בה ${formatCount(exerciseCount, 'תרגיל אחד', 'תרגילים')}.`;
}

export function formatUnitCount(unitCount: number): string {
  return formatCount(unitCount, 'צליל אחד', 'צלילים');
}

export function formatWordsHeading(itemCount: number): string {
  return `המילים בתחנה (${itemCount})`;
}

export function formatDeleteTitle(name: string): string {
  return `למחוק את „${name}”?`;
}

export function formatDeleteLabel(name: string): string {
  return `מחיקת ${name}`;
}

export function formatEditLabel(name: string): string {
  return `עריכת ${name}`;
}

export function formatPlayLabel(name: string): string {
  return `השמעת ${name}`;
}

export function formatStopLabel(name: string): string {
  return `עצירת ההשמעה של ${name}`;
}

export function formatResumeLabel(name: string): string {
  return `המשך הטיוטה ${name}`;
}

export function formatDeleteDraftLabel(name: string): string {
  return `מחיקת הטיוטה ${name}`;
}

export function formatWordDraftDescription(stationTitle: string): string {
  return `מילה בתחנה „${stationTitle}”`;
}
