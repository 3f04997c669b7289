import { sql } from 'kysely';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { getUserRoom, publishRoomEvent } from '../../realtime/topics';
import { getUser, updateUser } from '../account/repository';
import { revokeUserSessions } from '../auth/sessionService';
import { removeUserFromAvailability } from '../availability/removal';
import { deleteSentMessages } from '../chats/removal';
import { removeUserFromGuestClaims } from '../guests/repository';
import { deleteUnusedMediaOfUser } from '../media/repository';
import { retractNotification } from '../notifications/enqueue';
import { deleteLinksOfCreator } from '../publicLinks/repository';
import { publishRankingChange } from '../rankings/changes';
import { removeYouTubeAccount } from '../streams/cleanUp';
import { removeUserFromTeams } from '../teams/rosterService';
import { removeUserFromTournaments } from '../tournaments/tournamentService';

const EMPTY_PROFILE = {
  email: null,
  displayName: '',
  searchName: '',
  photoUrl: null,
  country: '',
  cityName: '',
  cityKey: '',
  birthYear: null,
  lookingForGame: false,
};

async function deleteCircle(transaction: Database, userId: string): Promise<void> {
  const connections = await transaction
    .deleteFrom('connections')
    .where(eb => eb.or({ fromUserId: userId, toUserId: userId }))
    .returningAll()
    .execute();
  for (const { toUserId } of connections.filter(({ status }) => status === 'pending')) {
    await retractNotification(transaction, toUserId, { kind: 'connection_requested', actorId: userId });
  }
  const rooms = connections.flatMap(({ fromUserId, toUserId }) => [fromUserId, toUserId]).map(getUserRoom);
  await publishRoomEvent(transaction, { rooms, event: 'circle:changed' });
  await transaction
    .deleteFrom('blocks')
    .where(eb => eb.or({ blockerId: userId, blockedId: userId }))
    .execute();
  await transaction
    .deleteFrom('listingBans')
    .where(eb => eb.or({ recorderId: userId, userId }))
    .execute();
}

/** A report's free text can name its author or its subject. The user's reports of others stay open without it. */
async function deleteReportText(transaction: Database, userId: string): Promise<void> {
  await transaction.updateTable('reports').set({ details: null }).where('reporterId', '=', userId).execute();
  await sql`
    DELETE FROM reports
    WHERE target_id = ${userId} OR target_id IN (SELECT id FROM messages WHERE sender_id = ${userId})`.execute(
    transaction,
  );
}

/** Matches refer to the emptied users row, so their scores and the other players' ratings stay as they are. */
export function deleteAccount({ database, clock }: AppContext, userId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    const { email } = await getUser(transaction, userId);
    // Tournaments, matches, teams and chats are locked before users everywhere else, so they come first.
    await removeUserFromTournaments(transaction, userId);
    await removeYouTubeAccount(transaction, userId);
    await removeUserFromTeams(transaction, userId);
    await removeUserFromAvailability(transaction, userId, clock.now());
    await removeUserFromGuestClaims(transaction, userId);
    await deleteReportText(transaction, userId);
    await deleteSentMessages(transaction, userId);
    await updateUser(transaction, userId, { ...EMPTY_PROFILE, deletedAt: clock.now() });
    await deleteCircle(transaction, userId);
    await deleteLinksOfCreator(transaction, userId);
    await deleteUnusedMediaOfUser(transaction, userId);
    await transaction.deleteFrom('badges').where('userId', '=', userId).execute();
    await transaction.deleteFrom('notifications').where('userId', '=', userId).execute();
    await transaction.deleteFrom('mutedNotificationCategories').where('userId', '=', userId).execute();
    await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
    // Push installations and score pins are deleted with their sessions.
    await revokeUserSessions(transaction, userId);
    await publishRankingChange(transaction);
  });
}
