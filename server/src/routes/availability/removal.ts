import type { Database } from '../../database/database';
import { retractNotification } from '../notifications/enqueue';
import { settleInvitations } from './invitationList';
import { deleteInvitation, lockAvailability } from './repository';

/** Frees the user's spots in scheduled matches: all of them, or those that `organiserId` organises. */
export async function withdrawInvitations(
  transaction: Database,
  { userId, organiserId }: { userId: string; organiserId?: string },
  now: Date,
): Promise<void> {
  const invitations = await transaction
    .selectFrom('matchInvitations')
    .innerJoin('matches', 'matches.id', 'matchInvitations.matchId')
    .select(['matchInvitations.id', 'matchId', 'recorderId'])
    .where(eb => eb.and({ userId, 'matches.status': 'scheduled', ...(organiserId && { recorderId: organiserId }) }))
    .orderBy('matchId')
    .execute();
  for (const { id, matchId, recorderId } of invitations) {
    await lockAvailability(transaction, matchId);
    await deleteInvitation(transaction, id);
    await retractNotification(transaction, userId, { kind: 'match_invitation', matchId, actorId: recorderId });
    await settleInvitations(transaction, { id: matchId, recorderId }, now);
  }
}

/** Deletes the user's replies, and the lists that the user organises. */
export async function removeUserFromAvailability(transaction: Database, userId: string, now: Date): Promise<void> {
  const organisedMatchIds = transaction
    .selectFrom('matchListings')
    .innerJoin('matches', 'matches.id', 'matchListings.matchId')
    .select('matches.id')
    .where(eb => eb.and({ subjectId: userId, recorderId: userId }));
  await transaction.deleteFrom('matchAvailability').where('matchId', 'in', organisedMatchIds).execute();
  await withdrawInvitations(transaction, { userId }, now);
  await transaction.deleteFrom('matchInvitations').where('userId', '=', userId).execute();
}
