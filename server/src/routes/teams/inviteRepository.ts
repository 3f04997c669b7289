import type { Insertable } from 'kysely';
import type { Database } from '../../database/database';
import type { TeamInvites } from '../../database/tables.generated';

export interface InviteRow {
  teamId: string;
  inviterId: string;
  inviterName: string;
}

export async function insertInvite(database: Database, invite: Insertable<TeamInvites>): Promise<void> {
  await database.insertInto('teamInvites').values(invite).execute();
}

/** An invite is valid until it expires, and only while its inviter is a captain. */
export function findValidInvite(database: Database, tokenHash: Buffer, now: Date): Promise<InviteRow | undefined> {
  return database
    .selectFrom('teamInvites as invite')
    .innerJoin('teamMembers as inviter', join =>
      join.onRef('inviter.teamId', '=', 'invite.teamId').onRef('inviter.userId', '=', 'invite.inviterId'),
    )
    .innerJoin('users', 'users.id', 'invite.inviterId')
    .select(['invite.teamId', 'invite.inviterId', 'users.displayName as inviterName'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .where('inviter.role', '=', 'captain')
    .executeTakeFirst();
}

export async function deleteTeamInvites(database: Database, teamId: string): Promise<void> {
  await database.deleteFrom('teamInvites').where('teamId', '=', teamId).execute();
}

export async function deleteExpiredInvites(database: Database, teamId: string, now: Date): Promise<void> {
  await database.deleteFrom('teamInvites').where('teamId', '=', teamId).where('expiresAt', '<=', now).execute();
}
