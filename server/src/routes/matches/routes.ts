import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema, noContentSchema } from '../../http/schemas';
import { saveLineup } from './actionService';
import { getHomeFeed, listMatches } from './listService';
import { getMatch } from './matchView';
import { serverEventSchemas } from './realtime/schemas';
import { registerSocketHandlers } from './realtime/sockets';
import { registerRecordingRoutes } from './recordingRoutes';
import { fullTimeSummarySchema } from './results/schemas';
import { getFullTimeSummary } from './results/summaryService';
import {
  createMatchSchema,
  deviceQuerySchema,
  homeFeedSchema,
  matchDetailsSchema,
  matchListQuerySchema,
  matchPageSchema,
  matchSchema,
} from './schemas';
import { cancelMatch, createMatch, editMatch } from './service';
import { lineupSchema, sideSchema } from './stateSchemas';

const tags = ['Matches'];
const singleMatchSchema = {
  tags,
  params: idParamsSchema,
  querystring: deviceQuerySchema,
  response: { 200: matchSchema },
};

function registerReadRoutes(app: ApiApp, context: AppContext): void {
  app.get(
    '/matches',
    {
      schema: {
        operationId: 'listMatches',
        tags,
        querystring: matchListQuerySchema,
        response: { 200: matchPageSchema },
      },
    },
    ({ userId, query }) => listMatches(context, userId, query),
  );

  app.get(
    '/matches/home',
    { schema: { operationId: 'getHomeFeed', tags, response: { 200: homeFeedSchema } } },
    request => getHomeFeed(context, request.userId),
  );

  app.get('/matches/:id', { schema: { ...singleMatchSchema, operationId: 'getMatch' } }, ({ params, userId, query }) =>
    getMatch(context, params.id, { userId, ...query }),
  );

  app.get(
    '/matches/:id/summary',
    {
      schema: {
        operationId: 'getFullTimeSummary',
        tags,
        params: idParamsSchema,
        response: { 200: fullTimeSummarySchema },
      },
    },
    ({ params, userId }) => getFullTimeSummary(context, params.id, userId),
  );
}

function registerSchedulingRoutes(app: ApiApp, context: AppContext): void {
  app.post(
    '/matches',
    { schema: { operationId: 'createMatch', tags, body: createMatchSchema, response: { 200: matchSchema } } },
    async ({ userId, body }) => {
      await context.database
        .transaction()
        .execute(transaction => createMatch(transaction, { ...body, creatorId: userId }, context.clock.now()));
      return getMatch(context, body.id, { userId, deviceId: body.deviceId });
    },
  );

  app.put(
    '/matches/:id',
    { schema: { ...singleMatchSchema, operationId: 'editMatch', body: matchDetailsSchema } },
    async ({ params, userId, query, body }) => {
      await editMatch(context, params.id, userId, body);
      return getMatch(context, params.id, { userId, ...query });
    },
  );

  app.delete(
    '/matches/:id',
    { schema: { operationId: 'cancelMatch', tags, params: idParamsSchema, response: { 204: noContentSchema } } },
    async ({ params, userId }, reply) => {
      await cancelMatch(context, params.id, userId);
      return reply.code(204).send(null);
    },
  );

  app.put(
    '/matches/:id/lineups/:side',
    {
      schema: {
        ...singleMatchSchema,
        operationId: 'saveLineup',
        params: idParamsSchema.extend({ side: sideSchema }),
        body: lineupSchema,
      },
    },
    async ({ params, userId, query, body }) => {
      await saveLineup(context, { matchId: params.id, side: params.side, userId, lineup: body });
      return getMatch(context, params.id, { userId, ...query });
    },
  );
}

export const matchesModule: ApiModule = {
  registerRoutes(app, context) {
    registerReadRoutes(app, context);
    registerSchedulingRoutes(app, context);
    registerRecordingRoutes(app, context);
  },
  registerSocketHandlers,
  serverEventSchemas,
};
