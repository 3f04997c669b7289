import { z } from 'zod';
import { STREAM_ERROR_CODES } from '../src/gateways/streamGateway';
import type { ApiApp } from '../src/http/apiApp';
import type { DevContext } from './devContext';
import type { MailInbox } from './mailInbox';
import { createTestLogin, testProfileSchema } from './testLogins';
import { setYouTubeRefusal } from './youtubeAccounts';

const config = { access: 'public' } as const;

/** Routes through which end-to-end tests sign in and control the fakes. */
export function registerDevRoutes(app: ApiApp, context: DevContext, inbox: MailInbox): void {
  app.post('/dev/logins', { config, schema: { body: testProfileSchema } }, request =>
    createTestLogin(context, request.body),
  );

  app.put(
    '/dev/youtube-refusal',
    { schema: { body: z.object({ code: z.enum(STREAM_ERROR_CODES).nullable() }) } },
    async (request, reply) => {
      await setYouTubeRefusal(context, request.userId, request.body.code);
      return reply.code(204).send();
    },
  );

  app.get('/dev/inbox', { config, schema: { querystring: z.object({ email: z.string() }) } }, request => ({
    code: inbox.getLatestCode(request.query.email) ?? null,
  }));
}
