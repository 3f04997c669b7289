import { countFreeSpots, MAX_INVITATION_COUNT, resolveReply, type Reply } from '@rondo/football-rules/weeklyGame';
import type { AppContext } from '../../context';
import { ConflictError } from '../../http/errors';
import { enqueueNotification, retractNotification } from '../notifications/enqueue';
import { changeInvitations, createNotInvitedError, type InvitationList } from './invitationList';
import { insertInvitations, storeReply, type InvitationRow } from './repository';
import { canSeeAvailability } from './viewService';

export function requireListCapacity(invitationCount: number): void {
  if (invitationCount > MAX_INVITATION_COUNT) {
    throw new ConflictError('TOO_MANY_INVITATIONS', `${invitationCount} invitations exceed ${MAX_INVITATION_COUNT}`, {
      maxCount: MAX_INVITATION_COUNT,
    });
  }
}

export async function applyReply(
  { transaction, match, availability, invitations, now }: InvitationList,
  invitation: InvitationRow,
  { reply, actorId }: { reply: Reply; actorId: string },
): Promise<void> {
  const status = resolveReply(invitation.status, reply, countFreeSpots(availability.playerLimit, invitations));
  const isOwnReply = invitation.userId === actorId;
  await storeReply(transaction, invitation.id, { status, isOwnReply });

  const dropOut = { kind: 'player_dropped_out', matchId: match.id, actorId } as const;
  if (isOwnReply && invitation.status === 'in' && status === 'out') {
    await enqueueNotification(transaction, [match.recorderId], dropOut, now);
  } else if (isOwnReply && invitation.status === 'out' && status !== 'out') {
    await retractNotification(transaction, match.recorderId, dropOut);
  }
}

/** Stores the reply of an invited player, of the organiser, or of a player to whom the match is open. */
export function replyToMatch(context: AppContext, matchId: string, userId: string, reply: Reply): Promise<void> {
  return changeInvitations(context, matchId, async list => {
    const { transaction, availability, invitations } = list;
    const invitation = invitations.find(candidate => candidate.userId === userId);
    if (invitation) {
      return applyReply(list, invitation, { reply, actorId: userId });
    }
    if (!(await canSeeAvailability(transaction, matchId, userId))) {
      throw createNotInvitedError(matchId);
    }
    requireListCapacity(invitations.length + 1);
    const status = resolveReply('invited', reply, countFreeSpots(availability.playerLimit, invitations));
    await insertInvitations(transaction, matchId, [{ userId, status, isOwnReply: true }]);
  });
}
