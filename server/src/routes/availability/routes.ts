import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema } from '../../http/schemas';
import { getMatch } from '../matches/matchView';
import { deviceQuerySchema, matchSchema } from '../matches/schemas';
import { changeSettings, invitePlayers, removeInvitation, replyForPlayer } from './organiserService';
import { playAgain } from './playAgainService';
import { replyToMatch } from './replyService';
import * as schemas from './schemas';
import { listSplits, saveSplit } from './splitService';
import { getAvailability, listGames } from './viewService';

const tags = ['Availability'];
const tagsWithMatches = [...tags, 'Matches'];
const listSchema = { tags, params: idParamsSchema, response: { 200: schemas.availabilitySchema } };
const invitationSchema = { ...listSchema, params: schemas.invitationParamsSchema };

function registerPlayerRoutes(app: ApiApp, context: AppContext): void {
  app.get(
    '/games',
    {
      schema: {
        operationId: 'listGames',
        tags,
        querystring: schemas.gameListQuerySchema,
        response: { 200: schemas.gamePageSchema },
      },
    },
    ({ userId, query }) => listGames(context, userId, query),
  );

  app.get('/matches/:id/availability', { schema: { ...listSchema, operationId: 'getAvailability' } }, request =>
    getAvailability(context, request.params.id, request.userId),
  );

  app.put(
    '/matches/:id/reply',
    { schema: { ...listSchema, operationId: 'replyToMatch', body: schemas.replySchema } },
    async ({ params, userId, body }) => {
      await replyToMatch(context, params.id, userId, body.reply);
      return getAvailability(context, params.id, userId);
    },
  );

  app.post(
    '/matches/:id/next',
    {
      config: { rateLimit: { max: 10, timeWindow: '1 minute' } },
      schema: {
        operationId: 'playAgain',
        tags: tagsWithMatches,
        params: idParamsSchema,
        body: schemas.playAgainSchema,
        response: { 200: schemas.nextMatchSchema },
      },
    },
    ({ params, userId, body }) => playAgain(context, params.id, userId, body.scheduledAt),
  );
}

function registerOrganiserRoutes(app: ApiApp, context: AppContext): void {
  app.patch(
    '/matches/:id/availability',
    {
      schema: { ...listSchema, tags: tagsWithMatches, operationId: 'changeAvailability', body: schemas.settingsSchema },
    },
    async ({ params, userId, body }) => {
      await changeSettings(context, params.id, userId, body);
      return getAvailability(context, params.id, userId);
    },
  );

  app.post(
    '/matches/:id/invitations',
    { schema: { ...listSchema, tags: tagsWithMatches, operationId: 'invitePlayers', body: schemas.inviteesSchema } },
    async ({ params, userId, body }) => {
      await invitePlayers(context, params.id, userId, body);
      return getAvailability(context, params.id, userId);
    },
  );

  app.put(
    '/matches/:id/invitations/:invitationId',
    { schema: { ...invitationSchema, operationId: 'replyForPlayer', body: schemas.replySchema } },
    async ({ params, userId, body }) => {
      await replyForPlayer(context, params, userId, body.reply);
      return getAvailability(context, params.id, userId);
    },
  );

  app.delete(
    '/matches/:id/invitations/:invitationId',
    { schema: { ...invitationSchema, operationId: 'removeInvitation' } },
    async ({ params, userId }) => {
      await removeInvitation(context, params, userId);
      return getAvailability(context, params.id, userId);
    },
  );
}

function registerSplitRoutes(app: ApiApp, context: AppContext): void {
  app.get(
    '/matches/:id/splits',
    { schema: { operationId: 'listSplits', tags, params: idParamsSchema, response: { 200: schemas.splitListSchema } } },
    async ({ params, userId }) => ({ splits: await listSplits(context, params.id, userId) }),
  );

  app.put(
    '/matches/:id/split',
    {
      schema: {
        operationId: 'saveSplit',
        tags: tagsWithMatches,
        params: idParamsSchema,
        querystring: deviceQuerySchema,
        body: schemas.splitChoiceSchema,
        response: { 200: matchSchema },
      },
    },
    async ({ params, userId, query, body }) => {
      await saveSplit(context, params.id, userId, body);
      return getMatch(context, params.id, { userId, ...query });
    },
  );
}

export const availabilityModule: ApiModule = {
  registerRoutes(app, context) {
    registerPlayerRoutes(app, context);
    registerOrganiserRoutes(app, context);
    registerSplitRoutes(app, context);
  },
  serverEventSchemas: schemas.serverEventSchemas,
};
