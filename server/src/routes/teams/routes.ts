import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import { pageQuerySchema } from '../../database/pagination';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema, idSchema, noContentSchema } from '../../http/schemas';
import { detachTeamFromMatch } from './detachService';
import { registerInviteRoutes, registerMemberRoutes } from './rosterRoutes';
import * as schemas from './schemas';
import { getTeamStatistics } from './statisticsService';
import { createTeam, getTeam, listOwnTeams, searchTeams, setTeamBadge, updateTeam } from './teamService';

const tags = ['Teams'];
const params = idParamsSchema;
const response = { 200: schemas.teamSchema };

function registerRoutes(app: ApiApp, context: AppContext): void {
  app.get(
    '/teams',
    {
      schema: {
        operationId: 'listTeams',
        tags,
        querystring: pageQuerySchema,
        response: { 200: schemas.ownTeamPageSchema },
      },
    },
    request => listOwnTeams(context, request.userId, request.query),
  );

  app.get(
    '/teams/search',
    {
      schema: {
        operationId: 'searchTeams',
        tags,
        querystring: schemas.teamSearchSchema,
        response: { 200: schemas.teamSearchPageSchema },
      },
    },
    request => searchTeams(context, request.query),
  );

  app.post(
    '/teams',
    { schema: { operationId: 'createTeam', tags, body: schemas.teamInputSchema, response } },
    request => createTeam(context, request.userId, request.body),
  );

  app.get('/teams/:id', { schema: { operationId: 'getTeam', tags, params, response } }, request =>
    getTeam(context, request.userId, request.params.id),
  );

  app.put(
    '/teams/:id',
    { schema: { operationId: 'updateTeam', tags, params, body: schemas.teamInputSchema, response } },
    request => updateTeam(context, request.userId, request.params.id, request.body),
  );

  app.put(
    '/teams/:id/badge',
    { schema: { operationId: 'setTeamBadge', tags, params, body: schemas.teamBadgeSchema, response } },
    async request => {
      await setTeamBadge(context, request.userId, request.params.id, request.body.badgeUrl);
      return getTeam(context, request.userId, request.params.id);
    },
  );

  app.get(
    '/teams/:id/statistics',
    {
      schema: {
        operationId: 'getTeamStatistics',
        tags: [...tags, 'Matches'],
        params,
        response: { 200: schemas.teamStatisticsSchema },
      },
    },
    request => getTeamStatistics(context, request.params.id),
  );

  app.delete(
    '/teams/:id/matches/:matchId',
    {
      schema: {
        operationId: 'detachTeamFromMatch',
        tags: ['Matches', 'Previews'],
        params: params.extend({ matchId: idSchema }),
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await detachTeamFromMatch(context, request.userId, request.params.id, request.params.matchId);
      return reply.code(204).send(null);
    },
  );

  registerMemberRoutes(app, context);
  registerInviteRoutes(app, context);
}

export const teamsModule: ApiModule = { registerRoutes };
