import type { BadgeKind } from '@rondo/football-rules/badge';
import type { NotificationCategory } from '@rondo/football-rules/social';

/** What a notification can refer to. `actorId` is the user who caused it, and is never a recipient. */
export interface NotificationSubjects {
  actorId?: string;
  matchId?: string;
  teamId?: string;
  tournamentId?: string;
  badgeKind?: BadgeKind;
  /** The kick-off time of a cancelled match, in ISO 8601. */
  kickOffAt?: string;
}

interface KindDefinition {
  category: NotificationCategory;
  /** The subjects that a payload of this kind must have. Two payloads that agree on them collapse into one. */
  subjects: readonly (keyof NotificationSubjects)[];
}

/** A new kind needs a row here, and its text and icon in the app's notifications feature. */
export const NOTIFICATION_KINDS = {
  message: { category: 'messages', subjects: ['actorId'] },
  connection_requested: { category: 'connections', subjects: ['actorId'] },
  connection_accepted: { category: 'connections', subjects: ['actorId'] },
  added_to_lineup: { category: 'selections', subjects: ['matchId', 'actorId'] },
  match_invitation: { category: 'selections', subjects: ['matchId', 'actorId'] },
  match_moved: { category: 'selections', subjects: ['matchId'] },
  match_cancelled: { category: 'selections', subjects: ['kickOffAt', 'actorId'] },
  spot_opened: { category: 'selections', subjects: ['matchId', 'actorId'] },
  spot_confirmed: { category: 'selections', subjects: ['matchId'] },
  player_dropped_out: { category: 'selections', subjects: ['matchId', 'actorId'] },
  guest_claim_requested: { category: 'connections', subjects: ['actorId'] },
  guest_claim_approved: { category: 'connections', subjects: ['actorId'] },
  guest_claim_declined: { category: 'connections', subjects: ['actorId'] },
  added_to_team: { category: 'selections', subjects: ['teamId', 'actorId'] },
  team_added_to_match: { category: 'selections', subjects: ['matchId', 'teamId', 'actorId'] },
  team_added_to_tournament: { category: 'selections', subjects: ['tournamentId', 'teamId', 'actorId'] },
  recorder_assigned: { category: 'selections', subjects: ['matchId', 'actorId'] },
  fixture_assigned: { category: 'selections', subjects: ['tournamentId', 'actorId'] },
  fixtures_delayed: { category: 'kickOffs', subjects: ['tournamentId'] },
  kick_off: { category: 'kickOffs', subjects: ['matchId'] },
  result: { category: 'results', subjects: ['matchId'] },
  result_corrected: { category: 'results', subjects: ['matchId'] },
  badge_earned: { category: 'badges', subjects: ['badgeKind'] },
} as const satisfies Record<string, KindDefinition>;

export type NotificationKind = keyof typeof NOTIFICATION_KINDS;

export type NotificationPayload = {
  [Kind in NotificationKind]: { kind: Kind } & NotificationSubjects &
    Required<Pick<NotificationSubjects, (typeof NOTIFICATION_KINDS)[Kind]['subjects'][number]>>;
}[NotificationKind];

export function getCollapseKey(payload: NotificationPayload): string {
  return [payload.kind, ...NOTIFICATION_KINDS[payload.kind].subjects.map(subject => payload[subject])].join(':');
}
