import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { DEV_ENVIRONMENT } from '../../dev/devContext';
import { startMailInbox } from '../../dev/mailInbox';
import { parseConfig } from '../../src/config';
import { createSmtpMailer } from '../../src/gateways/mailer';
import { startTestServer } from '../support/testServer';

const EMAIL = 'rafa@rondo.example';

async function startServerWithStoppedInbox() {
  const inbox = await startMailInbox();
  await inbox.stop();
  const config = parseConfig({ ...DEV_ENVIRONMENT, DATABASE_URL: 'postgres://unused', SMTP_URL: inbox.smtpUrl });
  const server = await startTestServer({
    environment: { LOG_LEVEL: 'silent' },
    gateways: { mailer: createSmtpMailer(config) },
  });
  onTestFinished(() => server.stop());
  return { server, smtpPort: Number(new URL(inbox.smtpUrl).port) };
}

it('accepts a code request while SMTP is down', async () => {
  const { server } = await startServerWithStoppedInbox();

  expect((await server.createClient().post('/auth/codes', { email: EMAIL })).status).toBe(204);
});

it('delivers a working code when SMTP returns', async () => {
  const { server, smtpPort } = await startServerWithStoppedInbox();
  await server.createClient().post('/auth/codes', { email: EMAIL });
  await server.runJobs();

  const inbox = await startMailInbox(smtpPort);
  onTestFinished(() => inbox.stop());
  await sql`SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => now())`.execute(
    server.database,
  );
  await server.runJobs();

  const response = await server
    .createClient()
    .post('/auth/session', { email: EMAIL, code: inbox.getLatestCode(EMAIL) });
  expect(response.status).toBe(200);
});
