import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createPlayers, sendMessage } from '../support/social';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
let ana, ben;

const sendReport = (reporter, targetType, targetId, reason = 'abuse') =>
  reporter.post('/reports', { targetType, targetId, reason });

beforeEach(async () => {
  [ana, ben] = await createPlayers(server, 'Ana', 'Ben');
});

it('keeps one open report for each reporter and target', async () => {
  await sendReport(ana, 'user', ben.id, 'abuse');
  await sendReport(ana, 'user', ben.id, 'spam');

  const reports = await server.database.selectFrom('reports').select('reason').where('targetId', '=', ben.id).execute();
  expect(reports).toEqual([{ reason: 'spam' }]);
});

it('accepts a message report from its recipient only', async () => {
  const { data: message } = await sendMessage(await ben.connect(), ana);

  expect((await sendReport(ana, 'message', message.id)).status).toBe(204);
  expect((await sendReport(await server.createPlayer(), 'message', message.id)).status).toBe(404);
});

it.each(['user', 'message', 'team', 'match', 'tournament'])('answers 404 for an unknown %s', async targetType => {
  expect((await sendReport(ana, targetType, randomUUID())).status).toBe(404);
});

it('refuses the 21st report in a day', async () => {
  for (const target of await createPlayers(server, ...Array(20).fill('Target'))) {
    await sendReport(ana, 'user', target.id);
  }

  expect((await sendReport(ana, 'user', ben.id)).body.code).toBe('REPORT_LIMIT_REACHED');
});
