import type { AppContext } from '../../context';
import type { Realtime } from '../../realtime/realtime';
import { getUserRoom } from '../../realtime/topics';
import { findExistingSessionIds } from './sessionRepository';
import { SESSION_REVOKED_TOPIC } from './sessionService';

/** Disconnects the sockets of revoked sessions. */
export function registerSocketHandlers({ io, changes }: Realtime, context: AppContext): void {
  changes.subscribe(SESSION_REVOKED_TOPIC, async ({ userId, sessionId }) => {
    for (const socket of await io.in(getUserRoom(userId)).fetchSockets()) {
      if (sessionId === undefined || socket.data.sessionId === sessionId) {
        socket.disconnect(true);
      }
    }
  });

  changes.onReconnect(async () => {
    const sockets = await io.fetchSockets();
    const sessionIds = sockets.map(socket => socket.data.sessionId);
    const existingIds = await findExistingSessionIds(context.database, sessionIds);
    sockets.filter(socket => !existingIds.has(socket.data.sessionId)).forEach(socket => socket.disconnect(true));
  });
}
