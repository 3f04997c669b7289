import type { Participant, Side } from '../lineup';
import { getInsertionIndex } from './eventOrder';
import { wasReopened } from './periodCommands';
import { listInvolvedIds, replayEvents, type PlayerState } from './replay';
import type { EventDetails, MatchState } from './types';

/** `scorer` also covers the assist and the penalty taker. */
export type PlayerRole = 'scorer' | 'carded' | 'subOff' | 'subOn';

const EVENT_TYPES: Record<PlayerRole, EventDetails['type']> = {
  scorer: 'goal',
  carded: 'card',
  subOff: 'sub',
  subOn: 'sub',
};

function isEligible(player: PlayerState, role: PlayerRole, isMinuteKnown: boolean): boolean {
  switch (role) {
    case 'scorer':
      return !isMinuteKnown || player.slot !== null;
    case 'carded':
      return !player.sentOff;
    case 'subOff':
      return player.slot !== null;
    case 'subOn':
      return player.slot === null && !player.sentOff;
  }
}

/**
 * Returns the participants of `side` who can take `role` in a new event, or in the event `editedEventId`.
 * Players on the pitch come first, from attack to goalkeeper. `slot` is the slot at that moment.
 */
export function listEligiblePlayers(
  state: MatchState,
  side: Side,
  role: PlayerRole,
  editedEventId?: string,
): Participant[] {
  const editedEvent = state.events.find(event => event.id === editedEventId);
  const eventIndex = editedEvent ? state.events.indexOf(editedEvent) : getInsertionIndex(state, EVENT_TYPES[role]);
  const isMinuteKnown = editedEvent ? editedEvent.minute !== null : state.status !== 'finished';
  const { players } = replayEvents(state.lineups, state.events.slice(0, eventIndex));

  return (state.lineups[side]?.participants ?? [])
    .flatMap(participant => {
      const player = players.get(participant.participantId);
      return player && isEligible(player, role, isMinuteKnown) ? [{ ...participant, slot: player.slot }] : [];
    })
    .sort((a, b) => (b.slot ?? -1) - (a.slot ?? -1));
}

/**
 * Returns the substitutes of `side` who have no active event, and so can be removed as absentees. In a reopened match
 * these are only guests, because the first final whistle has fixed the registered players.
 */
export function listUnusedSubstitutes(state: MatchState, side: Side): Participant[] {
  const involvedIds = new Set(state.events.flatMap(listInvolvedIds));
  const isReopened = wasReopened(state);
  return (state.lineups[side]?.participants ?? []).filter(
    ({ starter, participantId, userId }) => !starter && !involvedIds.has(participantId) && !(isReopened && userId),
  );
}
