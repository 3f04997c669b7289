import { z } from 'zod';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema, idSchema, noContentSchema } from '../../http/schemas';
import { commandBatchResultSchema, commandBatchSchema } from './commandSchemas';
import { submitCommands } from './commandService';
import { getMatch } from './matchView';
import { PlayStore } from './PlayStore';
import { handOverMatch, reclaimMatch, recordHeartbeat, takeOverMatch } from './recorderService';
import { deviceSchema, matchSchema } from './schemas';

const MAX_UNSENT_EPOCH_COUNT = 20;

const tags = ['Matches'];
const recorderChangeSchema = { tags, params: idParamsSchema, body: deviceSchema, response: { 200: matchSchema } };

export function registerRecordingRoutes(app: ApiApp, context: AppContext): void {
  const playStore = new PlayStore(context.database);

  app.post(
    '/matches/:id/commands',
    {
      schema: {
        operationId: 'submitMatchCommands',
        tags,
        params: idParamsSchema,
        body: commandBatchSchema,
        response: { 200: commandBatchResultSchema },
      },
    },
    async ({ params, userId, body }) => {
      const { rejection, update } =
        (await playStore.tryStore({ matchId: params.id, userId, batch: body, now: context.clock.now() })) ??
        (await submitCommands(context, params.id, userId, body));
      const match = update ? null : await getMatch(context, params.id, { userId, deviceId: body.deviceId });
      return { rejection, match, update };
    },
  );

  app.post(
    '/matches/:id/heartbeat',
    {
      schema: {
        operationId: 'sendMatchHeartbeat',
        // The app refetches every query that shares a tag with a mutation, and a heartbeat changes none of them.
        tags: ['Heartbeat'],
        params: idParamsSchema,
        body: deviceSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, userId, body }, reply) => {
      await recordHeartbeat(context, params.id, { userId, ...body });
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/matches/:id/hand-over',
    {
      schema: {
        ...recorderChangeSchema,
        operationId: 'handOverMatch',
        body: z.object({ ...deviceSchema.shape, userId: idSchema.describe('The new recorder: a listed player') }),
      },
    },
    async ({ params, userId, body }) => {
      const device = { userId, deviceId: body.deviceId };
      await handOverMatch(context, params.id, device, body.userId);
      return getMatch(context, params.id, device);
    },
  );

  app.post(
    '/matches/:id/take-over',
    { schema: { ...recorderChangeSchema, operationId: 'takeOverMatch' } },
    async ({ params, userId, body }) => {
      await takeOverMatch(context, params.id, { userId, ...body });
      return getMatch(context, params.id, { userId, ...body });
    },
  );

  app.post(
    '/matches/:id/reclaim',
    {
      schema: {
        ...recorderChangeSchema,
        operationId: 'reclaimMatch',
        body: deviceSchema.extend({
          unsentEpochs: z
            .array(z.int32().min(1))
            .max(MAX_UNSENT_EPOCH_COUNT)
            .optional()
            .describe('The recorderEpoch values of the unsent commands. Refused if a fixture then had other entrants'),
        }),
      },
    },
    async ({ params, userId, body }) => {
      const device = { userId, deviceId: body.deviceId };
      await reclaimMatch(context, params.id, device, body.unsentEpochs);
      return getMatch(context, params.id, device);
    },
  );
}
