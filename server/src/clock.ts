export { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@rondo/football-rules/time';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
