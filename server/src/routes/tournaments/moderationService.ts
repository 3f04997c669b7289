import { SIDES } from '@rondo/football-rules/lineup';
import { findConflictingFixture, resolveTournament, type TournamentState } from '@rondo/football-rules/tournament';
import type { Database } from '../../database/database';
import { enterMatchResult, voidMatch } from '../matches/actionService';
import type { MatchRecord } from '../matches/matchRecord';
import { lockMatch, updateMatch } from '../matches/repository';
import { listEntrants, updateEntrant, type EntrantRow } from './entrantRepository';
import { createFixtureMatch } from './fixtureMatchService';
import { getFixture } from './fixtureRepository';
import { updateProgress } from './progressService';
import { getTournamentRow, lockTournament, publishTournamentChanged, updateTournament } from './repository';
import { replaceScorers } from './scorerRepository';
import { loadState } from './stateRepository';

function canReopenFixture(state: TournamentState, fixtureId: string): boolean {
  const fixtures = state.fixtures.map(fixture => (fixture.id === fixtureId ? { ...fixture, match: null } : fixture));
  return findConflictingFixture(state, resolveTournament({ ...state, fixtures })) === null;
}

/**
 * Voids a locked match and takes it off its fixture, so that the organiser cannot restore it. The fixture reopens,
 * unless a later fixture that depends on it has started: then it keeps the score in a new match without players.
 */
export async function voidFixtureMatch(
  transaction: Database,
  match: MatchRecord,
  fixtureId: string,
  now: Date,
): Promise<void> {
  const fixture = { ...(await getFixture(transaction, fixtureId)), matchId: null, matchStatus: null };
  const tournament = await getTournamentRow(transaction, fixture.tournamentId);
  const state = await loadState(transaction, tournament, await listEntrants(transaction, tournament.id));
  const result = state.fixtures.find(({ id }) => id === fixtureId)?.match;

  await updateMatch(transaction, match, { tournamentFixtureId: null });
  await replaceScorers(transaction, fixtureId, await voidMatch(transaction, match.id, now));
  if (result && !canReopenFixture(state, fixtureId)) {
    const userId = tournament.organiserId ?? match.recorderId;
    const { id } = await createFixtureMatch({ transaction, tournament, fixture, userId, now }, { recorderId: userId });
    await enterMatchResult(transaction, id, { ...result, actorId: userId, now });
  } else {
    await updateProgress(transaction, tournament);
    await publishTournamentChanged(transaction, tournament.id);
  }
}

/** A match stores the name of a side without a team, so the entrant's matches change with it. */
async function renameEntrant(transaction: Database, entrant: EntrantRow, name: string): Promise<void> {
  await updateEntrant(transaction, entrant, { name });
  for (const side of SIDES) {
    const matches = await transaction
      .selectFrom('fixtures')
      .innerJoin('matches', 'matches.tournamentFixtureId', 'fixtures.id')
      .select('matches.id')
      .where('tournamentId', '=', entrant.tournamentId)
      .where(`${side}EntrantId`, '=', entrant.id)
      .execute();
    for (const { id } of matches) {
      await updateMatch(transaction, await lockMatch(transaction, id), { [`${side}Name`]: name });
    }
  }
}

/** Replaces the text that the organiser typed: the tournament's name, and the names of entrants without a team. */
export async function clearTournament(transaction: Database, tournamentId: string): Promise<void> {
  await lockTournament(transaction, tournamentId);
  await updateTournament(transaction, tournamentId, { name: `Tournament ${tournamentId.slice(0, 4).toUpperCase()}` });
  for (const [index, entrant] of (await listEntrants(transaction, tournamentId)).entries()) {
    if (entrant.teamId === null) {
      await renameEntrant(transaction, entrant, `Team ${index + 1}`);
    }
  }
  await publishTournamentChanged(transaction, tournamentId);
}
