import type { Database } from '../../database/database';
import type { MatchRecord } from '../matches/matchRecord';
import { enqueueNotification } from '../notifications/enqueue';
import type { NotificationPayload } from '../notifications/payload';
import { listInviteeIds, publishAvailabilityChange } from './invitationList';
import { listInvitations } from './repository';

async function notifyInvitees(
  transaction: Database,
  match: MatchRecord,
  payload: NotificationPayload,
  now: Date,
): Promise<void> {
  const invitations = await listInvitations(transaction, match.id);
  if (invitations.length > 0) {
    await enqueueNotification(transaction, listInviteeIds(invitations), payload, now);
    await publishAvailabilityChange(transaction, match, invitations);
  }
}

/** Tells the invited players of a new kick-off time or venue. */
export async function notifyMatchMoved(
  transaction: Database,
  previousMatch: MatchRecord,
  match: MatchRecord,
  now: Date,
): Promise<void> {
  if (match.scheduledAt.getTime() !== previousMatch.scheduledAt.getTime() || match.venue !== previousMatch.venue) {
    await notifyInvitees(
      transaction,
      match,
      { kind: 'match_moved', matchId: match.id, actorId: match.recorderId },
      now,
    );
  }
}

/** Call before deleting the match. The payload has the kick-off time, because the match's id will name nothing. */
export function notifyMatchCancelled(transaction: Database, match: MatchRecord, now: Date): Promise<void> {
  const kickOffAt = match.scheduledAt.toISOString();
  return notifyInvitees(transaction, match, { kind: 'match_cancelled', kickOffAt, actorId: match.recorderId }, now);
}
