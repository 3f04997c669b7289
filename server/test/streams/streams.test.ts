import { MINUTE_MS } from '@rondo/football-rules/time';
import { describe, expect, it } from 'vitest';
import { connectFakeChannel, setYouTubeRefusal } from '../../dev/youtubeAccounts';
import { closeAbandonedSessions } from '../../src/routes/streams/cleanUp';
import { MAX_BROADCASTS_PER_DAY } from '../../src/routes/streams/streamService';
import { scheduleMatch } from '../matches/support';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { createBroadcaster, createStreamableMatch, startLiveStream, STREAM_INPUT } from './support';

const server = setUpTestServer();

describe('starting', () => {
  it('creates a ready stream and returns its ingest URL', async () => {
    const { startStream } = await createStreamableMatch(server);

    const { body } = await startStream();

    expect(body).toMatchObject({ stream: { status: 'ready' }, ingestUrl: expect.stringMatching(/^rtmp/) });
  });

  it('lets a listed player film from a second phone', async () => {
    const { startStream, teammate } = await createStreamableMatch(server);

    expect((await startStream(teammate)).body.stream.broadcasterId).toBe(teammate.id);
  });

  it("lets a team's captain stream without being listed", async () => {
    const { owner: captain, team } = await createTeam(server);
    await connectFakeChannel(server.context, captain.id);
    const recorder = await scheduleMatch(server, await server.createPlayer(), {
      away: { teamId: team.id, name: team.name },
    });

    expect((await captain.post(`${recorder.path}/stream`, STREAM_INPUT)).status).toBe(200);
  });

  it('refuses a user outside the match', async () => {
    const { startStream } = await createStreamableMatch(server);

    expect((await startStream(await createBroadcaster(server))).body.code).toBe('STREAM_FORBIDDEN');
  });

  it('refuses a finished match', async () => {
    const { startStream, recorder } = await createStreamableMatch(server);
    await recorder.record({ kind: 'finish' });

    expect((await startStream()).body.code).toBe('STREAM_FORBIDDEN');
  });

  it('accepts one of two simultaneous streams', async () => {
    const { startStream, teammate } = await createStreamableMatch(server);

    const responses = await Promise.all([startStream(), startStream(teammate)]);

    expect(responses.map(response => response.body.code).sort()).toEqual(['STREAM_IN_PROGRESS', undefined]);
  });

  it.each(['  ', 'Reds <3 Blues', 'x'.repeat(101)])('refuses the title "%s"', async title => {
    const { startStream, broadcaster } = await createStreamableMatch(server);

    expect((await startStream(broadcaster, { title })).body.code).toBe('VALIDATION_FAILED');
  });

  it('sets the stream to failed and returns the reason when YouTube refuses', async () => {
    const { startStream, getStream, broadcaster } = await createStreamableMatch(server);
    await setYouTubeRefusal(server.context, broadcaster.id, 'YOUTUBE_LIVE_BLOCKED');

    expect((await startStream()).body.code).toBe('YOUTUBE_LIVE_BLOCKED');
    expect((await getStream()).status).toBe('failed');
  });

  it('frees the match after a refusal', async () => {
    const { startStream, broadcaster, teammate } = await createStreamableMatch(server);
    await setYouTubeRefusal(server.context, broadcaster.id, 'YOUTUBE_LIVE_BLOCKED');
    await startStream();

    expect((await startStream(teammate)).status).toBe(200);
  });

  it("limits each user's broadcasts in a day", async () => {
    const { startStream, broadcaster } = await createStreamableMatch(server);
    for (let count = 0; count < MAX_BROADCASTS_PER_DAY; count++) {
      await broadcaster.post(`/streams/${(await startStream()).body.stream.id}/stop`);
    }

    expect((await startStream()).body.code).toBe('STREAM_LIMIT_REACHED');
  });
});

describe('a live stream', () => {
  it('appears in the match without its stream key', async () => {
    const { recorder } = await startLiveStream(server);

    const { body } = await (await server.createPlayer()).get(recorder.path);

    expect(body.stream).toMatchObject({ status: 'live', watchUrl: expect.stringContaining('watch?v=') });
    expect(JSON.stringify(body)).not.toContain('stream-key');
  });

  it('appears on Home', async () => {
    const { teammate } = await startLiveStream(server);

    expect((await teammate.get('/matches/home')).body.live[0].stream.status).toBe('live');
  });

  it('can be resumed at the same ingest URL', async () => {
    const { broadcaster, streamPath, ingestUrl } = await startLiveStream(server);

    expect((await broadcaster.post(`${streamPath}/resume`)).body.ingestUrl).toBe(ingestUrl);
  });

  it.each(['resume', 'heartbeat', 'stop'])('refuses %s from another player', async action => {
    const { teammate, streamPath } = await startLiveStream(server);

    expect((await teammate.post(`${streamPath}/${action}`)).body.code).toBe('NOT_BROADCASTER');
  });

  it('ends when its owner ends it on YouTube', async () => {
    const { broadcaster, streamPath, setBroadcastStatus } = await startLiveStream(server);
    setBroadcastStatus('ended');
    server.clock.advance(5 * MINUTE_MS);

    expect((await broadcaster.post(`${streamPath}/heartbeat`)).body.status).toBe('ended');
  });

  it("stays live while YouTube's API is unavailable", async () => {
    const { broadcaster, streamPath } = await startLiveStream(server);
    await setYouTubeRefusal(server.context, broadcaster.id, 'YOUTUBE_UNAVAILABLE');
    server.clock.advance(5 * MINUTE_MS);

    expect((await broadcaster.post(`${streamPath}/heartbeat`)).body.status).toBe('live');
  });
});

describe('ending', () => {
  it('completes the broadcast on Stop', async () => {
    const { broadcaster, streamPath, getBroadcastStatus } = await startLiveStream(server);

    await broadcaster.post(`${streamPath}/stop`);
    await server.runJobs();

    expect(getBroadcastStatus()).toBe('ended');
  });

  it('stops while YouTube is unavailable', async () => {
    const { broadcaster, streamPath } = await startLiveStream(server);
    await setYouTubeRefusal(server.context, broadcaster.id, 'YOUTUBE_UNAVAILABLE');

    expect((await broadcaster.post(`${streamPath}/stop`)).body.status).toBe('ended');
  });

  it("lets the recorder stop another player's stream", async () => {
    const { startStream, teammate, recorder } = await createStreamableMatch(server);
    const { stream } = (await startStream(teammate)).body;

    expect((await recorder.player.post(`/streams/${stream.id}/stop`)).body.status).toBe('ended');
  });

  it('offers no replay of a stream that never went live', async () => {
    const { startStream, broadcaster } = await createStreamableMatch(server);
    const { stream } = (await startStream()).body;

    expect((await broadcaster.post(`/streams/${stream.id}/stop`)).body.watchUrl).toBeNull();
  });

  it('does not revive a stopped stream on a late heartbeat', async () => {
    const { broadcaster, streamPath } = await startLiveStream(server);
    await broadcaster.post(`${streamPath}/stop`);

    expect((await broadcaster.post(`${streamPath}/heartbeat`)).body.status).toBe('ended');
  });

  it('closes a broadcast after 10 minutes without a heartbeat', async () => {
    const { getStream, getBroadcastStatus } = await startLiveStream(server);
    server.clock.advance(11 * MINUTE_MS);

    await closeAbandonedSessions(server.context);
    await server.runJobs();

    expect([(await getStream()).status, getBroadcastStatus()]).toEqual(['ended', 'ended']);
  });

  it('keeps a stream whose phone sends heartbeats', async () => {
    const { broadcaster, streamPath, getStream } = await startLiveStream(server);
    server.clock.advance(9 * MINUTE_MS);
    await broadcaster.post(`${streamPath}/heartbeat`);
    server.clock.advance(9 * MINUTE_MS);

    await closeAbandonedSessions(server.context);

    expect((await getStream()).status).toBe('live');
  });

  it('can stop the stream of a cancelled match', async () => {
    const broadcaster = await createBroadcaster(server);
    const { path } = await scheduleMatch(server, broadcaster);
    const { stream } = (await broadcaster.post(`${path}/stream`, STREAM_INPUT)).body;
    await broadcaster.delete(path);

    expect((await broadcaster.post(`/streams/${stream.id}/stop`)).body.status).toBe('ended');
  });

  it('ends the broadcast before revoking the grant on disconnection', async () => {
    const { broadcaster, getStream, getBroadcastStatus } = await startLiveStream(server);

    await broadcaster.delete('/me/youtube');
    await server.runJobs();

    expect([(await getStream()).status, getBroadcastStatus()]).toEqual(['ended', 'ended']);
  });
});
