import { describe, expect, it } from 'vitest';
import { createLogCapture } from '../support/logCapture';
import { setUpTestServer } from '../support/testServer';

const { lines, logger } = createLogCapture();
const server = setUpTestServer({ logger });

describe('the request log', () => {
  it('carries the request id that the response returns', async () => {
    const response = await (await server.createPlayer()).get('/me');

    const entries = lines.map(line => JSON.parse(line));
    expect(entries).toContainEqual(
      expect.objectContaining({ reqId: response.headers['x-request-id'], req: { method: 'GET', route: '/me' } }),
    );
  });

  it('holds no address, code or token of a sign-in', async () => {
    const email = 'private.address@rondo.example';
    await server.createClient().post('/auth/codes', { email });
    await server.runJobs();
    const [code] = /\d{6}/.exec(server.gateways.mailer.sentMails.at(-1).text);
    const { token } = (await server.createClient().post('/auth/session', { email, code })).body;
    await server.createClient(token).get('/countries');

    expect(lines.join('')).not.toMatch(new RegExp(`${email}|(?<![\\d.])${code}(?![\\da-f])|${token}`));
  });

  it('holds no query string', async () => {
    await (await server.createPlayer()).get('/cities?country=GB&query=Llanfairpwll');

    expect(lines.join('')).not.toContain('Llanfairpwll');
  });
});
