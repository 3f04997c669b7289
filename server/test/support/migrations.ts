import { runner } from 'node-pg-migrate';
import type { TestServer } from './testServer';

/** Applies or reverts the one migration `file` in the test server's database. */
export function runMigration(server: TestServer, file: string, direction: 'up' | 'down') {
  return runner({
    databaseUrl: server.context.config.DATABASE_URL,
    dir: 'migrations',
    file,
    direction,
    migrationsTable: 'schema_migrations',
    checkOrder: false,
    log: () => undefined,
  });
}
