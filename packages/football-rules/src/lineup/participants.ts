import { SIDES, type Lineup, type Lineups, type Participant, type Side } from './types';

export interface SidedParticipant extends Participant {
  side: Side;
}

export function getOpposingSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

/** Returns the participants of both sides, home first. */
export function listParticipants(lineups: Lineups): SidedParticipant[] {
  // A spread that is followed by a new property is several times slower in V8 than Object.assign.
  return SIDES.flatMap(side =>
    (lineups[side]?.participants ?? []).map(participant => Object.assign({}, participant, { side })),
  );
}

export function findParticipant(lineups: Lineups, participantId: string | null): SidedParticipant | undefined {
  return listParticipants(lineups).find(participant => participant.participantId === participantId);
}

export function listUserIds(lineups: Lineups): string[] {
  return listParticipants(lineups).flatMap(participant => participant.userId ?? []);
}

export function mapLineupParticipants(lineup: Lineup, transform: (participant: Participant) => Participant): Lineup {
  return { ...lineup, participants: lineup.participants.map(transform) };
}

export function mapParticipants(lineups: Lineups, transform: (participant: Participant) => Participant): Lineups {
  return {
    home: lineups.home && mapLineupParticipants(lineups.home, transform),
    away: lineups.away && mapLineupParticipants(lineups.away, transform),
  };
}

/** Keeps the `participantId`, so the participant's events stay valid. */
export function convertToAnonymousGuest(participant: Participant): Participant {
  return { ...participant, userId: null, guestName: null };
}

/** Removes a substitute. A starter becomes an anonymous guest instead, which keeps the starter count valid. */
export function removeParticipant(lineup: Lineup, participantId: string): Lineup {
  const participants = lineup.participants.flatMap(participant => {
    if (participant.participantId !== participantId) {
      return [participant];
    }
    return participant.starter ? [convertToAnonymousGuest(participant)] : [];
  });
  return { ...lineup, participants };
}
