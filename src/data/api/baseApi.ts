import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type CombinedState } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import { baseQuery } from './baseQuery';

export const QUERY_CACHE_KEY = 'queryCache';

// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The endpoints are injected later.
export type QueryCacheState = CombinedState<{}, never, 'api'>;

function extractRehydrationInfo(action: UnknownAction): QueryCacheState | undefined {
  const isCacheRehydration = action.type === REHYDRATE && action.key === QUERY_CACHE_KEY;
  return isCacheRehydration ? (action.payload as { api?: QueryCacheState } | undefined)?.api : undefined;
}

/** The API without endpoints. A screen shows its cached data at once and refetches it in the background. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  extractRehydrationInfo,
  keepUnusedDataFor: 24 * 60 * 60,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
