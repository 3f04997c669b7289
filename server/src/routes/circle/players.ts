import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/tables.generated';
import { isInPrefixSearchPage } from '../../database/textSearch';
import { NotFoundError } from '../../http/errors';
import type { CirclePlayer, Relationship } from './schemas';

export type CirclePlayerRow = CirclePlayer & { searchName: string };
export type NameSortKey = [searchName: string, id: string];

function selectRelationship(viewerId: string): RawBuilder<Relationship> {
  return sql`CASE
    WHEN users.id = ${viewerId} THEN 'self'
    WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = users.id) THEN 'blocked'
    ELSE coalesce((
      SELECT CASE
        WHEN status = 'accepted' THEN 'connected'
        WHEN from_user_id = ${viewerId} THEN 'request_sent'
        WHEN status = 'pending' THEN 'request_received'
      END
      FROM connections
      WHERE least(from_user_id, to_user_id) = least(users.id, ${viewerId})
        AND greatest(from_user_id, to_user_id) = greatest(users.id, ${viewerId})
    ), 'none')
  END`;
}

function selectPlayers(database: Database, viewerId: string): SelectQueryBuilder<DB, 'users', CirclePlayerRow> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'searchName', 'photoUrl', 'position', 'cityName as city', 'rating', 'lookingForGame'])
    .select(selectRelationship(viewerId).as('relationship'))
    .where('deletedAt', 'is', null);
}

/** Lists the unsuspended players who meet all `conditions`, and have a word with each of `prefixes`, by name. */
export function listPlayersByName(
  database: Database,
  viewerId: string,
  conditions: Expression<SqlBool>[],
  { after, limit, prefixes }: { after: NameSortKey | undefined; limit: number; prefixes?: string[] },
): Promise<CirclePlayerRow[]> {
  const isAfterCursor = after ? sql`(search_name, id) > (${after[0]}, ${after[1]})` : sql`true`;
  const allConditions = [sql`deleted_at IS NULL AND suspended_at IS NULL`, isAfterCursor, ...conditions];
  const condition = sql<boolean>`${sql.join(allConditions, sql` AND `)}`;
  return selectPlayers(database, viewerId)
    .where(prefixes ? isInPrefixSearchPage({ table: 'users', prefixes, condition, limit }) : condition)
    .orderBy('searchName')
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** Maps each id to its player, in one query. Deleted accounts are absent. */
export async function findCirclePlayers(
  database: Database,
  viewerId: string,
  userIds: readonly string[],
): Promise<Map<string, CirclePlayer>> {
  const players = await selectPlayers(database, viewerId)
    .where(eb => eb('id', '=', eb.fn.any(eb.val(userIds))))
    .execute();
  return new Map(players.map(({ searchName, ...player }) => [player.id, player]));
}

export async function getCirclePlayer(database: Database, viewerId: string, userId: string): Promise<CirclePlayer> {
  const player = (await findCirclePlayers(database, viewerId, [userId])).get(userId);
  if (!player) {
    throw new NotFoundError('NOT_FOUND', `User ${userId} does not exist`);
  }
  return player;
}

/** The array makes the planner look up the few connections by id, instead of scanning everyone who meets a filter. */
export function isConnectedTo(viewerId: string): RawBuilder<boolean> {
  return sql`users.id = ANY(ARRAY(SELECT other_user_id FROM accepted_connections WHERE user_id = ${viewerId}))`;
}
