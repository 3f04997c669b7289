import { z } from 'zod';
import { STREAM_ERROR_CODES } from '../src/gateways/streamGateway';
import type { ApiApp } from '../src/http/apiApp';
import { idParamsSchema, timestampSchema } from '../src/http/schemas';
import type { DevContext } from './devContext';
import { PREVIEW_GENERATOR_MODES } from './gateways/fakePreviewGenerator';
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

  app.put(
    '/dev/matches/:id/preview-generator',
    { schema: { params: idParamsSchema, body: z.object({ mode: z.enum(PREVIEW_GENERATOR_MODES) }) } },
    (request, reply) => {
      context.gateways.previewGenerator.setMode(request.params.id, request.body.mode);
      return reply.code(204).send();
    },
  );

  // The clock is shared by parallel tests, so a test of an expired period moves its own match instead.
  app.put(
    '/dev/matches/:id/ended-at',
    { schema: { params: idParamsSchema, body: z.object({ endedAt: timestampSchema }) } },
    async ({ params, body }, reply) => {
      await context.database.updateTable('matches').set(body).where('id', '=', params.id).execute();
      return reply.code(204).send();
    },
  );

  app.get('/dev/push-installations', request =>
    context.database.selectFrom('pushInstallations').select('sessionId').where('userId', '=', request.userId).execute(),
  );

  app.get('/dev/inbox', { config, schema: { querystring: z.object({ email: z.string() }) } }, request => ({
    code: inbox.getLatestCode(request.query.email) ?? null,
  }));
}
