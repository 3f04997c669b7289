import { clampNumber } from '../arithmetic';
import { MINUTE_MS } from '../time';
import { HEARTBEAT_TIMEOUT_MS, MAX_ADDED_MINUTE, MAX_ELAPSED_SEC } from './limits';
import type { ClockState, MatchMinute, MatchStatus } from './types';

export function isInProgress(status: MatchStatus): boolean {
  return status === 'live' || status === 'halftime';
}

export function hasEnded(status: MatchStatus): boolean {
  return status === 'finished' || status === 'abandoned';
}

/** Returns the whole seconds of the current period that have elapsed at `now` (epoch milliseconds). */
export function getElapsedSec({ startedAt, elapsedSec }: ClockState, now: number): number {
  const runningSec = startedAt === null ? 0 : Math.max(0, Math.floor((now - startedAt) / 1000));
  return Math.min(elapsedSec + runningSec, MAX_ELAPSED_SEC);
}

/** Returns the minute at `elapsedSec`. Added time stops at `addedMinutes` where that is above 0. */
export function getMatchMinute(
  { period, elapsedSec, addedMinutes }: Omit<ClockState, 'startedAt'>,
  halfMinutes: number,
): MatchMinute {
  const periodMinute = Math.floor(elapsedSec / 60) + 1;
  const maxAddedMinute = addedMinutes > 0 ? addedMinutes : MAX_ADDED_MINUTE;
  return {
    minute: (period - 1) * halfMinutes + Math.min(periodMinute, halfMinutes),
    addedMinute: clampNumber(periodMinute - halfMinutes, 0, maxAddedMinute),
  };
}

/** Returns "12'" or "45+2'", and an empty string for an unknown minute. */
export function formatMinute({ minute, addedMinute }: { minute: number | null; addedMinute: number }): string {
  if (minute === null) {
    return '';
  }
  return addedMinute > 0 ? `${minute}+${addedMinute}'` : `${minute}'`;
}

/** Returns the minute label that the match shows at `now`. */
export function formatClockMinute(match: { clockState: ClockState; halfMinutes: number }, now: number): string {
  const elapsedSec = getElapsedSec(match.clockState, now);
  return formatMinute(getMatchMinute({ ...match.clockState, elapsedSec }, match.halfMinutes));
}

/** Returns the running time as "18:42". The second half continues from the half length. */
export function formatClockTime(match: { clockState: ClockState; halfMinutes: number }, now: number): string {
  const totalSec = (match.clockState.period - 1) * match.halfMinutes * 60 + getElapsedSec(match.clockState, now);
  return [Math.floor(totalSec / 60), totalSec % 60].map(part => String(part).padStart(2, '0')).join(':');
}

/** Returns the whole minutes since `lastHeartbeatAt` once the heartbeat has timed out, otherwise null. */
export function getMinutesOutOfContact(lastHeartbeatAt: number, now: number): number | null {
  const intervalMs = now - lastHeartbeatAt;
  return intervalMs >= HEARTBEAT_TIMEOUT_MS ? Math.floor(intervalMs / MINUTE_MS) : null;
}
