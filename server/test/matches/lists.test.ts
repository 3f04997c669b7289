import { DAY_MS, HOUR_MS } from '@rondo/football-rules/time';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { buildLineup, createPlayers, playMatch, scheduleMatch, startMatch } from './support';

const server = setUpTestServer();

function getTime(dayOffset: number) {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString();
}

async function listMatchIds(player, query = '') {
  return (await player.get(`/matches?${query}`)).body.items.map(match => match.id);
}

async function getHomeIds(player) {
  const { body } = await player.get('/matches/home');
  return Object.fromEntries(
    Object.entries(body).map(([section, matches]) => [section, matches.map(match => match.id)]),
  );
}

describe('Home', () => {
  it('is empty for a new player', async () => {
    await startMatch(server, { home: await createPlayers(server, 1), away: [] });

    expect(await getHomeIds(await server.createPlayer())).toEqual({ live: [], upcoming: [], results: [] });
  });

  it("sorts the player's matches into sections, with the next match first", async () => {
    const home = await createPlayers(server, 1);
    const later = await scheduleMatch(server, home[0], { scheduledAt: getTime(7) });
    const earlier = await scheduleMatch(server, home[0], { scheduledAt: getTime(1) });
    const finished = await playMatch(server, { home, away: [], score: [1, 0] });
    const live = await startMatch(server, { home, away: [] });

    expect(await getHomeIds(home[0])).toEqual({
      live: [live.match.id],
      upcoming: [earlier.match.id, later.match.id],
      results: [finished.match.id],
    });
  });

  it("shows a match of the player's team, and once for several connections", async () => {
    const team = await createTeam(server, { playerCount: 1 });
    const [viewer] = team.players;
    const friends = await createPlayers(server, 2);
    const connections = friends.map(({ id }) => ({
      fromUserId: viewer.id,
      toUserId: id,
      status: 'accepted',
      acceptedAt: new Date(),
    }));
    await server.database.insertInto('connections').values(connections).execute();
    const teamMatch = await scheduleMatch(server, team.owner, { home: { teamId: team.id, name: 'Wick' } });
    const friendsMatch = await startMatch(server, { home: friends, away: [] });

    expect(await getHomeIds(viewer)).toMatchObject({ live: [friendsMatch.match.id], upcoming: [teamMatch.match.id] });
  });

  it('drops a live match after 3 hours without a heartbeat, and leaves it unfinished', async () => {
    const recorder = await startMatch(server, { home: await createPlayers(server, 1), away: [] });
    server.clock.advance(3 * HOUR_MS + 1000);

    expect((await getHomeIds(recorder.player)).live).toEqual([]);
    expect(await listMatchIds(recorder.player, 'scope=allLive')).toEqual([]);
    expect((await recorder.refresh()).status).toBe('live');
  });
});

describe('GET /matches', () => {
  it.each(['asc', 'desc'])('pages through matches with equal times in %s order', async order => {
    const player = await server.createPlayer();
    const times = [1, 2, 2, 2, 3].map(day => `2030-01-0${day}T10:00:00.000Z`);
    for (const scheduledAt of times) {
      await scheduleMatch(server, player, { scheduledAt });
    }

    const matches = [];
    let cursorParameter = '';
    do {
      const { body } = await player.get(`/matches?limit=2&order=${order}${cursorParameter}`);
      matches.push(...body.items);
      cursorParameter = body.nextCursor && `&cursor=${body.nextCursor}`;
    } while (cursorParameter);

    expect(new Set(matches.map(match => match.id)).size).toBe(5);
    expect(matches.map(match => match.scheduledAt)).toEqual(order === 'asc' ? times : times.toReversed());
  });

  it('filters by date range', async () => {
    const player = await server.createPlayer();
    const { match } = await scheduleMatch(server, player, { scheduledAt: getTime(2) });
    await scheduleMatch(server, player, { scheduledAt: getTime(4) });

    expect(await listMatchIds(player, `from=${getTime(1)}&to=${getTime(3)}`)).toEqual([match.id]);
  });

  it('dates a match by its kick-off when it was planned for another day', async () => {
    const player = await server.createPlayer();
    const { match } = await startMatch(server, { home: [player], away: [], details: { scheduledAt: getTime(7) } });

    const { items } = (await player.get('/matches')).body;

    expect(items).toMatchObject([{ startsAt: new Date(match.events[0].createdAt).toISOString() }]);
  });

  it('gives each viewer their own rating change in the history', async () => {
    const players = await createPlayers(server, 4);
    await playMatch(server, { home: players.slice(0, 2), away: players.slice(2), score: [1, 0] });

    expect((await players[1].get('/matches?phase=ended')).body.items).toMatchObject([{ ratingChange: 12 }]);
    expect((await players[2].get('/matches?phase=ended')).body.items).toMatchObject([{ ratingChange: -12 }]);
  });

  it("lists strangers' live matches under allLive", async () => {
    const { match } = await startMatch(server, { home: await createPlayers(server, 1), away: [] });

    expect(await listMatchIds(await server.createPlayer(), 'scope=allLive')).toContain(match.id);
  });

  it("lists a team's matches for anyone", async () => {
    const team = await createTeam(server);
    const { match } = await scheduleMatch(server, team.owner, { away: { teamId: team.id, name: 'Wick' } });

    expect(await listMatchIds(await server.createPlayer(), `teamId=${team.id}`)).toEqual([match.id]);
  });

  it('stops listing a match for a player who is removed from the line-up', async () => {
    const [player, teammate] = await createPlayers(server, 2);
    const recorder = await startMatch(server, { home: [player, teammate], away: [] });
    await recorder.record({ kind: 'changeLineup', side: 'home', lineup: buildLineup([player]) });

    expect(await listMatchIds(teammate)).toEqual([]);
  });

  it('refuses a cursor that it did not issue', async () => {
    expect((await (await server.createPlayer()).get('/matches?cursor=abc')).body.code).toBe('INVALID_CURSOR');
  });
});
