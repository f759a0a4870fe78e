import { formatSound } from '@/domain/phonology/letters';
import type { ExerciseType } from '@/domain/schemas/exercise';
import type { PracticePlan } from '@/domain/schemas/practice';

import { EXERCISE_NAMES } from './commonStrings';

export const PRACTICE_STRINGS = {
  title: 'תרגול ממוקד',
  exercise: 'מה מתרגלים?',
  sound: 'באיזה צליל?',
  allSounds: 'כל הצלילים',
  recommended: 'מומלץ',
  weakSoundNote: 'דגל מסמן צליל שהטעויות בו חוזרות.',
  openingMode: 'מה נחשב לאותו צליל פותח?',
  unitMode: { name: 'עיצור ותנועה', example: 'בַּיִת – בָּלוֹן', description: 'כמו בתחנות.' },
  consonantMode: {
    name: 'עיצור בלבד',
    example: 'בַּיִת – בֻּבָּה',
    description: 'הכנה לקריאה בכיתה א׳.',
  },
  note: 'הסבבים באים מכל התחנות. הם נספרים במיומנות ואינם משנים את הכוכבים.',
  start: 'התחלה ומסירת המכשיר',
  noChildrenMessage: 'הוסיפו ילד או ילדה כדי לבחור עבורם תרגיל וצליל.',
} as const;

export const EXERCISE_DESCRIPTIONS: Record<ExerciseType, string> = {
  wordCount: 'כמה מילים יש במשפט',
  rhyme: 'אילו מילים מתחרזות',
  opening: 'באיזה צליל המילה מתחילה',
  segment: 'כמה צלילים יש במילה',
  blend: 'איזו מילה יוצאת מהצלילים',
  closing: 'באיזה צליל המילה נגמרת',
  deletion: 'מה נשאר בלי הברה אחת',
};

export function formatSoundLabel(consonant: string, isWeak: boolean): string {
  const label = `הצליל ${formatSound(consonant)}`;
  return isWeak ? `${label}, ${PRACTICE_STRINGS.recommended}` : label;
}

export function formatPlan(childName: string, plan: PracticePlan): string {
  const sound = plan.consonant === null ? '' : ` ${formatSound(plan.consonant)}`;
  const mode = plan.isConsonantOnly ? `, ${PRACTICE_STRINGS.consonantMode.name}` : '';
  return `${childName} · ${EXERCISE_NAMES[plan.exerciseType]}${sound}${mode}`;
}
