import { findParticipant, listParticipants, SIDES, validateLineups, type Lineups } from '../lineup';
import { acceptCommand, rejectCommand } from './commandResult';
import type { CommandOfKind, CommandResult } from './commands';
import { appendPeriodEvent, wasReopened } from './periodCommands';
import { listInvolvedIds, replayEvents } from './replay';
import type { MatchEvent, MatchState } from './types';

function listRegisteredPlayerKeys(lineups: Lineups): string[] {
  return listParticipants(lineups).flatMap(({ side, userId }) => (userId === null ? [] : [`${side}:${userId}`]));
}

/** The first final whistle fixes who is rated. A reopened match accepts late arrivals, but no removals. */
function changesRatedPlayers(state: MatchState, lineups: Lineups): boolean {
  const previousKeys = listRegisteredPlayerKeys(state.lineups);
  const keys = listRegisteredPlayerKeys(lineups);
  const removesPlayer = previousKeys.some(key => !keys.includes(key));
  if (state.status === 'finished') {
    return removesPlayer || keys.length !== previousKeys.length;
  }
  return removesPlayer && wasReopened(state);
}

/** Finds an event of a registered player whose entry `lineups` gives to a guest or to another user. */
function findReassignedEvent(state: MatchState, lineups: Lineups): MatchEvent | undefined {
  const reassignedIds = listParticipants(state.lineups)
    .filter(({ participantId, userId }) => userId && findParticipant(lineups, participantId)?.userId !== userId)
    .map(participant => participant.participantId);
  return state.events.find(event => listInvolvedIds(event).some(id => reassignedIds.includes(id)));
}

export function changeLineup(state: MatchState, { side, lineup }: CommandOfKind<'changeLineup'>): CommandResult {
  const lineups = { ...state.lineups, [side]: lineup };
  const error = validateLineups(lineups, state.format, [side]);
  if (error) {
    return rejectCommand(error);
  }
  if (changesRatedPlayers(state, lineups)) {
    return rejectCommand({ code: 'REGISTERED_PLAYERS_LOCKED' });
  }
  const eventId = findReassignedEvent(state, lineups)?.id ?? replayEvents(lineups, state.events).failure?.eventId;
  return eventId ? rejectCommand({ code: 'PLAYER_HAS_EVENTS', eventId }) : acceptCommand({ ...state, lineups });
}

export function kickOff(state: MatchState, command: CommandOfKind<'kickOff'>): CommandResult {
  const error = validateLineups(command.lineups, state.format, SIDES);
  return error
    ? rejectCommand(error)
    : acceptCommand(appendPeriodEvent({ ...state, lineups: command.lineups }, 'kick_off', command));
}
