import { sql } from 'kysely';
import { z } from 'zod';
import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { ServiceUnavailableError } from '../../http/errors';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

const PROBE_OPTIONS = { config: { access: 'public', rateLimit: false }, logLevel: 'warn' } as const;

function registerRoutes(app: ApiApp, context: AppContext): void {
  app.get(
    '/health/live',
    { ...PROBE_OPTIONS, schema: { operationId: 'getLiveness', response: { 200: healthSchema } } },
    () => ({ status: 'ok' as const }),
  );

  app.get(
    '/health/ready',
    { ...PROBE_OPTIONS, schema: { operationId: 'getReadiness', response: { 200: healthSchema } } },
    async request => {
      try {
        await sql`SELECT 1`.execute(context.database);
      } catch (err) {
        request.log.warn({ err }, 'Readiness query failed');
        throw new ServiceUnavailableError('SERVICE_UNAVAILABLE', 'The database query of the readiness check failed');
      }
      return { status: 'ok' as const };
    },
  );
}

export const healthModule: ApiModule = { registerRoutes };
