import { z } from 'zod';
import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { noContentSchema } from '../../http/schemas';
import { markBadgeSeen } from './repository';
import { badgeKindSchema } from './schemas';

function registerRoutes(app: ApiApp, context: AppContext): void {
  app.put(
    '/me/badges/:kind/seen',
    {
      schema: {
        operationId: 'markBadgeSeen',
        tags: ['Badges'],
        params: z.object({ kind: badgeKindSchema }),
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await markBadgeSeen(context.database, request.userId, request.params.kind);
      return reply.code(204).send(null);
    },
  );
}

export const badgesModule: ApiModule = { registerRoutes };
