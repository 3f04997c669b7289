import { BADGE_TARGETS, type BadgeKind } from '@rondo/football-rules/badge';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../../database/database';
import type { Badges } from '../../database/tables.generated';
import { IS_RANKED } from '../rankings/ranks';

export type BadgeRow = Selectable<Badges>;
export type BadgeKey = Pick<BadgeRow, 'userId' | 'kind'>;

export function listBadgeRows(database: Database, userIds: readonly string[]): Promise<BadgeRow[]> {
  return database.selectFrom('badges').selectAll().where('userId', 'in', userIds).execute();
}

export async function upsertBadges(database: Database, badges: Insertable<Badges>[]): Promise<void> {
  if (badges.length > 0) {
    await database
      .insertInto('badges')
      .values(badges)
      .onConflict(conflict =>
        conflict.columns(['userId', 'kind']).doUpdateSet(eb => ({
          earnedAt: eb.ref('excluded.earnedAt'),
          matchId: eb.ref('excluded.matchId'),
        })),
      )
      .execute();
  }
}

export async function deleteBadges(database: Database, badges: BadgeKey[]): Promise<void> {
  if (badges.length > 0) {
    await database
      .deleteFrom('badges')
      .where(eb => eb.or(badges.map(({ userId, kind }) => eb.and({ userId, kind }))))
      .execute();
  }
}

export async function markBadgeSeen(database: Database, userId: string, kind: BadgeKind): Promise<void> {
  await database
    .updateTable('badges')
    .set({ isSeen: true })
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .execute();
}

/** Returns the ids of the global top 100, best first. */
export async function listTopPlayerIds(database: Database): Promise<string[]> {
  const players = await database
    .selectFrom('users')
    .select('id')
    .where(IS_RANKED)
    .orderBy(sql`-rating`)
    .orderBy('ratingSequence')
    .limit(BADGE_TARGETS.top_100)
    .execute();
  return players.map(player => player.id);
}

/**
 * Stores Top 100 for those of `userIds` who have played a match and lack it, and returns their ids. It skips users
 * whom a finishing match has locked, so that it cannot deadlock with one; that match enqueues another run.
 */
export async function insertMissingTopBadges(database: Database, userIds: string[], earnedAt: Date): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    INSERT INTO badges (user_id, kind, earned_at)
    SELECT id, 'top_100', ${earnedAt} FROM users
    WHERE id = ANY(${userIds}::uuid[])
      AND NOT EXISTS (SELECT FROM badges WHERE user_id = users.id AND kind = 'top_100')
      AND EXISTS (SELECT FROM match_results WHERE user_id = users.id)
    FOR NO KEY UPDATE SKIP LOCKED
    ON CONFLICT DO NOTHING
    RETURNING user_id`.execute(database);
  return rows.map(row => row.userId);
}
