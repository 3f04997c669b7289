import { z } from 'zod';
import type { Database } from '../../database/database';
import { idSchema } from '../../http/schemas';

export const teamSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    shortName: z.string(),
    colours: z.array(z.string()).length(2),
    badgeUrl: z.string().nullable(),
    city: z.string(),
  })
  .meta({ id: 'TeamSummary' });

export type TeamSummary = z.infer<typeof teamSummarySchema>;

export const TEAM_SUMMARY_COLUMNS = [
  'teams.id',
  'teams.name',
  'teams.shortName',
  'teams.colours',
  'teams.badgeUrl',
  'teams.cityName as city',
] as const;

/** Maps each known id to its team, in one query. */
export async function findTeamSummaries(
  database: Database,
  teamIds: readonly (string | null)[],
): Promise<Map<string, TeamSummary>> {
  const teams = await database
    .selectFrom('teams')
    .select(TEAM_SUMMARY_COLUMNS)
    .where(eb => eb('id', '=', eb.fn.any(eb.val(teamIds.filter(teamId => teamId !== null)))))
    .execute();
  return new Map(teams.map(team => [team.id, team]));
}
