import { normalizeSearchText, type PlayerPosition } from '@rondo/football-rules/input';
import type { Lineup, Participant } from '@rondo/football-rules/lineup';
import { getPersonKey } from '@rondo/football-rules/team';
import type { KnownPlayer } from '../../../data/knownPlayers/recentPlayersSlice';
import type { ListedPlayer } from '../match';

export interface NewPlayer extends Pick<Participant, 'userId' | 'guestName'> {
  shirtNumber?: number | null;
  position?: PlayerPosition;
}

/** A registered player or a guest whom the picker offers. */
export interface Candidate extends NewPlayer {
  name: string;
  photoUrl: string | null;
}

export function createPlayerCandidate({ id, displayName, photoUrl, position }: KnownPlayer): Candidate {
  return { userId: id, guestName: null, name: displayName, photoUrl, position };
}

export function createGuestCandidate(guestName: string): Candidate {
  return { userId: null, guestName, name: guestName, photoUrl: null };
}

export function toListedPlayers(candidates: readonly Candidate[]): ListedPlayer[] {
  return candidates.flatMap(({ userId, name, photoUrl }) =>
    userId === null ? [] : [{ userId, displayName: name, photoUrl }],
  );
}

export function isListedIn(lineup: Lineup | null, { userId, guestName }: Candidate): boolean {
  const participants = lineup?.participants ?? [];
  return participants.some(participant => participant.userId === userId && participant.guestName === guestName);
}

/** Keeps the candidates that match `query` and are not among `listedAbove`. */
export function filterCandidates(
  candidates: readonly Candidate[],
  query: string,
  listedAbove: readonly Candidate[] = [],
): Candidate[] {
  const queryWords = normalizeSearchText(query).split(' ');
  const listedKeys = new Set(listedAbove.map(getPersonKey));
  return candidates.filter(
    candidate =>
      queryWords.every(word => normalizeSearchText(candidate.name).includes(word)) &&
      !listedKeys.has(getPersonKey(candidate)),
  );
}
