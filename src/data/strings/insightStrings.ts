import { parseISO } from 'date-fns/parseISO';

import { formatSound } from '@/domain/phonology/letters';
import {
  getAccuracyPercent,
  MIN_CONCLUSION_ROUND_COUNT,
  MIN_DEVELOPING_PERCENT,
  MIN_STRONG_PERCENT,
  type Rating,
} from '@/domain/progress/accuracy';
import { RECENT_ROUND_COUNT, WEEK_COUNT } from '@/domain/progress/learningSummary';
import type { SoundInsight } from '@/domain/progress/soundInsights';
import type { Suggestion } from '@/domain/progress/suggestion';
import type { TrendDirection, WeeklyTrend } from '@/domain/progress/weeklyTrend';
import type { SkillReport } from '@/domain/reports/childReport';
import type { Score } from '@/domain/schemas/stationProgress';

import { EXERCISE_NAMES, formatCount, formatLevel } from './commonStrings';
import { formatDayAndMonth } from './dateStrings';

const MAX_CONFUSION_COUNT = 3;

/** Text that the Progress screen, the group overview and the PDF report share. */
export const INSIGHT_STRINGS = {
  skills: 'מיומנויות',
  sounds: 'צלילים לחיזוק',
  stations: 'תחנות',
  noPractice: 'עוד אין תרגול',
  accuracyNote: `דיוק: תשובות נכונות בניסיון הראשון, ב־${RECENT_ROUND_COUNT} הסבבים האחרונים. איננו מסיקים מסקנות מפחות מ־${MIN_CONCLUSION_ROUND_COUNT} סבבים.`,
  hollowPointNote: `עיגול חלול מסמן שבוע עם פחות מ־${MIN_CONCLUSION_ROUND_COUNT} סבבים.`,
  noWeakSounds: 'לא זוהה צליל לחיזוק',
  soundRule: `צליל מופיע כאן כשהטעויות בו חוזרות, ורק אחרי ${MIN_CONCLUSION_ROUND_COUNT} סבבים לפחות שעסקו בו.`,
  noRecentWeeks: `לא היה תרגול ב־${WEEK_COUNT} השבועות האחרונים.`,
} as const;

export const RATING_NAMES: Record<Rating, string> = {
  strong: 'שליטה טובה',
  developing: 'בתהליך',
  weak: 'דרוש חיזוק',
  insufficient: 'מעט נתונים',
  unplayed: 'טרם תורגל',
};

export const RATING_RANGES: Record<Rating, string> = {
  strong: `${MIN_STRONG_PERCENT}% ומעלה`,
  developing: `${MIN_DEVELOPING_PERCENT}% עד ${MIN_STRONG_PERCENT - 1}%`,
  weak: `פחות מ־${MIN_DEVELOPING_PERCENT}%`,
  insufficient: `פחות מ־${MIN_CONCLUSION_ROUND_COUNT} סבבים, בלי מסקנה`,
  unplayed: 'אין סבבים',
};

export const DIRECTION_NAMES: Record<TrendDirection, string> = {
  rising: 'במגמת עלייה',
  falling: 'במגמת ירידה',
  steady: 'ללא שינוי בולט',
};

export function formatRoundCount(roundCount: number): string {
  return formatCount(roundCount, 'סבב אחד', 'סבבים');
}

export function formatAccuracy(score: Score): string {
  return `${getAccuracyPercent(score)}%`;
}

export function formatScore({ firstTryCount, roundCount }: Score): string {
  return `${firstTryCount} מתוך ${roundCount}`;
}

export function formatSkillLevel({ level, isLevelFixed }: SkillReport): string {
  return isLevelFixed ? `${formatLevel(level)} (קבועה)` : formatLevel(level);
}

/** Returns the rating of `score`, with its accuracy only when it is conclusive. */
export function describeRating(rating: Rating, score: Score): string {
  if (rating === 'unplayed') return RATING_NAMES.unplayed;
  const detail =
    rating === 'insufficient' ? formatRoundCount(score.roundCount) : formatAccuracy(score);
  return `${detail}, ${RATING_NAMES[rating]}`;
}

/** The text alternative of a weekly chart. */
export function describeTrend({ weeks, direction }: WeeklyTrend): string {
  if (weeks.length === 0) return INSIGHT_STRINGS.noRecentWeeks;
  const weekTexts = weeks.map(
    (week) =>
      `בשבוע של ${formatDayAndMonth(parseISO(week.weekKey))}: ${formatAccuracy(week)}, ${formatRoundCount(week.roundCount)}`,
  );
  const heading = direction ? `דיוק לפי שבוע, ${DIRECTION_NAMES[direction]}` : 'דיוק לפי שבוע';
  return [heading, ...weekTexts].join('. ');
}

export function formatMisses({ missCount, roundCount }: SoundInsight): string {
  return `${missCount} טעויות ב־${roundCount} סבבים`;
}

function formatTimes(count: number): string {
  return count === 2 ? 'פעמיים' : formatCount(count, 'פעם אחת', 'פעמים');
}

/** Returns null when the chosen sounds are unknown. */
export function formatConfusions({ confusions }: SoundInsight): string | null {
  if (confusions.length === 0) return null;
  const texts = confusions
    .slice(0, MAX_CONFUSION_COUNT)
    .map(
      ({ consonant, count }) =>
        `${formatSound(consonant)}\u00A0(${formatTimes(count).replace(' ', '\u00A0')})`,
    );
  return `נבחר במקומו: ${texts.join(', ')}`;
}

export function formatInconclusiveSounds(sounds: SoundInsight[]): string {
  const texts = sounds.map(
    (sound) => `${formatSound(sound.consonant)} (${sound.missCount} מתוך ${sound.roundCount})`,
  );
  return `טעויות שעוד מוקדם להסיק מהן: ${texts.join(', ')}`;
}

export function describeSuggestion(suggestion: Suggestion): { title: string; reason: string } {
  switch (suggestion.kind) {
    case 'sound': {
      const { consonant, exerciseType, confusions } = suggestion.sound;
      const [confusion] = confusions;
      const misses = `${formatMisses(suggestion.sound)} שעסקו בצליל הזה.`;
      return {
        title: `כדאי לתרגל: ${EXERCISE_NAMES[exerciseType]} ${formatSound(consonant)}`,
        reason:
          confusion && confusion.count > 2
            ? `${misses} ב־${confusion.count} מהן נבחר במקומו ${formatSound(confusion.consonant)}.`
            : misses,
      };
    }
    case 'skill': {
      const { exerciseType, recentScore } = suggestion.skill;
      return {
        title: `כדאי לתרגל: ${EXERCISE_NAMES[exerciseType]}`,
        reason: `זו המיומנות עם הדיוק הנמוך ביותר: ${formatScore(recentScore)} הסבבים האחרונים נפתרו בניסיון הראשון.`,
      };
    }
    case 'onTrack':
      return {
        title: 'מתקדמים יפה',
        reason: `הדיוק הוא ${RATING_RANGES.strong} בכל מיומנות שתורגלה מספיק. אפשר להמשיך לתחנות חדשות.`,
      };
    case 'insufficient':
      return {
        title: 'עוד מוקדם להמליץ',
        reason: `איננו מסיקים מסקנות מפחות מ־${MIN_CONCLUSION_ROUND_COUNT} סבבים בתרגיל. בדרך כלל מספיקות לכך שתי תחנות.`,
      };
  }
}
