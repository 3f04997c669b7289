import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { getMatch } from '../matches/matchView';
import { matchSchema } from '../matches/schemas';
import { delayFixtures, generateFixtures, returnToDraft } from './drawService';
import { openFixture, storeOfflineMatch } from './fixtureMatchService';
import * as schemas from './fixtureSchemas';
import { enterFixtureResult, setFixtureRecorder, setFixtureRuling } from './fixtureService';
import { listBracketFixtures, listFixtures, listOpenFixtures, listTeamFixtures } from './fixtureViewService';
import { CHANGE_SCHEMA, getTarget, READ_SCHEMA, replyWhenDone, TAGS } from './routeHelpers';
import { delaySchema } from './schemas';

// One request can write thousands of rows, so it counts as this many towards a player's rate limit.
const BULK_WRITE_COST = 30;

export function registerFixtureRoutes(app: ApiApp, context: AppContext): void {
  const { database, config } = context;
  const bulkWriteConfig = { rateLimit: { max: Math.ceil(config.REQUESTS_PER_MINUTE / BULK_WRITE_COST) } };

  app.post(
    '/tournaments/:id/fixtures',
    { config: bulkWriteConfig, schema: { ...CHANGE_SCHEMA, operationId: 'generateFixtures' } },
    (request, reply) => replyWhenDone(reply, generateFixtures(context, getTarget(request))),
  );

  app.delete(
    '/tournaments/:id/fixtures',
    { schema: { ...CHANGE_SCHEMA, operationId: 'deleteFixtures' } },
    (request, reply) => replyWhenDone(reply, returnToDraft(context, getTarget(request))),
  );

  app.post(
    '/tournaments/:id/delay',
    { config: bulkWriteConfig, schema: { ...CHANGE_SCHEMA, operationId: 'delayFixtures', body: delaySchema } },
    (request, reply) => replyWhenDone(reply, delayFixtures(context, getTarget(request), request.body.minutes)),
  );

  app.get(
    '/tournaments/:id/fixtures',
    {
      schema: {
        ...READ_SCHEMA,
        operationId: 'listFixtures',
        querystring: schemas.fixtureListQuerySchema,
        response: { 200: schemas.fixturePageSchema },
      },
    },
    request => listFixtures(database, getTarget(request), request.query),
  );

  app.get(
    '/tournaments/:id/bracket',
    { schema: { ...READ_SCHEMA, operationId: 'getBracket', response: { 200: schemas.bracketSchema } } },
    async request => ({ fixtures: await listBracketFixtures(database, getTarget(request)) }),
  );

  app.get(
    '/fixtures/open',
    { schema: { operationId: 'listOpenFixtures', tags: TAGS, response: { 200: schemas.openFixturesSchema } } },
    async request => ({ fixtures: await listOpenFixtures(database, request.userId) }),
  );

  app.get(
    '/teams/:id/fixtures',
    { schema: { ...READ_SCHEMA, operationId: 'listTeamFixtures', response: { 200: schemas.openFixturesSchema } } },
    async request => ({ fixtures: await listTeamFixtures(database, { teamId: request.params.id }) }),
  );

  app.get(
    '/me/fixtures',
    { schema: { operationId: 'listOwnFixtures', tags: TAGS, response: { 200: schemas.openFixturesSchema } } },
    async request => ({ fixtures: await listTeamFixtures(database, { memberId: request.userId }) }),
  );

  app.post(
    '/fixtures/:id/match',
    {
      schema: {
        ...CHANGE_SCHEMA,
        operationId: 'openFixture',
        body: schemas.fixtureMatchDetailsSchema,
        response: { 200: schemas.fixtureMatchSchema },
      },
    },
    async request => ({ matchId: await openFixture(context, getTarget(request), request.body) }),
  );

  app.post(
    '/fixtures/:id/offline-match',
    {
      schema: {
        ...CHANGE_SCHEMA,
        operationId: 'storeOfflineFixtureMatch',
        body: schemas.offlineFixtureMatchSchema,
        response: { 200: matchSchema },
      },
    },
    async request => {
      const { userId, body } = request;
      await storeOfflineMatch(context, getTarget(request), body);
      return getMatch(context, body.id, { userId, deviceId: body.deviceId });
    },
  );

  app.put(
    '/fixtures/:id/result',
    { schema: { ...CHANGE_SCHEMA, operationId: 'enterFixtureResult', body: schemas.fixtureResultSchema } },
    (request, reply) => replyWhenDone(reply, enterFixtureResult(context, getTarget(request), request.body)),
  );

  app.put(
    '/fixtures/:id/ruling',
    { schema: { ...CHANGE_SCHEMA, operationId: 'setFixtureRuling', body: schemas.fixtureRulingSchema } },
    (request, reply) => replyWhenDone(reply, setFixtureRuling(context, getTarget(request), request.body)),
  );

  app.put(
    '/fixtures/:id/recorder',
    { schema: { ...CHANGE_SCHEMA, operationId: 'setFixtureRecorder', body: schemas.fixtureRecorderSchema } },
    (request, reply) => replyWhenDone(reply, setFixtureRecorder(context, getTarget(request), request.body.userId)),
  );
}
