import { DAY_MS } from '@rondo/football-rules/time';
import { describe, expect, it } from 'vitest';
import { removeUserFromTournaments } from '../../src/routes/tournaments/tournamentService';
import { buildGoal, buildLineup, TestRecorder } from '../matches/support';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { SETTINGS, startLeague, startTournament } from './support';

const server = setUpTestServer();

async function startLeagueWithTeam() {
  const team = await createTeam(server, { name: 'Reds', playerCount: 1 });
  const league = await startTournament(server, [team, 'B', 'C']);
  return { team, league, entrantPath: `${league.path}/entrants/${league.getEntrantId('Reds')}` };
}

it('answers 403 to every change by a captain who is not the organiser', async () => {
  const { team, league, entrantPath } = await startLeagueWithTeam();
  const { path } = league;
  const fixturePath = `/fixtures/${(await league.findFixture('Reds-B')).id}`;
  const requests = [
    ['PUT', path, SETTINGS],
    ['PATCH', path, { name: 'Mine' }],
    ['DELETE', path],
    ['POST', `${path}/entrants`, { entrants: [{ name: 'Late' }] }],
    ['DELETE', entrantPath],
    ['PUT', `${entrantPath}/withdrawal`, { policy: 'remove_results' }],
    ['PUT', `${path}/seeding`, { entrantIds: [] }],
    ['PUT', `${path}/tie-order`, { entrantIds: [] }],
    ['POST', `${path}/fixtures`],
    ['DELETE', `${path}/fixtures`],
    ['POST', `${path}/delay`, { minutes: 5 }],
    ['POST', `${fixturePath}/match`, {}],
    ['PUT', `${fixturePath}/result`, { score: { home: 1, away: 0 } }],
    ['PUT', `${fixturePath}/ruling`, { ruling: 'void' }],
    ['PUT', `${fixturePath}/recorder`, { userId: team.owner.id }],
  ];

  for (const [method, url, body] of requests) {
    expect([method, url, (await team.owner.sendRequest(method, url, body)).status]).toEqual([method, url, 403]);
  }
});

describe('an assigned recorder', () => {
  async function assignRecorder() {
    const league = await startLeague(server);
    const player = await server.createPlayer();
    await league.setRecorder('A-B', player);
    return { league, player };
  }

  it('is offered the fixture in place of the organiser', async () => {
    const { league, player } = await assignRecorder();

    expect((await player.get('/fixtures/open')).body.fixtures).toMatchObject([{ tournamentName: 'Winter Cup' }]);
    expect((await league.organiser.get('/fixtures/open')).body.fixtures).toHaveLength(5);
  });

  it('gets one match, with the tournament’s settings, however often the fixture is opened', async () => {
    const { league, player } = await assignRecorder();
    const [first, second] = await Promise.all([league.openMatch('A-B', player), league.openMatch('A-B')]);

    expect(second.match.id).toBe(first.match.id);
    expect(first.match).toMatchObject({
      format: 5,
      halfMinutes: 7,
      recorder: { userId: player.id },
      fixture: { tournamentId: league.id, tournamentName: 'Winter Cup' },
    });
  });

  it('sets the time and venue, which the organiser sees and a stranger does not', async () => {
    const { league, player } = await assignRecorder();
    const scheduledAt = '2027-07-01T18:00:00.000Z';
    const { path } = await league.openMatch('A-B', player, { scheduledAt, venue: 'Mabley Green' });

    expect((await league.organiser.get(path)).body).toMatchObject({ scheduledAt, venue: 'Mabley Green' });
    expect((await (await server.createPlayer()).get(path)).body.venue).toBeNull();
  });

  it('takes over a match that was opened earlier', async () => {
    const league = await startLeague(server);
    const opened = await league.openMatch('A-B');
    const player = await server.createPlayer();
    await league.setRecorder('A-B', player);

    expect((await opened.refresh()).recorder.userId).toBe(player.id);
  });

  it('can be replaced by the organiser during the match', async () => {
    const { league, player } = await assignRecorder();
    const { match } = await league.startMatch('A-B', { player });

    expect((await new TestRecorder(server, league.organiser, match).post('take-over')).status).toBe(200);
  });

  it('enters a result that only the organiser can correct a week later', async () => {
    const { league, player } = await assignRecorder();
    await league.sendResult('A-B 1-0', player);
    server.clock.advance(7 * DAY_MS);

    expect((await league.sendResult('A-B 2-0', player)).status).toBe(403);
    expect((await league.sendResult('A-B 2-0')).status).toBe(204);
  });
});

describe('detaching a team', () => {
  it('leaves a name-only side in the tournament and in its opened match', async () => {
    const { team, league, entrantPath } = await startLeagueWithTeam();
    const opened = await league.openMatch('Reds-B');
    await team.owner.post(`${entrantPath}/detach`);
    const { home, away } = await opened.refresh();

    expect((await league.load()).entrants[0]).toMatchObject({ name: 'Reds', teamId: null });
    expect([home.teamId, away.teamId]).toEqual([null, null]);
  });

  it('is refused to a player who is not a captain', async () => {
    const { team, entrantPath } = await startLeagueWithTeam();

    expect((await team.players[0].post(`${entrantPath}/detach`)).status).toBe(403);
  });

  it('is refused after the team’s first kick-off', async () => {
    const { team, league, entrantPath } = await startLeagueWithTeam();
    await league.startMatch('Reds-B');

    expect((await team.owner.post(`${entrantPath}/detach`)).body.code).toBe('ENTRANT_HAS_PLAYED');
  });
});

describe('scorers', () => {
  it('adds up a guest’s goals across matches, under a first name for strangers', async () => {
    const league = await startLeague(server);
    for (const sides of ['A-B', 'A-C']) {
      const recorder = await league.openMatch(sides);
      const side = recorder.match.home.name === 'A' ? 'home' : 'away';
      const lineup = buildLineup(['Leo Grant']);
      const lineups = { home: null, away: null, [side]: lineup };
      await recorder.record({ kind: 'kickOff', lineups }, buildGoal(side, lineup.participants[0].participantId));
    }
    const listScorers = async player => (await player.get(`${league.path}/scorers`)).body.scorers;

    expect(await listScorers(league.organiser)).toMatchObject([{ name: 'Leo Grant', goals: 2 }]);
    expect(await listScorers(await server.createPlayer())).toMatchObject([{ name: 'Leo', goals: 2 }]);
  });
});

describe('deleting the organiser’s account', () => {
  const removeOrganiser = ({ organiser }) =>
    server.database.transaction().execute(transaction => removeUserFromTournaments(transaction, organiser.id));

  it('passes the tournament and its matches to a captain', async () => {
    const { team, league } = await startLeagueWithTeam();
    const { path } = await league.openMatch('B-C');
    await removeOrganiser(league);

    expect((await league.load(team.owner)).isOrganiser).toBe(true);
    expect((await team.owner.get(path)).body.permissions.canTakeOver).toBe(true);
  });

  it('leaves a tournament of name-only teams without an organiser', async () => {
    const league = await startLeague(server);
    await removeOrganiser(league);

    expect((await league.load(await server.createPlayer())).organiserId).toBeNull();
  });
});
