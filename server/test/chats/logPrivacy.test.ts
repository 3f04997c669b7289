import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createLogCapture } from '../support/logCapture';
import { createPlayers, sendMessage } from '../support/social';
import { setUpTestServer } from '../support/testServer';

const MESSAGE_TEXT = 'Meet behind the clubhouse';

const { lines: logLines, logger } = createLogCapture();
const server = setUpTestServer({ logger });

it('keeps message text out of the log when a send succeeds, is refused or fails in the database', async () => {
  const [ana, ben] = await createPlayers(server, 'Ana', 'Ben');
  const socket = await ana.connect();

  await sendMessage(socket, ben, MESSAGE_TEXT);
  await ben.get(`/chats/with/${ana.id}`);
  await server.runJobs();
  await sendMessage(socket, ben, MESSAGE_TEXT.repeat(100));
  // PostgreSQL quotes the whole failing row in the detail of this error.
  await sql`ALTER TABLE messages ADD CONSTRAINT forced_failure CHECK (false) NOT VALID`.execute(server.database);
  await sendMessage(socket, ben, MESSAGE_TEXT);

  expect(logLines.join('')).toContain('forced_failure');
  expect(logLines.join('')).not.toContain(MESSAGE_TEXT);
});
