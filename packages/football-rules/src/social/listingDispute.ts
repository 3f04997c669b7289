import { WEEK_MS } from '../time';

/** How a listed player came to be in a match. Times are milliseconds since the Unix epoch. */
export interface ListingFacts {
  kickedOffAt: number;
  connectedToRecorderAt: number | null;
  joinedSideTeamAt: number | null;
  hasRepliedIn: boolean;
}

/** A player who was listed by a stranger may choose "I didn't play". */
export function isListedByStranger({
  kickedOffAt,
  connectedToRecorderAt,
  joinedSideTeamAt,
  hasRepliedIn,
}: ListingFacts): boolean {
  const wasConnected = connectedToRecorderAt !== null && connectedToRecorderAt <= kickedOffAt;
  const wasEstablishedMember = joinedSideTeamAt !== null && joinedSideTeamAt <= kickedOffAt - WEEK_MS;
  return !wasConnected && !wasEstablishedMember && !hasRepliedIn;
}

/** `endedAt` is when the server received the result, so a recorder cannot shorten the week by syncing late. */
export function isDisputePeriodOpen(endedAt: number | null, now: number): boolean {
  return endedAt === null || now <= endedAt + WEEK_MS;
}
