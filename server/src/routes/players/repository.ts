import type { PlayerMatchRecord } from '@rondo/football-rules/badge';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/database';
import type { MatchResults } from '../../database/tables.generated';
import { IS_RANKED } from '../rankings/ranks';
import type { AssistPartner } from './schemas';

export type MatchResultRow = Selectable<MatchResults>;
export type PlayerHistoryEntry = PlayerMatchRecord &
  Pick<MatchResultRow, 'userId' | 'playedAt' | 'assists' | 'golazos'>;

/** Returns every finished match of `userIds`, oldest first. */
export function listMatchRecords(database: Database, userIds: readonly string[]): Promise<PlayerHistoryEntry[]> {
  return database
    .selectFrom('matchResults')
    .select(['userId', 'matchId', 'playedAt', 'outcome', 'goals', 'assists', 'golazos', 'cleanSheet', 'ratingChange'])
    .where('userId', 'in', userIds)
    .orderBy('playedAt')
    .orderBy('matchId')
    .execute();
}

/** Returns the results that precede `before`, newest first. */
export function listMatchResults(
  database: Database,
  userId: string,
  before: [playedAt: string, matchId: string] | undefined,
  limit: number,
): Promise<MatchResultRow[]> {
  return database
    .selectFrom('matchResults')
    .selectAll()
    .where('userId', '=', userId)
    .where(before ? sql<boolean>`(played_at, match_id) < (${before[0]}, ${before[1]})` : sql.lit(true))
    .orderBy('playedAt', 'desc')
    .orderBy('matchId', 'desc')
    .limit(limit)
    .execute();
}

export function findMatchResult(
  database: Database,
  matchId: string,
  userId: string,
): Promise<MatchResultRow | undefined> {
  return database
    .selectFrom('matchResults')
    .selectAll()
    .where('matchId', '=', matchId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** Returns the player with whom `userId` has combined for the most goals; the most recent one wins a tie. */
export async function findBestAssistPartner(database: Database, userId: string): Promise<AssistPartner | null> {
  const { rows } = await sql<AssistPartner>`
    SELECT users.id AS user_id, users.display_name, users.photo_url, count(*) AS goal_count
    FROM match_results, unnest(assist_partner_ids) AS partner_id JOIN users ON users.id = partner_id
    WHERE match_results.user_id = ${userId} AND ${IS_RANKED}
    GROUP BY users.id
    ORDER BY goal_count DESC, max(played_at) DESC, users.id
    LIMIT 1`.execute(database);
  return rows[0] ?? null;
}
