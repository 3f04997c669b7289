import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../context';
import { authenticateToken, requireSession, requireUserId, type Session } from '../routes/auth/sessionService';
import type { ApiApp } from './apiApp';

/** `player`, the default, needs a session and a profile. `session` also admits a person who is signing up. */
export type RouteAccess = 'public' | 'session' | 'player';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
  }
  interface FastifyRequest {
    session: Session | null;
    /** The signed-in player. Reading it without one throws 401 or 403. */
    readonly userId: string;
  }
}

function readBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Makes every route require a signed-in player unless its `config.access` says otherwise. */
export function registerAuthentication(app: ApiApp, context: AppContext): void {
  app.decorateRequest('session', null);
  app.decorateRequest('userId', {
    getter() {
      return requireUserId(this.session);
    },
  });

  app.addHook('onRequest', async request => {
    const token = readBearerToken(request);
    if (token && request.routeOptions.config.access !== 'public') {
      request.session = await authenticateToken(context, token);
    }
  });

  // The refusal comes after the rate limiter's onRequest hook, so that requests with invalid tokens are limited too.
  app.addHook('preParsing', (request, _reply, payload, done) => {
    const access = request.is404 ? 'public' : (request.routeOptions.config.access ?? 'player');
    if (access === 'session') {
      requireSession(request.session);
    } else if (access === 'player') {
      requireUserId(request.session);
    }
    done(null, payload);
  });
}
