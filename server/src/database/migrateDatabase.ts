import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Logger } from '../logger';
import { createWorkerLogger } from '../jobs/workerLogger';

/** Applies the job queue's migrations and those in ./migrations. Concurrent callers wait for each other. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
  await runner({
    databaseUrl,
    dir: 'migrations',
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
}
