import { SIDES, type Side } from '../lineup';
import { acceptCommand, rejectCommand } from './commandResult';
import type { CommandOfKind, CommandResult } from './commands';
import { findPeriodEvent, getInsertionIndex, insertEvent, markUndone } from './eventOrder';
import { appendPeriodEvent, revertPeriodEvent } from './periodCommands';
import { computeScore, getLeadingSide, getScoringSide } from './score';
import type { MatchEvent, MatchState, Score } from './types';

export function recordShootout(state: MatchState, shootout: Score | null): CommandResult {
  if (shootout && getLeadingSide(computeScore(state.events)) !== null) {
    return rejectCommand({ code: 'SHOOTOUT_WITHOUT_DRAW' });
  }
  if (shootout && getLeadingSide(shootout) === null) {
    return rejectCommand({ code: 'SHOOTOUT_TIED' });
  }
  return acceptCommand({ ...state, shootout });
}

function hasKnownPlayer(event: MatchEvent): boolean {
  return 'playerId' in event && event.playerId !== null;
}

/** Undoes goals with an unknown scorer first, and otherwise the most recently recorded. */
function removeGoals(state: MatchState, side: Side, goalCount: number): MatchState {
  const removedGoals = state.events
    .filter(event => !event.undone && getScoringSide(event) === side)
    .sort((a, b) => Number(hasKnownPlayer(a)) - Number(hasKnownPlayer(b)) || b.logIndex - a.logIndex)
    .slice(0, goalCount);
  return { ...state, events: markUndone(state.events, event => removedGoals.includes(event)) };
}

function addGoals(state: MatchState, side: Side, goalCount: number, command: CommandOfKind<'enterResult'>): MatchState {
  let { events } = state;
  for (let index = 0; index < goalCount; index++) {
    events = insertEvent(events, getInsertionIndex({ ...state, events }, 'goal'), {
      id: `${command.id}-${events.length}`,
      logIndex: events.length,
      createdAt: command.clientTimestamp,
      minute: null,
      addedMinute: 0,
      undone: false,
      type: 'goal',
      side,
      playerId: null,
      assistId: null,
      tags: [],
      golazo: false,
    });
  }
  return { ...state, events };
}

export function enterResult(initialState: MatchState, command: CommandOfKind<'enterResult'>): CommandResult {
  const abandonment = findPeriodEvent(initialState.events, 'abandoned');
  let state = abandonment ? revertPeriodEvent(initialState, abandonment) : initialState;

  const currentScore = computeScore(state.events);
  for (const side of SIDES) {
    const difference = command.score[side] - currentScore[side];
    state = difference < 0 ? removeGoals(state, side, -difference) : addGoals(state, side, difference, command);
  }

  if (state.status !== 'finished') {
    state = appendPeriodEvent(state, 'full_time', command);
  }
  return recordShootout(state, command.shootout);
}
