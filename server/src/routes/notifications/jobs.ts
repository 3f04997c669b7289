import { addMilliseconds, DAY_MS } from '@rondo/football-rules/time';
import type { AppContext } from '../../context';
import { createJobHandler, type JobHandler } from '../../jobs/jobs';
import { PUSH_NOTIFICATIONS_JOB, PUSH_SCORE_JOB } from './enqueue';
import { NOTIFICATION_KINDS } from './payload';
import { findMutedCategories } from './preferences';
import { findUnreadNotifications } from './repository';

const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;
const DELIVERY_RETENTION_MS = 7 * DAY_MS;

async function pushNotifications({ database, gateways }: AppContext, notificationIds: string[]): Promise<void> {
  const notifications = await findUnreadNotifications(database, notificationIds);
  const mutedCategories = await findMutedCategories(
    database,
    notifications.map(({ userId }) => userId),
  );
  for (const { id, userId, payload } of notifications) {
    const { category } = NOTIFICATION_KINDS[payload.kind];
    if (!mutedCategories.some(muted => muted.userId === userId && muted.category === category)) {
      await gateways.push.send(userId, { type: 'notification', notificationId: id });
    }
  }
}

async function pushScore({ database, gateways, clock }: AppContext, matchId: string): Promise<void> {
  const pins = await database
    .selectFrom('scorePins')
    .select('userId')
    .distinct()
    .where('matchId', '=', matchId)
    .where('expiresAt', '>', clock.now())
    .execute();
  for (const { userId } of pins) {
    await gateways.push.send(userId, { type: 'score', matchId });
  }
}

async function deleteExpiredNotifications({ database, clock }: AppContext): Promise<void> {
  const now = clock.now();
  await database
    .deleteFrom('notifications')
    .where('createdAt', '<', addMilliseconds(now, -NOTIFICATION_RETENTION_MS))
    .execute();
  await database
    .deleteFrom('pushDeliveries')
    .where('createdAt', '<', addMilliseconds(now, -DELIVERY_RETENTION_MS))
    .execute();
  await database.deleteFrom('scorePins').where('expiresAt', '<', now).execute();
}

export const jobHandlers: JobHandler[] = [
  createJobHandler(PUSH_NOTIFICATIONS_JOB, (context, job) => pushNotifications(context, job.notificationIds)),
  createJobHandler(PUSH_SCORE_JOB, (context, job) => pushScore(context, job.matchId)),
  { name: 'delete_expired_notifications', schedule: '20 3 * * *', run: deleteExpiredNotifications },
];
