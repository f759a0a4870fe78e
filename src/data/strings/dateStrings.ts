import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { he } from 'date-fns/locale/he';

type DateValue = Date | number;

export function formatFullDate(date: DateValue): string {
  return format(date, "d 'ב'MMMM yyyy", { locale: he });
}

export function formatDayAndMonth(date: DateValue): string {
  return format(date, "d 'ב'MMMM", { locale: he });
}

/** Returns a short numeric date for a table or an axis, with the year if it is not that of `now`. */
export function formatShortDate(date: DateValue, now: DateValue = date): string {
  return format(date, isSameYear(date, now) ? 'd.M' : 'd.M.yy');
}

export function formatPlayedDate(date: DateValue, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'היום';
  if (dayCount === 1) return 'אתמול';
  // Without the year, an older date could be mistaken for one in the current school year.
  return dayCount < 300 ? format(date, "d 'ב'MMM", { locale: he }) : formatShortDate(date, now);
}
