import type { FixtureMatch } from '@rondo/football-rules/tournament';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/tables.generated';
import { STARTED_MATCH_STATUSES, type FixtureRow } from './fixtureRepository';
import type { FixtureListQuery, FixtureView } from './fixtureSchemas';
import type { TournamentRow } from './repository';
import { selectFixtureMatch } from './stateRepository';

export interface FixtureListRow extends FixtureRow {
  startedMatch: FixtureMatch | null;
  match: FixtureView['match'];
  recorderName: string | null;
}

const OPEN_FIXTURE_LIMIT = 30;

const selectMatch = sql<FixtureView['match']>`
  CASE WHEN matches.status <> 'abandoned' THEN json_build_object(
    'id', matches.id, 'status', matches.status, 'clockState', matches.clock_state, 'halfMinutes', matches.half_minutes
  ) END`;

function selectListRows(database: Database, tournamentId: string): SelectQueryBuilder<DB, 'fixtures', FixtureListRow> {
  return database
    .selectFrom('fixtures')
    .leftJoin('matches', 'matches.tournamentFixtureId', 'fixtures.id')
    .leftJoin('users', 'users.id', 'fixtures.recorderId')
    .selectAll('fixtures')
    .select([selectFixtureMatch.as('startedMatch'), selectMatch.as('match'), 'users.displayName as recorderName'])
    .where('tournamentId', '=', tournamentId);
}

/** Returns up to `limit + 1` fixtures after the one at `cursorSequence`, without byes. */
export function listFixtureRows(
  database: Database,
  tournamentId: string,
  { filter, entrantId, limit }: FixtureListQuery,
  cursorSequence: number | undefined,
): Promise<FixtureListRow[]> {
  const isLatestFirst = filter === 'decided';
  let query = selectListRows(database, tournamentId).where('outcome', 'is distinct from', 'bye');
  if (filter !== 'all') {
    query = query.where('outcome', filter === 'decided' ? 'is not' : 'is', null);
  }
  if (entrantId !== undefined) {
    query = query.where(eb => eb('homeEntrantId', '=', entrantId).or('awayEntrantId', '=', entrantId));
  }
  if (cursorSequence !== undefined) {
    query = query.where('sequence', isLatestFirst ? '<' : '>', cursorSequence);
  }
  return query
    .orderBy('sequence', isLatestFirst ? 'desc' : 'asc')
    .limit(limit + 1)
    .execute();
}

export function listBracketRows(database: Database, tournamentId: string): Promise<FixtureListRow[]> {
  return selectListRows(database, tournamentId)
    .where('stage', '=', 'knockout')
    .orderBy('round')
    .orderBy('indexInRound')
    .execute();
}

export interface OpenFixtureRow extends FixtureRow, Pick<TournamentRow, 'matchFormat' | 'halfMinutes'> {
  tournamentName: string;
  matchId: string | null;
  matchVersion: number | null;
}

/** Selects the next undecided fixtures that have both sides and have not kicked off. */
function selectOpenFixtures(database: Database): SelectQueryBuilder<DB, 'fixtures', OpenFixtureRow> {
  return database
    .selectFrom('fixtures')
    .innerJoin('tournaments', 'tournaments.id', 'fixtures.tournamentId')
    .leftJoin('matches', 'matches.tournamentFixtureId', 'fixtures.id')
    .selectAll('fixtures')
    .select(['tournaments.name as tournamentName', 'matchFormat', 'tournaments.halfMinutes', 'matchVersion'])
    .select(sql<string | null>`CASE WHEN matches.status = 'scheduled' THEN matches.id END`.as('matchId'))
    .where('outcome', 'is', null)
    .where('homeEntrantId', 'is not', null)
    .where('awayEntrantId', 'is not', null)
    .where(eb => eb('matches.id', 'is', null).or('matches.status', 'not in', STARTED_MATCH_STATUSES))
    .orderBy('fixtures.scheduledAt')
    .orderBy('sequence')
    .limit(OPEN_FIXTURE_LIMIT);
}

/** Returns the open fixtures that the user is to record, as their recorder or by default as organiser. */
export function listOpenFixtureRows(database: Database, userId: string): Promise<OpenFixtureRow[]> {
  const fixtureIds = database
    .selectFrom('fixtures')
    .select('id')
    .where('recorderId', '=', userId)
    .unionAll(
      database
        .selectFrom('tournaments')
        .innerJoin('fixtures', 'fixtures.tournamentId', 'tournaments.id')
        .select('fixtures.id')
        .where('organiserId', '=', userId)
        .where('status', '=', 'running')
        .where('recorderId', 'is', null),
    );
  return selectOpenFixtures(database).where('fixtures.id', 'in', fixtureIds).execute();
}

/** One team, or every team that a player belongs to. */
export type TeamSelection = { teamId: string } | { memberId: string };

export function listTeamFixtureRows(database: Database, teams: TeamSelection): Promise<OpenFixtureRow[]> {
  const teamIds =
    'teamId' in teams
      ? [teams.teamId]
      : database.selectFrom('teamMembers').select('teamMembers.teamId').where('userId', '=', teams.memberId);
  const fixtureIds = database
    .selectFrom('entrants')
    .innerJoin('fixtures', 'fixtures.tournamentId', 'entrants.tournamentId')
    .select('fixtures.id')
    .where('teamId', 'in', teamIds)
    .where(sql<boolean>`entrants.id IN (home_entrant_id, away_entrant_id)`);
  return selectOpenFixtures(database).where('fixtures.id', 'in', fixtureIds).execute();
}
