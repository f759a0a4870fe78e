export const GATE_STRINGS = {
  title: 'כניסה למבוגרים',
  instruction: 'לחצו על הכפתור במשך 3 שניות, ואז הקלידו את התוצאה.',
  hold: 'לחיצה ארוכה, 3 שניות',
  holding: 'עוד רגע…',
  unlocked: 'עכשיו הקלידו את התוצאה',
  wrongAnswer: 'התוצאה לא נכונה. הנה תרגיל חדש.',
  deleteDigit: 'מחיקת ספרה',
} as const;

export function formatSumQuestion(firstTerm: number, secondTerm: number): string {
  return `כמה הם ${firstTerm} ועוד ${secondTerm}?`;
}
