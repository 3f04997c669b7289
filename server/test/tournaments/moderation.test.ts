import { describe, expect, it } from 'vitest';
import { runModerationCommand } from '../../src/moderation/command';
import { buildGoal, buildLineup, buildResult, getRating } from '../matches/support';
import { createPlayers } from '../support/social';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { startCup, startTournament } from './support';

const server = setUpTestServer();

const runCommand = (...args: string[]) => runModerationCommand(server.database, args, server.clock.now());

/** A beats B 2–1 in a rated match, in which `winner` scores. */
async function playSemiFinal() {
  const cup = await startCup(server);
  const [winner, ...others] = await createPlayers(server, 'Ana', 'Ben', 'Cal', 'Dev');
  const recorder = await cup.startMatch('A-B', { home: [winner, others[0]], away: others.slice(1) });
  await recorder.record(buildGoal('home', winner.id), buildResult(2, 1));
  return { cup, winner, voidSemiFinal: () => runCommand('void-match', recorder.match.id) };
}

describe('voiding a fixture’s match', () => {
  it('takes its winner out of the next round', async () => {
    const { cup, voidSemiFinal } = await playSemiFinal();

    await voidSemiFinal();

    expect(await cup.listBracketSides(2)).toEqual(['?-?']);
  });

  it('removes its scorers', async () => {
    const { cup, voidSemiFinal } = await playSemiFinal();

    await voidSemiFinal();

    expect((await cup.organiser.get(`${cup.path}/scorers`)).body.scorers).toEqual([]);
  });

  it('keeps the ratings reversed when the organiser enters the result again', async () => {
    const { cup, winner, voidSemiFinal } = await playSemiFinal();
    await voidSemiFinal();

    await cup.enterResults('A-B 2-1');

    expect(await getRating(winner)).toBe(1000);
  });

  describe('after the final', () => {
    async function voidAfterFinal() {
      const { cup, winner, voidSemiFinal } = await playSemiFinal();
      await cup.enterResults('C-D 1-0', 'A-C 1-0');
      await voidSemiFinal();
      return { cup, winner };
    }

    it('reverses the ratings', async () => {
      expect(await getRating((await voidAfterFinal()).winner)).toBe(1000);
    });

    it('keeps the fixture’s score', async () => {
      const { cup } = await voidAfterFinal();

      expect(await cup.findFixture('A-B')).toMatchObject({ outcome: 'played', score: { home: 2, away: 1 } });
    });
  });
});

it('clearing a fixture’s match removes its guests’ names from the scorers', async () => {
  const cup = await startCup(server);
  const recorder = await cup.openMatch('A-B');
  const home = buildLineup(['Rude Guest']);
  const goal = buildGoal('home', home.participants[0].participantId);
  await recorder.record({ kind: 'kickOff', lineups: { home, away: null } }, goal);

  await runCommand('clear-match', recorder.match.id);

  expect((await cup.organiser.get(`${cup.path}/scorers`)).body.scorers).toEqual([]);
});

describe('a reported tournament', () => {
  async function reportTournament() {
    const team = await createTeam(server, { name: 'Wick' });
    const league = await startTournament(server, ['Rude', team], { name: 'Offensive Cup' });
    const reporter = await server.createPlayer();
    await reporter.post('/reports', { targetType: 'tournament', targetId: league.id, reason: 'inappropriate' });
    return league;
  }

  it('is listed with its name, its typed team names and its organiser', async () => {
    const league = await reportTournament();

    const reports = (await runCommand('reports')).split('\n').map(line => JSON.parse(line));

    expect(reports.find(report => report.targetId === league.id)).toMatchObject({
      content: 'Offensive Cup: Rude',
      authorId: league.organiser.id,
    });
  });

  it('loses its name and its typed team names when it is cleared', async () => {
    const league = await reportTournament();

    await runCommand('clear-tournament', league.id);

    expect(await league.load()).toMatchObject({
      name: `Tournament ${league.id.slice(0, 4).toUpperCase()}`,
      entrants: [{ name: 'Team 1' }, { name: 'Wick' }],
    });
  });

  it('loses those names in its matches too', async () => {
    const league = await reportTournament();
    await league.enterResults('Rude-Wick 2-1');
    const { match } = await league.findFixture('Rude-Wick');

    await runCommand('clear-tournament', league.id);

    const matchText = JSON.stringify((await league.organiser.get(`/matches/${match.id}`)).body);
    expect(matchText).toContain('Team 1');
    expect(matchText).not.toMatch(/Rude|Offensive/);
  });
});
