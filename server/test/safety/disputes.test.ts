import { DAY_MS, MINUTE_MS } from '@rondo/football-rules/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildResult, getRating, playMatch, startMatch } from '../matches/support';
import { connectPlayers, createPlayers } from '../support/social';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';

const server = setUpTestServer();
let stranger, winner, player, teammate;

const loseMatch = () => playMatch(server, { home: [stranger, winner], away: [player, teammate], score: [2, 1] });
const dispute = (user, recorder) => user.post(`${recorder.path}/dispute`);
const listPlayerIds = match => match.players.map(({ userId }) => userId);

beforeEach(async () => {
  [stranger, winner, player, teammate] = await createPlayers(server, 'Stranger', 'Winner', 'Player', 'Teammate');
});

describe('"I didn\'t play"', () => {
  it('returns the player to 1000, makes the match unrated and reverses every change', async () => {
    const recorder = await loseMatch();
    expect(await getRating(player)).toBe(988);

    await dispute(player, recorder);

    expect(await Promise.all([stranger, winner, player, teammate].map(getRating))).toEqual([1000, 1000, 1000, 1000]);
    expect(await recorder.refresh()).toMatchObject({ rated: false, score: { home: 2, away: 1 } });
  });

  it('stops that recorder from listing the player until they connect', async () => {
    await dispute(player, await loseMatch());
    expect(listPlayerIds((await loseMatch()).match)).not.toContain(player.id);

    await connectPlayers(stranger, player);

    expect(listPlayerIds((await loseMatch()).match)).toContain(player.id);
  });

  it('stays available when the stranger hands the recording to the player', async () => {
    const recorder = await startMatch(server, { home: [stranger, winner], away: [player, teammate] });
    await recorder.post('hand-over', { userId: player.id });

    expect((await player.get(`${recorder.path}/dispute`)).body).toEqual({ canDispute: true });
  });

  it('is refused to a connection of the recorder, even after disconnecting', async () => {
    await connectPlayers(stranger, player);
    const recorder = await loseMatch();
    await player.delete(`/circle/players/${stranger.id}`);

    expect((await dispute(player, recorder)).body.code).toBe('DISPUTE_UNAVAILABLE');
  });

  it('is refused to the recorder and to a player who is not listed', async () => {
    const recorder = await loseMatch();

    expect((await dispute(stranger, recorder)).status).toBe(403);
    expect((await dispute(await server.createPlayer(), recorder)).status).toBe(403);
  });

  it.each([
    [6, true],
    [8, false],
  ])("after %i days in that side's team has canDispute %s", async (dayCount, canDispute) => {
    const team = await createTeam(server, { playerCount: 1 });
    server.clock.advance(dayCount * DAY_MS);
    const details = { away: { teamId: team.id, name: 'Wick' } };

    const recorder = await playMatch(server, { home: [stranger], away: team.players, score: [2, 1], details });

    expect((await team.players[0].get(`${recorder.path}/dispute`)).body).toEqual({ canDispute });
  });

  it('is refused after seven days', async () => {
    const recorder = await startMatch(server, { home: [stranger, winner], away: [player, teammate] });
    await recorder.record(buildResult(2, 1));

    server.clock.advance(7 * DAY_MS + MINUTE_MS);

    expect((await dispute(player, recorder)).status).toBe(403);
  });
});
