import { MINUTE_MS } from '@rondo/football-rules/time';
import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import { OAUTH_CALLBACK_PATH } from '../../gateways/streamGateway';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema, noContentSchema } from '../../http/schemas';
import { connectYouTube, disconnectYouTube, getYouTubeAccount, startAuthorization } from './accountService';
import { streamJobHandlers } from './cleanUp';
import {
  authorizationResultSchema,
  authorizationSchema,
  ingestSchema,
  startStreamSchema,
  streamSchema,
  youtubeAccountSchema,
} from './schemas';
import { recordHeartbeat, resumeStream, startStream, stopStream } from './streamService';

const APP_REDIRECT_URL = 'rondo://youtube-authorization';

// For routes that can spend the shared YouTube quota.
const config = { rateLimit: { max: 20, timeWindow: MINUTE_MS } };

function registerAccountRoutes(app: ApiApp, context: AppContext): void {
  const tags = ['YouTube'];
  const response = { 200: youtubeAccountSchema };

  app.get('/me/youtube', { config, schema: { operationId: 'getYouTubeAccount', tags, response } }, request =>
    getYouTubeAccount(context, request.userId),
  );

  app.post(
    '/me/youtube/authorization',
    {
      schema: {
        operationId: 'startYouTubeAuthorization',
        tags: ['YouTubeAuthorization'],
        response: { 200: authorizationSchema },
      },
    },
    request => startAuthorization(context, request.userId),
  );

  // The browser has no session, so this only forwards Google's reply. The code is useless without the PKCE verifier.
  app.get(
    OAUTH_CALLBACK_PATH,
    { config: { access: 'public' }, schema: { hide: true, querystring: authorizationResultSchema.partial() } },
    ({ query }, reply) => reply.redirect(`${APP_REDIRECT_URL}?${new URLSearchParams(query).toString()}`),
  );

  app.put(
    '/me/youtube',
    { config, schema: { operationId: 'connectYouTube', tags, body: authorizationResultSchema, response } },
    request => connectYouTube(context, request.userId, request.body),
  );

  app.delete(
    '/me/youtube',
    { schema: { operationId: 'disconnectYouTube', tags, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await disconnectYouTube(context, request.userId);
      return reply.code(204).send(null);
    },
  );
}

function registerStreamRoutes(app: ApiApp, context: AppContext): void {
  const common = { tags: ['Streams'], params: idParamsSchema };

  app.post(
    '/matches/:id/stream',
    {
      config,
      schema: { ...common, operationId: 'startStream', body: startStreamSchema, response: { 200: ingestSchema } },
    },
    request => startStream(context, request.userId, request.params.id, request.body),
  );

  app.post(
    '/streams/:id/resume',
    { config, schema: { ...common, operationId: 'resumeStream', response: { 200: ingestSchema } } },
    request => resumeStream(context, request.userId, request.params.id),
  );

  app.post(
    '/streams/:id/heartbeat',
    { config, schema: { ...common, operationId: 'sendStreamHeartbeat', response: { 200: streamSchema } } },
    request => recordHeartbeat(context, request.userId, request.params.id),
  );

  app.post(
    '/streams/:id/stop',
    { schema: { ...common, operationId: 'stopStream', response: { 200: streamSchema } } },
    request => stopStream(context, request.userId, request.params.id),
  );
}

export const streamsModule: ApiModule = {
  registerRoutes(app, context) {
    registerAccountRoutes(app, context);
    registerStreamRoutes(app, context);
  },
  jobHandlers: streamJobHandlers,
};
