import { systemClock } from './clock';
import { parseConfig, type Environment } from './config';
import type { AppContext } from './context';
import { createDatabase, createPool } from './database/database';
import type { Gateways } from './gateways/gateways';
import { createSmtpMailer } from './gateways/mailer';
import { createSocketPushGateway } from './gateways/pushGateway';
import { createYouTubeGateway } from './gateways/youtube/youtubeGateway';
import { createLogger } from './logger';
import { createModelPreviewGenerator } from './routes/previews/modelPreviewGenerator';

export function createProductionContext(environment: Environment): AppContext {
  const config = parseConfig(environment);
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(createPool(config, logger));
  const gateways: Gateways = {
    mailer: createSmtpMailer(config),
    previewGenerator: createModelPreviewGenerator(database),
    push: createSocketPushGateway(database, systemClock),
    stream: createYouTubeGateway(config),
  };
  return { config, database, gateways, clock: systemClock, logger };
}
