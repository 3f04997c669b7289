import { getGuestKey } from '@rondo/football-rules/team';
import { claimGuestEntry } from '@rondo/football-rules/weeklyGame';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { NotFoundError } from '../../http/errors';
import { settleInvitations } from '../availability/invitationList';
import { deleteInvitation, listInvitations, lockAvailability } from '../availability/repository';
import { lockMatch } from '../matches/repository';
import { saveMatchState } from '../matches/saveMatchState';
import { enqueueNotification, retractNotification } from '../notifications/enqueue';
import { findGuestHistories } from './history';
import { deleteClaims, deleteLinks, findClaim, type ClaimRow } from './repository';

async function transferEntry(transaction: Database, claim: ClaimRow, matchId: string, now: Date): Promise<void> {
  const match = await lockMatch(transaction, matchId);
  const lineups = match.status === 'finished' && claimGuestEntry(match.lineups, claim.guestName, claim.userId);
  if (lineups) {
    await saveMatchState(transaction, match, { state: { ...match, lineups }, actorId: claim.userId, now });
  }
}

/** Puts the player in the guest's stead on the recorder's lists, so that "Play again" never invites both. */
async function transferInvitations(transaction: Database, claim: ClaimRow, now: Date): Promise<void> {
  const { recorderId, userId, guestKey } = claim;
  const guestInvitations = await transaction
    .selectFrom('matchListings')
    .innerJoin('matches', 'matches.id', 'matchListings.matchId')
    .innerJoin('matchInvitations', 'matchInvitations.matchId', 'matches.id')
    .select(['matchInvitations.id', 'matchInvitations.matchId', 'guestName', 'matches.status'])
    .where(eb => eb.and({ subjectId: recorderId, recorderId }))
    .where('guestName', 'is not', null)
    .orderBy('matches.id')
    .execute();
  for (const { id, matchId, status } of guestInvitations.filter(row => getGuestKey(row.guestName ?? '') === guestKey)) {
    await lockAvailability(transaction, matchId);
    if ((await listInvitations(transaction, matchId)).some(invitation => invitation.userId === userId)) {
      await deleteInvitation(transaction, id);
    } else {
      await transaction.updateTable('matchInvitations').set({ userId, guestName: null }).where('id', '=', id).execute();
    }
    if (status === 'scheduled') {
      await settleInvitations(transaction, { id: matchId, recorderId }, now);
    }
  }
}

async function closeClaims(
  transaction: Database,
  claims: ClaimRow[],
  approvedId: string | null,
  now: Date,
): Promise<void> {
  for (const { id, recorderId, userId } of claims) {
    const kind = id === approvedId ? 'guest_claim_approved' : 'guest_claim_declined';
    await enqueueNotification(transaction, [userId], { kind, actorId: recorderId }, now);
    await retractNotification(transaction, recorderId, { kind: 'guest_claim_requested', actorId: userId });
  }
}

/**
 * Each match has its own transaction, because matches are locked before their players. The claim is closed last, so
 * an interrupted approval can be repeated.
 */
async function approveClaim(database: Database, claim: ClaimRow, now: Date): Promise<void> {
  const { recorderId, guestKey } = claim;
  const matchIds = (await findGuestHistories(database, recorderId)).get(guestKey)?.matchIds ?? [];
  for (const matchId of [...matchIds].reverse()) {
    await database.transaction().execute(transaction => transferEntry(transaction, claim, matchId, now));
  }
  await database.transaction().execute(async transaction => {
    await transferInvitations(transaction, claim, now);
    await deleteLinks(transaction, { recorderId, guestKey });
    await closeClaims(transaction, await deleteClaims(transaction, { recorderId, guestKey }), claim.id, now);
  });
}

export async function decideClaim(
  { database, clock }: AppContext,
  id: string,
  recorderId: string,
  isApproved: boolean,
): Promise<void> {
  const claim = await findClaim(database, { id, recorderId });
  if (!claim) {
    throw new NotFoundError('CLAIM_NOT_FOUND', `Recorder ${recorderId} has no open claim with the id ${id}`);
  }
  if (isApproved) {
    return approveClaim(database, claim, clock.now());
  }
  await database.transaction().execute(async transaction => {
    await closeClaims(transaction, await deleteClaims(transaction, { id, recorderId }), null, clock.now());
  });
}
