import { connectFakeChannel } from '../../dev/youtubeAccounts';
import { startMatch } from '../matches/support';

export const STREAM_INPUT = { title: 'Reds v Blues', privacy: 'unlisted' };

export async function createBroadcaster(server) {
  const player = await server.createPlayer();
  await connectFakeChannel(server.context, player.id);
  return player;
}

/** A live match whose recorder has a connected channel, as has `teammate`, a listed player. */
export async function createStreamableMatch(server) {
  const [broadcaster, teammate] = await Promise.all([createBroadcaster(server), createBroadcaster(server)]);
  const recorder = await startMatch(server, { home: [broadcaster, teammate], away: [] });
  return {
    broadcaster,
    teammate,
    recorder,
    startStream: (player = broadcaster, input = STREAM_INPUT) => player.post(`${recorder.path}/stream`, input),
    getStream: async () => (await teammate.get(recorder.path)).body.stream,
  };
}

export async function startLiveStream(server) {
  const match = await createStreamableMatch(server);
  const { stream, ingestUrl } = (await match.startStream()).body;
  const streamPath = `/streams/${stream.id}`;
  await match.broadcaster.post(`${streamPath}/heartbeat`);
  const broadcastId = new URL(stream.watchUrl).searchParams.get('v');
  return {
    ...match,
    streamPath,
    ingestUrl,
    getBroadcastStatus: () => server.gateways.stream.broadcastStatuses.get(broadcastId),
    setBroadcastStatus: status => server.gateways.stream.broadcastStatuses.set(broadcastId, status),
  };
}
