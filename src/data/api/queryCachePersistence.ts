import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type PersistConfig } from 'redux-persist';
import type { KeyValueStorage } from '../../device/keyValueStorage';
import { BASE_PERSIST_CONFIG } from '../store/persistence';
import { QUERY_CACHE_KEY, type QueryCacheState } from './baseApi';
import type { Team } from './endpoints.generated';

/** Increment when a response changes incompatibly. A cache of another version is discarded. */
const QUERY_CACHE_VERSION = 1;
export const MAX_PERSISTED_QUERY_COUNT = 120;
/** The whole cache is parsed at launch, before the first screen. */
export const MAX_PERSISTED_CHARACTER_COUNT = 600_000;
const WRITE_INTERVAL_MS = 1000;
/** Home and the set-up of a match need these and the user's own teams without signal, so browsing must not evict them. */
const PRIORITY_ENDPOINT_NAMES: unknown[] = [
  'getHomeFeed',
  'listOwnFixtures',
  'listOpenFixtures',
  'listGamesPages',
  'listTeamsPages',
  'listGuests',
];

type QueryEntry = NonNullable<QueryCacheState['queries'][string]>;

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

/** An entry that is refetching, or whose refetch failed, still has data, but only a fulfilled one is rehydrated. */
function toFulfilledEntry(entry: QueryEntry): QueryEntry {
  return { ...entry, status: QueryStatus.fulfilled, error: undefined, data: keepFirstPage(entry.data) } as QueryEntry;
}

function hasPriority({ endpointName, data }: QueryEntry): boolean {
  return endpointName === 'getTeam'
    ? (data as Team).viewerRole !== null
    : PRIORITY_ENDPOINT_NAMES.includes(endpointName);
}

function compareEntries(first: QueryEntry, second: QueryEntry): number {
  const priorityDifference = Number(hasPriority(second)) - Number(hasPriority(first));
  return priorityDifference || (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0);
}

/** Returns the part of the cache that is stored: the priority queries, then the most recently fetched, within the limits. */
export function selectPersistedCache(cache: QueryCacheState): QueryCacheState {
  const newestEntries = Object.entries(cache.queries)
    .flatMap(([cacheKey, entry]) => (entry?.data === undefined ? [] : [{ cacheKey, entry: toFulfilledEntry(entry) }]))
    .sort((first, second) => compareEntries(first.entry, second.entry))
    .slice(0, MAX_PERSISTED_QUERY_COUNT);

  const persistedCache: QueryCacheState = { ...cache, queries: {}, mutations: {}, provided: { tags: {}, keys: {} } };
  let characterCount = 0;
  for (const { cacheKey, entry } of newestEntries) {
    const entryLength = JSON.stringify(entry).length;
    if (characterCount + entryLength <= MAX_PERSISTED_CHARACTER_COUNT) {
      characterCount += entryLength;
      persistedCache.queries[cacheKey] = entry;
      const tagsByCacheKey: Record<string, unknown> = cache.provided.keys;
      Object.assign(persistedCache.provided.keys, { [cacheKey]: tagsByCacheKey[cacheKey] ?? [] });
    }
  }
  return persistedCache;
}

export function createQueryCachePersistConfig<State>(storage: KeyValueStorage): PersistConfig<State> {
  return {
    ...BASE_PERSIST_CONFIG,
    storage,
    key: QUERY_CACHE_KEY,
    version: QUERY_CACHE_VERSION,
    whitelist: ['api'],
    throttle: WRITE_INTERVAL_MS,
    // baseApi merges the stored entries itself, through extractRehydrationInfo.
    stateReconciler: false,
    transforms: [createTransform(selectPersistedCache, null, { whitelist: ['api'] })],
    migrate: state => Promise.resolve(state?._persist.version === QUERY_CACHE_VERSION ? state : undefined),
  };
}
