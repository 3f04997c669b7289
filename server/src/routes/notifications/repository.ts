import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { NotificationPayload } from './payload';

export interface NotificationRow {
  id: string;
  userId: string;
  payload: NotificationPayload;
  createdAt: Date;
  readAt: Date | null;
}

export function findUnreadNotifications(database: Database, ids: string[]): Promise<NotificationRow[]> {
  return database
    .selectFrom('notifications')
    .selectAll()
    .where(eb => eb('id', '=', eb.fn.any(eb.val(ids))))
    .where('readAt', 'is', null)
    .$castTo<NotificationRow>()
    .execute();
}

export function listNotificationRows(
  database: Database,
  userId: string,
  before: [createdAt: string, id: string] | undefined,
  limit: number,
): Promise<NotificationRow[]> {
  return database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where(before ? sql<boolean>`(created_at, id) < (${before[0]}, ${before[1]})` : sql.lit(true))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .$castTo<NotificationRow>()
    .execute();
}

/** Notifications newer than `through` stay unread: the user has not seen them. */
export async function markNotificationRowsRead(
  database: Database,
  userId: string,
  through: Date,
  now: Date,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where('createdAt', '<=', through)
    .execute();
}
