import { computeSum } from '@rondo/football-rules/arithmetic';
import { SIDES } from '@rondo/football-rules/lineup';
import {
  findConflictingFixture,
  haveSameSides,
  resolveRoundRobin,
  resolveTournament,
  type Fixture,
  type ResolvedTournament,
} from '@rondo/football-rules/tournament';
import type { Database } from '../../database/database';
import { ConflictError } from '../../http/errors';
import type { MatchRecord } from '../matches/matchRecord';
import { listEntrants, updateDraw, type EntrantRow } from './entrantRepository';
import { getFixture, listUnplayedMatchFixtures, updateResolvedFixtures } from './fixtureRepository';
import { getTournamentRow, publishTournamentChanged, updateTournament, type TournamentRow } from './repository';
import { replaceScorers } from './scorerRepository';
import { findIndependentFixture, loadState, toEntrant } from './stateRepository';
import { releaseMatch, replaceMatchSides } from './unplayedMatches';

interface FixtureChange {
  stored: Fixture;
  resolved: Fixture;
}

function createConflictError(fixture: Fixture, entrants: EntrantRow[]): ConflictError {
  const [homeName, awayName] = SIDES.map(side => entrants.find(({ id }) => id === fixture[`${side}EntrantId`])?.name);
  const message = `The change would alter the sides of fixture ${fixture.id}, which has started`;
  return new ConflictError('NEXT_FIXTURE_STARTED', message, { fixtureId: fixture.id, homeName, awayName });
}

function listChanges(storedFixtures: Fixture[], resolvedFixtures: Fixture[]): FixtureChange[] {
  return storedFixtures.flatMap((stored, index) => {
    const resolved = resolvedFixtures[index] ?? stored;
    const hasSameDecision = stored.outcome === resolved.outcome && stored.winnerEntrantId === resolved.winnerEntrantId;
    return hasSameDecision && haveSameSides(stored, resolved) ? [] : [{ stored, resolved }];
  });
}

/** Gives each opened but unplayed match its fixture's new sides, or releases it when it can no longer be played. */
async function updateUnplayedMatches(
  transaction: Database,
  tournamentId: string,
  changes: FixtureChange[],
  entrants: EntrantRow[],
): Promise<void> {
  const fixtureIds = changes.map(change => change.stored.id);
  for (const { id, matchId } of await listUnplayedMatchFixtures(transaction, tournamentId, fixtureIds)) {
    const { stored, resolved } = changes.find(change => change.stored.id === id) ?? {};
    // A ruling keeps its voided match, so that undoing the ruling can restore it.
    if (!stored || !resolved || resolved.ruling !== null) {
      continue;
    }
    const newSides = SIDES.flatMap(side => {
      const entrant = entrants.find(candidate => candidate.id === resolved[`${side}EntrantId`]);
      return entrant && entrant.id !== stored[`${side}EntrantId`] ? [{ side, entrant }] : [];
    });
    if (resolved.outcome !== null || resolved.homeEntrantId === null || resolved.awayEntrantId === null) {
      await releaseMatch(transaction, matchId);
    } else if (newSides.length > 0) {
      await replaceMatchSides(transaction, matchId, newSides, stored);
    }
  }
}

async function storeChanges(
  transaction: Database,
  tournamentId: string,
  changes: FixtureChange[],
  entrants: EntrantRow[],
): Promise<void> {
  if (changes.length > 0) {
    await updateResolvedFixtures(
      transaction,
      changes.map(change => change.resolved),
    );
    await updateUnplayedMatches(transaction, tournamentId, changes, entrants);
  }
}

export function getProgressColumns(
  resolved: ResolvedTournament,
): Pick<TournamentRow, 'status' | 'championEntrantId' | 'fixtureCount' | 'decidedFixtureCount'> {
  const fixtures = resolved.fixtures.filter(fixture => fixture.outcome !== 'bye');
  return {
    status: resolved.isFinished ? 'finished' : 'running',
    championEntrantId: resolved.championEntrantId,
    fixtureCount: fixtures.length,
    decidedFixtureCount: fixtures.filter(fixture => fixture.outcome !== null).length,
  };
}

/** Stores everything that derives from a locked tournament's results. Throws 409 if a started fixture would change. */
export async function updateProgress(transaction: Database, tournament: TournamentRow): Promise<void> {
  const entrants = await listEntrants(transaction, tournament.id);
  const state = await loadState(transaction, tournament, entrants);
  const resolved = resolveTournament(state);
  const conflictingFixture = findConflictingFixture(state, resolved);
  if (conflictingFixture) {
    throw createConflictError(conflictingFixture, entrants);
  }

  await storeChanges(transaction, tournament.id, listChanges(state.fixtures, resolved.fixtures), entrants);
  if (tournament.format === 'mixed') {
    await updateDraw(transaction, tournament.id, resolved.entrants);
  }
  await updateTournament(transaction, tournament.id, getProgressColumns(resolved));
}

/** Equals `updateProgress` after a change to one fixture, but reads the others only when they can be affected. */
async function updateFixtureProgress(
  transaction: Database,
  tournament: TournamentRow,
  fixtureId: string,
): Promise<void> {
  const fixture = await findIndependentFixture(transaction, fixtureId);
  if (!fixture) {
    return updateProgress(transaction, tournament);
  }
  const entrants = await listEntrants(transaction, tournament.id);
  const changes = listChanges([fixture], resolveRoundRobin({ entrants: entrants.map(toEntrant), fixtures: [fixture] }));
  await storeChanges(transaction, tournament.id, changes, entrants);

  const decidedCountChange = computeSum(
    changes,
    ({ stored, resolved }) => Number(resolved.outcome !== null) - Number(stored.outcome !== null),
  );
  if (decidedCountChange !== 0) {
    await updateTournament(transaction, tournament.id, {
      decidedFixtureCount: tournament.decidedFixtureCount + decidedCountChange,
    });
  }
}

/** Follows a stored change to a match. `lockMatch` has locked its tournament. Throws 409 to refuse the change. */
export async function updateFixtureFromMatch(
  transaction: Database,
  previousMatch: MatchRecord,
  match: MatchRecord,
): Promise<void> {
  if (match.tournamentFixtureId === null) {
    return;
  }
  const { id, tournamentId } = await getFixture(transaction, match.tournamentFixtureId);
  await replaceScorers(transaction, id, match);
  if (match.status === 'finished' || match.status !== previousMatch.status) {
    await updateFixtureProgress(transaction, await getTournamentRow(transaction, tournamentId), id);
  }
  await publishTournamentChanged(transaction, tournamentId);
}
