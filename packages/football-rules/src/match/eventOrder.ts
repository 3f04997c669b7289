import { MAX_ADDED_MINUTE } from './limits';
import type { EventDetails, MatchEvent, MatchMinute, MatchState, PeriodAction, PeriodEvent } from './types';

export function findPeriodEvent(events: readonly MatchEvent[], periodAction: PeriodAction): PeriodEvent | undefined {
  return events.find(
    (event): event is PeriodEvent => event.type === 'period' && event.periodAction === periodAction && !event.undone,
  );
}

/** Returns the event that Undo removes: the most recently recorded one that is not undone. */
export function findNewestActiveEvent(events: readonly MatchEvent[]): MatchEvent | undefined {
  return events.reduce<MatchEvent | undefined>(
    (newest, event) => (!event.undone && (!newest || event.logIndex > newest.logIndex) ? event : newest),
    undefined,
  );
}

function getIndexBefore(events: readonly MatchEvent[], periodAction: PeriodAction): number {
  const periodEvent = findPeriodEvent(events, periodAction);
  return periodEvent ? events.indexOf(periodEvent) : events.length;
}

/** Returns the timeline index of an event that is recorded now. A goal entered at half-time is a first-half goal. */
export function getInsertionIndex({ status, events }: MatchState, type: EventDetails['type']): number {
  const isFirstHalfPlay = status === 'halftime' && (type === 'goal' || type === 'penalty');
  return getIndexBefore(events, isFirstHalfPlay ? 'half_time' : 'full_time');
}

function getSortKey({ minute, addedMinute }: MatchMinute): number {
  return minute * (MAX_ADDED_MINUTE + 1) + addedMinute;
}

export function isLaterMinute(first: MatchMinute, second: MatchMinute): boolean {
  return getSortKey(first) > getSortKey(second);
}

/** Returns the timeline index for `occurredAt`, or null when that minute is not in a period that has started. */
export function getInsertionIndexAt({ events, halfMinutes }: MatchState, occurredAt: MatchMinute): number | null {
  const { minute, addedMinute } = occurredAt;
  if (minute < 1 || minute > 2 * halfMinutes || (addedMinute > 0 && minute % halfMinutes !== 0)) {
    return null;
  }

  const isFirstHalf = minute <= halfMinutes;
  const periodStart = findPeriodEvent(events, isFirstHalf ? 'kick_off' : 'second_half');
  const isEnteredResult = !findPeriodEvent(events, 'kick_off');
  if (!periodStart && !isEnteredResult) {
    return null;
  }

  const startIndex = periodStart ? events.indexOf(periodStart) + 1 : 0;
  const endIndex = Math.min(
    getIndexBefore(events, 'full_time'),
    isFirstHalf ? getIndexBefore(events, 'half_time') : events.length,
  );
  const laterEventOffset = events
    .slice(startIndex, endIndex)
    .findIndex(event => event.minute === null || isLaterMinute({ ...event, minute: event.minute }, occurredAt));
  return laterEventOffset === -1 ? endIndex : startIndex + laterEventOffset;
}

export function insertEvent(events: readonly MatchEvent[], index: number, event: MatchEvent): MatchEvent[] {
  return [...events.slice(0, index), event, ...events.slice(index)];
}

export function markUndone(events: readonly MatchEvent[], predicate: (event: MatchEvent) => boolean): MatchEvent[] {
  return events.map(event => (predicate(event) ? { ...event, undone: true } : event));
}
