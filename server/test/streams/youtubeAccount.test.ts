import { MINUTE_MS } from '@rondo/football-rules/time';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { scheduleMatch } from '../matches/support';
import { createLogCapture } from '../support/logCapture';
import { setUpTestServer } from '../support/testServer';
import { startGoogleServer } from './googleServer';
import { STREAM_INPUT } from './support';

const google = await startGoogleServer();
const { lines: logLines, logger } = createLogCapture();
const server = setUpTestServer({ gateways: { stream: google.gateway }, logger });
beforeEach(() => void google.reset());
afterAll(() => google.stop());

async function grantConsent(player) {
  return google.grantConsent((await player.post('/me/youtube/authorization')).body.authorizationUrl);
}

async function createConnectedPlayer() {
  const player = await server.createPlayer();
  await player.put('/me/youtube', await grantConsent(player));
  return player;
}

async function startStream(player) {
  return player.post(`${(await scheduleMatch(server, player)).path}/stream`, STREAM_INPUT);
}

describe('connecting', () => {
  it('reports the connected channel', async () => {
    const player = await createConnectedPlayer();

    expect((await player.get('/me/youtube')).body).toEqual({
      isAvailable: true,
      channelTitle: 'Hackney Wick TV',
      problem: null,
    });
  });

  it("forwards Google's reply to the app, encoded", async () => {
    const response = await server.createClient().get('/youtube/callback?state=abc&code=4%2F0A%26b&scope=x');

    expect(response.headers.location).toBe('rondo://youtube-authorization?state=abc&code=4%2F0A%26b');
  });

  it("refuses another user's authorization", async () => {
    const consent = await grantConsent(await server.createPlayer());

    const { body } = await (await server.createPlayer()).put('/me/youtube', consent);

    expect(body.code).toBe('YOUTUBE_AUTHORIZATION_EXPIRED');
  });

  it('accepts a state once', async () => {
    const player = await server.createPlayer();
    const consent = await grantConsent(player);
    await player.put('/me/youtube', consent);

    expect((await player.put('/me/youtube', consent)).body.code).toBe('YOUTUBE_AUTHORIZATION_EXPIRED');
  });

  it('refuses a state after 15 minutes', async () => {
    const player = await server.createPlayer();
    const consent = await grantConsent(player);
    server.clock.advance(16 * MINUTE_MS);

    expect((await player.put('/me/youtube', consent)).body.code).toBe('YOUTUBE_AUTHORIZATION_EXPIRED');
  });

  it('refuses to stream without a connected channel', async () => {
    expect((await startStream(await server.createPlayer())).body.code).toBe('YOUTUBE_NOT_CONNECTED');
  });
});

describe('eligibility', () => {
  it('reports the problem until YouTube enables the channel', async () => {
    google.state.failures['liveBroadcasts.list'] = [403, 'liveStreamingNotEnabled'];
    const player = await createConnectedPlayer();
    expect((await player.get('/me/youtube')).body.problem).toBe('YOUTUBE_LIVE_NOT_ENABLED');

    google.state.failures = {};

    expect((await player.get('/me/youtube')).body.problem).toBeNull();
  });

  it('does not ask YouTube again about an eligible channel', async () => {
    const player = await createConnectedPlayer();
    google.state.failures['liveBroadcasts.list'] = [403, 'quotaExceeded'];

    expect((await player.get('/me/youtube')).body.problem).toBeNull();
  });

  it('reports a grant that a refused stream showed to be revoked', async () => {
    const player = await createConnectedPlayer();
    google.state.isRevoked = true;
    await startStream(player);

    expect((await player.get('/me/youtube')).body.problem).toBe('YOUTUBE_GRANT_REVOKED');
  });
});

it('revokes the grant on disconnection', async () => {
  const player = await createConnectedPlayer();

  await player.delete('/me/youtube');
  await server.runJobs();

  expect(google.state.isRevoked).toBe(true);
  expect((await player.get('/me/youtube')).body.channelTitle).toBeNull();
});

it('ends the broadcast and revokes the grant when the account is deleted', async () => {
  const player = await createConnectedPlayer();
  await startStream(player);

  await player.delete('/me');
  await server.runJobs();

  expect(google.state).toMatchObject({ isRevoked: true, broadcasts: new Map() });
});

describe('tokens and stream keys', () => {
  it('are not stored in plain text', async () => {
    const player = await createConnectedPlayer();
    const { body } = await startStream(player);
    await player.post(`/streams/${body.stream.id}/stop`);

    const { rows } = await sql`
      SELECT row_to_json(youtube_accounts)::text FROM youtube_accounts
      UNION ALL SELECT row_to_json(stream_sessions)::text FROM stream_sessions
      UNION ALL SELECT payload::text FROM graphile_worker._private_jobs`.execute(server.database);

    expect(body.ingestUrl).toContain('secret-');
    expect(JSON.stringify(rows)).not.toContain('secret-');
  });

  it('never reach the log', async () => {
    await server.createClient().get('/youtube/callback?state=abc&code=secret-authorization-code');
    const player = await createConnectedPlayer();
    const { stream } = (await startStream(player)).body;
    await player.post(`/streams/${stream.id}/resume`);
    google.state.isRevoked = true;
    await player.post(`/streams/${stream.id}/stop`);
    await startStream(player);
    await server.runJobs();

    expect(logLines.join()).toContain('invalid_grant');
    expect(logLines.join()).not.toContain('secret-');
  });
});

describe('without Google credentials', () => {
  const unconfiguredServer = setUpTestServer({ gateways: { stream: null } });

  it('reports that streaming is unavailable', async () => {
    const player = await unconfiguredServer.createPlayer();

    expect((await player.get('/me/youtube')).body.isAvailable).toBe(false);
  });

  it('refuses an authorization', async () => {
    const player = await unconfiguredServer.createPlayer();

    expect((await player.post('/me/youtube/authorization')).body.code).toBe('STREAMING_NOT_CONFIGURED');
  });
});
