import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@rondo/football-rules/social';
import type { Database } from '../../database/database';

export function findMutedCategories(
  database: Database,
  userIds: string[],
): Promise<{ userId: string; category: string }[]> {
  return database
    .selectFrom('mutedNotificationCategories')
    .selectAll()
    .where(eb => eb('userId', '=', eb.fn.any(eb.val(userIds))))
    .execute();
}

export async function getPreferences(
  database: Database,
  userId: string,
): Promise<{ mutedCategories: NotificationCategory[] }> {
  const rows = await findMutedCategories(database, [userId]);
  return { mutedCategories: NOTIFICATION_CATEGORIES.filter(category => rows.some(row => row.category === category)) };
}

export async function setCategoryMuted(
  database: Database,
  userId: string,
  category: NotificationCategory,
  isMuted: boolean,
): Promise<void> {
  if (isMuted) {
    await database
      .insertInto('mutedNotificationCategories')
      .values({ userId, category })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  } else {
    await database
      .deleteFrom('mutedNotificationCategories')
      .where('userId', '=', userId)
      .where('category', '=', category)
      .execute();
  }
}
