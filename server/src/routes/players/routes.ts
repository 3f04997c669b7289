import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import { pageQuerySchema } from '../../database/pagination';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema } from '../../http/schemas';
import { getPlayerInsights } from './insights';
import { listPlayerMatches } from './matchHistory';
import { getMatchProgress } from './matchProgress';
import { getPlayerProfile } from './profile';
import { matchProgressSchema, playerInsightsSchema, playerMatchPageSchema, playerProfileSchema } from './schemas';

const sharedSchema = { tags: ['Players'], params: idParamsSchema };

function registerRoutes(app: ApiApp, { database }: AppContext): void {
  app.get(
    '/players/:id',
    { schema: { ...sharedSchema, operationId: 'getPlayer', response: { 200: playerProfileSchema } } },
    request => getPlayerProfile(database, request.params.id, request.userId),
  );

  app.get(
    '/players/:id/matches',
    {
      schema: {
        ...sharedSchema,
        operationId: 'listPlayerMatches',
        querystring: pageQuerySchema,
        response: { 200: playerMatchPageSchema },
      },
    },
    request => listPlayerMatches(database, request.params.id, request.userId, request.query),
  );

  app.get(
    '/players/:id/insights',
    { schema: { ...sharedSchema, operationId: 'getPlayerInsights', response: { 200: playerInsightsSchema } } },
    request => getPlayerInsights(database, request.params.id),
  );

  app.get(
    '/matches/:id/progress',
    { schema: { ...sharedSchema, operationId: 'getMatchProgress', response: { 200: matchProgressSchema } } },
    request => getMatchProgress(database, request.params.id, request.userId),
  );
}

export const playersModule: ApiModule = { registerRoutes };
