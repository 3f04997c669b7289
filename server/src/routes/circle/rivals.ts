import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { hasBlockWith } from '../safety/blocks';
import { findCirclePlayers } from './players';
import type { Rival } from './schemas';

const RECENT_MATCH_COUNT = 200;
const RIVAL_COUNT = 20;

/** Lists the opponents whom the viewer has met most in their recent matches. */
export async function listRivals(database: Database, viewerId: string): Promise<Rival[]> {
  const { rows } = await sql<Omit<Rival, 'player'> & { userId: string }>`
    SELECT opponent.user_id,
      count(*) FILTER (WHERE own.outcome = 'win') AS win_count,
      count(*) FILTER (WHERE own.outcome = 'draw') AS draw_count,
      count(*) FILTER (WHERE own.outcome = 'loss') AS loss_count
    FROM (
      SELECT match_id, side, outcome, played_at FROM match_results
      WHERE user_id = ${viewerId} ORDER BY played_at DESC LIMIT ${RECENT_MATCH_COUNT}
    ) AS own
    JOIN match_results AS opponent ON opponent.match_id = own.match_id AND opponent.side <> own.side
    WHERE NOT ${hasBlockWith(viewerId, 'opponent.user_id')}
    GROUP BY opponent.user_id
    HAVING (SELECT deleted_at IS NULL AND suspended_at IS NULL FROM users WHERE id = opponent.user_id)
    ORDER BY count(*) DESC, max(own.played_at) DESC, opponent.user_id
    LIMIT ${RIVAL_COUNT}`.execute(database);

  const players = await findCirclePlayers(
    database,
    viewerId,
    rows.map(row => row.userId),
  );
  return rows.flatMap(({ userId, ...record }) => {
    const player = players.get(userId);
    return player ? [{ player, ...record }] : [];
  });
}
