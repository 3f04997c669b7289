import type { TeamRole } from '@rondo/football-rules/team';
import { sql, type Insertable, type RawBuilder, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../database/database';
import type { Teams } from '../../database/tables.generated';
import { isInPrefixSearchPage } from '../../database/textSearch';
import { TEAM_SUMMARY_COLUMNS, type TeamSummary } from './summaries';

export type TeamRow = Selectable<Teams>;

/** The normalised name and the id, by which team lists are ordered. */
export type TeamSortKey = [string, string];

type SortableTeam = TeamSummary & { searchName: string };

export function findTeam(database: Database, teamId: string): Promise<TeamRow | undefined> {
  return database.selectFrom('teams').selectAll().where('id', '=', teamId).executeTakeFirst();
}

/** Every change to a team or its roster takes this lock, so the checks on roles, size and shirt numbers cannot race. */
export function lockTeam(transaction: Database, teamId: string): Promise<TeamRow | undefined> {
  return transaction.selectFrom('teams').selectAll().where('id', '=', teamId).forNoKeyUpdate().executeTakeFirst();
}

export function insertTeam(database: Database, team: Insertable<Teams>): Promise<TeamRow> {
  return database.insertInto('teams').values(team).returningAll().executeTakeFirstOrThrow();
}

export async function updateTeam(database: Database, teamId: string, changes: Updateable<Teams>): Promise<void> {
  await database.updateTable('teams').set(changes).where('id', '=', teamId).execute();
}

export async function countOwnedTeams(database: Database, userId: string): Promise<number> {
  const { teamCount } = await database
    .selectFrom('teams')
    .select(eb => eb.fn.countAll<number>().as('teamCount'))
    .where('ownerId', '=', userId)
    .executeTakeFirstOrThrow();
  return teamCount;
}

function isAfter(sortKey: TeamSortKey | undefined): RawBuilder<boolean> {
  return sortKey ? sql`(teams.search_name, teams.id) > (${sortKey[0]}, ${sortKey[1]})` : sql`true`;
}

function selectTeamPage(database: Database, after: TeamSortKey | undefined, limit: number) {
  return database
    .selectFrom('teams')
    .select([...TEAM_SUMMARY_COLUMNS, 'teams.searchName'])
    .where(isAfter(after))
    .orderBy('teams.searchName')
    .orderBy('teams.id')
    .limit(limit);
}

export function listTeamsOfUser(
  database: Database,
  userId: string,
  after: TeamSortKey | undefined,
  limit: number,
): Promise<(SortableTeam & { viewerRole: TeamRole; memberCount: number })[]> {
  return selectTeamPage(database, after, limit)
    .innerJoin('teamMembers', 'teamMembers.teamId', 'teams.id')
    .select([
      'teamMembers.role as viewerRole',
      sql<number>`(SELECT count(*) FROM team_members WHERE team_id = teams.id)`.as('memberCount'),
    ])
    .where('teamMembers.userId', '=', userId)
    .execute();
}

/** Finds active teams with a word that starts with each of `prefixes`, which may contain only letters and digits. */
export function listTeamsByPrefixes(
  database: Database,
  prefixes: string[],
  after: TeamSortKey | undefined,
  limit: number,
): Promise<SortableTeam[]> {
  const condition = sql<boolean>`owner_id IS NOT NULL AND ${isAfter(after)}`;
  return selectTeamPage(database, after, limit)
    .where(isInPrefixSearchPage({ table: 'teams', prefixes, condition, limit }))
    .execute();
}
