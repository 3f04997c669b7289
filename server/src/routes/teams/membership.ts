import type { TeamRole } from '@rondo/football-rules/team';
import type { Database } from '../../database/database';

type OptionalTeamIds = readonly (string | null)[];

function removeNulls(teamIds: OptionalTeamIds): string[] {
  return teamIds.filter(teamId => teamId !== null);
}

/** Maps each of `teamIds` that the user belongs to, to the user's role. A team's owner is always a captain. */
export async function findTeamRoles(
  database: Database,
  userId: string,
  teamIds: OptionalTeamIds,
): Promise<Map<string, TeamRole>> {
  const rows = await database
    .selectFrom('teamMembers')
    .select(['teamId', 'role'])
    .where('userId', '=', userId)
    .where(eb => eb('teamId', '=', eb.fn.any(eb.val(removeNulls(teamIds)))))
    .execute();
  return new Map(rows.map(row => [row.teamId, row.role]));
}

export async function listCaptainIds(database: Database, teamIds: OptionalTeamIds): Promise<string[]> {
  const rows = await database
    .selectFrom('teamMembers')
    .select('userId')
    .distinct()
    .where(eb => eb('teamId', '=', eb.fn.any(eb.val(removeNulls(teamIds)))))
    .where('role', '=', 'captain')
    .execute();
  return rows.flatMap(row => row.userId ?? []);
}
