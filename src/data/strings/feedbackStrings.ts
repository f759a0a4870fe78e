import {
  feedbackSchema,
  MAX_FEEDBACK_LENGTH,
  MAX_RATING,
  MIN_FEEDBACK_LENGTH,
  type Feedback,
} from '@/domain/schemas/feedback';

import { formatDayAndMonth, formatFullDate } from './dateStrings';
import { APP_VERSION } from '../appVersion';

export const FEEDBACK_STRINGS = {
  title: 'שליחת משוב',
  text: 'המשוב שלכם',
  placeholder: 'מה עבד טוב, מה הפריע ומה חסר?',
  rating: 'דירוג (לא חובה)',
  clearRating: 'בלי דירוג',
  submit: 'שמירה ושיתוף',
  note: 'זו גרסת בטא, וכל הערה עוזרת. המשוב נשמר במכשיר, ואז בוחרים איך לשתף אותו ועם מי. לא מצורפים אליו נתונים של ילדים.',
  history: 'משובים קודמים',
  historyFailed: 'לא הצלחנו לטעון את המשובים הקודמים.',
  notShared: 'נשמר, עוד לא שותף',
  share: 'שיתוף',
  shareAgain: 'שיתוף חוזר',
} as const;

export const SHARE_RESULT_MESSAGES = {
  opened: 'תודה! המשוב נשמר במכשיר, וחלון השיתוף נפתח.',
  unavailable: 'המשוב נשמר, אבל אי אפשר לשתף קבצים במכשיר הזה כרגע. אפשר לשתף אותו אחר כך.',
  failed: 'המשוב נשמר, אבל השיתוף לא הצליח. אפשר לנסות שוב מרשימת המשובים הקודמים.',
} as const;

/** Returns null when the cleaned `text` is valid. */
export function formatFeedbackError(text: string): string | null {
  const issue = feedbackSchema.shape.text.safeParse(text).error?.issues[0];
  if (!issue) return null;
  return issue.code === 'too_big'
    ? `המשוב ארוך מדי: ${formatCharacterCount([...text].length)}.`
    : `כתבו לפחות ${MIN_FEEDBACK_LENGTH} תווים.`;
}

export function formatCharacterCount(characterCount: number): string {
  return `${characterCount} מתוך ${MAX_FEEDBACK_LENGTH} תווים`;
}

export function formatRating(rating: number): string {
  return `דירוג ${rating} מתוך ${MAX_RATING}`;
}

export function formatFeedbackHeading({ createdAt, rating }: Feedback): string {
  const date = formatFullDate(Date.parse(createdAt));
  return rating === null ? date : `${date} · ${formatRating(rating)}`;
}

/** The platform does not report whether the user completed the share. */
export function formatShareStatus({ sharedAt }: Feedback): string {
  return sharedAt === null
    ? FEEDBACK_STRINGS.notShared
    : `נפתח לשיתוף ב־${formatDayAndMonth(Date.parse(sharedAt))}`;
}

export function formatShareLabel(feedback: Feedback): string {
  return `שיתוף המשוב מ־${formatFeedbackHeading(feedback)}`;
}

export function formatFeedbackFileName({ createdAt }: Feedback): string {
  return `משוב על צלילי ${formatFullDate(Date.parse(createdAt))}.txt`;
}

export function formatFeedbackFile(feedback: Feedback): string {
  return `משוב על צלילי, גרסה ${APP_VERSION}\n${formatFeedbackHeading(feedback)}\n\n${feedback.text}\n`;
}
