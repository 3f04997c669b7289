import { z } from 'zod';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { NotFoundError } from '../../http/errors';
import { getLandingPage, LINK_KINDS } from './landingPages';
import { LiveViewCache, requireLink } from './liveViewService';
import { renderPreviewImage } from './previewImage';
import { HTML_TYPE, sendPage } from './rendering';
import { PAGE_ROUTE } from './routeOptions';

const IMAGE_REQUESTS_PER_MINUTE = 60;

const keySchema = z.string().regex(/^[\w-]{8,100}$/);
const tokenSchema = z.object({ token: keySchema });
const linkParamsSchema = z.object({ kind: z.enum(LINK_KINDS), key: keySchema });

export function registerLinkRoutes(app: ApiApp, context: AppContext): void {
  const liveViews = new LiveViewCache(context);

  app.get(
    '/app/:kind/:key',
    { ...PAGE_ROUTE, schema: { hide: true, params: linkParamsSchema, querystring: tokenSchema.partial() } },
    async ({ params, query: { token } }, reply) => {
      if (token === undefined) {
        return sendPage(reply, context.config, getLandingPage(params.kind, params.key));
      }
      // This read bypasses the cache, so that a revoked link never opens.
      const link = await requireLink(context, token);
      const { title, description, html, etag } = await liveViews.getView(token);
      return sendPage(reply, context.config, {
        template: 'live',
        title,
        description,
        appPath: `${link.kind}/${link.id}`,
        imagePath: `/live/${token}/preview.jpg`,
        script: 'live.js',
        data: { html, etag, contentPath: `/live/${token}/content` },
      });
    },
  );

  app.get('/app/*', PAGE_ROUTE, () => {
    throw new NotFoundError('NOT_FOUND', 'The path is not of the form /app/<kind>/<key>');
  });

  app.get(
    '/live/:token/content',
    { ...PAGE_ROUTE, schema: { hide: true, params: tokenSchema } },
    async (request, reply) => {
      const { html, etag } = await liveViews.getView(request.params.token);
      void reply.headers({ etag, 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
      return request.headers['if-none-match'] === etag ? reply.code(304).send() : reply.type(HTML_TYPE).send(html);
    },
  );

  app.get(
    '/live/:token/preview.jpg',
    {
      config: { access: 'public', rateLimit: { max: IMAGE_REQUESTS_PER_MINUTE } },
      schema: { hide: true, params: tokenSchema },
    },
    async (request, reply) => {
      const { teams } = await liveViews.getView(request.params.token);
      const image = await renderPreviewImage(teams);
      return reply.type('image/jpeg').header('x-robots-tag', 'noindex').send(image);
    },
  );
}
