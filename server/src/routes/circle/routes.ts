import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { circlePlayerPageSchema, playerSearchSchema } from './schemas';
import { searchPlayers } from './search';

const tags = ['Circle'];

function registerRoutes(app: ApiApp, context: AppContext): void {
  app.get(
    '/players',
    {
      schema: {
        operationId: 'searchPlayers',
        tags,
        querystring: playerSearchSchema,
        response: { 200: circlePlayerPageSchema },
      },
    },
    request => searchPlayers(context.database, request.userId, request.query),
  );
}

export const circleModule: ApiModule = { registerRoutes };
