const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** How a listed player came to be in a match. Times are milliseconds since the Unix epoch. */
export interface ListingFacts {
  isRecorder: boolean;
  kickedOffAt: number;
  /** When the server received the final whistle, and so notified the player; null until then. */
  finishedAt: number | null;
  connectedToRecorderAt: number | null;
  joinedSideTeamAt: number | null;
}

/** Returns whether the player may choose "I didn't play". */
export function canDisputeListing(facts: ListingFacts, now: number): boolean {
  const { isRecorder, kickedOffAt, finishedAt, connectedToRecorderAt, joinedSideTeamAt } = facts;
  const wasConnected = connectedToRecorderAt !== null && connectedToRecorderAt <= kickedOffAt;
  const wasEstablishedMember = joinedSideTeamAt !== null && joinedSideTeamAt <= kickedOffAt - WEEK_MS;
  const isWithinDeadline = finishedAt === null || now <= finishedAt + WEEK_MS;
  return isWithinDeadline && !isRecorder && !wasConnected && !wasEstablishedMember;
}
