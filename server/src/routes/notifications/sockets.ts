import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { PUSH_STORED_TOPIC, type PushPayload } from '../../gateways/pushGateway';
import { idParamsSchema, idSchema } from '../../http/schemas';
import type { Realtime } from '../../realtime/realtime';
import type { PlayerSocket } from '../../realtime/socketTypes';
import { getUserRoom } from '../../realtime/topics';
import { findMatchSummaries } from '../matches/summaries';
import { findUnreadNotifications } from './repository';
import { resolveNotifications } from './resolve';
import type { Push } from './schemas';
import { pinScore, unpinScore } from './service';

type PushSocket = Pick<PlayerSocket, 'data' | 'emit'>;

/** After a long absence, older pushes are left to the in-app list. */
const MAX_PUSH_COUNT_PER_DELIVERY = 10;

async function deleteDeliveries(database: Database, sessionId: string, deliveryIds: string[]): Promise<void> {
  await database
    .deleteFrom('pushDeliveries')
    .where('sessionId', '=', sessionId)
    .where(eb => eb('id', '=', eb.fn.any(eb.val(deliveryIds))))
    .execute();
}

/** Emits the installation's unacknowledged pushes, oldest first, and discards those that are read or outdated. */
async function deliverPushes(database: Database, socket: PushSocket): Promise<void> {
  const { sessionId, userId } = socket.data;
  const deliveries = await database
    .selectFrom('pushDeliveries')
    .select(['id', 'payload'])
    .where('sessionId', '=', sessionId)
    .orderBy('createdAt')
    .$castTo<{ id: string; payload: PushPayload }>()
    .execute();
  const notificationIds = deliveries.flatMap(({ payload }) =>
    payload.type === 'notification' ? payload.notificationId : [],
  );
  const matchIds = deliveries.flatMap(({ payload }) => (payload.type === 'score' ? payload.matchId : []));
  const notifications =
    notificationIds.length > 0
      ? await resolveNotifications(database, userId, await findUnreadNotifications(database, notificationIds))
      : [];
  const matches = matchIds.length > 0 ? await findMatchSummaries(database, matchIds, userId) : undefined;

  const pushes = deliveries
    .map(({ id, payload }): Push =>
      payload.type === 'score'
        ? { deliveryId: id, score: matches?.get(payload.matchId) }
        : {
            deliveryId: id,
            notification: notifications.find(notification => notification.id === payload.notificationId),
          },
    )
    .filter(push => push.notification ?? push.score)
    .slice(-MAX_PUSH_COUNT_PER_DELIVERY);
  pushes.forEach(push => socket.emit('push', push));

  const discardedIds = deliveries.map(({ id }) => id).filter(id => !pushes.some(push => push.deliveryId === id));
  if (discardedIds.length > 0) {
    await deleteDeliveries(database, sessionId, discardedIds);
  }
}

export function registerSocketHandlers({ io, events, changes }: Realtime, context: AppContext): void {
  const { database, gateways } = context;

  // Joining repeats after every reconnection, which is when stored pushes and the pinned score must catch up.
  events.addHandler('push:join', z.object({ id: z.string().min(16).max(200) }), async (socket, { id: token }) => {
    await gateways.push.register({ value: token, ...socket.data });
    await deliverPushes(database, socket);
  });
  events.addHandler('push:ack', z.object({ deliveryId: idSchema }), (socket, { deliveryId }) =>
    deleteDeliveries(database, socket.data.sessionId, [deliveryId]),
  );
  events.addHandler('pin:join', idParamsSchema, (socket, { id }) => pinScore(context, socket.data, id));
  events.addHandler('pin:leave', idParamsSchema, (socket, { id }) => unpinScore(database, socket.data.sessionId, id));

  changes.subscribe(PUSH_STORED_TOPIC, async ({ userId }) => {
    for (const socket of await io.in(getUserRoom(userId)).fetchSockets()) {
      await deliverPushes(database, socket);
    }
  });
  changes.onReconnect(async () => {
    const sessions = await database.selectFrom('pushDeliveries').select('sessionId').distinct().execute();
    const waitingSessionIds = new Set(sessions.map(session => session.sessionId));
    for (const socket of io.sockets.sockets.values()) {
      if (waitingSessionIds.has(socket.data.sessionId)) {
        await deliverPushes(database, socket);
      }
    }
  });
}
