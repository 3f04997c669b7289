import { hasEnded } from './clock';
import { acceptCommand, rejectCommand } from './commandResult';
import type { CommandResult, MatchAction, MatchCommand, MatchError } from './commands';
import { editEvent, recordEvent, undoEvent } from './eventCommands';
import { MAX_EVENT_COUNT } from './limits';
import { changeLineup, kickOff } from './lineupCommands';
import { appendPeriodEvent, stopClock } from './periodCommands';
import { enterResult, recordShootout } from './resultCommands';
import { computeScore, getLeadingSide, isShootoutRequired } from './score';
import { MATCH_STATUSES, type MatchSettings, type MatchState, type MatchStatus } from './types';

const ALLOWED_STATUSES: Record<MatchAction['kind'], readonly MatchStatus[]> = {
  kickOff: ['scheduled'],
  endFirstHalf: ['live'],
  startSecondHalf: ['halftime'],
  finish: ['live', 'halftime'],
  abandon: ['live', 'halftime'],
  pauseClock: ['live'],
  resumeClock: ['live'],
  setAddedTime: ['live'],
  recordEvent: ['live', 'halftime', 'finished'],
  editEvent: ['live', 'halftime', 'finished'],
  undoEvent: ['live', 'halftime', 'finished', 'abandoned'],
  changeLineup: ['scheduled', 'live', 'halftime', 'finished'],
  recordShootout: ['live', 'halftime', 'finished'],
  enterResult: MATCH_STATUSES,
  noop: MATCH_STATUSES,
};

export function createMatchState({ format, halfMinutes, requiresWinner }: MatchSettings): MatchState {
  return {
    format,
    halfMinutes,
    requiresWinner,
    status: 'scheduled',
    clockState: { period: 1, startedAt: null, elapsedSec: 0, addedMinutes: 0 },
    lineups: { home: null, away: null },
    events: [],
    shootout: null,
  };
}

function validateTiming({ status, clockState }: MatchState, command: MatchCommand): MatchError | null {
  if (!ALLOWED_STATUSES[command.kind].includes(status)) {
    return { code: 'MATCH_STATUS_INVALID', status };
  }
  const isPeriodInvalid =
    (command.kind === 'endFirstHalf' && clockState.period !== 1) ||
    (command.kind === 'recordEvent' && status === 'live' && command.period !== clockState.period);
  return isPeriodInvalid ? { code: 'PERIOD_INVALID' } : null;
}

function dispatchCommand(state: MatchState, command: MatchCommand): CommandResult {
  const { clockState } = state;
  switch (command.kind) {
    case 'kickOff':
      return kickOff(state, command);
    case 'endFirstHalf':
      return acceptCommand(appendPeriodEvent(state, 'half_time', command));
    case 'startSecondHalf':
      return acceptCommand(appendPeriodEvent(state, 'second_half', command));
    case 'finish':
      return acceptCommand(appendPeriodEvent(state, 'full_time', command));
    case 'abandon':
      return acceptCommand(appendPeriodEvent({ ...state, shootout: null }, 'abandoned', command));
    case 'pauseClock':
      return acceptCommand({ ...state, clockState: stopClock(clockState, command) });
    case 'resumeClock':
      return acceptCommand({
        ...state,
        clockState: { ...clockState, startedAt: clockState.startedAt ?? command.clientTimestamp },
      });
    case 'setAddedTime':
      return acceptCommand({ ...state, clockState: { ...clockState, addedMinutes: command.addedMinutes } });
    case 'recordEvent':
      return recordEvent(state, command);
    case 'editEvent':
      return editEvent(state, command);
    case 'undoEvent':
      return undoEvent(state, command);
    case 'changeLineup':
      return changeLineup(state, command);
    case 'recordShootout':
      return recordShootout(state, command.shootout);
    case 'enterResult':
      return enterResult(state, command);
    case 'noop':
      return acceptCommand(state);
  }
}

/** Enforces the rules that span commands: a shoot-out needs a level score, and a knockout match needs a winner. */
function enforceInvariants(state: MatchState): CommandResult {
  if (state.status === 'finished' && isShootoutRequired(state)) {
    return rejectCommand({ code: 'SHOOTOUT_REQUIRED' });
  }
  const isShootoutObsolete = state.shootout !== null && getLeadingSide(computeScore(state.events)) !== null;
  return acceptCommand(isShootoutObsolete ? { ...state, shootout: null } : state);
}

function exceedsEventLimit(previousState: MatchState, state: MatchState): boolean {
  const eventCount = state.events.length;
  // One more event is allowed when it ends the match, so that a match at the limit can still finish.
  const endsMatch = hasEnded(state.status) && !hasEnded(previousState.status);
  return eventCount > previousState.events.length && eventCount > MAX_EVENT_COUNT + (endsMatch ? 1 : 0);
}

/**
 * The only implementation of the match rules, run by both the phone and the server. It is pure: `state` is never
 * mutated, and the result depends on nothing but the arguments.
 */
export function applyMatchCommand(state: MatchState, command: MatchCommand): CommandResult {
  const timingError = validateTiming(state, command);
  if (timingError) {
    return rejectCommand(timingError);
  }
  const result = dispatchCommand(state, command);
  if (!result.ok) {
    return result;
  }
  return exceedsEventLimit(state, result.state)
    ? rejectCommand({ code: 'EVENT_LIMIT_REACHED' })
    : enforceInvariants(result.state);
}
