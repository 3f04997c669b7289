import { describe, expect, it } from 'vitest';
import { buildGoal, buildLineup, createPlayers, getRating } from '../matches/support';
import { collectEvents } from '../support/sockets';
import { setUpTestServer } from '../support/testServer';
import { SCHEDULE, startCup, startLeague, startTournament } from './support';

const server = setUpTestServer();

async function startRatedMatch(tournament, sides: string) {
  const players = await createPlayers(server, 4);
  const recorder = await tournament.startMatch(sides, { home: players.slice(0, 2), away: players.slice(2) });
  return { recorder, homePlayer: players[0] };
}

describe('standings', () => {
  it('gives the winner of a 2–1 result 3 points', async () => {
    const league = await startLeague(server);
    await league.enterResults('B-A 2-1');

    expect(await league.listPoints()).toEqual(['B 3', 'C 0', 'D 0', 'A 0']);
  });

  it('tells a watcher of a live goal, and counts it as provisional', async () => {
    const league = await startLeague(server);
    const recorder = await league.startMatch('A-B');
    const socket = await (await server.createPlayer()).connect();
    await socket.emitWithAck('tournament:join', { id: league.id });
    const events = collectEvents(socket, 'tournament:changed');
    await recorder.record(buildGoal('home'));

    await expect.poll(() => events).toEqual([{ tournamentId: league.id }]);
    expect((await league.getTable()).rows[0]).toMatchObject({ points: 3, liveScore: { goalsFor: 1, goalsAgainst: 0 } });
  });

  it('crowns the leader when results arrive at the same time', async () => {
    const league = await startLeague(server);
    await Promise.all(['A-B', 'A-C', 'A-D', 'B-C', 'B-D', 'C-D'].map(sides => league.enterResults(`${sides} 1-0`)));

    expect(await league.load()).toMatchObject({
      status: 'finished',
      championEntrantId: league.getEntrantId('A'),
      decidedFixtureCount: 6,
    });
  });

  it('advances tied teams only in the organiser’s order', async () => {
    const group = await startTournament(server, [...'ABC'], { format: 'mixed' });
    await group.enterResults('A-B 1-0', 'B-C 1-0', 'C-A 1-0');
    expect(await group.listBracketSides(1)).toEqual(['?-?']);

    await group.organiser.put(`${group.path}/tie-order`, {
      entrantIds: [...'CAB'].map(name => group.getEntrantId(name)),
    });

    expect(await group.listBracketSides(1)).toEqual(['C-A']);
  });

  it('refuses an order for teams that are not tied', async () => {
    const league = await startTournament(server, [...'AB']);
    await league.enterResults('A-B 1-0');
    const entrantIds = [...'BA'].map(name => league.getEntrantId(name));

    expect((await league.organiser.put(`${league.path}/tie-order`, { entrantIds })).status).toBe(409);
  });
});

describe('shoot-outs', () => {
  it.each([
    ['A-B 1-1', 'SHOOTOUT_REQUIRED'],
    ['A-B 1-1 4-4', 'SHOOTOUT_TIED'],
  ])('refuses %s and leaves the fixture without a match', async (result, code) => {
    const cup = await startCup(server);

    expect((await cup.sendResult(result)).body.code).toBe(code);
    expect((await cup.findFixture('A-B')).match).toBeNull();
  });

  it('keeps the score at 1–1, advances the home side and rates a draw', async () => {
    const cup = await startCup(server);
    const { recorder, homePlayer } = await startRatedMatch(cup, 'A-B');
    const shootout = { home: 4, away: 3 };
    await recorder.record(
      buildGoal('home'),
      buildGoal('away'),
      { kind: 'recordShootout', shootout },
      { kind: 'finish' },
    );

    expect(await cup.findFixture('A-B')).toMatchObject({ score: { home: 1, away: 1 }, shootout });
    expect(await cup.listBracketSides(2)).toEqual(['A-?']);
    expect([recorder.match.rated, await getRating(homePlayer)]).toEqual([true, 1000]);
  });
});

describe('corrections', () => {
  it('replaces the team in an opened match and keeps the other line-up', async () => {
    const cup = await startCup(server);
    await cup.enterResults('A-B 1-0', 'C-D 1-0');
    const final = await cup.openMatch('A-C');
    await final.record(...['home', 'away'].map(side => ({ kind: 'changeLineup', side, lineup: buildLineup([]) })));
    await cup.enterResults('A-B 0-1');

    expect(await final.refresh()).toMatchObject({
      home: { name: 'B' },
      lineups: { home: null, away: expect.any(Object) },
    });
  });

  it('refuses a new winner once the next fixture has started, and names that fixture', async () => {
    const cup = await startCup(server);
    await cup.enterResults('A-B 1-0', 'C-D 1-0');
    await cup.startMatch('A-C');

    expect((await cup.sendResult('A-B 0-1')).body).toMatchObject({
      code: 'NEXT_FIXTURE_STARTED',
      details: { homeName: 'A', awayName: 'C' },
    });
    expect((await cup.findFixture('A-B')).score).toEqual({ home: 1, away: 0 });
  });

  it('rejects the recorder’s undo of a final whistle once the next fixture has started', async () => {
    const cup = await startCup(server);
    const semiFinal = await cup.startMatch('A-B');
    const targetEventId = await semiFinal.record(buildGoal('home'), { kind: 'finish' });
    await cup.enterResults('C-D 1-0', 'A-C 1-0');

    expect((await semiFinal.send({ kind: 'undoEvent', targetEventId })).body.rejection.error.code).toBe(
      'NEXT_FIXTURE_STARTED',
    );
  });

  it('changes the champion when the final is corrected', async () => {
    const cup = await startCup(server);
    await cup.enterResults('A-B 1-0', 'C-D 1-0', 'A-C 1-0', 'A-C 0-1');

    expect((await cup.load()).championEntrantId).toBe(cup.getEntrantId('C'));
  });

  it('refuses a result while the match is live', async () => {
    const league = await startLeague(server);
    await league.startMatch('A-B');

    expect((await league.sendResult('A-B 1-0')).body.code).toBe('FIXTURE_IN_PROGRESS');
  });
});

describe('rulings and withdrawals', () => {
  it('finishes by walkover when both teams miss a semi-final', async () => {
    const cup = await startCup(server);
    await cup.setRuling('A-B', 'void');
    await cup.enterResults('C-D 1-0');

    expect(await cup.load()).toMatchObject({ status: 'finished', championEntrantId: cup.getEntrantId('C') });
  });

  it('takes back the ratings and goals of a match that becomes a walkover, and restores them on undo', async () => {
    const cup = await startCup(server);
    const { recorder, homePlayer } = await startRatedMatch(cup, 'A-B');
    await recorder.record(buildGoal('home', homePlayer.id), { kind: 'finish' });
    const getEffects = async () => [
      await getRating(homePlayer),
      (await homePlayer.get(`${cup.path}/scorers`)).body.scorers.length,
      (await cup.findFixture('A-B')).score,
    ];

    await cup.setRuling('A-B', 'away_walkover');
    expect(await getEffects()).toEqual([1000, 0, { home: 0, away: 3 }]);

    await cup.setRuling('A-B', null);
    expect(await getEffects()).toEqual([1014, 1, { home: 1, away: 0 }]);
  });

  it('removes a withdrawn team’s results, and restores them when it is reinstated', async () => {
    const league = await startLeague(server);
    await league.enterResults('A-D 5-0', 'A-B 0-1', 'A-C 1-0', 'B-C 0-0');

    await league.setWithdrawal('D', 'remove_results');
    expect(await league.listPoints()).toEqual(['B 4', 'A 3', 'C 1']);

    await league.setWithdrawal('D', null);
    expect(await league.listPoints()).toEqual(['A 6', 'B 4', 'C 1', 'D 0']);
  });

  it('awards a withdrawn team’s fixtures and cancels their opened matches', async () => {
    const league = await startLeague(server);
    const recorder = await league.openMatch('A-D');
    await league.setWithdrawal('D', 'award_remaining');

    expect(await league.listPoints()).toEqual(['A 3', 'B 3', 'C 3', 'D 0']);
    expect((await league.organiser.get(recorder.path)).status).toBe(404);
  });

  it('opens a new match after an abandoned one', async () => {
    const league = await startLeague(server);
    const abandoned = await league.startMatch('A-B');
    await abandoned.record({ kind: 'abandon' });

    expect((await league.openMatch('A-B')).match).toMatchObject({ status: 'scheduled', events: [] });
    expect(await abandoned.refresh()).toMatchObject({ status: 'abandoned', fixture: null });
  });
});

describe('delay', () => {
  it('moves the fixtures that have not kicked off, and their matches', async () => {
    const league = await startLeague(server, { schedule: SCHEDULE });
    const [first, second, third] = (await league.listFixtures()).map(fixture => league.formatSides(fixture));
    await league.enterResults(`${first} 1-0`);
    await league.startMatch(second);
    const opened = await league.openMatch(third);
    await league.organiser.post(`${league.path}/delay`, { minutes: 10 });

    const times = (await league.listFixtures()).map(fixture => fixture.scheduledAt.slice(11, 16));
    expect(times).toEqual(['10:00', '10:00', '10:25', '10:25', '10:40', '10:40']);
    expect((await opened.refresh()).scheduledAt).toBe('2027-06-05T10:25:00.000Z');
  });
});
