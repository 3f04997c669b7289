import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '@rondo/football-rules/time';
import type { Config } from '../config';
import type { ApiApp } from './apiApp';
import { TooManyRequestsError } from './errors';

/** Limits requests per player, or per IP address when signed out. A route overrides it with `config.rateLimit`. */
export async function registerRateLimit(app: ApiApp, config: Config): Promise<void> {
  await app.register(rateLimit, {
    max: config.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    // Players at one ground often share an IP address. An IPv6 address counts as its /64 network.
    keyGenerator: request => request.session?.userId ?? normalizeIP(request.ip),
    errorResponseBuilder: (_request, limit) =>
      new TooManyRequestsError('RATE_LIMITED', `The limit of ${limit.max} requests is exceeded`, {
        retryAfterSeconds: Math.ceil(limit.ttl / 1000),
      }),
  });
}
