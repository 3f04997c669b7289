import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../../database/database';
import { acquireTransactionLock } from '../../database/locks';
import type { Connections } from '../../database/tables.generated';
import { BadRequestError, ForbiddenError } from '../../http/errors';
import { getUserRoom, publishRoomEvent } from '../../realtime/topics';
import { retractNotification } from '../notifications/enqueue';
import { hasBlockWith } from '../safety/blocks';
import { getCirclePlayer } from './players';
import type { CirclePlayer } from './schemas';

/** Orders two ids as PostgreSQL orders uuid values. */
export function sortPair(firstId: string, secondId: string): [string, string] {
  return firstId < secondId ? [firstId, secondId] : [secondId, firstId];
}

function isPair(firstId: string, secondId: string): RawBuilder<boolean> {
  const [lowerId, higherId] = sortPair(firstId, secondId);
  return sql`least(from_user_id, to_user_id) = ${lowerId} AND greatest(from_user_id, to_user_id) = ${higherId}`;
}

export function findConnection(
  database: Database,
  firstId: string,
  secondId: string,
): Promise<Selectable<Connections> | undefined> {
  return database.selectFrom('connections').selectAll().where(isPair(firstId, secondId)).executeTakeFirst();
}

/** Deletes the pair's connection or request, with the notification of either one's request. */
export async function deleteConnection(transaction: Database, firstId: string, secondId: string): Promise<void> {
  const connection = await transaction
    .deleteFrom('connections')
    .where(isPair(firstId, secondId))
    .returningAll()
    .executeTakeFirst();
  if (connection) {
    await retractNotification(transaction, connection.toUserId, {
      kind: 'connection_requested',
      actorId: connection.fromUserId,
    });
  }
}

/** False for the user themselves, and for an unknown, deleted, suspended or blocked user. */
export async function canContact(database: Database, userId: string, otherUserId: string): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', otherUserId)
    .where('id', '<>', userId)
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .where(eb => eb.not(hasBlockWith(userId, 'users.id')))
    .executeTakeFirst();
  return user !== undefined;
}

/** Every reason has one error code, so that a block is not revealed. */
export async function assertCanContact(database: Database, userId: string, otherUserId: string): Promise<void> {
  if (!(await canContact(database, userId, otherUserId))) {
    throw new ForbiddenError('PLAYER_UNREACHABLE', `User ${userId} cannot contact user ${otherUserId}`);
  }
}

/** Runs `change` while no other transaction can alter the pair's connection or blocks, and returns the other player. */
export function changeRelationship(
  database: Database,
  userId: string,
  otherUserId: string,
  change: (transaction: Database) => Promise<void>,
): Promise<CirclePlayer> {
  if (userId === otherUserId) {
    throw new BadRequestError('VALIDATION_FAILED', 'id must be another user');
  }
  return database.transaction().execute(async transaction => {
    await acquireTransactionLock(transaction, `relationship:${sortPair(userId, otherUserId).join(':')}`);
    await change(transaction);
    await publishRoomEvent(transaction, { rooms: [userId, otherUserId].map(getUserRoom), event: 'circle:changed' });
    return getCirclePlayer(transaction, userId, otherUserId);
  });
}
