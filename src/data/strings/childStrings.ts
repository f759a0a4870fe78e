/** Children need not read any of these: they are captions of icons and screen-reader labels. */
export const CHILD_STRINGS = {
  adultArea: 'אזור המבוגרים',
  switchChild: 'החלפת ילד/ה',
  previousStations: 'לתחנות הקודמות',
  nextStations: 'לתחנות הבאות',
  needsWords: 'הוסיפו עוד מילים',
  backToMap: 'חזרה למפה',
  go: 'יוצאים לדרך',
  speakWord: 'השמעת המילה',
  replay: 'השמעה חוזרת',
  replayMuted: 'השמעה חוזרת, הקול מושתק',
  skipExample: 'דילוג על ההדגמה',
  leaveTitle: 'לחזור למפה?',
  leaveConfirm: 'כן, למפה',
  leaveCancel: 'ממשיכים',
  backToRails: 'חזרה למסילה',
  finishPractice: 'סיום התרגול',
  correctAnswer: 'התשובה הנכונה',
  exerciseDone: 'הושלם',
  exerciseNext: 'הבא בתור',
  openFailed: 'לא הצלחנו לפתוח את הנתונים של הילד/ה. נסו שוב.',
} as const;

export function formatRoundPosition(roundNumber: number, roundCount: number): string {
  return `סבב ${roundNumber} מתוך ${roundCount}`;
}

export function formatBasketLabel(label: string): string {
  return `הסל של ${label}`;
}

export function formatMoveAction(targetLabel: string): string {
  return `העברה אל ${targetLabel}`;
}

/** Joins the parts of a screen-reader label, leaving out those that do not apply. */
export function joinLabel(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
