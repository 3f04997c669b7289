import fc from 'fast-check';
import { drawTournament, findConflictingFixture, getMaxGroupsCount, resolveTournament } from '..';
import type { Fixture, FixtureRuling, ResolvedTournament, TournamentState, TournamentStructure } from '..';
import type { WithdrawalPolicy } from '..';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 60 };
export const ALL_TEAM_COUNTS = Array.from({ length: 63 }, (_, index) => index + 2);

export function listEntrantIds(teamCount: number) {
  return Array.from({ length: teamCount }, (_, index) => String(index + 1));
}

export function buildTournament(structure: Partial<TournamentStructure>, entrantIds: string[]) {
  const fullStructure: TournamentStructure = { format: 'league', groupsCount: 1, legs: 1, ...structure };
  const { entrants, fixtures } = drawTournament(fullStructure, entrantIds);
  return resolveTournament({
    ...fullStructure,
    pointsWin: 3,
    pointsDraw: 1,
    tieOrders: [],
    entrants,
    fixtures: fixtures.map((fixture, index) => ({ ...fixture, id: `fixture-${index}`, match: null, ruling: null })),
  });
}

export const tournamentArbitrary = fc
  .record({
    format: fc.constantFrom('knockout' as const, 'league' as const, 'mixed' as const),
    teamCount: fc.integer({ min: 2, max: 64 }),
    legs: fc.integer({ min: 1, max: 2 }),
    groupsSeed: fc.nat(),
  })
  .map(({ format, teamCount, legs, groupsSeed }) =>
    buildTournament(
      { format, legs, groupsCount: 1 + (groupsSeed % getMaxGroupsCount(teamCount)) },
      listEntrantIds(teamCount),
    ),
  );

/** Applies a change as the server does: throws if it would alter the sides of a started fixture. */
export function applyChange(state: TournamentState): ResolvedTournament {
  const resolved = resolveTournament(state);
  const conflictingFixture = findConflictingFixture(state, resolved);
  if (conflictingFixture) {
    throw new Error(`conflict with ${formatSides(conflictingFixture)}`);
  }
  return resolved;
}

export function formatSides(fixture: Fixture) {
  return `${fixture.homeEntrantId ?? '?'}-${fixture.awayEntrantId ?? '?'}`;
}

export function listKnockoutSides(state: TournamentState, round: number) {
  return state.fixtures.filter(fixture => fixture.stage === 'knockout' && fixture.round === round).map(formatSides);
}

/** The latest fixture between two entrants, given as "A-B" in either order. */
export function findFixture(state: TournamentState, sides: string) {
  const reversedSides = sides.split('-').reverse().join('-');
  return state.fixtures.findLast(fixture => [sides, reversedSides].includes(formatSides(fixture)))!;
}

function updateFixture(state: TournamentState, target: Fixture, changes: Partial<Fixture>) {
  const fixtures = state.fixtures.map(fixture => (fixture === target ? { ...fixture, ...changes } : fixture));
  return applyChange({ ...state, fixtures });
}

/** Each result reads "A-B 1-0", with an optional "live" or a shoot-out such as "4-3" after it. */
export function recordResults(initialState: ResolvedTournament, ...results: string[]) {
  return results.reduce((state, result) => {
    const [sides, scoreText, suffix] = result.split(' ') as [string, string, string?];
    const fixture = findFixture(state, sides);
    const parseScore = (text: string) => {
      const [first, second] = text.split('-').map(Number) as [number, number];
      return formatSides(fixture) === sides ? { home: first, away: second } : { home: second, away: first };
    };
    const shootout = suffix && suffix !== 'live' ? parseScore(suffix) : null;
    return updateFixture(state, fixture, {
      match: { isFinished: suffix !== 'live', score: parseScore(scoreText), shootout },
    });
  }, initialState);
}

export function recordRuling(state: TournamentState, sides: string, ruling: FixtureRuling | null) {
  return updateFixture(state, findFixture(state, sides), { ruling });
}

export function withdrawEntrant(state: TournamentState, entrantId: string, policy: WithdrawalPolicy) {
  const sequence = state.entrants.filter(entrant => entrant.withdrawal).length + 1;
  const entrants = state.entrants.map(entrant =>
    entrant.id === entrantId ? { ...entrant, withdrawal: { policy, sequence } } : entrant,
  );
  return applyChange({ ...state, entrants });
}
