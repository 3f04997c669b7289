import { HOUR_MS, MINUTE_MS } from '@rondo/football-rules/time';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { GENERATION_TIMEOUT_MS } from '../../src/routes/previews/service';
import { buildResult, createPlayers } from '../matches/support';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { buildTeamSides, scheduleWithLineups } from './support';

const server = setUpTestServer({ logger: createLogger('silent') });

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

async function setUpMatch() {
  const [player, teammate, ...away] = await createPlayers(server, 4);
  return { player, teammate, ...(await scheduleWithLineups(server, player, { home: [player, teammate], away })) };
}

describe('generating a preview', () => {
  it('returns percentages that sum to 100', async () => {
    const { player, path } = await setUpMatch();

    const { body } = await player.post(path);

    expect(body.homeWinPct + body.drawPct + body.awayWinPct).toBe(100);
  });

  it('returns two spotlights per side', async () => {
    const { player, path } = await setUpMatch();

    const { body } = await player.post(path);

    expect(body.spotlights.map(spotlight => spotlight.side)).toEqual(['home', 'home', 'away', 'away']);
  });

  it('needs a line-up', async () => {
    const player = await server.createPlayer();
    const { path } = await scheduleWithLineups(server, player, {});

    expect((await player.post(path)).body.code).toBe('PREVIEW_NEEDS_LINEUP');
  });

  it('is refused after kick-off', async () => {
    const { player, path, testRecorder } = await setUpMatch();
    await testRecorder.record(buildResult(1, 0));

    expect((await player.post(path)).body.code).toBe('PREVIEW_AFTER_KICK_OFF');
  });

  it('needs a signed-in player', async () => {
    const { path } = await setUpMatch();

    expect((await server.createClient().post(path)).status).toBe(401);
  });

  it('uses the roster of a team without a line-up', async () => {
    const [homeTeam, awayTeam] = [await createTeam(server), await createTeam(server, { playerCount: 1 })];
    const details = buildTeamSides(homeTeam, awayTeam);
    const { path } = await scheduleWithLineups(server, homeTeam.owner, { home: [homeTeam.owner], details });

    const { body } = await homeTeam.owner.post(path);

    const awayUserIds = body.spotlights.filter(({ side }) => side === 'away').map(({ userId }) => userId);
    expect(awayUserIds.sort()).toEqual([awayTeam.owner.id, awayTeam.players[0].id].sort());
  });

  it('marks an ad-hoc side without a line-up as unannounced', async () => {
    const player = await server.createPlayer();
    const { path } = await scheduleWithLineups(server, player, { home: [player] });

    const { body } = await player.post(path);

    expect(body).toMatchObject({ unannouncedSides: ['away'], spotlights: [{ side: 'home' }, { side: 'home' }] });
  });
});

describe('the hourly limit', () => {
  it("refuses any user's second preview, and gives the time remaining", async () => {
    const { player, teammate, path } = await setUpMatch();
    await player.post(path);
    server.clock.advance(45 * MINUTE_MS);

    const { status, body } = await teammate.post(path);

    expect([status, Math.round(body.details.retryAfterSeconds / 60)]).toEqual([429, 15]);
  });

  it('ends after an hour', async () => {
    const { player, path } = await setUpMatch();
    const { body: first } = await player.post(path);
    server.clock.advance(HOUR_MS);

    const { body: second } = await player.post(path);

    expect(Date.parse(second.generatedAt)).toBeGreaterThanOrEqual(Date.parse(first.canRegenerateAt));
  });

  it('stores one preview for simultaneous requests', async () => {
    const { player, path } = await setUpMatch();

    const responses = await Promise.all([player.post(path), player.post(path), player.post(path)]);

    const generationTimes = responses.filter(({ status }) => status === 200).map(({ body }) => body.generatedAt);
    expect(new Set(generationTimes).size).toBe(1);
  });

  it('is not used up by a failed attempt', async () => {
    const { id, player, path } = await setUpMatch();
    server.gateways.previewGenerator.setMode(id, 'unreachable');
    const failure = await player.post(path);
    server.gateways.previewGenerator.setMode(id, 'fixed');

    const retry = await player.post(path);

    expect([failure.body.code, retry.body.homeWinPct]).toEqual(['PREVIEW_UNAVAILABLE', 52]);
  });
});

it('answers 503 when the generator exceeds its timeout', async () => {
  const { id, player, path } = await setUpMatch();
  server.gateways.previewGenerator.setMode(id, 'unresponsive');
  const generatePreview = vi.spyOn(server.gateways.previewGenerator, 'generatePreview');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

  const response = player.post(path);
  await vi.waitFor(() => expect(generatePreview).toHaveBeenCalled());
  vi.advanceTimersByTime(GENERATION_TIMEOUT_MS);

  expect((await response).status).toBe(503);
});

describe('reading a preview', () => {
  it('gives null before one is generated', async () => {
    const { player, path } = await setUpMatch();

    expect((await player.get(path)).body).toEqual({ preview: null });
  });

  it('marks it as outdated once a line-up has other players', async () => {
    const { player, path, saveLineup } = await setUpMatch();
    const { body: generated } = await player.post(path);

    await saveLineup('home', [player]);

    expect([generated.isOutdated, (await player.get(path)).body.preview.isOutdated]).toEqual([false, true]);
  });

  it("gives no name for a deleted player's spotlight", async () => {
    const { player, teammate, path } = await setUpMatch();
    await player.post(path);

    await teammate.delete('/me');

    const { spotlights } = (await player.get(path)).body.preview;
    expect(spotlights).toContainEqual(expect.objectContaining({ userId: teammate.id, name: null, rating: null }));
  });

  it("shows a stranger only a guest's first name", async () => {
    const [player, stranger] = await createPlayers(server, 2);
    const { path } = await scheduleWithLineups(server, player, { home: ['Leo Martins'] });

    const ownView = (await player.post(path)).body;
    const strangerView = (await stranger.get(path)).body.preview;

    expect([ownView.spotlights[0].name, strangerView.spotlights[0].name]).toEqual(['Leo Martins', 'Leo']);
  });
});
