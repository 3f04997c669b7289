import { z } from 'zod';
import type { Realtime } from '../../realtime/realtime';
import { RANKINGS_CHANGED_TOPIC } from './changes';

const RANKINGS_ROOM = 'rankings';
// Every event makes each open list refetch, so a burst of results is coalesced.
const MIN_EVENT_INTERVAL_MS = 2000;

export const serverEventSchemas = { 'rankings:changed': z.object({}) };

export function registerSocketHandlers(realtime: Realtime): void {
  let intervalTimer: NodeJS.Timeout | undefined;
  let hasPendingChange = false;

  function emitPendingChange(): void {
    intervalTimer = undefined;
    if (hasPendingChange) {
      hasPendingChange = false;
      realtime.io.to(RANKINGS_ROOM).emit('rankings:changed', {});
      intervalTimer = setTimeout(emitPendingChange, MIN_EVENT_INTERVAL_MS);
    }
  }

  realtime.changes.subscribe(RANKINGS_CHANGED_TOPIC, () => {
    hasPendingChange = true;
    if (intervalTimer === undefined) {
      emitPendingChange();
    }
  });
  realtime.onClose(() => clearTimeout(intervalTimer));

  realtime.events.addHandler('rankings:join', z.unknown(), socket => socket.join(RANKINGS_ROOM));
  realtime.events.addHandler('rankings:leave', z.unknown(), socket => socket.leave(RANKINGS_ROOM));
}
