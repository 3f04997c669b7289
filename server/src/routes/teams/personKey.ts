import type { Participant } from '@rondo/football-rules/lineup';

/** Identifies a person across one team's matches: a player by id, a guest by name. An anonymous guest has no key. */
export function getPersonKey({ userId, guestName }: Pick<Participant, 'userId' | 'guestName'>): string | null {
  return userId ?? (guestName === null ? null : `guest:${guestName.toLowerCase()}`);
}
