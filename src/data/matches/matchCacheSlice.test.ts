import { buildMatch, MATCH_ID } from '../../../dev/testing/matchFixtures';
import { matchCacheSlice, matchReceived, MAX_MATCH_TO_RECORD_COUNT, MAX_OTHER_MATCH_COUNT } from './matchCacheSlice';

function buildMatches(count, overrides) {
  return Array.from({ length: count }, (_, index) => buildMatch({ id: `match-${index}`, ...overrides }));
}

function listCachedIds(...receivedMatches) {
  const { matches } = receivedMatches.reduce(
    (state, match) => matchCacheSlice.reducer(state, matchReceived(match)),
    undefined,
  );
  return matches.map(match => match.id);
}

const BROWSED_MATCHES = buildMatches(MAX_OTHER_MATCH_COUNT, { permissions: { isRecordingDevice: false } });
const DISTANT_MATCHES = buildMatches(100, { startsAt: '2999-01-01T10:00:00.000Z' });

it('keeps a match that this phone has yet to record', () => {
  expect(listCachedIds(buildMatch(), ...BROWSED_MATCHES)).toContain(MATCH_ID);
});

it('evicts a match that this phone has finished', () => {
  expect(listCachedIds(buildMatch({ status: 'finished' }), ...BROWSED_MATCHES)).not.toContain(MATCH_ID);
});

it('keeps today’s match when more distant ones to record exceed the limit', () => {
  expect(listCachedIds(buildMatch({ startsAt: new Date().toISOString() }), ...DISTANT_MATCHES)).toContain(MATCH_ID);
});

it('holds no more matches than its two limits allow', () => {
  expect(listCachedIds(...DISTANT_MATCHES)).toHaveLength(MAX_MATCH_TO_RECORD_COUNT + MAX_OTHER_MATCH_COUNT);
});
