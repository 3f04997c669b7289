import { databaseEnvironmentSchema, parseEnvironment } from './config';
import { migrateDatabase } from './database/migrateDatabase';
import { createLogger } from './logger';

const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
const logger = createLogger('info');
await migrateDatabase(DATABASE_URL, logger);
logger.info('The database is up to date');
