import { getMatchMinute } from './clock';
import { acceptCommand, rejectCommand } from './commandResult';
import type { CommandOfKind, CommandResult } from './commands';
import { getInsertionIndex, getInsertionIndexAt, insertEvent, isLaterMinute, markUndone } from './eventOrder';
import { undoPeriodEvent } from './periodCommands';
import { replayEvents } from './replay';
import { isOwnGoal } from './score';
import { GOAL_TAGS } from './types';
import type { EventDetails, EventMetadata, MatchEvent, MatchMinute, MatchState, PlayEvent } from './types';

/** Accepts `events` when they replay. An error in any event but `changedEventId` is a conflict with that event. */
function replaceEvents(state: MatchState, events: MatchEvent[], changedEventId: string): CommandResult {
  const { failure } = replayEvents(state.lineups, events);
  if (!failure) {
    return acceptCommand({ ...state, events });
  }
  return rejectCommand(
    failure.eventId === changedEventId ? failure.error : { code: 'LATER_EVENT_CONFLICT', eventId: failure.eventId },
  );
}

/** Orders and deduplicates a goal's tags. An own goal has no assist, no golazo and no other tag. */
function normalizeDetails(details: EventDetails): EventDetails {
  if (details.type !== 'goal') {
    return details;
  }
  return isOwnGoal(details)
    ? { ...details, assistId: null, golazo: false, tags: ['own_goal'] }
    : { ...details, tags: GOAL_TAGS.filter(tag => details.tags.includes(tag)) };
}

function getCommandMinute(
  state: MatchState,
  command: CommandOfKind<'recordEvent'>,
): Pick<EventMetadata, 'minute' | 'addedMinute'> {
  if (state.status === 'finished') {
    return { minute: null, addedMinute: 0 };
  }
  if (state.status === 'halftime' && command.details.type === 'sub') {
    return { minute: state.halfMinutes + 1, addedMinute: 0 };
  }
  return getMatchMinute({ ...state.clockState, elapsedSec: command.elapsedSec }, state.halfMinutes);
}

function insertEventAt(
  state: MatchState,
  event: PlayEvent,
  occurredAt: MatchMinute,
  elapsedSec: number,
): CommandResult {
  const currentMinute = getMatchMinute({ ...state.clockState, elapsedSec }, state.halfMinutes);
  const index = getInsertionIndexAt(state, occurredAt);
  if (index === null || (state.status === 'live' && isLaterMinute(occurredAt, currentMinute))) {
    return rejectCommand({ code: 'MINUTE_INVALID' });
  }
  return replaceEvents(state, insertEvent(state.events, index, { ...event, ...occurredAt }), event.id);
}

export function recordEvent(state: MatchState, command: CommandOfKind<'recordEvent'>): CommandResult {
  const event: PlayEvent = {
    id: command.id,
    logIndex: state.events.length,
    createdAt: command.clientTimestamp,
    ...getCommandMinute(state, command),
    undone: false,
    ...normalizeDetails(command.details),
  };
  if (command.occurredAt) {
    return insertEventAt(state, event, command.occurredAt, command.elapsedSec);
  }
  return replaceEvents(state, insertEvent(state.events, getInsertionIndex(state, event.type), event), event.id);
}

function applyToActiveEvent(
  state: MatchState,
  eventId: string,
  applyToEvent: (event: MatchEvent) => CommandResult,
): CommandResult {
  const target = state.events.find(event => event.id === eventId);
  if (!target) {
    return rejectCommand({ code: 'EVENT_NOT_FOUND' });
  }
  return target.undone ? rejectCommand({ code: 'EVENT_ALREADY_UNDONE' }) : applyToEvent(target);
}

export function editEvent(state: MatchState, command: CommandOfKind<'editEvent'>): CommandResult {
  return applyToActiveEvent(state, command.targetEventId, target => {
    if (target.type === 'period') {
      return rejectCommand({ code: 'EVENT_NOT_EDITABLE' });
    }
    const { id, logIndex, createdAt, minute, addedMinute, undone } = target;
    const editedEvent = { id, logIndex, createdAt, minute, addedMinute, undone, ...normalizeDetails(command.details) };

    const { occurredAt } = command;
    if (occurredAt && (occurredAt.minute !== minute || occurredAt.addedMinute !== addedMinute)) {
      const otherEvents = state.events.filter(event => event !== target);
      return insertEventAt({ ...state, events: otherEvents }, editedEvent, occurredAt, command.elapsedSec);
    }
    const events = state.events.map(event => (event === target ? editedEvent : event));
    return replaceEvents(state, events, id);
  });
}

export function undoEvent(state: MatchState, command: CommandOfKind<'undoEvent'>): CommandResult {
  return applyToActiveEvent(state, command.targetEventId, target => {
    if (target.type === 'period') {
      return undoPeriodEvent(state, target, command);
    }
    const events = markUndone(state.events, event => event === target);
    return replaceEvents(state, events, target.id);
  });
}
