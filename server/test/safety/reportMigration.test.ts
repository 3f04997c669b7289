import { runner } from 'node-pg-migrate';
import { expect, it } from 'vitest';
import { createPlayers } from '../support/social';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const runMigration = (direction: 'up' | 'down') =>
  runner({
    databaseUrl: server.context.config.DATABASE_URL,
    dir: 'migrations',
    file: '0017_tournament_reports',
    direction,
    migrationsTable: 'schema_migrations',
    checkOrder: false,
    log: () => undefined,
  });

it('keeps the existing reports when tournaments become reportable', async () => {
  const [ana, ben] = await createPlayers(server, 'Ana', 'Ben');
  await runMigration('down');
  await ana.post('/reports', { targetType: 'user', targetId: ben.id, reason: 'spam' });

  await runMigration('up');

  expect(await server.database.selectFrom('reports').selectAll().execute()).toMatchObject([
    { reporterId: ana.id, targetType: 'user', targetId: ben.id, reason: 'spam' },
  ]);
});
