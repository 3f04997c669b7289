import { computeScore, getStartTime, hasEnded } from '@rondo/football-rules/match';
import { findUnratedReason } from '@rondo/football-rules/rating';
import type { Match } from '../api/endpoints.generated';
import { projectMatch, selectNewerMatch, type MatchQueue } from '../outbox/core';

/** The server has closed the match, so showing the refused changes would show a result that does not count. */
const CLOSED_MATCH_ERROR_CODES = ['CORRECTION_WINDOW_EXPIRED', 'MATCH_VOIDED'];

/** Returns the newest state that the server has confirmed, or the draft of a match that it does not have yet. */
export function getServerMatch(
  cachedMatch: Match | undefined,
  queue: MatchQueue<Match> | undefined,
): Match | undefined {
  return queue ? selectNewerMatch(queue.match, cachedMatch) : cachedMatch;
}

/** Applies the unsent changes, and derives again the fields that the server would. */
export function getDisplayedMatch(serverMatch: Match, queue: MatchQueue<Match> | undefined): Match {
  const isClosed = CLOSED_MATCH_ERROR_CODES.includes(queue?.rejection?.error.code ?? '');
  const match = projectMatch(serverMatch, isClosed ? [] : (queue?.entries ?? []));
  if (match === serverMatch) {
    return serverMatch;
  }
  const { permissions } = match;
  const isEnded = hasEnded(match.status);
  return {
    ...match,
    startsAt: new Date(getStartTime(match.events, Date.parse(match.scheduledAt))).toISOString(),
    score: computeScore(match.events),
    rated: findUnratedReason(match) === null,
    // This phone is the recorder, so it is never out of contact with itself.
    lastHeartbeatAt: null,
    ratingChange: null,
    permissions: {
      ...permissions,
      canEdit: permissions.isRecorder && match.status === 'scheduled' && match.fixture === null,
      canCorrect: isEnded && (permissions.canCorrect || !hasEnded(serverMatch.status)),
      editableLineupSides: isEnded ? [] : ['home', 'away'],
    },
  };
}
