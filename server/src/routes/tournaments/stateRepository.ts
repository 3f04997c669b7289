import type { Side } from '@rondo/football-rules/lineup';
import type { Score } from '@rondo/football-rules/match';
import type {
  Entrant,
  Fixture,
  FixtureMatch,
  TableFixture,
  TableState,
  TournamentState,
} from '@rondo/football-rules/tournament';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import { listEntrants, type EntrantRow } from './entrantRepository';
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

function selectFixtures(database: Database) {
  return database
    .selectFrom('fixtures')
    .leftJoinLateral(MATCH_OF_FIXTURE.as('matches'), join => join.onTrue())
    .select(['fixtures.id', 'stage', 'round', 'indexInRound', 'groupName as group', 'ruling'])
    .select(['homeEntrantId', 'awayEntrantId', 'outcome', 'winnerEntrantId', selectFixtureMatch.as('match')]);
}

function listFixtures(database: Database, tournamentId: string): Promise<Fixture[]> {
  return selectFixtures(database)
    .where('tournamentId', '=', tournamentId)
    .orderBy('stage')
    .orderBy('round')
    .orderBy('indexInRound')
    .execute();
}

/**
 * Returns the fixture if it is in a round robin that has another undecided fixture. Whatever its result, that table
 * stays unsettled, so no qualification, bracket or champion depends on it.
 */
export function findIndependentFixture(database: Database, fixtureId: string): Promise<Fixture | undefined> {
  return selectFixtures(database)
    .where('fixtures.id', '=', fixtureId)
    .where('stage', '=', 'round_robin')
    .where(
      sql<boolean>`EXISTS (
        SELECT FROM fixtures AS other
        WHERE other.tournament_id = fixtures.tournament_id AND other.id <> fixtures.id AND other.outcome IS NULL
          AND other.stage = 'round_robin' AND other.group_name IS NOT DISTINCT FROM fixtures.group_name
      )`,
    )
    .executeTakeFirst();
}

/** Reads only what a table needs, in plain columns: in a large league, transferring the rows costs the most. */
async function listTableFixtures(database: Database, tournamentId: string): Promise<TableFixture[]> {
  const { rows } = await sql<Omit<TableFixture, 'stage' | 'match'> & Record<Side, number | null>>`
    SELECT group_name AS group, home_entrant_id, away_entrant_id, outcome, home_score AS home, away_score AS away,
      CASE outcome WHEN 'walkover' THEN winner_entrant_id END AS winner_entrant_id
    FROM fixtures
    LEFT JOIN LATERAL ${MATCH_OF_FIXTURE} AS matches ON matches.status = ANY(${STARTED_MATCH_STATUSES})
    WHERE tournament_id = ${tournamentId} AND stage = 'round_robin' AND (
      outcome IS NOT NULL OR home_score IS NOT NULL OR fixtures.id IN (
        SELECT DISTINCT ON (group_name) id FROM fixtures
        WHERE tournament_id = ${tournamentId} AND stage = 'round_robin' AND outcome IS NULL
      )
    )
    ORDER BY round, index_in_round`.execute(database);
  return rows.map(({ group, homeEntrantId, awayEntrantId, outcome, winnerEntrantId, home, away }) => ({
    stage: 'round_robin',
    group,
    homeEntrantId,
    awayEntrantId,
    outcome,
    winnerEntrantId,
    match: home === null || away === null ? null : { score: { home, away } },
  }));
}

export function toEntrant({ id, groupName, knockoutSeed, withdrawalPolicy, withdrawalSequence }: EntrantRow): Entrant {
  const withdrawal = withdrawalPolicy && { policy: withdrawalPolicy, sequence: withdrawalSequence ?? 0 };
  return { id, group: groupName, knockoutSeed, withdrawal };
}

export function getTieOrders(tournament: TournamentRow): string[][] {
  return tournament.tieOrders as string[][];
}

function getSettings(tournament: TournamentRow, entrants: EntrantRow[]): Omit<TournamentState, 'fixtures'> {
  return { ...tournament, tieOrders: getTieOrders(tournament), entrants: entrants.map(toEntrant) };
}

/** Loads the input of the tournament rules. */
export async function loadState(
  database: Database,
  tournament: TournamentRow,
  entrants: EntrantRow[],
): Promise<TournamentState> {
  return { ...getSettings(tournament, entrants), fixtures: await listFixtures(database, tournament.id) };
}

/** Loads the input of `computeTables`. */
export async function loadTableState(database: Database, tournament: TournamentRow): Promise<TableState> {
  const [entrants, fixtures] = await Promise.all([
    listEntrants(database, tournament.id),
    listTableFixtures(database, tournament.id),
  ]);
  return { ...getSettings(tournament, entrants), fixtures };
}
