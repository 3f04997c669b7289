import { resolveKnockout } from './knockout';
import { decideFixture, hasFixtureStarted } from './outcome';
import { resolveQualification } from './qualification';
import { computeTables, isTableSettled } from './tables';
import type { Fixture, TournamentState } from './types';

export interface ResolvedTournament extends TournamentState {
  isFinished: boolean;
  /** Null in a finished tournament only when no entrant is left to win it. */
  championEntrantId: string | null;
}

/** Decides the round-robin fixtures. Each depends only on its own match, ruling and entrants. */
export function resolveRoundRobin({ entrants, fixtures }: Pick<TournamentState, 'entrants' | 'fixtures'>): Fixture[] {
  const entrantsById = new Map(entrants.map(entrant => [entrant.id, entrant]));
  return fixtures
    .filter(fixture => fixture.stage === 'round_robin')
    .map(fixture => {
      const home = entrantsById.get(fixture.homeEntrantId ?? '');
      const away = entrantsById.get(fixture.awayEntrantId ?? '');
      if (!home || !away) {
        throw new Error(`round-robin fixture ${fixture.id} has a side that is not in entrants`);
      }
      const decision = decideFixture(fixture, home, away);
      const isUnchanged = decision.outcome === fixture.outcome && decision.winnerEntrantId === fixture.winnerEntrantId;
      return isUnchanged ? fixture : { ...fixture, ...decision };
    });
}

function resolveLeague(state: TournamentState): ResolvedTournament {
  const [table] = state.fixtures.every(fixture => fixture.outcome !== null) ? computeTables(state) : [];
  if (!table || !isTableSettled(table)) {
    return { ...state, isFinished: false, championEntrantId: null };
  }
  return { ...state, isFinished: true, championEntrantId: table.rows.find(row => row.isQualifying)?.entrantId ?? null };
}

/**
 * Derives every outcome, the bracket's sides and the champion from the matches, rulings, withdrawals and tie orders.
 * It is idempotent, and serves results, corrections and reopened matches alike.
 */
export function resolveTournament(state: TournamentState): ResolvedTournament {
  const roundRobin = resolveRoundRobin(state);
  if (state.format === 'league') {
    return resolveLeague({ ...state, fixtures: roundRobin });
  }
  const qualification =
    state.format === 'mixed'
      ? resolveQualification(state, computeTables({ ...state, fixtures: roundRobin }))
      : { entrants: state.entrants, pendingSeeds: new Set<number>() };
  const bracket = resolveKnockout(
    state.fixtures.filter(fixture => fixture.stage === 'knockout'),
    qualification,
  );
  const final = bracket.at(-1);
  return {
    ...state,
    entrants: qualification.entrants,
    fixtures: [...roundRobin, ...bracket],
    isFinished: final !== undefined && final.outcome !== null,
    championEntrantId: final?.winnerEntrantId ?? null,
  };
}

export function haveSameSides(first: Fixture, second: Fixture): boolean {
  return first.homeEntrantId === second.homeEntrantId && first.awayEntrantId === second.awayEntrantId;
}

/** Returns the first started fixture whose sides `resolved` would change. A change that has one must be refused. */
export function findConflictingFixture(stored: TournamentState, resolved: TournamentState): Fixture | null {
  const conflictingFixture = stored.fixtures.find((fixture, index) => {
    const resolvedFixture = resolved.fixtures[index];
    return resolvedFixture !== undefined && hasFixtureStarted(fixture) && !haveSameSides(fixture, resolvedFixture);
  });
  return conflictingFixture ?? null;
}
