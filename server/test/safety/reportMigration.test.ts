import { expect, it } from 'vitest';
import { runMigration } from '../support/migrations';
import { createPlayers } from '../support/social';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

it('keeps the existing reports when tournaments become reportable', async () => {
  const [ana, ben] = await createPlayers(server, 'Ana', 'Ben');
  await runMigration(server, '0016_tournament_reports', 'down');
  await ana.post('/reports', { targetType: 'user', targetId: ben.id, reason: 'spam' });

  await runMigration(server, '0016_tournament_reports', 'up');

  expect(await server.database.selectFrom('reports').selectAll().execute()).toMatchObject([
    { reporterId: ana.id, targetType: 'user', targetId: ben.id, reason: 'spam' },
  ]);
});
