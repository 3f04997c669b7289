import { inspect } from 'node:util';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createYouTubeGateway } from '../../src/gateways/youtube/youtubeGateway';
import { INGEST_ADDRESS, REFRESH_TOKEN, startGoogleServer, STREAM_KEY } from './googleServer';

const google = await startGoogleServer();
const { gateway, state } = google;
beforeEach(() => void google.reset());
afterAll(() => google.stop());

const createBroadcast = () =>
  gateway.createBroadcast(REFRESH_TOKEN, {
    title: 'Hackney Wick v Canal Rovers',
    privacy: 'unlisted',
    scheduledStartTime: new Date(Date.now() + 60_000),
  });

async function createBroadcastWithStatus(lifeCycleStatus) {
  const { broadcastId } = await createBroadcast();
  state.broadcasts.get(broadcastId).status.lifeCycleStatus = lifeCycleStatus;
  return broadcastId;
}

function authorize(codeVerifier = 'verifier') {
  const { code } = google.grantConsent(gateway.createAuthorizationUrl({ state: 'state', codeVerifier: 'verifier' }));
  return gateway.exchangeCode({ code, codeVerifier });
}

it('does not exist without Google credentials', () => {
  expect(createYouTubeGateway({ PUBLIC_URL: 'https://api.rondo.example' })).toBeNull();
});

describe('authorization', () => {
  it('asks for offline access to one scope, with PKCE', () => {
    // The verifier and challenge are the example of RFC 7636.
    const codeVerifier = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';

    const url = new URL(gateway.createAuthorizationUrl({ state: 'abc', codeVerifier }));

    expect(Object.fromEntries(url.searchParams)).toEqual({
      client_id: 'client-id',
      redirect_uri: 'https://api.rondo.example/youtube/callback',
      response_type: 'code',
      scope: 'https://www.googleapis.com/auth/youtube.force-ssl',
      access_type: 'offline',
      prompt: 'consent',
      state: 'abc',
      code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
      code_challenge_method: 'S256',
    });
  });

  it('exchanges a code for the refresh token and channel title', async () => {
    expect(await authorize()).toEqual({ refreshToken: REFRESH_TOKEN, channelTitle: 'Hackney Wick TV' });
  });

  it('refuses a grant whose scope was unticked', async () => {
    state.scope = 'openid';

    await expect(authorize()).rejects.toMatchObject({ code: 'YOUTUBE_PERMISSION_MISSING' });
  });

  it('refuses a Google account without a channel', async () => {
    state.channels = undefined;

    await expect(authorize()).rejects.toMatchObject({ code: 'YOUTUBE_NO_CHANNEL' });
  });

  it('revokes a grant, also a second time', async () => {
    await gateway.revokeGrant(REFRESH_TOKEN);
    await gateway.revokeGrant(REFRESH_TOKEN);

    expect(state.isRevoked).toBe(true);
  });
});

describe('broadcasts', () => {
  it('returns the watch URL and the RTMPS ingest URL', async () => {
    expect(await createBroadcast()).toEqual({
      broadcastId: 'broadcast-1',
      watchUrl: 'https://www.youtube.com/watch?v=broadcast-1',
      ingestUrl: `${INGEST_ADDRESS}/${STREAM_KEY}`,
    });
  });

  it('binds a single-use 720p stream to a broadcast that starts but does not stop by itself', async () => {
    await createBroadcast();

    expect(state.broadcasts.get('broadcast-1')).toMatchObject({
      status: { privacyStatus: 'unlisted', selfDeclaredMadeForKids: false },
      contentDetails: { boundStreamId: 'stream-1', enableAutoStart: true, enableAutoStop: false },
    });
    expect(state.streams.get('stream-1')).toMatchObject({
      cdn: { ingestionType: 'rtmp', resolution: '720p', frameRate: '30fps' },
      contentDetails: { isReusable: false },
    });
  });

  it('deletes the broadcast when its stream cannot be created', async () => {
    state.failures['liveStreams.insert'] = [403, 'userRequestsExceedRateLimit'];

    await expect(createBroadcast()).rejects.toMatchObject({ code: 'YOUTUBE_RATE_LIMITED' });
    expect(state.broadcasts.size).toBe(0);
  });

  it('reads the ingest URL of an existing broadcast', async () => {
    const { broadcastId, ingestUrl } = await createBroadcast();

    expect(await gateway.getIngestUrl(REFRESH_TOKEN, broadcastId)).toBe(ingestUrl);
  });

  it.each([
    ['liveStarting', 'ready'],
    ['live', 'live'],
    ['complete', 'ended'],
    ['revoked', 'failed'],
  ])('reports the life cycle status %s as %s', async (lifeCycleStatus, expectedStatus) => {
    const broadcastId = await createBroadcastWithStatus(lifeCycleStatus);

    expect(await gateway.getBroadcastStatus(REFRESH_TOKEN, broadcastId)).toBe(expectedStatus);
  });

  it('reports a deleted broadcast as ended', async () => {
    expect(await gateway.getBroadcastStatus(REFRESH_TOKEN, 'deleted')).toBe('ended');
  });

  it('completes a live broadcast', async () => {
    await gateway.endBroadcast(REFRESH_TOKEN, await createBroadcastWithStatus('live'));

    expect(state.broadcasts.get('broadcast-1').status.lifeCycleStatus).toBe('complete');
  });

  it('deletes a broadcast that never went live', async () => {
    await gateway.endBroadcast(REFRESH_TOKEN, await createBroadcastWithStatus('ready'));

    expect(state.broadcasts.size).toBe(0);
  });

  it('treats redundantTransition as success', async () => {
    state.failures['liveBroadcasts.transition'] = [403, 'redundantTransition'];

    await expect(gateway.endBroadcast(REFRESH_TOKEN, await createBroadcastWithStatus('live'))).resolves.toBeUndefined();
  });
});

describe('errors', () => {
  it.each([
    [403, 'liveStreamingNotEnabled', 'YOUTUBE_LIVE_NOT_ENABLED'],
    [403, 'livePermissionBlocked', 'YOUTUBE_LIVE_BLOCKED'],
    [403, 'insufficientLivePermissions', 'YOUTUBE_PERMISSION_MISSING'],
    [403, 'userRequestsExceedRateLimit', 'YOUTUBE_RATE_LIMITED'],
    [403, 'quotaExceeded', 'YOUTUBE_QUOTA_EXCEEDED'],
    [401, 'youtubeSignupRequired', 'YOUTUBE_NO_CHANNEL'],
    [400, 'invalidTitle', 'YOUTUBE_TITLE_INVALID'],
    [403, 'errorStreamInactive', 'YOUTUBE_STREAM_INACTIVE'],
    [500, 'backendError', 'YOUTUBE_UNAVAILABLE'],
  ])('translates %i %s', async (status, reason, code) => {
    state.failures['liveBroadcasts.insert'] = [status, reason];

    await expect(createBroadcast()).rejects.toMatchObject({ code });
  });

  it('finds an ineligible channel without creating anything', async () => {
    state.failures['liveBroadcasts.list'] = [403, 'liveStreamingNotEnabled'];

    await expect(gateway.checkEligibility(REFRESH_TOKEN)).rejects.toMatchObject({ code: 'YOUTUBE_LIVE_NOT_ENABLED' });
  });

  it('keeps the refresh token out of the invalid_grant error', async () => {
    state.isRevoked = true;

    const error = await createBroadcast().catch(caught => caught);

    expect(error.code).toBe('YOUTUBE_GRANT_REVOKED');
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('secret-');
  });

  it('keeps the refresh token out of a network error', async () => {
    const stoppedGoogle = await startGoogleServer();
    await stoppedGoogle.stop();

    const error = await stoppedGoogle.gateway.revokeGrant(REFRESH_TOKEN).catch(caught => caught);

    expect(error.code).toBe('YOUTUBE_UNAVAILABLE');
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('secret-');
  });
});
