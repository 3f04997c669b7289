import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { requireSession } from '../auth/sessionService';
import { accountSchema, createAccountSchema, updateAccountSchema } from './schemas';
import { createAccount, getAccount, updateAccount } from './service';

const tags = ['Account'];

function registerRoutes(app: ApiApp, context: AppContext): void {
  app.get('/me', { schema: { operationId: 'getAccount', tags, response: { 200: accountSchema } } }, request =>
    getAccount(context, request.userId),
  );

  app.post(
    '/me',
    {
      config: { access: 'session' },
      schema: { operationId: 'createAccount', tags, body: createAccountSchema, response: { 200: accountSchema } },
    },
    request => {
      const { signUpEmail } = requireSession(request.session);
      // A retry after a lost response finds the profile already created.
      return signUpEmail === null
        ? getAccount(context, request.userId)
        : createAccount(context, signUpEmail, request.body);
    },
  );

  app.patch(
    '/me',
    { schema: { operationId: 'updateAccount', tags, body: updateAccountSchema, response: { 200: accountSchema } } },
    request => updateAccount(context, request.userId, request.body),
  );
}

export const accountModule: ApiModule = { registerRoutes };
