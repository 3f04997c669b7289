import { normalizeSearchText } from '../input';
import { mapParticipants, type Lineups, type Participant } from '../lineup';

export type Person = Pick<Participant, 'userId' | 'guestName'>;

/** Identifies a guest among the matches of one recorder or team, whatever the case and accents of the name. */
export function getGuestKey(guestName: string): string {
  return normalizeSearchText(guestName) || guestName;
}

/** Identifies a player by id and a guest by name. An anonymous guest has no key. */
export function getPersonKey({ userId, guestName }: Person): string | null {
  return userId ?? (guestName === null ? null : `guest:${getGuestKey(guestName)}`);
}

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
