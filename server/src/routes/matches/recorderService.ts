import { listUserIds } from '@rondo/football-rules/lineup';
import { hasEnded } from '@rondo/football-rules/match';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { publishRoomEvent } from '../../realtime/topics';
import { enqueueNotification } from '../notifications/enqueue';
import { createRuleError } from './errors';
import { createSidesChangedError, haveSidesChanged } from './formerSides';
import type { MatchRecord } from './matchRecord';
import { findPermissions, isRecordingDevice, type Requester } from './permissions';
import { listMatchRooms } from './realtime/rooms';
import { lockMatch, updateHeartbeat, updateMatch } from './repository';

type Device = Required<Requester>;

interface RecorderChange extends Requester {
  now: Date;
  /** Whether the outgoing device can reclaim the match until the new recorder records an event. */
  isReclaimable: boolean;
}

/** Makes another user or device the recorder of a locked match, and restarts the command sequence. */
export function changeRecorder(
  transaction: Database,
  match: MatchRecord,
  change: RecorderChange,
): Promise<MatchRecord> {
  const isReclaimable = change.isReclaimable && match.recorderDeviceId !== null;
  return updateMatch(transaction, match, {
    recorderId: change.userId,
    recorderDeviceId: change.deviceId ?? null,
    recorderEpoch: match.recorderEpoch + 1,
    lastClientSeq: 0,
    lastHeartbeatAt: change.now,
    previousRecorderId: isReclaimable ? match.recorderId : null,
    previousDeviceId: isReclaimable ? match.recorderDeviceId : null,
  });
}

function changeLockedMatch(
  { database, clock }: AppContext,
  matchId: string,
  changeMatch: (transaction: Database, match: MatchRecord, now: Date) => Promise<void>,
): Promise<void> {
  return database
    .transaction()
    .execute(async transaction => changeMatch(transaction, await lockMatch(transaction, matchId), clock.now()));
}

function createNotRecorderError(match: MatchRecord, { deviceId }: Device): ConflictError {
  return new ConflictError('NOT_RECORDER', `deviceId ${deviceId} is not the recording device of match ${match.id}`);
}

export function recordHeartbeat(context: AppContext, matchId: string, device: Device): Promise<void> {
  return changeLockedMatch(context, matchId, async (transaction, match, now) => {
    if (!isRecordingDevice(match, device)) {
      throw createNotRecorderError(match, device);
    }
    await updateHeartbeat(transaction, matchId, now);
    await publishRoomEvent(transaction, {
      rooms: listMatchRooms(matchId),
      event: 'match:heartbeat',
      payload: { id: matchId, lastHeartbeatAt: now.getTime() },
    });
  });
}

export function handOverMatch(context: AppContext, matchId: string, device: Device, recorderId: string): Promise<void> {
  return changeLockedMatch(context, matchId, async (transaction, match, now) => {
    const isRepeatedRequest = match.recorderId === recorderId && match.previousRecorderId === device.userId;
    if (isRepeatedRequest) {
      return;
    }
    if (!isRecordingDevice(match, device)) {
      throw createNotRecorderError(match, device);
    }
    if (hasEnded(match.status)) {
      throw createRuleError({ code: 'MATCH_STATUS_INVALID', status: match.status });
    }
    if (recorderId === device.userId || !listUserIds(match.lineups).includes(recorderId)) {
      throw new ConflictError('RECORDER_NOT_LISTED', `userId ${recorderId} is not another listed player`);
    }
    const boundMatch = { ...match, recorderDeviceId: device.deviceId };
    await changeRecorder(transaction, boundMatch, { userId: recorderId, now, isReclaimable: true });
    await enqueueNotification(
      transaction,
      [recorderId],
      { kind: 'recorder_assigned', matchId, actorId: device.userId },
      now,
    );
  });
}

export function takeOverMatch(context: AppContext, matchId: string, device: Device): Promise<void> {
  return changeLockedMatch(context, matchId, async (transaction, match, now) => {
    const permissions = await findPermissions(transaction, match, device, now);
    if (permissions.isRecordingDevice) {
      return;
    }
    if (!permissions.canTakeOver) {
      throw new ForbiddenError('TAKE_OVER_FORBIDDEN', `userId ${device.userId} cannot take over match ${matchId} now`);
    }
    await changeRecorder(transaction, match, { ...device, now, isReclaimable: true });
  });
}

/** `unsentEpochs` are the epochs of the commands that the device will then send again in the current one. */
export function reclaimMatch(
  context: AppContext,
  matchId: string,
  device: Device,
  unsentEpochs: readonly number[] = [],
): Promise<void> {
  return changeLockedMatch(context, matchId, async (transaction, match, now) => {
    for (const recorderEpoch of unsentEpochs) {
      if (await haveSidesChanged(transaction, match, recorderEpoch)) {
        throw createSidesChangedError(matchId, recorderEpoch);
      }
    }
    const permissions = await findPermissions(transaction, match, device, now);
    if (permissions.isRecordingDevice) {
      return;
    }
    if (!permissions.canReclaim) {
      throw new ConflictError('RECLAIM_UNAVAILABLE', `deviceId ${device.deviceId} cannot reclaim match ${matchId}`);
    }
    await changeRecorder(transaction, match, { ...device, now, isReclaimable: false });
  });
}
