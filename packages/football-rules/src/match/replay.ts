import { SIDES, type Lineups, type Side } from '../lineup';
import type { MatchError } from './commands';
import type { CardDetails, MatchEvent, PlayEvent, SubDetails } from './types';

export interface PlayerState {
  side: Side;
  /** The slot that the player occupies. Null while off the pitch. */
  slot: number | null;
  /** Every slot that the player has occupied. */
  playedSlots: number[];
  yellowCardCount: number;
  sentOff: boolean;
}

export interface Replay {
  /** By participant id. */
  players: Map<string, PlayerState>;
  secondYellowEventIds: Set<string>;
  /** The first active event that breaks a rule. The replay stops there. */
  failure: { eventId: string; error: MatchError } | null;
}

type Requirement = 'listed' | 'notSentOff' | 'onPitch' | 'offPitch';

/** Returns the ids of the participants in `event`, and none when it is undone. */
export function listInvolvedIds(event: MatchEvent): string[] {
  if (event.undone || event.type === 'period') {
    return [];
  }
  const ids = event.type === 'sub' ? [event.offId, event.onId] : [event.playerId];
  return [...ids, event.type === 'goal' ? event.assistId : null].filter(id => id !== null);
}

function validatePlayer(
  { players }: Replay,
  side: Side,
  participantId: string | null,
  requirement: Requirement,
): MatchError | null {
  if (participantId === null) {
    return null;
  }
  const player = players.get(participantId);
  if (player?.side !== side) {
    return { code: 'PLAYER_NOT_LISTED', participantId };
  }
  if (requirement !== 'listed' && player.sentOff) {
    return { code: 'PLAYER_SENT_OFF', participantId };
  }
  if (requirement === 'onPitch' && player.slot === null) {
    return { code: 'PLAYER_NOT_ON_PITCH', participantId };
  }
  return requirement === 'offPitch' && player.slot !== null ? { code: 'PLAYER_ALREADY_ON_PITCH', participantId } : null;
}

function validateEvent(replay: Replay, event: PlayEvent): MatchError | null {
  // Who was on the pitch is unknown for a goal without a minute, so any listed player can have scored it.
  const scorerRequirement = event.minute === null ? 'listed' : 'onPitch';
  switch (event.type) {
    case 'goal':
      if (event.assistId !== null && event.assistId === event.playerId) {
        return { code: 'ASSIST_BY_SCORER', participantId: event.assistId };
      }
      return (
        validatePlayer(replay, event.side, event.playerId, scorerRequirement) ??
        validatePlayer(replay, event.side, event.assistId, scorerRequirement)
      );
    case 'penalty':
      return validatePlayer(replay, event.side, event.playerId, scorerRequirement);
    case 'card':
      return validatePlayer(replay, event.side, event.playerId, 'notSentOff');
    case 'sub':
      if ((event.offId === null) !== (event.onId === null)) {
        return { code: 'SUBSTITUTION_INCOMPLETE' };
      }
      return (
        validatePlayer(replay, event.side, event.offId, 'onPitch') ??
        validatePlayer(replay, event.side, event.onId, 'offPitch')
      );
  }
}

function findPlayer({ players }: Replay, participantId: string | null): PlayerState | undefined {
  return participantId === null ? undefined : players.get(participantId);
}

function applyCard(replay: Replay, event: CardDetails & { id: string }): void {
  const player = findPlayer(replay, event.playerId);
  if (!player) {
    return;
  }
  if (event.cardColour === 'yellow' && ++player.yellowCardCount === 2) {
    replay.secondYellowEventIds.add(event.id);
  }
  if (event.cardColour === 'red' || player.yellowCardCount === 2) {
    player.sentOff = true;
    player.slot = null;
  }
}

function applySubstitution(replay: Replay, event: SubDetails): void {
  const outgoingPlayer = findPlayer(replay, event.offId);
  const incomingPlayer = findPlayer(replay, event.onId);
  if (outgoingPlayer && incomingPlayer && outgoingPlayer.slot !== null) {
    incomingPlayer.slot = outgoingPlayer.slot;
    incomingPlayer.playedSlots.push(outgoingPlayer.slot);
    outgoingPlayer.slot = null;
  }
}

/** Applies the active events in timeline order to the kick-off line-ups, and validates each one. */
export function replayEvents(lineups: Lineups, events: readonly MatchEvent[]): Replay {
  const replay: Replay = { players: new Map(), secondYellowEventIds: new Set(), failure: null };
  for (const side of SIDES) {
    for (const { participantId, slot } of lineups[side]?.participants ?? []) {
      const playedSlots = slot === null ? [] : [slot];
      replay.players.set(participantId, { side, slot, playedSlots, yellowCardCount: 0, sentOff: false });
    }
  }

  for (const event of events) {
    if (event.undone || event.type === 'period') {
      continue;
    }
    const error = validateEvent(replay, event);
    if (error) {
      return { ...replay, failure: { eventId: event.id, error } };
    }
    if (event.type === 'card') {
      applyCard(replay, event);
    } else if (event.type === 'sub') {
      applySubstitution(replay, event);
    }
  }
  return replay;
}
