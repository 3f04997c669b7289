import { DAY_MS, MINUTE_MS } from '@rondo/football-rules/time';
import { i18n } from './i18n';

/** A `Date`, an ISO 8601 timestamp or epoch milliseconds. */
export type DateInput = Date | string | number;

const weekdayFormat = new Intl.DateTimeFormat('en', { weekday: 'short' });
const monthYearFormat = new Intl.DateTimeFormat('en', { month: 'long', year: 'numeric' });
const monthFormat = new Intl.DateTimeFormat('en', { month: 'short' });

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns local midnight of the day that is `dayOffset` days after `input`. */
export function getStartOfDay(input: DateInput, dayOffset = 0): Date {
  const date = new Date(input);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset);
}

/** "2027-01-12", in the local time zone. */
export function formatDateKey(input: DateInput): string {
  const date = new Date(input);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** "19:30" */
export function formatTime(input: DateInput): string {
  const date = new Date(input);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** "Tue" */
export function formatWeekday(input: DateInput): string {
  return weekdayFormat.format(new Date(input));
}

/** "12 Jan" */
export function formatDayMonth(input: DateInput): string {
  const date = new Date(input);
  return `${date.getDate()} ${monthFormat.format(date)}`;
}

/** "12 Jan 2027" */
export function formatDayMonthYear(input: DateInput): string {
  return `${formatDayMonth(input)} ${new Date(input).getFullYear()}`;
}

function isSameYear(first: DateInput, second: DateInput): boolean {
  return new Date(first).getFullYear() === new Date(second).getFullYear();
}

/** "12 Jan", or "12 Jan 2026" in another year than `now`. */
export function formatShortDate(input: DateInput, now: DateInput): string {
  return isSameYear(input, now) ? formatDayMonth(input) : formatDayMonthYear(input);
}

/** "January 2027" */
export function formatMonthYear(input: DateInput): string {
  return monthYearFormat.format(new Date(input));
}

/** "Tue 12 Jan" */
export function formatDate(input: DateInput): string {
  return `${formatWeekday(input)} ${formatDayMonth(input)}`;
}

/** "Tue 12 Jan, 19:30" */
export function formatDateTime(input: DateInput): string {
  return `${formatDate(input)}, ${formatTime(input)}`;
}

/** "Today", "Tomorrow", "Yesterday", "Tue 12 Jan", or "12 Jan 2026" in another year than `now`. */
export function formatRelativeDay(input: DateInput, now: DateInput): string {
  // Rounding absorbs the 23-hour and 25-hour days of daylight saving changes.
  const dayOffset = Math.round((getStartOfDay(input).getTime() - getStartOfDay(now).getTime()) / DAY_MS);
  const nearbyDay = (['yesterday', 'today', 'tomorrow'] as const)[dayOffset + 1];
  if (nearbyDay) {
    return i18n.t(`date.${nearbyDay}`);
  }
  return isSameYear(input, now) ? formatDate(input) : formatDayMonthYear(input);
}

/** "just now", "4 min ago", "3 h ago" or "2 days ago". */
export function formatTimeAgo(input: DateInput, now: DateInput): string {
  const minuteCount = Math.floor((new Date(now).getTime() - new Date(input).getTime()) / MINUTE_MS);
  if (minuteCount < 1) {
    return i18n.t('date.justNow');
  }
  if (minuteCount < 60) {
    return i18n.t('date.minutesAgo', { count: minuteCount });
  }
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 24
    ? i18n.t('date.hoursAgo', { count: hourCount })
    : i18n.t('date.daysAgo', { count: Math.floor(hourCount / 24) });
}
