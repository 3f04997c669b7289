import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';

/** SQL condition: `userId` and the user in `otherUserColumn` have a block between them, in either direction. */
export function hasBlockWith(userId: string, otherUserColumn: string): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(otherUserColumn)} IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${userId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${userId}
  )`;
}

/** Returns those of `candidateIds` that have blocked `userId` or that `userId` has blocked. */
export async function findBlockedUserIds(
  database: Database,
  userId: string,
  candidateIds: readonly string[],
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('users')
    .select('id')
    .where(eb => eb('id', '=', eb.fn.any(eb.val(candidateIds))))
    .where(hasBlockWith(userId, 'users.id'))
    .execute();
  return new Set(rows.map(row => row.id));
}

/**
 * Returns those of `candidateIds` that `recorderId` cannot put in a line-up: unknown, deleted, suspended or blocked
 * users, and those who chose "I didn't play" against this recorder.
 */
export async function findUnlistableUserIds(
  database: Database,
  recorderId: string,
  candidateIds: readonly string[],
): Promise<Set<string>> {
  const bannedIds = database.selectFrom('listingBans').select('userId').where('recorderId', '=', recorderId);
  const rows = await database
    .selectFrom('users')
    .select('id')
    .where(eb => eb('id', '=', eb.fn.any(eb.val(candidateIds))))
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .where('id', 'not in', bannedIds)
    .where(eb => eb.not(hasBlockWith(recorderId, 'users.id')))
    .execute();
  const listableIds = new Set(rows.map(row => row.id));
  return new Set(candidateIds.filter(id => !listableIds.has(id)));
}
