import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildLineup } from '../matches/support';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { startCup, startLeague, startTournament } from './support';

const server = setUpTestServer();

/** Reads the fixture now, as a phone does before it loses signal, and returns the request that it sends later. */
async function openOffline(tournament, sides: string, player = tournament.organiser) {
  const { id: fixtureId, homeEntrantId, awayEntrantId } = await tournament.findFixture(sides);
  const body = { id: randomUUID(), deviceId: randomUUID(), homeEntrantId, awayEntrantId };
  return { matchId: body.id, sendMatch: () => player.post(`/fixtures/${fixtureId}/offline-match`, body) };
}

describe('a match that was opened offline', () => {
  it('becomes the fixture’s match, recorded by that phone', async () => {
    const cup = await startCup(server);
    const { matchId, sendMatch } = await openOffline(cup, 'A-B');

    const { body } = await sendMatch();

    expect(body).toMatchObject({ id: matchId, requiresWinner: true, permissions: { isRecordingDevice: true } });
    expect((await cup.findFixture('A-B')).match.id).toBe(matchId);
  });

  it('can be sent twice', async () => {
    const { matchId, sendMatch } = await openOffline(await startLeague(server), 'A-B');
    await sendMatch();

    expect((await sendMatch()).body.id).toBe(matchId);
  });

  it('keeps the line-up and venue of a match that was opened for the recorder meanwhile', async () => {
    const league = await startLeague(server);
    const { matchId, sendMatch } = await openOffline(league, 'A-B');
    const { path } = await league.openMatch('A-B', league.organiser, { venue: 'Mabley Green' });
    const lineup = buildLineup(['Leo Grant']);
    await league.organiser.put(`${path}/lineups/home`, lineup);

    expect((await sendMatch()).body).toMatchObject({ id: matchId, venue: 'Mabley Green', lineups: { home: lineup } });
  });

  it('is refused when another phone has kicked off', async () => {
    const league = await startLeague(server);
    const { sendMatch } = await openOffline(league, 'A-B');
    await league.startMatch('A-B');

    expect((await sendMatch()).body.code).toBe('FIXTURE_ALREADY_OPENED');
  });

  it('is refused when a correction has changed the sides', async () => {
    const cup = await startCup(server);
    await cup.enterResults('A-B 1-0', 'C-D 1-0');
    const { sendMatch } = await openOffline(cup, 'A-C');
    await cup.enterResults('A-B 0-1');

    expect((await sendMatch()).body.code).toBe('FIXTURE_SIDES_CHANGED');
  });

  it('is refused when the fixture has been decided', async () => {
    const league = await startLeague(server);
    const { sendMatch } = await openOffline(league, 'A-B');
    await league.setRuling('A-B', 'void');

    expect((await sendMatch()).body.code).toBe('FIXTURE_NOT_PLAYABLE');
  });

  it('is refused to a player who does not record the fixture', async () => {
    const { sendMatch } = await openOffline(await startLeague(server), 'A-B', await server.createPlayer());

    expect((await sendMatch()).status).toBe(403);
  });
});

it('lists a team’s fixtures that have no match yet', async () => {
  const team = await createTeam(server, { name: 'Reds' });
  const league = await startTournament(server, [team, 'B', 'C', 'D']);
  await league.openMatch('Reds-B');
  await league.enterResults('Reds-C 1-0');

  const { fixtures } = (await team.owner.get(`${team.path}/fixtures`)).body;

  expect(fixtures.map(({ home, away }) => [home.name, away.name].sort())).toEqual([['D', 'Reds']]);
});

it('lists the fixtures of a player’s own teams only', async () => {
  const reds = await createTeam(server, { name: 'Reds', playerCount: 1 });
  const blues = await createTeam(server, { name: 'Blues' });
  await startTournament(server, [reds, blues, 'C']);

  const { fixtures } = (await reds.players[0].get('/me/fixtures')).body;

  expect(fixtures.map(({ home, away }) => [home.name, away.name].sort().join('-')).sort()).toEqual([
    'Blues-Reds',
    'C-Reds',
  ]);
});

it('gives the version of an open fixture’s match, by which a phone keeps its copy current', async () => {
  const league = await startLeague(server);
  const { match } = await league.openMatch('A-B');

  const { fixtures } = (await league.organiser.get('/fixtures/open')).body;

  expect(fixtures.find(fixture => fixture.matchId === match.id).matchVersion).toBe(match.matchVersion);
});

it('tells only its recorder that a listed match is theirs to record', async () => {
  const [league, recorder] = [await startLeague(server), await server.createPlayer()];
  await league.openMatch('A-B');
  await league.setRecorder('A-B', recorder);

  expect((await recorder.get('/matches')).body.items).toMatchObject([{ isRecorder: true }]);
  expect((await league.organiser.get('/matches')).body.items).toMatchObject([{ isRecorder: false }]);
});
