import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Match } from '../api/endpoints.generated';
import { useIsRealtimeConnected } from '../realtime/hooks';
import { useAppDispatch, useOnResume } from '../store/hooks';
import type { Outbox } from './core';
import { OutboxContext } from './hooks';
import { openOutbox } from './openOutbox';

/** Renders its children once the account's outbox is loaded, and syncs it whenever the server may be reachable again. */
export function OutboxProvider({ accountId, children }: PropsWithChildren<{ accountId: string }>): ReactElement | null {
  const dispatch = useAppDispatch();
  const { showBoundary } = useErrorBoundary();
  const isConnected = useIsRealtimeConnected();
  const [outbox, setOutbox] = useState<Outbox<Match> | null>(null);

  useEffect(() => {
    dispatch(openOutbox(accountId)).then(setOutbox, showBoundary);
  }, [accountId, dispatch, showBoundary]);
  useEffect(() => () => outbox?.close(), [outbox]);

  useEffect(() => void outbox?.sync(), [outbox, isConnected]);
  useOnResume(() => void outbox?.sync());

  return outbox && <OutboxContext value={outbox}>{children}</OutboxContext>;
}
