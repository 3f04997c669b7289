import type { MatchFormat } from '../lineup';

export const REPLIES = ['in', 'out'] as const;
export type Reply = (typeof REPLIES)[number];

/** `waiting` is a reply of In that found no free spot. */
export const INVITATION_STATUSES = ['in', 'waiting', 'invited', 'out'] as const;
export type InvitationStatus = (typeof INVITATION_STATUSES)[number];

export const MAX_INVITATION_COUNT = 60;
const MIN_BALANCED_PLAYER_COUNT = 2;

/** The maximum is what two line-ups with full benches hold. */
export function getPlayerLimitRange(format: MatchFormat): { min: number; max: number } {
  return { min: MIN_BALANCED_PLAYER_COUNT, max: 4 * format };
}

/** Repeating In keeps the player's spot, or their index in the waiting list. */
export function resolveReply(status: InvitationStatus, reply: Reply, freeSpotCount: number): InvitationStatus {
  if (reply === 'out') {
    return 'out';
  }
  if (status === 'in' || status === 'waiting') {
    return status;
  }
  return freeSpotCount > 0 ? 'in' : 'waiting';
}

export function countFreeSpots(playerLimit: number, invitations: readonly { status: InvitationStatus }[]): number {
  return Math.max(0, playerLimit - invitations.filter(invitation => invitation.status === 'in').length);
}
