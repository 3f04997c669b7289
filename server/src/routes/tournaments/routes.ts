import { z } from 'zod';
import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { joinRoom } from '../../realtime/joinRoom';
import type { Realtime } from '../../realtime/realtime';
import { registerEntrantRoutes } from './entrantRoutes';
import { registerFixtureRoutes } from './fixtureRoutes';
import { getTournamentRoom, getTournamentRow, TOURNAMENT_CHANGED_EVENT } from './repository';
import { CHANGE_SCHEMA, getTarget, READ_SCHEMA, replyWhenDone, TAGS } from './routeHelpers';
import * as schemas from './schemas';
import { createTournament, deleteTournament, renameTournament, updateSettings } from './tournamentService';
import { getTables, getTournament, listScorers, listTournaments } from './viewService';

function registerRoutes(app: ApiApp, context: AppContext): void {
  const { database } = context;
  const settings = { body: schemas.tournamentSettingsSchema, response: { 200: schemas.tournamentSchema } };

  app.get(
    '/tournaments',
    {
      schema: {
        operationId: 'listTournaments',
        tags: TAGS,
        querystring: schemas.tournamentListQuerySchema,
        response: { 200: schemas.tournamentPageSchema },
      },
    },
    request => listTournaments(database, request.userId, request.query),
  );

  app.post(
    '/tournaments',
    { schema: { ...settings, operationId: 'createTournament', tags: TAGS } },
    async ({ userId, body }) => getTournament(database, { id: await createTournament(context, userId, body), userId }),
  );

  app.get(
    '/tournaments/:id',
    { schema: { ...READ_SCHEMA, operationId: 'getTournament', response: { 200: schemas.tournamentSchema } } },
    request => getTournament(database, getTarget(request)),
  );

  app.put(
    '/tournaments/:id',
    { schema: { ...READ_SCHEMA, ...settings, operationId: 'updateTournament' } },
    async request => {
      await updateSettings(context, getTarget(request), request.body);
      return getTournament(database, getTarget(request));
    },
  );

  app.patch(
    '/tournaments/:id',
    { schema: { ...CHANGE_SCHEMA, operationId: 'renameTournament', body: schemas.tournamentNameSchema } },
    (request, reply) => replyWhenDone(reply, renameTournament(context, getTarget(request), request.body.name)),
  );

  app.delete('/tournaments/:id', { schema: { ...CHANGE_SCHEMA, operationId: 'deleteTournament' } }, (request, reply) =>
    replyWhenDone(reply, deleteTournament(context, getTarget(request))),
  );

  app.get(
    '/tournaments/:id/standings',
    { schema: { ...READ_SCHEMA, operationId: 'getStandings', response: { 200: schemas.standingsSchema } } },
    async request => ({ tables: await getTables(database, request.params.id) }),
  );

  app.get(
    '/tournaments/:id/scorers',
    { schema: { ...READ_SCHEMA, operationId: 'listTournamentScorers', response: { 200: schemas.scorersSchema } } },
    async request => ({ scorers: await listScorers(database, getTarget(request)) }),
  );

  registerEntrantRoutes(app, context);
  registerFixtureRoutes(app, context);
}

/** Any signed-in player can watch a tournament that exists. */
function registerSocketHandlers({ events }: Realtime, { database }: AppContext): void {
  events.addHandler('tournament:join', idParamsSchema, async (socket, { id }) => {
    await getTournamentRow(database, id);
    await joinRoom(socket, getTournamentRoom(id));
  });
  events.addHandler('tournament:leave', idParamsSchema, (socket, { id }) => socket.leave(getTournamentRoom(id)));
}

export const tournamentsModule: ApiModule = {
  registerRoutes,
  registerSocketHandlers,
  serverEventSchemas: { [TOURNAMENT_CHANGED_EVENT]: z.object({ tournamentId: idSchema }) },
};
