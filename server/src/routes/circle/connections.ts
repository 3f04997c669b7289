import { OPEN_REQUESTS_LIMIT } from '@rondo/football-rules/social';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ConflictError } from '../../http/errors';
import { enqueueNotification, retractNotification } from '../notifications/enqueue';
import { assertCanContact, changeRelationship, deleteConnection, findConnection } from './pairs';
import type { CirclePlayer } from './schemas';

async function assertBelowRequestLimit(transaction: Database, userId: string): Promise<void> {
  const { requestCount } = await transaction
    .selectFrom('connections')
    .select(eb => eb.fn.countAll<number>().as('requestCount'))
    .where('fromUserId', '=', userId)
    .where('status', '<>', 'accepted')
    .executeTakeFirstOrThrow();
  if (requestCount >= OPEN_REQUESTS_LIMIT) {
    throw new ConflictError('TOO_MANY_OPEN_REQUESTS', `User ${userId} has ${requestCount} unanswered requests`, {
      limit: OPEN_REQUESTS_LIMIT,
    });
  }
}

async function acceptRequest(
  transaction: Database,
  request: { id: string; fromUserId: string; toUserId: string },
  now: Date,
): Promise<void> {
  const { id, fromUserId, toUserId } = request;
  const userIds = [fromUserId, toUserId];
  await transaction
    .updateTable('connections')
    .set({ status: 'accepted', acceptedAt: now })
    .where('id', '=', id)
    .execute();
  await transaction
    .deleteFrom('listingBans')
    .where('recorderId', 'in', userIds)
    .where('userId', 'in', userIds)
    .execute();
  await retractNotification(transaction, toUserId, { kind: 'connection_requested', actorId: fromUserId });
  await enqueueNotification(transaction, [fromUserId], { kind: 'connection_accepted', actorId: toUserId }, now);
}

/** Repeating a request changes nothing. A request to someone who has already asked accepts theirs. */
export function requestConnection(
  { database, clock }: AppContext,
  userId: string,
  otherUserId: string,
): Promise<CirclePlayer> {
  return changeRelationship(database, userId, otherUserId, async transaction => {
    await assertCanContact(transaction, userId, otherUserId);
    const now = clock.now();
    const connection = await findConnection(transaction, userId, otherUserId);
    if (connection?.status === 'accepted' || connection?.fromUserId === userId) {
      return;
    }
    if (connection) {
      return acceptRequest(transaction, connection, now);
    }
    await assertBelowRequestLimit(transaction, userId);
    await transaction
      .insertInto('connections')
      .values({ fromUserId: userId, toUserId: otherUserId, status: 'pending', createdAt: now })
      .execute();
    await enqueueNotification(transaction, [otherUserId], { kind: 'connection_requested', actorId: userId }, now);
  });
}

export function acceptConnection(
  { database, clock }: AppContext,
  userId: string,
  otherUserId: string,
): Promise<CirclePlayer> {
  return changeRelationship(database, userId, otherUserId, async transaction => {
    const connection = await findConnection(transaction, userId, otherUserId);
    if (connection?.status === 'accepted') {
      return;
    }
    if (connection?.toUserId !== userId) {
      throw new ConflictError('REQUEST_WITHDRAWN', `User ${otherUserId} has no request to user ${userId}`);
    }
    await acceptRequest(transaction, connection, clock.now());
  });
}

/** The row stays, so the sender still sees an unanswered request. */
export function declineConnection(
  { database }: AppContext,
  userId: string,
  otherUserId: string,
): Promise<CirclePlayer> {
  return changeRelationship(database, userId, otherUserId, async transaction => {
    await transaction
      .updateTable('connections')
      .set({ status: 'declined' })
      .where('fromUserId', '=', otherUserId)
      .where('toUserId', '=', userId)
      .where('status', '=', 'pending')
      .execute();
    await retractNotification(transaction, userId, { kind: 'connection_requested', actorId: otherUserId });
  });
}

/** Withdraws a request or ends a connection. */
export function removeConnection({ database }: AppContext, userId: string, otherUserId: string): Promise<CirclePlayer> {
  return changeRelationship(database, userId, otherUserId, transaction =>
    deleteConnection(transaction, userId, otherUserId),
  );
}
