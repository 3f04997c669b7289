import { getMatchMinute } from './clock';
import { acceptCommand, rejectCommand } from './commandResult';
import type { CommandEnvelope, CommandResult } from './commands';
import { findPeriodEvent, markUndone } from './eventOrder';
import { REOPEN_WINDOW_MS } from './limits';
import type { ClockState, MatchEvent, MatchState, MatchStatus, PeriodAction, PeriodEvent } from './types';

const STATUS_AFTER: Record<PeriodAction, MatchStatus> = {
  kick_off: 'live',
  half_time: 'halftime',
  second_half: 'live',
  full_time: 'finished',
  abandoned: 'abandoned',
};

export function stopClock(clockState: ClockState, command: CommandEnvelope): ClockState {
  return clockState.startedAt === null
    ? clockState
    : { ...clockState, startedAt: null, elapsedSec: command.elapsedSec };
}

function getClockAfter(clockState: ClockState, periodAction: PeriodAction, command: CommandEnvelope): ClockState {
  if (periodAction === 'kick_off' || periodAction === 'second_half') {
    const period = periodAction === 'kick_off' ? 1 : 2;
    return { period, startedAt: command.clientTimestamp, elapsedSec: 0, addedMinutes: 0 };
  }
  return stopClock(clockState, command);
}

export function appendPeriodEvent(state: MatchState, periodAction: PeriodAction, command: CommandEnvelope): MatchState {
  const clockState = getClockAfter(state.clockState, periodAction, command);
  const isEnteredResult = state.status === 'scheduled' && periodAction === 'full_time';
  const event: PeriodEvent = {
    id: command.id,
    logIndex: state.events.length,
    createdAt: command.clientTimestamp,
    ...(isEnteredResult ? { minute: null, addedMinute: 0 } : getMatchMinute(clockState, state.halfMinutes)),
    undone: false,
    type: 'period',
    periodAction,
    clockBefore: state.clockState,
  };
  return { ...state, status: STATUS_AFTER[periodAction], clockState, events: [...state.events, event] };
}

export function deriveStatus(events: readonly MatchEvent[]): MatchStatus {
  return events.reduce<MatchStatus>(
    (status, event) => (event.type === 'period' && !event.undone ? STATUS_AFTER[event.periodAction] : status),
    'scheduled',
  );
}

/** Undoes `target` without any check. The clock resumes as if the period had not been interrupted. */
export function revertPeriodEvent(state: MatchState, target: PeriodEvent): MatchState {
  const events = markUndone(state.events, event => event === target);
  const status = deriveStatus(events);
  return {
    ...state,
    status,
    clockState: target.clockBefore,
    shootout: null,
    // A match that returns to `scheduled` also loses the goals of an entered result.
    events: status === 'scheduled' ? markUndone(events, () => true) : events,
  };
}

/** Returns the final whistle or abandonment, while it is not undone. */
export function findEndEvent(events: readonly MatchEvent[]): PeriodEvent | undefined {
  return findPeriodEvent(events, 'full_time') ?? findPeriodEvent(events, 'abandoned');
}

/** True for a match in progress whose final whistle was undone. */
export function wasReopened({ events }: MatchState): boolean {
  const kickOff = findPeriodEvent(events, 'kick_off');
  return (
    kickOff !== undefined &&
    events.some(
      event => event.type === 'period' && event.periodAction === 'full_time' && event.logIndex > kickOff.logIndex,
    )
  );
}

/** Returns when the match started: at its kick-off, or else at `scheduledAt` or at an earlier entry of its result. */
export function getStartTime(events: readonly MatchEvent[], scheduledAt: number): number {
  return (
    findPeriodEvent(events, 'kick_off')?.createdAt ?? Math.min(scheduledAt, findEndEvent(events)?.createdAt ?? Infinity)
  );
}

/** True when a command at `now` can still undo the final whistle or the abandonment. */
export function canReopenMatch(state: MatchState, now: number): boolean {
  const endEvent = findEndEvent(state.events);
  return endEvent !== undefined && now - endEvent.createdAt <= REOPEN_WINDOW_MS;
}

export function undoPeriodEvent(state: MatchState, target: PeriodEvent, command: CommandEnvelope): CommandResult {
  const laterEvent = state.events.slice(state.events.indexOf(target) + 1).find(event => !event.undone);
  if (laterEvent) {
    return rejectCommand({ code: 'LATER_EVENT_CONFLICT', eventId: laterEvent.id });
  }
  if (target === findEndEvent(state.events) && !canReopenMatch(state, command.clientTimestamp)) {
    return rejectCommand({ code: 'REOPEN_WINDOW_EXPIRED' });
  }
  return acceptCommand(revertPeriodEvent(state, target));
}
