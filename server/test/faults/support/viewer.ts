import { applyPlayStateUpdate } from '@rondo/football-rules/match';

/** Follows a match through socket updates alone. `match` becomes null if an update is missing or out of order. */
export async function watchMatch(client, matchId: string) {
  const socket = await client.connect();
  await socket.emitWithAck('match:join', { id: matchId });
  const viewer = {
    socket,
    match: (await client.get(`/matches/${matchId}`)).body,
    listEventIds: () => viewer.match?.events.map(event => event.id),
  };
  socket.on('match:updated', update => {
    viewer.match &&= applyPlayStateUpdate(viewer.match, update);
  });
  return viewer;
}
