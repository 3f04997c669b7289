import compress from '@fastify/compress';
import type { ApiModule } from '../../apiModule';
import type { ApiApp } from '../../http/apiApp';
import { toErrorResponse } from '../../http/errorResponse';
import { registerAssetRoutes } from './assetRoutes';
import { registerAssociationRoutes } from './associationRoutes';
import { registerDocumentRoutes } from './documentRoutes';
import { registerLinkRoutes } from './linkRoutes';
import { sendPage } from './rendering';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  ...['script', 'style', 'font', 'img', 'connect'].map(type => `${type}-src 'self'`),
  ...['base-uri', 'form-action', 'frame-ancestors'].map(directive => `${directive} 'none'`),
].join('; ');

const MISSING_PAGE = {
  title: 'This link doesn’t work any more',
  description: 'It was turned off, the game was cancelled, or part of the address is missing. Ask for a new link.',
};
const UNAVAILABLE_PAGE = { title: 'This page didn’t load', description: 'Wait a minute, then try again.' };

/** The web pages. They are a plugin, so that their headers, compression and HTML errors do not apply to the API. */
export const pagesModule: ApiModule = {
  async registerRoutes(app, context) {
    await app.register(async (pages: ApiApp) => {
      await pages.register(compress, { encodings: ['gzip'], globalDecompression: false });
      pages.addHook('onRequest', (_request, reply, done) => {
        void reply.header('content-security-policy', CONTENT_SECURITY_POLICY);
        done();
      });
      pages.setErrorHandler((error, request, reply) => {
        const { statusCode } = toErrorResponse(error, request.log);
        const isMissing = statusCode === 400 || statusCode === 404;
        return sendPage(reply.code(isMissing ? 404 : statusCode), context.config, {
          ...(isMissing ? MISSING_PAGE : UNAVAILABLE_PAGE),
          template: 'notice',
          data: { icon: 'brokenLink' },
        });
      });

      await registerAssetRoutes(pages);
      registerAssociationRoutes(pages, context.config);
      registerDocumentRoutes(pages, context.config);
      registerLinkRoutes(pages, context);
    });
  },
};
