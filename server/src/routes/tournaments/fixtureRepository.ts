import type { MatchStatus } from '@rondo/football-rules/match';
import type { Fixture, FixtureBooking, FixtureDraft } from '@rondo/football-rules/tournament';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../database/database';
import type { Fixtures, Matches } from '../../database/tables.generated';
import { NotFoundError } from '../../http/errors';

export type FixtureRow = Selectable<Fixtures>;

export const STARTED_MATCH_STATUSES: MatchStatus[] = ['live', 'halftime', 'finished'];

/** For a lateral join to a tournament's fixtures. The limit keeps the planner from scanning every tournament's matches. */
export const MATCH_OF_FIXTURE = sql<Selectable<Matches>>`(
  SELECT * FROM matches WHERE tournament_fixture_id = fixtures.id LIMIT 1
)`;

export interface FixtureWithMatch extends FixtureRow {
  matchId: string | null;
  matchStatus: MatchStatus | null;
}

/** Throws 404 when the fixture does not exist. */
export function getFixture(database: Database, id: string): Promise<FixtureWithMatch> {
  return database
    .selectFrom('fixtures')
    .leftJoin('matches', 'matches.tournamentFixtureId', 'fixtures.id')
    .selectAll('fixtures')
    .select(['matches.id as matchId', 'matches.status as matchStatus'])
    .where('fixtures.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('FIXTURE_NOT_FOUND', `No fixture has the id ${id}`));
}

/** Inserts `fixtures` in one statement. Their order is the order of play. */
export async function insertFixtures(
  transaction: Database,
  tournamentId: string,
  fixtures: (FixtureDraft & Partial<FixtureBooking>)[],
): Promise<void> {
  const listValues = (key: keyof FixtureDraft | 'pitch'): unknown[] => fixtures.map(fixture => fixture[key]);
  await sql`
    INSERT INTO fixtures (
      tournament_id, stage, round, index_in_round, group_name, home_entrant_id, away_entrant_id,
      outcome, winner_entrant_id, pitch, scheduled_at, sequence
    )
    SELECT ${tournamentId}, * FROM unnest(
      ${listValues('stage')}::fixture_stage[],
      ${listValues('round')}::smallint[],
      ${listValues('indexInRound')}::smallint[],
      ${listValues('group')}::text[],
      ${listValues('homeEntrantId')}::uuid[],
      ${listValues('awayEntrantId')}::uuid[],
      ${listValues('outcome')}::fixture_outcome[],
      ${listValues('winnerEntrantId')}::uuid[],
      ${listValues('pitch')}::smallint[],
      ${fixtures.map(fixture => fixture.scheduledAt)}::timestamptz[]
    ) WITH ORDINALITY`.execute(transaction);
}

export async function updateFixture(transaction: Database, id: string, changes: Updateable<Fixtures>): Promise<void> {
  await transaction.updateTable('fixtures').set(changes).where('id', '=', id).execute();
}

/** Stores each fixture's sides, outcome and winner. */
export async function updateResolvedFixtures(transaction: Database, fixtures: Fixture[]): Promise<void> {
  await sql`
    UPDATE fixtures SET
      home_entrant_id = resolved."homeEntrantId", away_entrant_id = resolved."awayEntrantId",
      outcome = resolved.outcome, winner_entrant_id = resolved."winnerEntrantId"
    FROM json_to_recordset(${JSON.stringify(fixtures)}) AS resolved(
      id uuid, "homeEntrantId" uuid, "awayEntrantId" uuid, outcome fixture_outcome, "winnerEntrantId" uuid
    )
    WHERE fixtures.id = resolved.id`.execute(transaction);
}

export async function deleteFixtures(transaction: Database, tournamentId: string): Promise<void> {
  await transaction.deleteFrom('fixtures').where('tournamentId', '=', tournamentId).execute();
}

/** Moves every undecided fixture that has a time and has not kicked off. */
export async function delayFixtures(transaction: Database, tournamentId: string, minutes: number): Promise<void> {
  await sql`
    UPDATE fixtures SET scheduled_at = scheduled_at + make_interval(mins => ${minutes})
    WHERE tournament_id = ${tournamentId} AND outcome IS NULL AND NOT EXISTS (
      SELECT FROM matches WHERE tournament_fixture_id = fixtures.id AND status = ANY(${STARTED_MATCH_STATUSES})
    )`.execute(transaction);
}

export async function listRemainingRecorderIds(database: Database, tournamentId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('fixtures')
    .select('recorderId')
    .distinct()
    .where('tournamentId', '=', tournamentId)
    .where('outcome', 'is', null)
    .execute();
  return rows.flatMap(row => row.recorderId ?? []);
}

export async function clearRecorder(transaction: Database, userId: string): Promise<void> {
  await transaction.updateTable('fixtures').set({ recorderId: null }).where('recorderId', '=', userId).execute();
}

export async function updateMatchOrganiser(
  transaction: Database,
  tournamentId: string,
  organiserId: string | null,
): Promise<void> {
  const fixtureIds = transaction.selectFrom('fixtures').select('id').where('tournamentId', '=', tournamentId);
  await transaction
    .updateTable('matches')
    .set({ organiserId })
    .where('tournamentFixtureId', 'in', fixtureIds)
    .execute();
}

/** Returns the fixtures whose match is scheduled or abandoned. `fixtureIds` restricts the search. */
export function listUnplayedMatchFixtures(
  database: Database,
  tournamentId: string,
  fixtureIds?: string[],
): Promise<(FixtureRow & { matchId: string })[]> {
  return database
    .selectFrom('fixtures')
    .crossJoinLateral(MATCH_OF_FIXTURE.as('matches'))
    .selectAll('fixtures')
    .select('matches.id as matchId')
    .where('tournamentId', '=', tournamentId)
    .$if(fixtureIds !== undefined, query => query.where(sql<boolean>`fixtures.id = ANY(${fixtureIds})`))
    .where('matches.status', 'not in', STARTED_MATCH_STATUSES)
    .execute();
}

/** Returns the entrants that have kicked off, and whether any fixture has kicked off or has a ruling. */
export async function getStartedState(
  database: Database,
  tournamentId: string,
): Promise<{ hasStarted: boolean; playedEntrantIds: string[] }> {
  const { rows } = await sql<{ entrantId: string; hasPlayed: boolean }>`
    SELECT entrant_id, bool_or(matches.id IS NOT NULL) AS has_played
    FROM fixtures
    LEFT JOIN LATERAL ${MATCH_OF_FIXTURE} AS matches ON matches.status = ANY(${STARTED_MATCH_STATUSES})
    CROSS JOIN unnest(ARRAY[home_entrant_id, away_entrant_id]) AS entrant_id
    WHERE tournament_id = ${tournamentId} AND (matches.id IS NOT NULL OR ruling IS NOT NULL)
    GROUP BY entrant_id`.execute(database);
  return { hasStarted: rows.length > 0, playedEntrantIds: rows.flatMap(row => (row.hasPlayed ? [row.entrantId] : [])) };
}
