import { useDeviceServices } from '../../device/useDeviceServices';
import { useOutbox } from '../outbox/hooks';
import { createStorageFailureHandler, SUCCESS, type ActionResult } from './actionResult';

type RejectionActions = Record<'retry' | 'discard' | 'dismiss', () => Promise<ActionResult>>;

/** The ways to resume a match's queue after the server has refused a change. */
export function useRejectionActions(matchId: string): RejectionActions {
  const outbox = useOutbox();
  const { errorReporter } = useDeviceServices();
  const toResult = (write: Promise<void>): Promise<ActionResult> =>
    write.then(() => SUCCESS, createStorageFailureHandler(errorReporter));
  return {
    retry: () => toResult(outbox.retryRejectedEntry(matchId)),
    discard: () => toResult(outbox.discardRejectedEntry(matchId)),
    dismiss: () => toResult(outbox.dismissQueue(matchId)),
  };
}
