import type { Sounds } from '@/domain/editor/itemDraft';
import { isPhonemeTag } from '@/domain/editor/rhymeTags';
import { formatClosingUnit, formatOpeningUnit } from '@/domain/editor/unitLabels';
import type { ItemValidation, RequiredField } from '@/domain/editor/validateItem';
import { MAX_COUNT_ANSWER } from '@/domain/schemas/exercise';
import type { PermissionName } from '@/services/system/permissions';

import { formatUnitCount, STATION_STRINGS } from './stationEditorStrings';
import { MAX_RECORDING_MS } from '../clipTimings';

const MAX_RECORDING_SECONDS = MAX_RECORDING_MS / 1000;
const MAX_TAG_WORD_COUNT = 2;

export const ITEM_STRINGS = {
  editTitle: 'עריכת מילה',
  wordLabel: 'המילה',
  wordHint: 'מילה אחת בעברית. אם תנקדו אותה, הצלילים יתמלאו לבד.',
  homographPrompt: 'לאיזו מילה התכוונתם?',
  saveAndAdd: 'שמירה ועוד מילה',

  pictureTitle: 'תמונה',
  chosenPicture: 'התמונה שנבחרה',
  noPicture: 'עוד לא נבחרה תמונה',
  camera: 'מצלמה',
  library: 'גלריה',
  drawings: 'איורים',
  drawingPickerTitle: 'בחירת איור',
  photoFailed: 'לא הצלחנו לקרוא את התמונה. נסו תמונה אחרת.',
  cameraTitle: 'צילום תמונה',
  takePhoto: 'צילום',
  flipCamera: 'החלפת מצלמה',
  cameraFailed: 'המצלמה לא פועלת כרגע. נסו שוב, או בחרו תמונה מהגלריה או איור.',

  recordingsTitle: 'הקלטות',
  recorded: 'הוקלט',
  builtInClip: 'קול מוכן',
  levelMeter: 'עוצמת ההקלטה',
  silent: 'כמעט לא שמענו קול בהקלטה. האזינו לה, ואם צריך הקליטו שוב קרוב יותר למיקרופון.',
  timeLimit: `ההקלטה נעצרה אחרי ${MAX_RECORDING_SECONDS} שניות, האורך המרבי.`,
  recordingFailed: 'ההקלטה לא הצליחה. ודאו שהמיקרופון פנוי ונסו שוב.',
  allowAccess: 'מתן גישה',
  openSettings: 'פתיחת הגדרות המכשיר',

  soundsTitle: 'צלילים',
  unitCountHint: 'כל אות שנשמעת, עם התנועה שלה, היא צליל אחד. במילה שָׁלוֹם יש שלושה.',
  conflictingUnits: 'במילה של צליל אחד, הצליל הפותח הוא גם הצליל הסוגר.',
  otherSound: 'אחר',
  letters: 'האות',
  vowels: 'התנועה',
  soundPickerHint: 'אותיות שנשמעות אותו דבר, כמו ט ו־ת, הן אותו צליל.',
  confirmSound: 'אישור',

  rhymeTitle: 'חריזה (לא חובה)',
  rhymeHint: 'מילים מאותה קבוצה נחשבות חרוזים. כוכב מסמן קבוצה עם סיומת דומה.',
  rhymeGroups: 'קבוצת חרוזים',
  noRhyme: 'בלי חרוז',
  newRhyme: 'קבוצה חדשה',
  newRhymeLabel: 'שם הקבוצה',
  newRhymePlaceholder: 'למשל: וֹן',
  suggestedRhyme: 'מוצע',
  allRhymes: 'הצגת כל הקבוצות',
} as const;

export const RECORDING_STRINGS = {
  audioUri: { title: 'המילה השלמה', hint: 'אומרים אותה פעם אחת' },
  segmentedAudioUri: { title: 'המילה בצלילים', hint: 'לאט: שָׁ־לוֹ־ם (לא חובה)' },
} as const;

export const ANALYSIS_MESSAGES = {
  invalid: 'הקלידו מילה, ונעזור לכם למלא את הצלילים שלה.',
  known: 'מילאנו את הצלילים מהמילון. בדקו שכך אתם אומרים את המילה.',
  pointed: 'מילאנו את הצלילים לפי הניקוד. בדקו שכך אתם אומרים את המילה.',
  homograph: 'אפשר לקרוא את המילה בכמה דרכים. בחרו אחת למעלה, או סמנו כאן את הצלילים.',
  undetermined: 'בלי ניקוד מלא איננו יודעים איך הוגים את המילה. סמנו את הצלילים שלה.',
} as const;

export const WORD_ERRORS: Record<NonNullable<ItemValidation['wordError']>, string> = {
  empty: 'כתבו את המילה.',
  notHebrew: 'אפשר לכתוב רק אותיות בעברית, בלי אותיות לועזיות, ספרות או סימני פיסוק.',
  severalWords: 'כתבו מילה אחת בלבד, בלי רווח או מקף.',
  tooManyUnits: `במילה הזאת יותר מ־${MAX_COUNT_ANSWER} צלילים. בחרו מילה קצרה יותר.`,
  tooLong: 'המילה ארוכה מדי. בחרו מילה קצרה יותר.',
  duplicate: 'המילה הזאת כבר נמצאת בתחנה.',
};

export const FIELD_STRINGS: Record<RequiredField, { name: string; error: string }> = {
  imageUri: { name: 'תמונה', error: 'צלמו תמונה, או בחרו אחת מהגלריה או מהאיורים.' },
  audioUri: { name: 'הקלטה', error: 'הקליטו את המילה. בלי הקלטה אי אפשר לשמור אותה.' },
  unitCount: { name: 'מספר הצלילים', error: 'בחרו כמה צלילים יש במילה.' },
  openingUnit: { name: 'צליל פותח', error: 'בחרו את הצליל הפותח.' },
  closingUnit: { name: 'צליל סוגר', error: 'בחרו את הצליל הסוגר.' },
};

export const PERMISSION_MESSAGES: Record<PermissionName, string> = {
  microphone: 'אין גישה למיקרופון, ובלי קול אי אפשר לשמור את המילה. אפשר לאשר גישה בהגדרות המכשיר.',
  camera: 'אין גישה למצלמה. אפשר לאשר גישה בהגדרות המכשיר, או לבחור תמונה מהגלריה או איור.',
  photoLibrary: 'אין גישה לגלריה. אפשר לאשר גישה בהגדרות המכשיר, לצלם או לבחור איור.',
};

/** Names the first reason why the item cannot be saved, since its field may be out of view. */
export function formatValidationSummary(validation: ItemValidation): string | null {
  const { wordError, missingFields, hasConflictingUnits, isStationFull } = validation;
  if (isStationFull) return STATION_STRINGS.stationFull;
  if (wordError) return WORD_ERRORS[wordError];
  if (missingFields.length > 0) {
    return `נשאר להשלים: ${missingFields.map((field) => FIELD_STRINGS[field].name).join(', ')}.`;
  }
  return hasConflictingUnits ? ITEM_STRINGS.conflictingUnits : null;
}

/** Returns null until all of `sounds` are set. */
export function formatSoundsSummary(word: string, sounds: Sounds): string | null {
  const { unitCount, openingUnit, closingUnit } = sounds;
  if (!unitCount || !openingUnit || !closingUnit) return null;
  const opening = formatOpeningUnit(word, openingUnit);
  const closing = formatClosingUnit(word, closingUnit);
  return `${formatUnitCount(unitCount)}, פותח: ${opening}, סוגר: ${closing}`;
}

export function formatMediaOffer(hasPicture: boolean, hasAudio: boolean): string {
  if (hasPicture && hasAudio) return 'שימוש באיור ובקול המוכנים';
  return hasPicture ? 'שימוש באיור המוכן' : 'שימוש בקול המוכן';
}

export function formatItemSaved(word: string): string {
  return `המילה „${word}” נשמרה`;
}

export function formatRecordLabel(title: string, isRecorded: boolean): string {
  return isRecorded ? `הקלטה מחדש של ${title}` : `הקלטת ${title}`;
}

export function formatStopRecordingLabel(title: string): string {
  return `סיום ההקלטה של ${title}`;
}

export function formatRecordingTime(elapsedSeconds: number): string {
  return `${elapsedSeconds} מתוך ${MAX_RECORDING_SECONDS} שניות`;
}

export function formatOtherSoundLabel(fieldName: string): string {
  return `בחירת ${fieldName} אחר`;
}

/** Names a rhyme tag by its first words, after the name that the adult gave it, if any. */
export function formatRhymeTag(tag: string, words: string[]): string {
  const ellipsis = words.length > MAX_TAG_WORD_COUNT ? '…' : '';
  const examples = words.slice(0, MAX_TAG_WORD_COUNT).join(', ') + ellipsis;
  return isPhonemeTag(tag) ? `כמו ${examples}` : `${tag} (${examples})`;
}
