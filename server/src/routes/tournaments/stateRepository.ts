import type { Score } from '@rondo/football-rules/match';
import type { Entrant, Fixture, FixtureMatch, TournamentState } from '@rondo/football-rules/tournament';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { EntrantRow } from './entrantRepository';
import { MATCH_OF_FIXTURE, STARTED_MATCH_STATUSES } from './fixtureRepository';
import type { TournamentRow } from './repository';

function selectScore(column: 'score' | 'shootout'): RawBuilder<Score | null> {
  const [home, away] = [sql.ref(`matches.home_${column}`), sql.ref(`matches.away_${column}`)];
  return sql`CASE WHEN ${home} IS NOT NULL THEN json_build_object('home', ${home}, 'away', ${away}) END`;
}

/** An expression over a left-joined row of `matches`. */
export const selectFixtureMatch = sql<FixtureMatch | null>`
  CASE WHEN matches.status = ANY(${STARTED_MATCH_STATUSES}) THEN json_build_object(
    'isFinished', matches.status = 'finished', 'score', ${selectScore('score')}, 'shootout', ${selectScore('shootout')}
  ) END`;

function listFixtures(database: Database, tournamentId: string): Promise<Fixture[]> {
  return database
    .selectFrom('fixtures')
    .leftJoinLateral(MATCH_OF_FIXTURE.as('matches'), join => join.onTrue())
    .select(['fixtures.id', 'stage', 'round', 'indexInRound', 'groupName as group', 'ruling'])
    .select(['homeEntrantId', 'awayEntrantId', 'outcome', 'winnerEntrantId', selectFixtureMatch.as('match')])
    .where('tournamentId', '=', tournamentId)
    .orderBy('stage')
    .orderBy('round')
    .orderBy('indexInRound')
    .execute();
}

function toEntrant({ id, groupName, knockoutSeed, withdrawalPolicy, withdrawalSequence }: EntrantRow): Entrant {
  const withdrawal = withdrawalPolicy && { policy: withdrawalPolicy, sequence: withdrawalSequence ?? 0 };
  return { id, group: groupName, knockoutSeed, withdrawal };
}

export function getTieOrders(tournament: TournamentRow): string[][] {
  return tournament.tieOrders as string[][];
}

/** Loads the input of the tournament rules. */
export async function loadState(
  database: Database,
  tournament: TournamentRow,
  entrants: EntrantRow[],
): Promise<TournamentState> {
  return {
    ...tournament,
    tieOrders: getTieOrders(tournament),
    entrants: entrants.map(toEntrant),
    fixtures: await listFixtures(database, tournament.id),
  };
}
