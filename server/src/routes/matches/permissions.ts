import { listUserIds, SIDES, type Side } from '@rondo/football-rules/lineup';
import { CORRECTION_WINDOW_MS, hasEnded, HEARTBEAT_TIMEOUT_MS } from '@rondo/football-rules/match';
import type { TeamRole } from '@rondo/football-rules/team';
import type { Database } from '../../database/database';
import { findTeamRoles } from '../teams/membership';
import { listTeamIds, type MatchRecord } from './matchRecord';
import type { MatchPermissions } from './schemas';

export interface Requester {
  userId: string;
  deviceId?: string;
}

export function isRecordingDevice(
  match: Pick<MatchRecord, 'recorderId' | 'recorderDeviceId'>,
  { userId, deviceId }: Requester,
): boolean {
  return match.recorderId === userId && (match.recorderDeviceId === null || match.recorderDeviceId === deviceId);
}

/** True when the user's role lets them change the match after it has ended. */
export function isCorrectionAllowed(match: MatchRecord, userId: string, now: Date): boolean {
  const isWindowOpen = match.endedAt === null || now.getTime() - match.endedAt.getTime() <= CORRECTION_WINDOW_MS;
  return !match.voided && (match.organiserId === userId || (match.recorderId === userId && isWindowOpen));
}

/** No heartbeat is due from a scheduled match before its kick-off time. */
function isRecorderOutOfContact(match: MatchRecord, now: Date): boolean {
  const lastContactMs = Math.max(match.lastHeartbeatAt?.getTime() ?? 0, match.startsAt.getTime());
  return now.getTime() - lastContactMs >= HEARTBEAT_TIMEOUT_MS;
}

function listEditableLineupSides(match: MatchRecord, requester: Requester, captainedSides: Side[]): Side[] {
  if (hasEnded(match.status)) {
    return [];
  }
  if (isRecordingDevice(match, requester)) {
    return [...SIDES];
  }
  if (match.status !== 'scheduled') {
    return [];
  }
  return match.recorderId === requester.userId ? [...SIDES] : captainedSides;
}

/** `teamRoles` maps the ids of the match's teams that the requester belongs to, to the requester's role. */
export function getPermissions(
  match: MatchRecord,
  requester: Requester,
  teamRoles: ReadonlyMap<string, TeamRole>,
  now: Date,
): MatchPermissions {
  const { userId, deviceId } = requester;
  const isRecorder = match.recorderId === userId;
  const isOrganiser = match.organiserId === userId;
  const isEnded = hasEnded(match.status);
  const isRecording = isRecordingDevice(match, requester);
  const canCorrect = isEnded && isCorrectionAllowed(match, userId, now);
  const captainedSides = SIDES.filter(side => teamRoles.get(match[`${side}TeamId`] ?? '') === 'captain');
  const canCaptainTakeOver = captainedSides.length > 0 && isRecorderOutOfContact(match, now);
  const isListed = listUserIds(match.lineups).includes(userId);

  return {
    isRecorder,
    isRecordingDevice: isRecording,
    canEdit: isRecorder && match.status === 'scheduled' && match.tournamentFixtureId === null,
    editableLineupSides: listEditableLineupSides(match, requester, captainedSides),
    canTakeOver: !isRecording && (isEnded ? canCorrect : isRecorder || isOrganiser || canCaptainTakeOver),
    canReclaim: match.previousRecorderId === userId && match.previousDeviceId === deviceId,
    canCorrect,
    canStream: !isEnded && (isRecorder || isListed || captainedSides.length > 0),
    canSeePrivateDetails: isRecorder || isOrganiser || match.creatorId === userId || teamRoles.size > 0 || isListed,
  };
}

/** `canSeePrivateDetails` governs the venue, guests' full names and public links. */
export async function findPermissions(
  database: Database,
  match: MatchRecord,
  requester: Requester,
  now: Date,
): Promise<MatchPermissions> {
  return getPermissions(match, requester, await findTeamRoles(database, requester.userId, listTeamIds(match)), now);
}
