import { getPlayerLimitRange } from '@rondo/football-rules/weeklyGame';
import type { Database } from '../../database/database';
import { ConflictError } from '../../http/errors';
import type { MatchRecord } from '../matches/matchRecord';
import { publishAvailabilityChange, type InvitationList } from './invitationList';
import { listInvitations, lockAvailability, updateAvailability, type InvitationRow } from './repository';

function countConfirmedPlayers(invitations: readonly InvitationRow[]): number {
  return invitations.filter(invitation => invitation.status === 'in').length;
}

/**
 * The limit cannot drop below the number of players who are in, so nobody loses a confirmed spot to it. A limit that
 * `fitPlayerLimit` left above the format's maximum can only be lowered.
 */
export async function changePlayerLimit(list: InvitationList, playerLimit: number): Promise<void> {
  const range = getPlayerLimitRange(list.match.format);
  const min = Math.max(range.min, countConfirmedPlayers(list.invitations));
  const max = Math.max(range.max, list.availability.playerLimit);
  if (playerLimit < min || playerLimit > max) {
    const message = `playerLimit ${playerLimit} is outside ${min} to ${max}`;
    throw new ConflictError('PLAYER_LIMIT_INVALID', message, { min, max });
  }
  await updateAvailability(list.transaction, list.match.id, { playerLimit });
}

/** Lowers the limit to the maximum of the match's format, or to the number of players who are in if that is more. */
export async function fitPlayerLimit(transaction: Database, match: MatchRecord): Promise<void> {
  const availability = await lockAvailability(transaction, match.id);
  const { max } = getPlayerLimitRange(match.format);
  if (availability && availability.playerLimit > max) {
    const invitations = await listInvitations(transaction, match.id);
    await updateAvailability(transaction, match.id, { playerLimit: Math.max(max, countConfirmedPlayers(invitations)) });
    await publishAvailabilityChange(transaction, match, invitations);
  }
}
