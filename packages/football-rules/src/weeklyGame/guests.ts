import { listParticipants, listUserIds, mapParticipants, type Lineups, type Participant } from '../lineup';
import { getGuestKey } from '../team';

export const CLAIM_LINK_VALIDITY_DAYS = 30;

/** Returns the guest's entry, or undefined when the line-ups have no guest of that name or more than one. */
function findGuestEntry(lineups: Lineups, guestName: string): Participant | undefined {
  const entries = listParticipants(lineups).filter(
    participant => participant.guestName !== null && getGuestKey(participant.guestName) === getGuestKey(guestName),
  );
  return entries.length === 1 ? entries[0] : undefined;
}

/** Gives the guest's entry to the user. Returns null when there is no such entry, or the user is already listed. */
export function claimGuestEntry(lineups: Lineups, guestName: string, userId: string): Lineups | null {
  const entry = findGuestEntry(lineups, guestName);
  if (!entry || listUserIds(lineups).includes(userId)) {
    return null;
  }
  return mapParticipants(lineups, participant =>
    participant.participantId === entry.participantId
      ? { ...participant, userId, guestName: null, claimed: true }
      : participant,
  );
}
