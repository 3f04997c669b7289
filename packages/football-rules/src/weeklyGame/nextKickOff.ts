import { DAYS_PER_WEEK } from '../time';

/** Returns the first later kick-off after `now` on the same weekday at the same local time, across clock changes. */
export function getNextWeeklyKickOff(kickOff: Date, now: Date): Date {
  const nextKickOff = new Date(kickOff);
  for (let weekCount = 1; weekCount === 1 || nextKickOff <= now; weekCount++) {
    nextKickOff.setTime(kickOff.getTime());
    nextKickOff.setDate(kickOff.getDate() + weekCount * DAYS_PER_WEEK);
  }
  return nextKickOff;
}
