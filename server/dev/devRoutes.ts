import { z } from 'zod';
import type { ApiApp } from '../src/http/apiApp';
import type { DevContext } from './devContext';
import type { MailInbox } from './mailInbox';
import { createTestLogin, testProfileSchema } from './testLogins';

const config = { access: 'public' } as const;

/** Routes through which end-to-end tests sign in and control the fakes. */
export function registerDevRoutes(app: ApiApp, context: DevContext, inbox: MailInbox): void {
  app.post('/dev/logins', { config, schema: { body: testProfileSchema } }, request =>
    createTestLogin(context, request.body),
  );

  app.get('/dev/inbox', { config, schema: { querystring: z.object({ email: z.string() }) } }, request => ({
    code: inbox.getLatestCode(request.query.email) ?? null,
  }));
}
