import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema, noContentSchema } from '../../http/schemas';
import { circlePlayerSchema } from '../circle/schemas';
import { blockPlayer, unblockPlayer } from './blockService';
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
}

export const safetyModule: ApiModule = { registerRoutes };
