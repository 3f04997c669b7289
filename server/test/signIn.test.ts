import { DAY_MS, MINUTE_MS, SECOND_MS } from '@rondo/football-rules/time';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { waitForEvent } from './support/sockets';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

function generateEmail() {
  return `${randomUUID()}@rondo.example`;
}

function postCodeRequest(email) {
  return server.createClient().post('/auth/codes', { email });
}

async function requestCode(email) {
  await postCodeRequest(email);
  await server.runJobs();
  return /\d{6}/.exec(server.gateways.mailer.sentMails.at(-1).text)[0];
}

function submitCode(email, code) {
  return server.createClient().post('/auth/session', { email, code });
}

async function submitIncorrectCodes(email, correctCode, attemptCount) {
  const incorrectCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => submitCode(email, incorrectCode)));
}

describe('sign-in codes', () => {
  it('gives a new address a token and no account', async () => {
    const email = generateEmail();

    const response = await submitCode(email, await requestCode(email));

    expect(response.body).toEqual({ token: expect.any(String), account: null });
  });

  it('gives an existing player their account', async () => {
    const player = await server.createPlayer();

    const response = await submitCode(player.email, await requestCode(player.email));

    expect(response.body.account.id).toBe(player.id);
  });

  it('accepts an address in any case with outer spaces, and a pasted code with spaces', async () => {
    const player = await server.createPlayer();
    const code = await requestCode(`  ${player.email.toUpperCase()} `);

    const response = await submitCode(` ${player.email.toUpperCase()}`, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.body.account.id).toBe(player.id);
  });

  it('answers a code request identically whether or not the account exists', async () => {
    const player = await server.createPlayer();

    const [known, unknown] = [await postCodeRequest(player.email), await postCodeRequest(generateEmail())];

    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it('names the field of a malformed address', async () => {
    const response = await postCodeRequest('rafa@');

    expect(response.status).toBe(400);
    expect(response.body).toMatchObject({ code: 'VALIDATION_FAILED', details: { fields: [{ path: 'email' }] } });
  });

  it('accepts a code only once', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([submitCode(email, code), submitCode(email, code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
  });

  it('expires a code after 10 minutes', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    server.clock.advance(10 * MINUTE_MS);

    expect((await submitCode(email, code)).body.code).toBe('CODE_EXPIRED');
  });

  it('refuses the correct code after 5 incorrect attempts', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await submitIncorrectCodes(email, code, 5);

    expect((await submitCode(email, code)).body.code).toBe('CODE_ATTEMPTS_EXCEEDED');
  });

  it('evaluates only 5 of many concurrent attempts', async () => {
    const email = generateEmail();

    const responses = await submitIncorrectCodes(email, await requestCode(email), 12);

    expect(responses.filter(response => response.body.code === 'CODE_INCORRECT')).toHaveLength(5);
  });

  it('refuses a resend within 30 seconds', async () => {
    const email = generateEmail();
    await postCodeRequest(email);

    expect(await postCodeRequest(email)).toMatchObject({ status: 429, body: { code: 'CODE_RESEND_TOO_SOON' } });
  });

  it('locks an address after 20 failed attempts in a day', async () => {
    const email = generateEmail();
    for (let codeIndex = 0; codeIndex < 4; codeIndex++) {
      await submitIncorrectCodes(email, await requestCode(email), 5);
      server.clock.advance(30 * SECOND_MS);
    }

    expect((await submitCode(email, await requestCode(email))).body.code).toBe('SIGN_IN_LOCKED');
  });

  it('refuses a suspended account', async () => {
    const player = await server.createPlayer();
    await server.database.updateTable('users').set({ suspendedAt: new Date() }).where('id', '=', player.id).execute();

    const response = await submitCode(player.email, await requestCode(player.email));

    expect(response).toMatchObject({ status: 403, body: { code: 'ACCOUNT_SUSPENDED' } });
  });
});

describe('stored secrets', () => {
  async function dumpTable(tableName) {
    const rows = await server.database.selectFrom(tableName).selectAll().execute();
    return rows.flatMap(row => Object.values(row).map(String));
  }

  it('include neither the code nor the token', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    expect(await dumpTable('signInCodes')).toContain(email);
    expect(await dumpTable('signInCodes')).not.toContain(code);

    const { token } = (await submitCode(email, code)).body;

    expect(await dumpTable('sessions')).toContain(email);
    expect(await dumpTable('sessions')).not.toContain(token);
  });
});

describe('sessions', () => {
  it('refuses a socket without a valid token', async () => {
    await expect(server.createClient('invalid').connect()).rejects.toMatchObject({ data: { code: 'UNAUTHENTICATED' } });
  });

  it('refuses the token after sign-out', async () => {
    const player = await server.createPlayer();
    await player.delete('/auth/session');

    expect((await player.get('/me')).status).toBe(401);
  });

  it("disconnects only the signed-out device's socket", async () => {
    const phone = await server.createPlayer();
    const tablet = await server.createPlayer({ email: phone.email });
    const [phoneSocket, tabletSocket] = [await phone.connect(), await tablet.connect()];

    await Promise.all([waitForEvent(phoneSocket, 'disconnect'), phone.delete('/auth/session')]);

    expect(tabletSocket.connected).toBe(true);
  });

  it('expires a token that is unused for 180 days', async () => {
    const player = await server.createPlayer();
    server.clock.advance(181 * DAY_MS);

    expect((await player.get('/me')).status).toBe(401);
  });

  it('keeps a token valid while it is in use', async () => {
    const player = await server.createPlayer();
    server.clock.advance(100 * DAY_MS);
    await player.get('/me');
    server.clock.advance(100 * DAY_MS);

    expect((await player.get('/me')).status).toBe(200);
  });
});
