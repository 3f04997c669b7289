import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../../database/database';
import type { TeamMembers, Users } from '../../database/tables.generated';
import type { TeamMember } from './schemas';

export interface MemberRow extends TeamMember {
  joinedAt: Date;
}

/** Returns the roster from goalkeepers to forwards, then by shirt number. */
export function listMembers(database: Database, teamId: string): Promise<MemberRow[]> {
  return database
    .selectFrom('teamMembers as member')
    .leftJoin('users', 'users.id', 'member.userId')
    .select(['member.id', 'userId', 'guestName', 'member.position', 'shirtNumber', 'role', 'joinedAt'])
    .select(['photoUrl', 'rating', sql<string>`coalesce(guest_name, display_name)`.as('name')])
    .where('teamId', '=', teamId)
    .orderBy('member.position')
    .orderBy('shirtNumber')
    .orderBy('joinedAt')
    .orderBy('member.id')
    .execute();
}

export function findActiveUser(database: Database, userId: string): Promise<Pick<Users, 'position'> | undefined> {
  return database
    .selectFrom('users')
    .select('position')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();
}

export async function listTeamIdsOfUser(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('teamMembers')
    .select('teamId')
    .where('userId', '=', userId)
    .orderBy('teamId')
    .execute();
  return rows.map(row => row.teamId);
}

export async function insertMember(database: Database, member: Insertable<TeamMembers>): Promise<void> {
  await database.insertInto('teamMembers').values(member).execute();
}

export async function updateMember(
  database: Database,
  memberId: string,
  changes: Updateable<TeamMembers>,
): Promise<void> {
  await database.updateTable('teamMembers').set(changes).where('id', '=', memberId).execute();
}

export async function deleteMember(database: Database, memberId: string): Promise<void> {
  await database.deleteFrom('teamMembers').where('id', '=', memberId).execute();
}
