import type { ApiModule } from '../../apiModule';
import { noContentSchema } from '../../http/schemas';
import { linkTargetSchema, publicLinkSchema } from './schemas';
import { ensurePublicLink, revokePublicLink } from './service';

const routeSchema = { tags: ['PublicLinks'], params: linkTargetSchema };

export const publicLinksModule: ApiModule = {
  registerRoutes(app, context) {
    app.put(
      '/public-links/:kind/:id',
      { schema: { ...routeSchema, operationId: 'ensurePublicLink', response: { 200: publicLinkSchema } } },
      request => ensurePublicLink(context, request.params, request.userId),
    );

    app.delete(
      '/public-links/:kind/:id',
      { schema: { ...routeSchema, operationId: 'revokePublicLink', response: { 204: noContentSchema } } },
      async (request, reply) => {
        await revokePublicLink(context, request.params, request.userId);
        return reply.code(204).send(null);
      },
    );
  },
};
