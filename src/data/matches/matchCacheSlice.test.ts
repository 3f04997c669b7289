import { buildMatch, MATCH_ID } from '../../../dev/testing/matchFixtures';
import { matchCacheSlice, matchReceived, MAX_CACHED_MATCH_COUNT } from './matchCacheSlice';

function listIdsAfterBrowsing(firstMatch) {
  const browsedMatches = Array.from({ length: MAX_CACHED_MATCH_COUNT }, (_, index) =>
    buildMatch({ id: `match-${index}`, permissions: { isRecordingDevice: false } }),
  );
  const { matches } = [firstMatch, ...browsedMatches].reduce(
    (state, match) => matchCacheSlice.reducer(state, matchReceived(match)),
    undefined,
  );
  return matches.map(match => match.id);
}

it('keeps a match that this phone has yet to record', () => {
  expect(listIdsAfterBrowsing(buildMatch())).toContain(MATCH_ID);
});

it('evicts a match that this phone has finished', () => {
  expect(listIdsAfterBrowsing(buildMatch({ status: 'finished' }))).not.toContain(MATCH_ID);
});
