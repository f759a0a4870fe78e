export const GATE_STRINGS = {
  title: 'כניסה למבוגרים',
  instruction: 'לחצו על הכפתור במשך 3 שניות, ואז הקלידו את התוצאה.',
  hold: 'לחיצה ארוכה, 3 שניות',
  holding: 'עוד רגע…',
  unlocked: 'עכשיו הקלידו את התוצאה',
  wrongAnswer: 'התוצאה לא נכונה. לחצו שוב, ואז פתרו את התרגיל החדש.',
  deleteDigit: 'מחיקת ספרה',
} as const;

export function formatSumQuestion(firstTerm: number, secondTerm: number): string {
  return `כמה הם ${firstTerm} ועוד ${secondTerm}?`;
}
