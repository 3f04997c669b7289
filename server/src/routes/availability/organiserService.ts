import { getGuestKey } from '@rondo/football-rules/team';
import { type Reply } from '@rondo/football-rules/weeklyGame';
import type { AppContext } from '../../context';
import { ForbiddenError } from '../../http/errors';
import { getUser } from '../account/repository';
import { enqueueNotification, retractNotification } from '../notifications/enqueue';
import { findUnlistableUserIds } from '../safety/blocks';
import {
  changeInvitationsAsOrganiser,
  createNotInvitedError,
  listInviteeIds,
  type InvitationList,
} from './invitationList';
import { changePlayerLimit } from './playerLimit';
import { applyReply, requireListCapacity } from './replyService';
import { deleteInvitation, insertInvitations, updateAvailability, type InvitationRow } from './repository';
import type { Invitees, Settings } from './schemas';

const MAX_ANNOUNCEMENT_RECIPIENT_COUNT = 100;

interface InvitationKey {
  id: string;
  invitationId: string;
}

function requireInvitation({ match, invitations }: InvitationList, invitationId: string): InvitationRow {
  const invitation = invitations.find(candidate => candidate.id === invitationId);
  if (!invitation) {
    throw createNotInvitedError(match.id);
  }
  return invitation;
}

/** Skips those who are already invited. A guest cannot reply, so they join the queue for a spot at once. */
export function invitePlayers(
  context: AppContext,
  matchId: string,
  actorId: string,
  invitees: Invitees,
): Promise<void> {
  return changeInvitationsAsOrganiser(context, matchId, actorId, async ({ transaction, invitations, now }) => {
    const userIds = [...new Set(invitees.userIds)].filter(userId => !listInviteeIds(invitations).includes(userId));
    const [unlistableId] = await findUnlistableUserIds(transaction, actorId, userIds);
    if (unlistableId) {
      throw new ForbiddenError('PLAYER_NOT_INVITABLE', `User ${actorId} cannot invite user ${unlistableId}`);
    }
    const guestNamesByKey = new Map(invitees.guestNames.map(name => [getGuestKey(name), name]));
    invitations.forEach(({ guestName }) => guestName !== null && guestNamesByKey.delete(getGuestKey(guestName)));
    requireListCapacity(invitations.length + userIds.length + guestNamesByKey.size);

    await insertInvitations(transaction, matchId, [
      ...userIds.map(userId => ({ userId, status: userId === actorId ? 'waiting' : 'invited' }) as const),
      ...[...guestNamesByKey.values()].map(guestName => ({ guestName, status: 'waiting' }) as const),
    ]);
    await enqueueNotification(transaction, userIds, { kind: 'match_invitation', matchId, actorId }, now);
  });
}

export function replyForPlayer(context: AppContext, key: InvitationKey, actorId: string, reply: Reply): Promise<void> {
  return changeInvitationsAsOrganiser(context, key.id, actorId, list =>
    applyReply(list, requireInvitation(list, key.invitationId), { reply, actorId }),
  );
}

export function removeInvitation(context: AppContext, key: InvitationKey, actorId: string): Promise<void> {
  return changeInvitationsAsOrganiser(context, key.id, actorId, async list => {
    const { id, userId } = requireInvitation(list, key.invitationId);
    await deleteInvitation(list.transaction, id);
    if (userId !== null) {
      await retractNotification(list.transaction, userId, { kind: 'match_invitation', matchId: key.id, actorId });
    }
  });
}

async function openSpots({ transaction, match, availability, invitations, now }: InvitationList): Promise<void> {
  const { id: matchId, recorderId: actorId } = match;
  const { cityKey } = await getUser(transaction, actorId);
  await updateAvailability(transaction, matchId, { openCityKey: cityKey, wasAnnounced: true });
  if (availability.wasAnnounced) {
    return;
  }
  const players = await transaction
    .selectFrom('users')
    .select('id')
    .where(eb => eb.and({ cityKey, lookingForGame: true }))
    .orderBy(eb => eb.fn('random'))
    .limit(MAX_ANNOUNCEMENT_RECIPIENT_COUNT)
    .execute();
  const playerIds = players.map(player => player.id).filter(id => !listInviteeIds(invitations).includes(id));
  const unlistableIds = await findUnlistableUserIds(transaction, actorId, playerIds);
  const recipientIds = playerIds.filter(id => !unlistableIds.has(id));
  await enqueueNotification(transaction, recipientIds, { kind: 'spot_opened', matchId, actorId }, now);
}

export function changeSettings(
  context: AppContext,
  matchId: string,
  userId: string,
  settings: Settings,
): Promise<void> {
  return changeInvitationsAsOrganiser(context, matchId, userId, async list => {
    if (settings.playerLimit !== undefined) {
      await changePlayerLimit(list, settings.playerLimit);
    }
    if (settings.isOpen === true) {
      await openSpots(list);
    } else if (settings.isOpen === false) {
      await updateAvailability(list.transaction, matchId, { openCityKey: null });
    }
  });
}
