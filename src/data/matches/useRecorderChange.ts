import { useDeviceServices } from '../../device/useDeviceServices';
import {
  useHandOverMatchMutation,
  useReclaimMatchMutation,
  useTakeOverMatchMutation,
} from '../api/endpoints.generated';
import { selectDeviceId } from '../auth/sessionSlice';
import { listCommandEpochs } from '../outbox/core';
import { useOutbox } from '../outbox/hooks';
import { useAppSelector } from '../store/hooks';
import { createStorageFailureHandler, SUCCESS, type ActionResult } from './actionResult';

interface RecorderChange {
  handOver: (userId: string) => Promise<ActionResult>;
  takeOver: () => Promise<ActionResult>;
  /** Makes this phone the recorder again, and sends the commands that were refused in the meantime. */
  reclaim: () => Promise<ActionResult>;
}

/** Each change needs a connection. It syncs first, so that the outbox knows exactly which commands the server has. */
export function useRecorderChange(matchId: string): RecorderChange {
  const outbox = useOutbox();
  const { errorReporter } = useDeviceServices();
  const deviceId = useAppSelector(selectDeviceId);
  const [handOverMatch] = useHandOverMatchMutation();
  const [takeOverMatch] = useTakeOverMatchMutation();
  const [reclaimMatch] = useReclaimMatchMutation();

  async function runAfterSync(change: () => Promise<ActionResult>, allowsRejection = false): Promise<ActionResult> {
    await outbox.sync();
    const queue = outbox.getQueues()[matchId];
    const isSettled = !queue?.entries.length || (allowsRejection && queue.rejection !== null);
    return isSettled ? change() : { ok: false, error: { code: 'UNSENT_CHANGES' } };
  }

  const toResult = ({ error }: { error?: unknown }): ActionResult => (error ? { ok: false, error } : SUCCESS);
  return {
    handOver: userId => runAfterSync(() => handOverMatch({ id: matchId, body: { deviceId, userId } }).then(toResult)),
    takeOver: () => runAfterSync(() => takeOverMatch({ id: matchId, body: { deviceId } }).then(toResult)),
    reclaim: () =>
      runAfterSync(async () => {
        const unsentEpochs = listCommandEpochs(outbox.getQueues()[matchId]);
        const { data: match, error } = await reclaimMatch({ id: matchId, body: { deviceId, unsentEpochs } });
        return match
          ? outbox.resumeRecording(match).then(() => SUCCESS, createStorageFailureHandler(errorReporter))
          : { ok: false, error };
      }, true),
  };
}
