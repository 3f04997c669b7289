import {
  MAX_PERSISTED_CHARACTER_COUNT,
  MAX_PERSISTED_QUERY_COUNT,
  selectPersistedCache,
} from './queryCachePersistence';

function persistQueries(queries) {
  return selectPersistedCache({ queries, mutations: {}, provided: { tags: {}, keys: {} } }).queries;
}

it('keeps the data of a query whose refetch failed', () => {
  const queries = persistQueries({ home: { status: 'rejected', data: [1], error: { status: 'FETCH_ERROR' } } });

  expect(queries.home).toEqual({ status: 'fulfilled', data: [1] });
});

it('keeps only the first page of a list', () => {
  const queries = persistQueries({ list: { data: { pages: ['first', 'second'], pageParams: [null, 'cursor'] } } });

  expect(queries.list.data).toEqual({ pages: ['first'], pageParams: [null] });
});

it('drops the least recently fetched query beyond the count limit', () => {
  const entries = Array.from({ length: MAX_PERSISTED_QUERY_COUNT + 1 }, (_, index) => [
    `query${index}`,
    { data: index, fulfilledTimeStamp: index },
  ]);

  const queries = persistQueries(Object.fromEntries(entries));

  expect(Object.keys(queries)).toHaveLength(MAX_PERSISTED_QUERY_COUNT);
  expect(queries.query0).toBeUndefined();
});

it('skips a response that exceeds the size limit', () => {
  const queries = persistQueries({ large: { data: 'x'.repeat(MAX_PERSISTED_CHARACTER_COUNT) }, small: { data: 'x' } });

  expect(Object.keys(queries)).toEqual(['small']);
});

it.each([
  ['Home', { endpointName: 'getHomeFeed', data: {} }, true],
  ['the fixtures to record', { endpointName: 'listOpenFixtures', data: {} }, true],
  ['the roster of an own team', { endpointName: 'getTeam', data: { viewerRole: 'player' } }, true],
  ['the roster of another team', { endpointName: 'getTeam', data: { viewerRole: null } }, false],
])('decides whether to keep %s when newer queries fill the cache', (_name, oldestEntry, isKept) => {
  const searches = Array.from({ length: MAX_PERSISTED_QUERY_COUNT }, (_, index) => [
    `search${index}`,
    { endpointName: 'searchPlayers', data: index, fulfilledTimeStamp: 2 },
  ]);

  const queries = persistQueries({
    ...Object.fromEntries(searches),
    oldest: { ...oldestEntry, fulfilledTimeStamp: 1 },
  });

  expect('oldest' in queries).toBe(isKept);
});
