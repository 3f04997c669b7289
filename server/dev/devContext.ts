import { parseConfig, type Environment } from '../src/config';
import type { AppContext } from '../src/context';
import { createDatabase, createPool } from '../src/database/database';
import type { Gateways } from '../src/gateways/gateways';
import { createLogger, type Logger } from '../src/logger';
import { createModelPreviewGenerator } from '../src/routes/previews/modelPreviewGenerator';
import { FakeClock } from './fakeClock';
import { FakeMailer } from './gateways/fakeMailer';
import { FakePreviewGenerator } from './gateways/fakePreviewGenerator';
import { FakePushGateway } from './gateways/fakePushGateway';
import { FakeStreamGateway } from './gateways/fakeStreamGateway';

export interface DevContext extends AppContext {
  clock: FakeClock;
  gateways: Gateways & { previewGenerator: FakePreviewGenerator };
}

export interface DevContextOptions {
  /** Overrides DEV_ENVIRONMENT, and must include DATABASE_URL. */
  environment: Environment;
  /** Replaces some of the default gateways. */
  gateways?: Partial<DevContext['gateways']>;
  logger?: Logger;
}

export const DEV_ENVIRONMENT: Environment = {
  PUBLIC_URL: 'http://localhost:3000',
  APP_SECRET: 'development-only-secret-development-only',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'sign-in@rondo.example',
  LOG_LEVEL: 'warn',
  REQUESTS_PER_MINUTE: '1000000',
  SIGN_IN_REQUESTS_PER_HOUR: '1000000',
  SOCKET_HANDSHAKES_PER_MINUTE: '1000000',
};

/** The context of the dev server, tests and benchmarks: real PostgreSQL, and fakes for other services. */
export function createDevContext(options: DevContextOptions): DevContext {
  const config = parseConfig({ ...DEV_ENVIRONMENT, ...options.environment });
  const logger = options.logger ?? createLogger(config.LOG_LEVEL);
  const database = createDatabase(createPool(config, logger));
  const clock = new FakeClock();
  const gateways: DevContext['gateways'] = {
    mailer: new FakeMailer(),
    previewGenerator: new FakePreviewGenerator(createModelPreviewGenerator(database)),
    push: new FakePushGateway(),
    stream: new FakeStreamGateway(config.PUBLIC_URL),
    ...options.gateways,
  };
  return { config, database, gateways, clock, logger };
}
