import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { buildPage, decodeCursor, type Page } from '../../database/pagination';
import { idSchema } from '../../http/schemas';
import { hasBlockWith } from '../safety/blocks';
import { isConnectedTo, listPlayersByName } from './players';
import type { CirclePlayer, CircleQuery } from './schemas';

const cursorSchema = z.tuple([z.string(), idSchema]);

const GROUP_CONDITIONS: Record<CircleQuery['group'], (viewerId: string) => RawBuilder<boolean>> = {
  connections: isConnectedTo,
  requests_received: viewerId =>
    sql`users.id IN (SELECT from_user_id FROM connections WHERE to_user_id = ${viewerId} AND status = 'pending')`,
  requests_sent: viewerId =>
    sql`users.id IN (SELECT to_user_id FROM connections WHERE from_user_id = ${viewerId} AND status <> 'accepted')`,
  teammates: viewerId => sql`users.id IN (
    SELECT teammate.user_id FROM team_members AS own JOIN team_members AS teammate USING (team_id)
    WHERE own.user_id = ${viewerId} AND teammate.user_id <> ${viewerId}
  ) AND NOT ${hasBlockWith(viewerId, 'users.id')}`,
  nearby: viewerId => sql`
    looking_for_game AND city_key = (SELECT city_key FROM users AS viewer WHERE viewer.id = ${viewerId})
    AND users.id <> ${viewerId} AND NOT ${hasBlockWith(viewerId, 'users.id')}`,
  blocked: viewerId => sql`users.id IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId})`,
};

export async function listCircleGroup(
  database: Database,
  viewerId: string,
  { group, cursor, limit }: CircleQuery,
): Promise<Page<CirclePlayer>> {
  const page = { after: decodeCursor(cursor, cursorSchema), limit: limit + 1 };
  const players = await listPlayersByName(database, viewerId, [GROUP_CONDITIONS[group](viewerId)], page);
  return buildPage(players, limit, player => [player.searchName, player.id]);
}
