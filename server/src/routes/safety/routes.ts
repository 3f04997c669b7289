import { z } from 'zod';
import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema, noContentSchema } from '../../http/schemas';
import { circlePlayerSchema } from '../circle/schemas';
import { deleteAccount } from './accountDeletion';
import { blockPlayer, unblockPlayer } from './blockService';
import { canDisputeListing, disputeListing } from './disputes';
import { createReport, reportSchema } from './reports';

const blockSchema = {
  tags: ['Circle', 'Chats', 'Thread'],
  params: idParamsSchema,
  response: { 200: circlePlayerSchema },
};

function registerRoutes(app: ApiApp, context: AppContext): void {
  app.put('/blocks/:id', { schema: { ...blockSchema, operationId: 'blockPlayer' } }, request =>
    blockPlayer(context, request.userId, request.params.id),
  );

  app.delete('/blocks/:id', { schema: { ...blockSchema, operationId: 'unblockPlayer' } }, request =>
    unblockPlayer(context, request.userId, request.params.id),
  );

  app.post(
    '/reports',
    {
      schema: {
        operationId: 'createReport',
        tags: ['Reports'],
        body: reportSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await createReport(context, request.userId, request.body);
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/matches/:id/dispute',
    {
      schema: {
        operationId: 'getListingDispute',
        tags: ['Matches'],
        params: idParamsSchema,
        response: { 200: z.object({ canDispute: z.boolean() }) },
      },
    },
    async request => ({ canDispute: await canDisputeListing(context, request.params.id, request.userId) }),
  );

  app.post(
    '/matches/:id/dispute',
    {
      schema: {
        operationId: 'disputeListing',
        tags: ['Matches', 'Account'],
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await disputeListing(context, request.params.id, request.userId);
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/me',
    { schema: { operationId: 'deleteAccount', tags: ['AccountDeletion'], response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteAccount(context, request.userId);
      return reply.code(204).send(null);
    },
  );
}

export const safetyModule: ApiModule = { registerRoutes };
