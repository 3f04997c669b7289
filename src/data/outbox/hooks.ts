import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Match } from '../api/endpoints.generated';
import type { MatchQueue, MatchQueues, Outbox } from './core';

export const OutboxContext = createContext<Outbox<Match> | null>(null);

export function useOutbox(): Outbox<Match> {
  const outbox = useContext(OutboxContext);
  if (outbox === null) {
    throw new Error('useOutbox requires a signed-in user');
  }
  return outbox;
}

export function useMatchQueues(): MatchQueues<Match> {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getQueues);
}

export function useMatchQueue(matchId: string | undefined): MatchQueue<Match> | undefined {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, () =>
    matchId === undefined ? undefined : outbox.getQueues()[matchId],
  );
}
