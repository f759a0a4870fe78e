export const SETTINGS_STRINGS = {
  title: 'הגדרות',
  soundSection: 'שמע',
  gameSection: 'משחק ותצוגה',
  volume: 'עוצמת הקול',
  volumeDescription: 'המילים, ההוראות והאפקטים',
  louder: 'הגברה',
  quieter: 'החלשה',
  playSample: 'השמעת דוגמה',
  muted: 'הקול מושתק, ולכן הילדים לא ישמעו את המילים ואת ההוראות.',
  music: 'מוזיקת רקע',
  musicDescription: 'מתנגנת במסכי הילדים בלבד',
  hint: 'רמז',
  hintDescription: 'התשובה הנכונה זוהרת אחרי שתי טעויות',
  rightToLeft: 'תצוגה מימין לשמאל',
  rightToLeftDescription: 'פועלת תמיד, בלי אפשרות כיבוי',
  footnote: 'ההגדרות נשמרות מיד וחלות על כל הילדים במכשיר.',
} as const;

export function formatVolume(volume: number): string {
  return `${Math.round(volume * 100)}%`;
}
