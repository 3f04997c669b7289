import { useEffect, useRef } from 'react';
import { useAppDispatch, useAppSelector, useIsForeground, useIsOnline } from '../store/hooks';
import { selectNextQueuedImage } from './imageQueueSlice';
import { sendQueuedImages } from './sendQueuedImages';

export const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Sends queued images with exponential backoff, and at once when the network or app state changes. Mount it once. */
export function useImageQueueSender(): void {
  const dispatch = useAppDispatch();
  const nextEntryId = useAppSelector(state => selectNextQueuedImage(state)?.id);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  // Attempts run one after another, so that an older image can never overwrite a newer one.
  const lastAttempt = useRef(Promise.resolve(true));

  useEffect(() => {
    if (nextEntryId === undefined) {
      return undefined;
    }
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendWithRetry(retryDelayMs: number): Promise<void> {
      lastAttempt.current = lastAttempt.current.then(() => isCancelled || dispatch(sendQueuedImages()));
      if (!(await lastAttempt.current) && !isCancelled) {
        const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        retryTimer = setTimeout(() => void sendWithRetry(nextDelayMs), retryDelayMs);
      }
    }

    void sendWithRetry(INITIAL_RETRY_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [dispatch, nextEntryId, isOnline, isForeground]);
}
