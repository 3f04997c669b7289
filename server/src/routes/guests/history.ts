import { listParticipants, type Lineups } from '@rondo/football-rules/lineup';
import { countPlayerGoals, type MatchEvent } from '@rondo/football-rules/match';
import { getGuestKey } from '@rondo/football-rules/team';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Guest } from './schemas';

const MAX_HISTORY_MATCH_COUNT = 300;
// Searching the text is cheaper than parsing it. Quotes within a JSON string are escaped, so only a real key matches.
const NAMED_GUEST_PATTERN = '"guestName" *: *"';

export interface GuestHistory extends Guest {
  /** Most recent first. */
  matchIds: string[];
}

/** Derives the named guests from the recorder's finished matches. The map is by guest key, most recent first. */
export async function findGuestHistories(database: Database, recorderId: string): Promise<Map<string, GuestHistory>> {
  const matches = await database
    .selectFrom('matchListings')
    .innerJoin('matches', 'matches.id', 'matchListings.matchId')
    .select(['id', 'matches.startsAt', sql<Lineups>`lineups`.as('lineups'), sql<MatchEvent[]>`events`.as('events')])
    .where(eb => eb.and({ subjectId: recorderId, phase: 'ended', recorderId, status: 'finished' }))
    .where(sql<boolean>`lineups::text ~ ${NAMED_GUEST_PATTERN}`)
    .orderBy('matchListings.startsAt', 'desc')
    .limit(MAX_HISTORY_MATCH_COUNT)
    .execute();

  const histories = new Map<string, GuestHistory>();
  for (const match of matches) {
    for (const { participantId, guestName: name } of listParticipants(match.lineups)) {
      if (name === null) {
        continue;
      }
      const guestKey = getGuestKey(name);
      const history = histories.get(guestKey) ?? {
        name,
        lastPlayedAt: match.startsAt.toISOString(),
        matchCount: 0,
        goalCount: 0,
        matchIds: [],
      };
      if (history.matchIds.at(-1) !== match.id) {
        history.matchIds.push(match.id);
      }
      history.matchCount = history.matchIds.length;
      history.goalCount += countPlayerGoals(match.events, participantId);
      histories.set(guestKey, history);
    }
  }
  return histories;
}
