import { describe, expect, it } from 'vitest';
import { buildGoal } from '../matches/support';
import { setUpTestServer } from '../support/testServer';
import { startLeague, startTournament } from './support';

const server = setUpTestServer();

async function listTableNames(tournament, tableIndex = 0) {
  return (await tournament.getTable(tableIndex)).rows.map(row => tournament.getName(row.entrantId));
}

async function listFixtureSides(tournament) {
  return (await tournament.listFixtures()).map(fixture => tournament.formatSides(fixture));
}

describe('a league table', () => {
  it.each([
    ['goal difference before goals scored', ['A-C 4-3', 'B-D 2-0']],
    ['goals scored before head-to-head', ['A-B 1-0', 'A-C 0-1', 'B-D 3-2', 'C-D 0-0', 'A-D 0-0', 'B-C 0-0']],
    ['head-to-head last', ['B-A 1-0', 'A-C 1-0', 'B-D 0-1']],
  ])('orders by %s', async (_, results) => {
    const league = await startLeague(server);

    await league.enterResults(...results);

    expect((await listTableNames(league)).filter(name => 'AB'.includes(name))).toEqual(['B', 'A']);
  });

  it('marks teams that are level on everything as tied', async () => {
    const league = await startTournament(server, [...'AB']);

    await league.enterResults('A-B 1-1');

    expect((await league.getTable()).rows.map(row => row.isTied)).toEqual([true, true]);
  });

  it('uses the tournament’s points rules', async () => {
    const league = await startTournament(server, [...'ABC'], { pointsWin: 5, pointsDraw: 2 });

    await league.enterResults('A-B 1-0', 'A-C 0-0');

    expect(await league.listPoints()).toEqual(['A 7', 'C 2', 'B 0']);
  });
});

describe('legs', () => {
  it.each([5, 6])('balance home and away to within one match for %i teams', async teamCount => {
    const names = [...'ABCDEF'].slice(0, teamCount);

    const sides = await listFixtureSides(await startTournament(server, names));

    for (const name of names) {
      const homeCount = sides.filter(text => text.startsWith(name)).length;
      const awayCount = sides.filter(text => text.endsWith(name)).length;
      expect(homeCount + awayCount).toBe(teamCount - 1);
      expect(Math.abs(homeCount - awayCount)).toBeLessThanOrEqual(1);
    }
  });

  it('repeat the first with sides exchanged', async () => {
    const sides = await listFixtureSides(await startLeague(server, { legs: 2 }));

    expect(sides.slice(6)).toEqual(sides.slice(0, 6).map(text => text.split('-').reverse().join('-')));
  });

  it('do not apply to a knockout', async () => {
    const cup = await startTournament(server, [...'ABCD'], { format: 'knockout', legs: 2 });

    expect(await cup.listFixtures()).toHaveLength(3);
  });
});

describe('qualification from groups', () => {
  /** Finishes two groups. The first has the order that `listTableNames` gave, and a winner with a draw. */
  async function playGroups() {
    const tournament = await startTournament(server, [...'ABCDEF'], { format: 'mixed', groupsCount: 2 });
    const [[a1, a2, a3], [b1, b2, b3]] = [await listTableNames(tournament, 0), await listTableNames(tournament, 1)];
    await tournament.enterResults(`${a1}-${a2} 1-0`, `${a1}-${a3} 0-0`, `${a2}-${a3} 1-0`);
    await tournament.enterResults(`${b1}-${b2} 1-0`, `${b1}-${b3} 1-0`, `${b2}-${b3} 1-0`);
    return { tournament, expectedSides: [`${b1}-${a2}`, `${a1}-${b2}`] };
  }

  it('seeds the winners by points per match, each against the other group’s runner-up', async () => {
    const { tournament, expectedSides } = await playGroups();

    expect(await tournament.listBracketSides(1)).toEqual(expectedSides);
  });

  it('waits for a live match to finish', async () => {
    const group = await startTournament(server, [...'ABC'], { format: 'mixed' });
    await group.enterResults('A-B 1-0', 'A-C 1-0');
    const recorder = await group.startMatch('B-C');

    await recorder.record(buildGoal(recorder.match.home.name === 'B' ? 'home' : 'away'));
    expect((await group.listBracketSides(1))[0]).not.toContain('B');
    await recorder.record({ kind: 'finish' });

    expect(await group.listBracketSides(1)).toEqual(['A-B']);
  });
});
