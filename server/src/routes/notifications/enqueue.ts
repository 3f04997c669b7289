import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { idSchema } from '../../http/schemas';
import { defineJob, enqueueJob } from '../../jobs/jobs';
import { getUserRoom, publishRoomEvent } from '../../realtime/topics';
import { getCollapseKey, type NotificationPayload } from './payload';

export const PUSH_NOTIFICATIONS_JOB = defineJob('push_notifications', z.object({ notificationIds: z.array(idSchema) }));
export const PUSH_SCORE_JOB = defineJob('push_score', z.object({ matchId: idSchema }));

export function publishNotificationsChanged(transaction: Database, userIds: readonly string[]): Promise<void> {
  return publishRoomEvent(transaction, { rooms: userIds.map(getUserRoom), event: 'notifications:changed' });
}

/** Adds the notification to each recipient's list and queues its push. The actor and deleted users are skipped. */
export async function enqueueNotification(
  transaction: Database,
  recipientIds: readonly string[],
  payload: NotificationPayload,
  now: Date,
): Promise<void> {
  const userIds = recipientIds.filter(userId => userId !== payload.actorId);
  if (userIds.length === 0) {
    return;
  }
  // Rows are written in id order so that concurrent transactions with shared recipients cannot deadlock.
  const { rows } = await sql<{ id: string }>`
    INSERT INTO notifications (user_id, collapse_key, payload, created_at)
    SELECT id, ${getCollapseKey(payload)}, ${JSON.stringify(payload)}::jsonb, ${now}
    FROM users WHERE id = ANY(${userIds}) AND deleted_at IS NULL ORDER BY id
    ON CONFLICT (user_id, collapse_key)
      DO UPDATE SET payload = excluded.payload, created_at = excluded.created_at, read_at = NULL
    RETURNING id`.execute(transaction);
  await enqueueJob(transaction, PUSH_NOTIFICATIONS_JOB, { notificationIds: rows.map(row => row.id) });
  await publishNotificationsChanged(transaction, userIds);
}

/** Removes a notification whose cause no longer holds, such as a withdrawn request. */
export async function retractNotification(
  transaction: Database,
  recipientId: string,
  payload: NotificationPayload,
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where('userId', '=', recipientId)
    .where('collapseKey', '=', getCollapseKey(payload))
    .execute();
  await publishNotificationsChanged(transaction, [recipientId]);
}

/** Queues an update for everyone who has pinned the match. Call it when the score, status or clock changes. */
export async function enqueueScorePush(transaction: Database, matchId: string): Promise<void> {
  const pin = await transaction
    .selectFrom('scorePins')
    .select('matchId')
    .where('matchId', '=', matchId)
    .limit(1)
    .executeTakeFirst();
  if (pin) {
    await enqueueJob(transaction, PUSH_SCORE_JOB, { matchId }, { jobKey: `${PUSH_SCORE_JOB.name}:${matchId}` });
  }
}
