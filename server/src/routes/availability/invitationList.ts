import { countFreeSpots } from '@rondo/football-rules/weeklyGame';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ForbiddenError, NotFoundError } from '../../http/errors';
import { getUserRoom, publishRoomEvent } from '../../realtime/topics';
import { createMatchNotFoundError, createRuleError } from '../matches/errors';
import type { MatchRecord } from '../matches/matchRecord';
import { getRoom } from '../matches/realtime/rooms';
import { findMatch } from '../matches/repository';
import { enqueueNotification } from '../notifications/enqueue';
import * as repository from './repository';

/** A scheduled match with its locked invitations. */
export interface InvitationList {
  transaction: Database;
  match: MatchRecord;
  availability: repository.AvailabilityRow;
  invitations: repository.InvitationRow[];
  now: Date;
}

export function createNotInvitedError(matchId: string): NotFoundError {
  return new NotFoundError('INVITATION_NOT_FOUND', `Match ${matchId} has no such invitation`);
}

export function requireScheduled(match: MatchRecord | undefined, matchId: string): MatchRecord {
  if (!match) {
    throw createMatchNotFoundError(matchId);
  }
  if (match.status !== 'scheduled') {
    throw createRuleError({ code: 'MATCH_STATUS_INVALID', status: match.status });
  }
  return match;
}

/** The match's recorder organises it. */
export function requireOrganiser(match: MatchRecord, userId: string): MatchRecord {
  if (match.recorderId !== userId) {
    throw new ForbiddenError('NOT_MATCH_ORGANISER', `Only the recorder can organise match ${match.id}`);
  }
  return match;
}

export function listInviteeIds(invitations: readonly { userId?: string | null }[]): string[] {
  return invitations.flatMap(invitation => invitation.userId ?? []);
}

export function publishAvailabilityChange(
  transaction: Database,
  { id, recorderId }: Pick<MatchRecord, 'id' | 'recorderId'>,
  invitations: readonly repository.InvitationRow[],
): Promise<void> {
  const rooms = [getRoom('match', id), ...[recorderId, ...listInviteeIds(invitations)].map(getUserRoom)];
  return publishRoomEvent(transaction, { rooms, event: 'availability:changed', payload: { id } });
}

/** Gives each free spot to the player who has waited longest, and tells the viewers to refetch the list. */
export async function settleInvitations(
  transaction: Database,
  { id: matchId, recorderId }: Pick<MatchRecord, 'id' | 'recorderId'>,
  now: Date,
): Promise<void> {
  const availability = await repository.findAvailability(transaction, matchId);
  const invitations = await repository.listInvitations(transaction, matchId);
  const promoted = invitations
    .filter(invitation => invitation.status === 'waiting')
    .slice(0, countFreeSpots(availability?.playerLimit ?? 0, invitations));
  await repository.admitInvitations(
    transaction,
    promoted.map(invitation => invitation.id),
  );
  const confirmation = { kind: 'spot_confirmed', matchId, actorId: recorderId } as const;
  await enqueueNotification(transaction, listInviteeIds(promoted), confirmation, now);
  await publishAvailabilityChange(transaction, { id: matchId, recorderId }, invitations);
}

async function applyChange(
  transaction: Database,
  match: MatchRecord,
  now: Date,
  change: (list: InvitationList) => Promise<void>,
): Promise<void> {
  const availability = await repository.lockAvailability(transaction, match.id);
  if (!availability) {
    throw createNotInvitedError(match.id);
  }
  const invitations = await repository.listInvitations(transaction, match.id);
  await change({ transaction, match, availability, invitations, now });
  await settleInvitations(transaction, match, now);
}

/** Runs `change` under the list's lock, so that simultaneous replies cannot take the same spot. */
export function changeInvitations(
  { database, clock }: AppContext,
  matchId: string,
  change: (list: InvitationList) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const match = requireScheduled(await findMatch(transaction, matchId), matchId);
    await applyChange(transaction, match, clock.now(), change);
  });
}

/** Like `changeInvitations`, for the organiser only. Their first change creates the list. */
export function changeInvitationsAsOrganiser(
  { database, clock }: AppContext,
  matchId: string,
  userId: string,
  change: (list: InvitationList) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const match = requireOrganiser(requireScheduled(await findMatch(transaction, matchId), matchId), userId);
    await repository.insertMissingAvailability(transaction, { matchId, playerLimit: 2 * match.format });
    await applyChange(transaction, match, clock.now(), change);
  });
}
