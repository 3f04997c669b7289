import { describe, expect, it } from 'vitest';
import { countMismatchedBuckets } from '../../dev/rankings/countMismatches';
import { compactRankingCounts } from '../../src/routes/rankings/compaction';
import { buildResult, createPlayers, playMatch, startMatch } from '../matches/support';
import { connectPlayers } from '../support/social';
import { collectEvents, waitForEvent } from '../support/sockets';
import { createTeam } from '../teams/support';
import { createSides, getProfile, insertFillers, playMatches, setRating, setUpIsolatedServer } from './support';

const server = setUpIsolatedServer();

async function getPage(player, query = 'global') {
  return (await player.get(`/rankings/${query}`)).body;
}

function listRanks(page) {
  return page.items.map(entry => entry.rank);
}

describe('a ranking', () => {
  it('orders by rating, then by earlier attainment', async () => {
    await insertFillers(server, 2, 1000);
    const player = await server.createPlayer({ displayName: 'Leader' });
    await setRating(server, player, 1001);

    const page = await getPage(player);

    expect(page.items.map(entry => entry.displayName)).toEqual(['Leader', 'Filler 1', 'Filler 2']);
  });

  it('gives the own entry and the gap to the player above', async () => {
    await insertFillers(server, 40, 1004);

    const page = await getPage(await server.createPlayer(), 'city');

    expect(page).toMatchObject({ scopeName: 'London', playerCount: 41, ownEntry: { rank: 41 }, pointsBehind: 4 });
  });

  it("shows a player's team", async () => {
    const { owner } = await createTeam(server, { name: 'Bow United' });

    expect((await getPage(owner)).ownEntry.teamName).toBe('Bow United');
  });

  it('reflects a result at once, before any job has run', async () => {
    await insertFillers(server, 5, 1000);
    const { player, sides } = await createSides(server);

    await playMatch(server, { ...sides, score: [1, 0] });

    const { ownEntry } = await getPage(player);
    expect(ownEntry).toMatchObject({ rating: 1012, trend: 12 });
    expect(ownEntry.rank).toBeLessThanOrEqual(2);
  });

  it('ranks exactly among players tied across several sequence buckets', async () => {
    await insertFillers(server, 9000, 1000);
    const player = await server.createPlayer();
    await insertFillers(server, 10, 1000);

    expect((await getProfile(player)).ranks).toEqual({ global: 9001, country: 9001, city: 9001, friends: 1 });
  });

  it('limits Friends to accepted connections and the player', async () => {
    const [player, friend, requested] = await createPlayers(server, 3);
    await connectPlayers(friend, player);
    await player.post(`/circle/players/${requested.id}/request`);

    const page = await getPage(player, 'friends');

    expect(page.items.map(entry => entry.userId).sort()).toEqual([player.id, friend.id].sort());
  });

  it('moves a player between scopes when their city and country change', async () => {
    await insertFillers(server, 3, 1100);
    const player = await server.createPlayer();

    await player.patch('/me', { location: { country: 'DE', city: 'München' } });

    expect((await getProfile(player)).ranks).toEqual({ global: 4, country: 1, city: 1, friends: 1 });
  });

  it.each([
    ['DE', ['münchen', 'Munchen', 'Munich']],
    ['GB', ['Little Whingíng', 'little-whinging']],
  ])('has one city in %s for the spellings %j', async (country, spellings) => {
    const players = await createPlayers(server, spellings.length);

    await Promise.all(
      players.map((player, index) => player.patch('/me', { location: { country, city: spellings[index] } })),
    );

    expect((await getPage(players[0], 'city')).playerCount).toBe(spellings.length);
  });

  it('refuses a signed-out request', async () => {
    expect((await server.createClient().get('/rankings/global')).status).toBe(401);
  });

  it.each(['planet', 'global?cursor=abc', 'global?limit=101'])('answers 400 for /rankings/%s', async query => {
    const player = await server.createPlayer();

    expect((await player.get(`/rankings/${query}`)).status).toBe(400);
  });
});

describe('paging', () => {
  async function createPlayerAtRank21Of25() {
    await insertFillers(server, 20, 1100);
    await insertFillers(server, 4, 900);
    return server.createPlayer();
  }

  it('starts three rows above the player for start=me', async () => {
    const page = await getPage(await createPlayerAtRank21Of25(), 'global?start=me&limit=5');

    expect(listRanks(page)).toEqual([18, 19, 20, 21, 22]);
  });

  it('continues upwards from previousCursor', async () => {
    const player = await createPlayerAtRank21Of25();
    const { previousCursor } = await getPage(player, 'global?start=me');

    const page = await getPage(player, `global?limit=3&cursor=${previousCursor}`);

    expect(listRanks(page)).toEqual([15, 16, 17]);
  });

  it('has no cursor beyond either end', async () => {
    const page = await getPage(await createPlayerAtRank21Of25(), 'global?limit=25');

    expect(page).toMatchObject({ previousCursor: null, nextCursor: null });
  });

  it('returns the top when everyone above a cursor has dropped below it', async () => {
    const player = await createPlayerAtRank21Of25();
    const { previousCursor } = await getPage(player, 'global?start=me');
    await server.database.updateTable('users').set({ rating: 800 }).where('rating', '=', 1100).execute();

    const page = await getPage(player, `global?limit=2&cursor=${previousCursor}`);

    expect(listRanks(page)).toEqual([1, 2]);
  });
});

describe('the counts', () => {
  it('give exact ranks on both sides of each band boundary', async () => {
    const ratings = [1064, 1063, 1032, 1031, 1001, 1000, 999, 968, 967];
    const players = await createPlayers(server, ratings.length);
    await Promise.all(players.map((player, index) => setRating(server, player, ratings[index])));

    const profiles = await Promise.all(players.map(player => player.get(`/players/${player.id}`)));

    expect(profiles.map(profile => profile.body.ranks.global)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  it('keep no row for an emptied bucket after compaction', async () => {
    const player = await server.createPlayer();
    await compactRankingCounts(server.database);

    await setRating(server, player, 1032);
    await compactRankingCounts(server.database);

    const buckets = await server.database.selectFrom('rankingBuckets').select('rating').distinct().execute();
    expect(buckets).toEqual([{ rating: 1032 }]);
  });

  it('are compacted by the job that a result enqueues', async () => {
    await playMatch(server, { ...(await createSides(server)).sides, score: [1, 0] });

    await server.runJobs();

    expect(await server.database.selectFrom('rankingCountDeltas').selectAll().execute()).toEqual([]);
  });

  it('equal a recount after concurrent finishes with shared players', async () => {
    const players = await createPlayers(server, 12);
    const recorders = [];
    for (let index = 0; index < 8; index++) {
      const listed = [...players.slice(index), ...players.slice(0, index)];
      recorders.push(await startMatch(server, { home: listed.slice(0, 5), away: listed.slice(5, 10) }));
    }

    await Promise.all([...recorders.map(recorder => recorder.record(buildResult(2, 1))), server.runJobs()]);

    expect(await countMismatchedBuckets(server.database)).toBe(0);
  });
});

describe('the rankings room', () => {
  async function joinRankings() {
    const socket = await (await server.createPlayer()).connect();
    await socket.emitWithAck('rankings:join', {});
    return socket;
  }

  it('is told when a match finishes', async () => {
    const event = waitForEvent(await joinRankings(), 'rankings:changed');

    await playMatch(server, { ...(await createSides(server)).sides, score: [1, 0] });

    await expect(event).resolves.toEqual({});
  });

  it('is told again of a result that follows within the coalescing interval', async () => {
    const events = collectEvents(await joinRankings(), 'rankings:changed');

    await playMatches(server, (await createSides(server)).sides, [
      [1, 0],
      [0, 1],
    ]);

    await expect.poll(() => events.length).toBe(2);
  });
});
