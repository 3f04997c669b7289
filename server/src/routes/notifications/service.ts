import { SCORE_PIN_DURATION_MS } from '@rondo/football-rules/social';
import { addMilliseconds } from '@rondo/football-rules/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { buildPage, decodeCursor, type PageQuery } from '../../database/pagination';
import { NotFoundError } from '../../http/errors';
import { idSchema, timestampSchema } from '../../http/schemas';
import type { SocketData } from '../../realtime/socketTypes';
import type { MatchSummary } from '../matches/schemas';
import { findMatchSummaries } from '../matches/summaries';
import { publishNotificationsChanged } from './enqueue';
import { listNotificationRows, markNotificationRowsRead } from './repository';
import { resolveNotifications } from './resolve';
import type { NotificationPage, UnreadCounts } from './schemas';

export async function listNotifications(
  { database, clock }: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<NotificationPage> {
  const listedAt = clock.now().toISOString();
  const before = decodeCursor(cursor, z.tuple([timestampSchema, idSchema]));
  const page = buildPage(await listNotificationRows(database, userId, before, limit + 1), limit, row => [
    row.createdAt,
    row.id,
  ]);
  return { ...page, items: await resolveNotifications(database, userId, page.items), listedAt };
}

export async function markNotificationsRead(
  { database, clock }: AppContext,
  userId: string,
  through: Date,
): Promise<void> {
  await markNotificationRowsRead(database, userId, through, clock.now());
  await publishNotificationsChanged(database, [userId]);
}

export function getUnreadCounts(database: Database, userId: string): Promise<UnreadCounts> {
  return database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM notifications WHERE user_id = ${userId} AND read_at IS NULL)`.as(
        'notificationCount',
      ),
      sql<number>`(
        SELECT count(*) FROM messages WHERE recipient_id = ${userId} AND read_at IS NULL
          AND sender_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${userId})
      )`.as('messageCount'),
      sql<number>`(
        SELECT count(*) FROM connections JOIN users ON users.id = from_user_id AND suspended_at IS NULL
        WHERE to_user_id = ${userId} AND status = 'pending'
      )`.as('requestCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Replaces the phone's pin. The match is read after the pin is stored, so no change can fall between the two. */
export async function pinScore(
  { database, clock }: AppContext,
  { sessionId, userId }: SocketData,
  matchId: string,
): Promise<MatchSummary> {
  const pin = { matchId, expiresAt: addMilliseconds(clock.now(), SCORE_PIN_DURATION_MS) };
  await database
    .insertInto('scorePins')
    .values({ sessionId, userId, ...pin })
    .onConflict(conflict => conflict.column('sessionId').doUpdateSet(pin))
    .execute();
  const match = (await findMatchSummaries(database, [matchId], userId)).get(matchId);
  if (!match) {
    throw new NotFoundError('NOT_FOUND', `Match ${matchId} does not exist`);
  }
  return match;
}

export async function unpinScore(database: Database, sessionId: string, matchId: string): Promise<void> {
  await database
    .deleteFrom('scorePins')
    .where(eb => eb.and({ sessionId, matchId }))
    .execute();
}
