import type { TeamView } from './teamView';

/** No account has this id, so the API's services return what they would to a stranger. */
export const VISITOR_ID = '00000000-0000-0000-0000-000000000000';

/** The part of a public page that changes. */
export interface LiveView {
  title: string;
  description: string;
  teams: TeamView[];
  html: string;
}

/** A time in UTC, which the page's script rewrites in the visitor's time zone. */
export interface TimeView {
  iso: string;
  date: string;
  time: string;
}

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

export function toTimeView(iso: string): TimeView {
  return { iso, date: `${dateFormat.format(new Date(iso))} (UTC)`, time: iso.slice(11, 16) };
}

export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
