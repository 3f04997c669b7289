import type { AppContext } from '../../../context';
import { idParamsSchema } from '../../../http/schemas';
import { joinRoom } from '../../../realtime/joinRoom';
import type { Realtime } from '../../../realtime/realtime';
import { createMatchNotFoundError } from '../errors';
import { MATCH_CHANGED_TOPIC } from '../repository';
import { MatchBroadcaster } from './MatchBroadcaster';
import { getRoom, parseMatchId, ROOM_KINDS } from './rooms';
import { VIEWER_COUNTS_TOPIC, ViewerCounter } from './ViewerCounter';

/** Any signed-in player can join a match's rooms, whose events carry no private details. */
export function registerSocketHandlers(realtime: Realtime, context: AppContext): void {
  const { io, events, changes } = realtime;
  const broadcaster = new MatchBroadcaster(io, context);
  const viewerCounter = new ViewerCounter(io, context);

  for (const kind of ROOM_KINDS) {
    events.addHandler(`${kind}:join`, idParamsSchema, async (socket, { id }) => {
      await joinRoom(socket, getRoom(kind, id));
      const matchVersion = await broadcaster.watch(id);
      if (matchVersion === undefined) {
        await socket.leave(getRoom(kind, id));
        throw createMatchNotFoundError(id);
      }
      return { matchVersion };
    });
    events.addHandler(`${kind}:leave`, idParamsSchema, (socket, { id }) => socket.leave(getRoom(kind, id)));
  }

  function markViewersChanged(room: string): void {
    const matchId = parseMatchId(room, ['match']);
    if (matchId) {
      viewerCounter.markChanged(matchId);
    }
  }
  io.sockets.adapter.on('join-room', markViewersChanged);
  io.sockets.adapter.on('leave-room', markViewersChanged);
  io.sockets.adapter.on('delete-room', (room: string) => {
    const matchId = parseMatchId(room);
    if (matchId) {
      broadcaster.unwatchIfUnused(matchId);
    }
  });

  changes.subscribe(MATCH_CHANGED_TOPIC, ({ matchId }) => broadcaster.broadcastChange(matchId));
  changes.subscribe(VIEWER_COUNTS_TOPIC, counts => viewerCounter.receiveCounts(counts));
  changes.onReconnect(() => {
    broadcaster.broadcastAllChanges();
    viewerCounter.requestRenewal();
  });
  realtime.onClose(() => {
    broadcaster.stop();
    return viewerCounter.stop();
  });
}
