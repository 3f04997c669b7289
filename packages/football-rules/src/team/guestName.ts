import { mapParticipants, type Lineups } from '../lineup';

/** Returns the part of a guest's name that people outside the guest's team or match may see. */
export function getFirstName(guestName: string): string {
  return guestName.split(' ', 1).join('');
}

/** Reduces each guest's name to its first word, for people outside the match. */
export function shortenGuestNames(lineups: Lineups): Lineups {
  return mapParticipants(lineups, participant => ({
    ...participant,
    guestName: participant.guestName && getFirstName(participant.guestName),
  }));
}
