import { useCallback, useEffect, useRef } from 'react';

/**
 * Returns a function that refetches the query. RTK Query ignores a refetch during a request, whose response may
 * predate the change, so such a call is repeated when that request ends.
 */
export function useQueuedRefetch({ isFetching, refetch }: { isFetching: boolean; refetch: () => unknown }): () => void {
  const isQueued = useRef(false);
  useEffect(() => {
    if (isQueued.current && !isFetching) {
      isQueued.current = false;
      refetch();
    }
  }, [isFetching, refetch]);

  return useCallback(() => {
    isQueued.current = isFetching;
    if (!isFetching) {
      refetch();
    }
  }, [isFetching, refetch]);
}
