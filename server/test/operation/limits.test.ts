import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';

function requestCodeThrough(server, { remoteAddress, forwardedFor }) {
  return server.app.inject({
    method: 'POST',
    url: '/auth/codes',
    payload: { email: `${crypto.randomUUID()}@rondo.example` },
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });
}

describe('rate limits', () => {
  const server = setUpTestServer({
    environment: { REQUESTS_PER_MINUTE: '2', SIGN_IN_REQUESTS_PER_HOUR: '1', TRUSTED_PROXIES: '127.0.0.2' },
  });

  it('refuses a player past the limit, in the standard error shape', async () => {
    const player = await server.createPlayer();
    await player.get('/me');
    await player.get('/me');

    expect(await player.get('/me')).toMatchObject({
      status: 429,
      body: { code: 'RATE_LIMITED', details: { retryAfterSeconds: expect.any(Number) } },
    });
  });

  it('counts players at one address separately', async () => {
    const [first, second] = [await server.createPlayer(), await server.createPlayer()];
    await first.get('/me');
    await first.get('/me');

    expect((await second.get('/me')).status).toBe(200);
  });

  it('limits requests with an invalid token', async () => {
    const client = server.createClient('invalid');

    const responses = [await client.get('/me'), await client.get('/me'), await client.get('/me')];

    expect(responses.map(response => response.status)).toEqual([401, 401, 429]);
  });

  it('counts clients behind a trusted proxy separately', async () => {
    await requestCodeThrough(server, { remoteAddress: '127.0.0.2', forwardedFor: '127.0.1.1' });

    const response = await requestCodeThrough(server, { remoteAddress: '127.0.0.2', forwardedFor: '127.0.1.2' });

    expect(response.statusCode).toBe(204);
  });

  it('counts the addresses of one IPv6 /64 network together', async () => {
    await requestCodeThrough(server, { remoteAddress: '127.0.0.2', forwardedFor: '2001:db8::1' });

    const response = await requestCodeThrough(server, { remoteAddress: '127.0.0.2', forwardedFor: '2001:db8::2' });

    expect(response.statusCode).toBe(429);
  });

  it('ignores X-Forwarded-For from any other address', async () => {
    await requestCodeThrough(server, { remoteAddress: '127.0.0.3', forwardedFor: '127.0.1.3' });

    const response = await requestCodeThrough(server, { remoteAddress: '127.0.0.3', forwardedFor: '127.0.1.4' });

    expect(response.statusCode).toBe(429);
  });
});

describe('size limits', () => {
  const server = setUpTestServer();

  it('refuses a body over 256 KiB', async () => {
    const player = await server.createPlayer();

    const response = await player.patch('/me', { displayName: 'x'.repeat(256 * 1024) });

    expect(response).toMatchObject({ status: 413, body: { code: 'PAYLOAD_TOO_LARGE' } });
  });

  it('refuses the 301st socket event in a minute', async () => {
    const socket = await (await server.createPlayer()).connect();

    const acks = await Promise.all(Array.from({ length: 301 }, () => socket.emitWithAck('unknown', {})));

    expect(acks.slice(-2).map(ack => ack.error.code)).toEqual(['NOT_FOUND', 'RATE_LIMITED']);
  });
});
