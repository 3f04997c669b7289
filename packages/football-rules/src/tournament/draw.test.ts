import { getGroupName, getMaxGroupsCount, previewTournament, validateStructure } from '.';
import {
  ALL_TEAM_COUNTS,
  buildTournament,
  formatSides,
  listEntrantIds,
  listKnockoutSides,
} from './testing/tournaments';

describe('round robin', () => {
  it('gives 4 teams 6 fixtures in one leg', () => {
    expect(buildTournament({ legs: 1 }, listEntrantIds(4)).fixtures).toHaveLength(6);
  });

  it('repeats round 1 as round 4 with sides exchanged for 4 teams and 2 legs', () => {
    const { fixtures } = buildTournament({ legs: 2 }, listEntrantIds(4));
    const listRound = round => fixtures.filter(fixture => fixture.round === round).map(formatSides);

    expect(fixtures).toHaveLength(12);
    expect(listRound(4)).toEqual(listRound(1).map(sides => sides.split('-').reverse().join('-')));
  });

  describe.each(ALL_TEAM_COUNTS)('with %i teams', teamCount => {
    const entrantIds = listEntrantIds(teamCount);
    const { fixtures } = buildTournament({ legs: 2 }, entrantIds);
    const legs = [fixtures.slice(0, fixtures.length / 2), fixtures.slice(fixtures.length / 2)];

    it('pairs each two teams once a leg', () => {
      for (const leg of legs) {
        const pairs = new Set(leg.map(fixture => [fixture.homeEntrantId, fixture.awayEntrantId].sort().join()));
        expect([leg.length, pairs.size]).toEqual(Array(2).fill((teamCount * (teamCount - 1)) / 2));
      }
    });

    it('balances home and away to within one match a leg', () => {
      for (const leg of legs) {
        const homeCounts = entrantIds.map(id => leg.filter(fixture => fixture.homeEntrantId === id).length);
        expect(homeCounts.filter(homeCount => Math.abs(2 * homeCount - (teamCount - 1)) > 1)).toEqual([]);
      }
    });

    it('lists no team twice in a round', () => {
      const appearances = fixtures.flatMap(({ round, homeEntrantId, awayEntrantId }) => [
        `${round}:${homeEntrantId}`,
        `${round}:${awayEntrantId}`,
      ]);
      expect(new Set(appearances).size).toBe(appearances.length);
    });
  });
});

describe('bracket', () => {
  it('pads 5 teams to a bracket of 8 with 3 byes', () => {
    const state = buildTournament({ format: 'knockout' }, listEntrantIds(5));

    expect(listKnockoutSides(state, 1)).toEqual(['1-?', '4-5', '2-?', '3-?']);
    expect(previewTournament(state, 5, null)).toMatchObject({ fixtureCount: 4, byeCount: 3, knockoutRoundCount: 3 });
  });

  it('ignores legs', () => {
    expect(buildTournament({ format: 'knockout', legs: 2 }, listEntrantIds(4)).fixtures).toHaveLength(3);
  });

  it.each(ALL_TEAM_COUNTS)('gives the byes of %i teams to the top seeds', teamCount => {
    const { fixtures } = buildTournament({ format: 'knockout' }, listEntrantIds(teamCount));
    const byeSeeds = fixtures.filter(fixture => fixture.outcome === 'bye').map(fixture => fixture.winnerEntrantId);
    const bracketSize = [2, 4, 8, 16, 32, 64].find(size => size >= teamCount)!;

    expect(new Set(byeSeeds)).toEqual(new Set(listEntrantIds(bracketSize - teamCount)));
  });
});

describe('groups', () => {
  it('spreads seeds in serpentine order', () => {
    const { entrants } = buildTournament({ format: 'mixed', groupsCount: 3 }, listEntrantIds(7));

    expect(entrants.map(entrant => entrant.group).join('')).toBe('ABCCBAA');
  });

  it('continues the names after Z', () => {
    expect([0, 25, 26, 31].map(getGroupName)).toEqual(['A', 'Z', 'AA', 'AF']);
  });

  it('refuses a group of one team', () => {
    expect(validateStructure({ format: 'mixed', groupsCount: 3, legs: 1 }, 5)).toBe('TOO_MANY_GROUPS');
  });

  it.each(ALL_TEAM_COUNTS)('pairs each two teams of a group once, for every group count of %i teams', teamCount => {
    for (let groupsCount = 1; groupsCount <= getMaxGroupsCount(teamCount); groupsCount += 1) {
      const { entrants, fixtures } = buildTournament({ format: 'mixed', groupsCount }, listEntrantIds(teamCount));
      const expectedPairs = entrants.flatMap((first, index) =>
        entrants.slice(index + 1).flatMap(second => (first.group === second.group ? [[first.id, second.id]] : [])),
      );
      const pairs = fixtures
        .filter(fixture => fixture.stage === 'round_robin')
        .map(fixture => [fixture.homeEntrantId, fixture.awayEntrantId]);
      const formatPairs = list =>
        list
          .map(pair => pair.sort().join('-'))
          .sort()
          .join();

      expect(formatPairs(pairs)).toBe(formatPairs(expectedPairs));
    }
  });
});
