import { HOUR_MS } from '@rondo/football-rules/time';
import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { noContentSchema } from '../../http/schemas';
import { createJobHandler } from '../../jobs/jobs';
import { codeRequestSchema, signInRequestSchema, signInResultSchema } from './schemas';
import { deleteExpiredSessions, requireSession, revokeSession } from './sessionService';
import { deleteExpiredCodes, requestSignInCode, SEND_SIGN_IN_CODE_JOB, sendSignInCode, signIn } from './signInService';
import { registerSocketHandlers } from './sockets';

function registerRoutes(app: ApiApp, context: AppContext): void {
  const rateLimit = { max: context.config.SIGN_IN_REQUESTS_PER_HOUR, timeWindow: HOUR_MS };

  app.post(
    '/auth/codes',
    {
      config: { access: 'public', rateLimit },
      schema: { operationId: 'requestSignInCode', body: codeRequestSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await requestSignInCode(context, request.body.email);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/session',
    {
      config: { access: 'public', rateLimit },
      schema: { operationId: 'signIn', body: signInRequestSchema, response: { 200: signInResultSchema } },
    },
    request => signIn(context, request.body),
  );

  app.delete(
    '/auth/session',
    { config: { access: 'session' }, schema: { operationId: 'signOut', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await revokeSession(context.database, requireSession(request.session));
      return reply.code(204).send(null);
    },
  );
}

export const authModule: ApiModule = {
  registerRoutes,
  registerSocketHandlers,
  jobHandlers: [
    createJobHandler(SEND_SIGN_IN_CODE_JOB, sendSignInCode),
    { name: 'delete_expired_codes', schedule: '10 * * * *', run: deleteExpiredCodes },
    { name: 'delete_expired_sessions', schedule: '20 3 * * *', run: deleteExpiredSessions },
  ],
};
