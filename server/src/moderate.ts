import { systemClock } from './clock';
import { databaseEnvironmentSchema, parseEnvironment } from './config';
import { createDatabase, createPool } from './database/database';
import { ApiError } from './http/errors';
import { createLogger } from './logger';
import { runModerationCommand } from './moderation/command';

const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
const database = createDatabase(createPool({ DATABASE_URL, DATABASE_POOL_SIZE: 1 }, createLogger('warn')));
try {
  process.stdout.write(`${await runModerationCommand(database, process.argv.slice(2), systemClock.now())}\n`);
} catch (error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
} finally {
  await database.destroy();
}
