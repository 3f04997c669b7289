import Fastify, { type FastifyBaseLogger, type FastifyReply, type FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { randomUUID } from 'node:crypto';
import type { AppContext } from './context';
import type { ApiApp } from './http/apiApp';
import { registerAuthentication } from './http/authentication';
import { registerConnectionDraining } from './http/connectionDraining';
import { toErrorResponse } from './http/errorResponse';
import { NotFoundError } from './http/errors';
import { registerOpenApi } from './http/openApi';
import { registerRateLimit } from './http/rateLimit';
import { attachRealtime } from './realtime/realtime';
import { API_MODULES } from './routes';

const BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, body } = toErrorResponse(error, request.log);
  void reply.code(statusCode).send(body);
}

export async function createApiApp(context: AppContext): Promise<ApiApp> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    genReqId: () => randomUUID(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.config.TRUSTED_PROXIES,
    frameworkErrors: sendError,
    // A request that arrives on an open connection during shutdown is served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(request => {
    throw new NotFoundError('NOT_FOUND', `No ${request.method} route has this path`);
  });
  app.addHook('onRequest', (request, reply, done) => {
    void reply.header('x-request-id', request.id);
    done();
  });
  // Phones correct their match clocks by the offset to this value.
  app.addHook('onSend', (_request, reply, payload, done) => {
    void reply.header('x-server-time', context.clock.now().getTime());
    done(null, payload);
  });

  registerConnectionDraining(app);
  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  await registerOpenApi(app);
  registerAuthentication(app, context);
  await registerRateLimit(app, context.config);

  const realtime = attachRealtime(app, context);
  for (const apiModule of API_MODULES) {
    await apiModule.registerRoutes?.(app, context);
    apiModule.registerSocketHandlers?.(realtime, context);
  }
  return app;
}
