import type { Entrant } from '@rondo/football-rules/tournament';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../database/database';
import type { Entrants } from '../../database/tables.generated';
import type { EntrantIdentity } from './schemas';

export type EntrantRow = Selectable<Entrants> & EntrantIdentity;

/** Returns the entrants of the tournaments in seeding order, each with its team's current identity. */
export function listEntrants(database: Database, ...tournamentIds: string[]): Promise<EntrantRow[]> {
  return database
    .selectFrom('entrants')
    .leftJoin('teams', 'teams.id', 'entrants.teamId')
    .select(['tournamentId', 'entrants.id', 'teamId', 'seed', 'groupName', 'knockoutSeed'])
    .select(['withdrawalPolicy', 'withdrawalSequence', 'shortName', 'badgeUrl'])
    .select(eb => eb.fn.coalesce('teams.name', 'entrants.name').as('name'))
    .select(eb => eb.fn.coalesce('teams.colours', 'entrants.colours').as('colours'))
    .where(eb => eb('tournamentId', '=', eb.fn.any(eb.val(tournamentIds))))
    .orderBy('seed')
    .execute();
}

export async function insertEntrants(transaction: Database, entrants: Insertable<Entrants>[]): Promise<void> {
  await transaction.insertInto('entrants').values(entrants).execute();
}

export async function updateEntrant(
  transaction: Database,
  entrant: EntrantRow,
  changes: Updateable<Entrants>,
): Promise<void> {
  await transaction
    .updateTable('entrants')
    .set(changes)
    .where('tournamentId', '=', entrant.tournamentId)
    .where('id', '=', entrant.id)
    .execute();
}

export async function deleteEntrant(transaction: Database, { tournamentId, id }: EntrantRow): Promise<void> {
  await transaction.deleteFrom('entrants').where('tournamentId', '=', tournamentId).where('id', '=', id).execute();
}

export async function updateSeeds(transaction: Database, tournamentId: string, entrantIds: string[]): Promise<void> {
  await transaction
    .updateTable('entrants')
    .set({ seed: sql`array_position(${entrantIds}::uuid[], id)` })
    .where('tournamentId', '=', tournamentId)
    .execute();
}

/** Stores each entrant's group and knockout seed. */
export async function updateDraw(transaction: Database, tournamentId: string, entrants: Entrant[]): Promise<void> {
  await sql`
    UPDATE entrants SET group_name = draw."group", knockout_seed = draw."knockoutSeed"
    FROM json_to_recordset(${JSON.stringify(entrants)}) AS draw(id uuid, "group" text, "knockoutSeed" smallint)
    WHERE entrants.tournament_id = ${tournamentId} AND entrants.id = draw.id`.execute(transaction);
}

/** Removes the withdrawn entrants, and the groups and knockout seeds of the others. */
export async function clearDraw(transaction: Database, tournamentId: string): Promise<void> {
  await transaction
    .deleteFrom('entrants')
    .where('tournamentId', '=', tournamentId)
    .where('withdrawalPolicy', 'is not', null)
    .execute();
  await transaction
    .updateTable('entrants')
    .set({ groupName: null, knockoutSeed: null })
    .where('tournamentId', '=', tournamentId)
    .execute();
}

/** Returns the members of the teams still in the tournament: captains first, then by seed and time of joining. */
export async function listMemberIds(database: Database, tournamentId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('entrants')
    .innerJoin('teamMembers', 'teamMembers.teamId', 'entrants.teamId')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select('users.id')
    .where('tournamentId', '=', tournamentId)
    .where('withdrawalPolicy', 'is', null)
    .where('users.suspendedAt', 'is', null)
    .orderBy('role')
    .orderBy('seed')
    .orderBy('joinedAt')
    .execute();
  return rows.map(row => row.id);
}
