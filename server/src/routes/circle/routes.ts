import { z } from 'zod';
import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema } from '../../http/schemas';
import { acceptConnection, declineConnection, removeConnection, requestConnection } from './connections';
import { listCircleGroup } from './groups';
import { getCirclePlayer } from './players';
import { listRivals } from './rivals';
import {
  circlePlayerPageSchema,
  circlePlayerSchema,
  circleQuerySchema,
  playerSearchSchema,
  rivalSchema,
} from './schemas';
import { searchPlayers } from './search';

const tags = ['Circle'];
const pageSchema = { tags, response: { 200: circlePlayerPageSchema } };
const playerSchema = { tags, params: idParamsSchema, response: { 200: circlePlayerSchema } };

// Each request notifies someone, so it has a lower limit than other routes.
const REQUEST_RATE_LIMIT = { max: 60, timeWindow: '1 minute' };

function registerRoutes(app: ApiApp, context: AppContext): void {
  const { database } = context;

  app.get(
    '/players',
    { schema: { ...pageSchema, operationId: 'searchPlayers', querystring: playerSearchSchema } },
    request => searchPlayers(database, request.userId, request.query),
  );

  app.get(
    '/circle',
    { schema: { ...pageSchema, operationId: 'listCircle', querystring: circleQuerySchema } },
    request => listCircleGroup(database, request.userId, request.query),
  );

  app.get(
    '/circle/rivals',
    { schema: { operationId: 'listRivals', tags, response: { 200: z.object({ items: z.array(rivalSchema) }) } } },
    async request => ({ items: await listRivals(database, request.userId) }),
  );

  app.get('/circle/players/:id', { schema: { ...playerSchema, operationId: 'getCirclePlayer' } }, request =>
    getCirclePlayer(database, request.userId, request.params.id),
  );

  app.post(
    '/circle/players/:id/request',
    { config: { rateLimit: REQUEST_RATE_LIMIT }, schema: { ...playerSchema, operationId: 'requestConnection' } },
    request => requestConnection(context, request.userId, request.params.id),
  );

  app.post('/circle/players/:id/accept', { schema: { ...playerSchema, operationId: 'acceptConnection' } }, request =>
    acceptConnection(context, request.userId, request.params.id),
  );

  app.post('/circle/players/:id/decline', { schema: { ...playerSchema, operationId: 'declineConnection' } }, request =>
    declineConnection(context, request.userId, request.params.id),
  );

  app.delete('/circle/players/:id', { schema: { ...playerSchema, operationId: 'removeConnection' } }, request =>
    removeConnection(context, request.userId, request.params.id),
  );
}

export const circleModule: ApiModule = { registerRoutes, serverEventSchemas: { 'circle:changed': z.null() } };
