import cors from '@fastify/cors';
import { createApiApp } from '../src/app';
import { parseConfig } from '../src/config';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { createSmtpMailer } from '../src/gateways/mailer';
import { createSocketPushGateway } from '../src/gateways/pushGateway';
import { startServer, type RunningServer } from '../src/startServer';
import { createDatabaseIfMissing } from './databases';
import { createDevContext, DEV_ENVIRONMENT } from './devContext';
import { registerDevRoutes } from './devRoutes';
import { startMailInbox } from './mailInbox';
import { seedEmptyDatabase } from './seed/seedDatabase';

export interface DevServerOptions {
  databaseUrl: string;
  port: number;
  shouldSeed: boolean;
  onSignInCode?: (email: string, code: string) => void;
}

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export async function startDevServer(options: DevServerOptions): Promise<RunningServer> {
  await createDatabaseIfMissing(options.databaseUrl);
  const inbox = await startMailInbox(0, options.onSignInCode);
  const environment = {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: options.databaseUrl,
    PORT: String(options.port),
    PUBLIC_URL: `http://localhost:${options.port}`,
    SMTP_URL: inbox.smtpUrl,
  };
  const context = createDevContext({ environment, gateways: { mailer: createSmtpMailer(parseConfig(environment)) } });
  context.gateways.push = createSocketPushGateway(context.database, context.clock);

  await migrateDatabase(options.databaseUrl, context.logger);
  if (options.shouldSeed) {
    await seedEmptyDatabase(context);
  }

  const app = await createApiApp(context);
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time'],
    maxAge: 3600,
  });
  registerDevRoutes(app, context, inbox);

  const server = await startServer(app, context);
  return {
    url: server.url,
    async stop() {
      await server.stop();
      await inbox.stop();
    },
  };
}
