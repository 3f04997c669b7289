import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './database/database';
import type { Gateways } from './gateways/gateways';
import type { Logger } from './logger';

/** The dependencies that an entry point hands to routes, socket handlers and jobs. */
export interface AppContext {
  config: Config;
  database: Database;
  gateways: Gateways;
  clock: Clock;
  logger: Logger;
}
