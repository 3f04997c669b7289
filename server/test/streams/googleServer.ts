import Fastify from 'fastify';
import { createHash } from 'node:crypto';
import { createYouTubeGateway } from '../../src/gateways/youtube/youtubeGateway';

const CLIENT_SECRET = 'secret-client-secret';
export const REFRESH_TOKEN = 'secret-refresh-token';
const ACCESS_TOKEN = 'secret-access-token';
export const STREAM_KEY = 'secret-stream-key';
export const INGEST_ADDRESS = 'rtmps://ingest.youtube.example/live2';

/** A loopback server with the documented replies and errors of Google's OAuth endpoints and the Live Streaming API. */
export async function startGoogleServer() {
  const app = Fastify({ forceCloseConnections: true });
  const createState = () => ({
    codeChallenge: null,
    scope: 'https://www.googleapis.com/auth/youtube.force-ssl',
    isRevoked: false,
    channels: [{ snippet: { title: 'Hackney Wick TV' } }],
    broadcasts: new Map(),
    streams: new Map(),
    /** Maps a method name, such as "liveStreams.insert", to [status, reason]. */
    failures: {},
  });
  const state = createState();

  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(body))),
  );

  app.post('/token', ({ body }, reply) => {
    if (body.client_secret !== CLIENT_SECRET) return reply.code(401).send({ error: 'invalid_client' });
    const isExchange = body.grant_type === 'authorization_code';
    const isValid = isExchange
      ? createHash('sha256').update(body.code_verifier).digest('base64url') === state.codeChallenge
      : body.refresh_token === REFRESH_TOKEN && !state.isRevoked;
    if (!isValid) return reply.code(400).send({ error: 'invalid_grant', error_description: 'Bad Request' });
    const tokens = { access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer', scope: state.scope };
    return isExchange ? { ...tokens, refresh_token: REFRESH_TOKEN } : tokens;
  });

  app.post('/revoke', ({ query }, reply) => {
    if (state.isRevoked || query.token !== REFRESH_TOKEN) return reply.code(400).send({ error: 'invalid_token' });
    state.isRevoked = true;
    return {};
  });

  /** `handle` returns a resource, or [status, reason] for an error. */
  function addMethod(name, method, path, handle) {
    app.route({
      method,
      url: `/youtube/v3/${path}`,
      handler(request, reply) {
        const isAuthorized = request.headers.authorization === `Bearer ${ACCESS_TOKEN}`;
        const result = isAuthorized ? (state.failures[name] ?? handle(request)) : [401, 'authError'];
        if (!Array.isArray(result)) return reply.code(result ? 200 : 204).send(result);
        const [code, reason] = result;
        const errors = [{ domain: 'youtube.liveBroadcast', reason, message: reason }];
        return reply.code(code).send({ error: { code, message: reason, errors } });
      },
    });
  }

  function addBroadcastMethod(name, method, path, handle) {
    addMethod(name, method, path, ({ query }) => {
      const broadcast = state.broadcasts.get(query.id);
      return broadcast ? handle(broadcast, query) : [404, 'liveBroadcastNotFound'];
    });
  }

  const listById = (resources, { id }) => ({ items: [...resources.values()].filter(item => !id || item.id === id) });

  addMethod('channels.list', 'GET', 'channels', () => ({ items: state.channels }));
  addMethod('liveBroadcasts.list', 'GET', 'liveBroadcasts', ({ query }) => listById(state.broadcasts, query));
  addMethod('liveStreams.list', 'GET', 'liveStreams', ({ query }) => listById(state.streams, query));

  addMethod('liveBroadcasts.insert', 'POST', 'liveBroadcasts', ({ body }) => {
    if (!/^[^<>]{1,100}$/.test(body.snippet.title)) return [400, 'invalidTitle'];
    if (!(Date.parse(body.snippet.scheduledStartTime) > Date.now())) return [400, 'invalidScheduledStartTime'];
    const id = `broadcast-${state.broadcasts.size + 1}`;
    return state.broadcasts.set(id, { ...body, id, status: { ...body.status, lifeCycleStatus: 'created' } }).get(id);
  });

  addMethod('liveStreams.insert', 'POST', 'liveStreams', ({ body }) => {
    const id = `stream-${state.streams.size + 1}`;
    const ingestionInfo = {
      streamName: STREAM_KEY,
      ingestionAddress: 'rtmp://ingest.youtube.example/live2',
      rtmpsIngestionAddress: INGEST_ADDRESS,
    };
    return state.streams.set(id, { ...body, id, cdn: { ...body.cdn, ingestionInfo } }).get(id);
  });

  addBroadcastMethod('liveBroadcasts.bind', 'POST', 'liveBroadcasts/bind', (broadcast, { streamId }) => {
    if (!state.streams.has(streamId)) return [404, 'liveStreamNotFound'];
    broadcast.contentDetails.boundStreamId = streamId;
    broadcast.status.lifeCycleStatus = 'ready';
    return broadcast;
  });

  addBroadcastMethod('liveBroadcasts.transition', 'POST', 'liveBroadcasts/transition', (broadcast, query) => {
    if (broadcast.status.lifeCycleStatus === query.broadcastStatus) return [403, 'redundantTransition'];
    if (broadcast.status.lifeCycleStatus !== 'live') return [403, 'invalidTransition'];
    broadcast.status.lifeCycleStatus = query.broadcastStatus;
    return broadcast;
  });

  addBroadcastMethod('liveBroadcasts.delete', 'DELETE', 'liveBroadcasts', broadcast => {
    if (broadcast.status.lifeCycleStatus === 'live') return [403, 'liveBroadcastDeletionNotAllowed'];
    state.broadcasts.delete(broadcast.id);
    return undefined;
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    state,
    gateway: createYouTubeGateway(
      { GOOGLE_CLIENT_ID: 'client-id', GOOGLE_CLIENT_SECRET: CLIENT_SECRET, PUBLIC_URL: 'https://api.rondo.example' },
      { apiRootUrl: url, tokenUrl: `${url}/token`, revokeUrl: `${url}/revoke` },
    ),
    /** Does what Google's consent page does, and returns the query of its redirect. */
    grantConsent(authorizationUrl) {
      const query = new URL(authorizationUrl).searchParams;
      state.codeChallenge = query.get('code_challenge');
      return { state: query.get('state'), code: 'secret-authorization-code' };
    },
    reset: () => Object.assign(state, createState()),
    stop: () => app.close(),
  };
}
