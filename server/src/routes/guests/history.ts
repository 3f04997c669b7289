import { listParticipants, type Lineups } from '@rondo/football-rules/lineup';
import { computePlayerStatistics, type MatchEvent } from '@rondo/football-rules/match';
import { getGuestKey } from '@rondo/football-rules/weeklyGame';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Guest } from './schemas';

const MAX_HISTORY_MATCH_COUNT = 300;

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
    .where(sql<boolean>`jsonb_path_exists(lineups::jsonb, '$.*.participants[*].guestName ? (@ != null)')`)
    .orderBy('matchListings.startsAt', 'desc')
    .limit(MAX_HISTORY_MATCH_COUNT)
    .execute();

  const histories = new Map<string, GuestHistory>();
  for (const match of matches) {
    const statistics = computePlayerStatistics(match);
    for (const { participantId, guestName: name } of listParticipants(match.lineups)) {
      if (name === null) {
        continue;
      }
      const lastPlayedAt = match.startsAt.toISOString();
      const history = histories.get(getGuestKey(name)) ?? {
        name,
        lastPlayedAt,
        matchCount: 0,
        goalCount: 0,
        matchIds: [],
      };
      if (history.matchIds.at(-1) !== match.id) {
        history.matchIds.push(match.id);
      }
      history.matchCount = history.matchIds.length;
      history.goalCount += statistics.find(row => row.participantId === participantId)?.goals ?? 0;
      histories.set(getGuestKey(name), history);
    }
  }
  return histories;
}
