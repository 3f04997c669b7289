import { DAYS_PER_WEEK } from '@rondo/football-rules/time';
import { getStartOfDay } from '../i18n';

// The most that a month can span. A constant count keeps the month buttons of a sheet from moving under the thumb.
const WEEK_COUNT = 6;

export function getStartOfMonth(date: Date, monthOffset = 0): Date {
  return new Date(date.getFullYear(), date.getMonth() + monthOffset, 1);
}

/** Returns the weeks, Monday first, that cover the month of `date`, with the adjacent months' days as padding. */
export function listMonthWeeks(date: Date): Date[][] {
  const firstDay = getStartOfMonth(date);
  const leadingDayCount = (firstDay.getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      getStartOfDay(firstDay, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
