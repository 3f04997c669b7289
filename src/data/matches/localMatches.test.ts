import { buildMatch, MATCH_ID } from '../../../dev/testing/matchFixtures';
import { createQueue } from '../outbox/core/queueUpdates';
import { KICK_OFF } from '../outbox/core/testing/testOutbox';
import { mergeLocalMatches } from './localMatches';

const FETCHED_AT = 1_000_000;

function buildQueues(match, overrides = {}) {
  return { [MATCH_ID]: { ...createQueue(match, 0), ...overrides } };
}

it('adds a match that the server does not have yet', () => {
  const queues = buildQueues(buildMatch({ matchVersion: 0 }), { entries: [{ type: 'create', id: 'a', body: {} }] });

  expect(mergeLocalMatches([], queues, FETCHED_AT)).toMatchObject([{ id: MATCH_ID }]);
});

it('keeps a synced match until the list has been fetched again', () => {
  const queues = buildQueues(buildMatch(), { updatedAt: FETCHED_AT + 1 });

  expect(mergeLocalMatches([], queues, FETCHED_AT)).toHaveLength(1);
  expect(mergeLocalMatches([], queues, FETCHED_AT + 60_000)).toEqual([]);
});

it('shows an unsent edit in place of the listed match', () => {
  const entries = [{ type: 'update', id: 'a', body: {}, changes: { halfMinutes: 30 } }];

  expect(mergeLocalMatches([buildMatch()], buildQueues(buildMatch(), { entries }), FETCHED_AT)).toMatchObject([
    { halfMinutes: 30 },
  ]);
});

it('dates a match by its unsent kick-off', () => {
  const startsAt = '2026-06-01T18:00:00.000Z';
  const command = {
    ...KICK_OFF,
    id: 'a',
    clientSeq: 1,
    clientTimestamp: Date.parse(startsAt),
    period: 1,
    elapsedSec: 0,
  };
  const entries = [{ type: 'command', id: 'a', recorderEpoch: 1, command }];

  expect(mergeLocalMatches([], buildQueues(buildMatch(), { entries }), FETCHED_AT)).toMatchObject([{ startsAt }]);
});

it('hides a match whose cancellation is unsent', () => {
  const queues = buildQueues(buildMatch(), { entries: [{ type: 'cancel', id: 'a' }] });

  expect(mergeLocalMatches([buildMatch()], queues, FETCHED_AT)).toEqual([]);
});

it('prefers a listed match that is newer than the stored one', () => {
  const listedMatch = buildMatch({ matchVersion: 9 });

  expect(mergeLocalMatches([listedMatch], buildQueues(buildMatch()), FETCHED_AT)).toEqual([listedMatch]);
});
