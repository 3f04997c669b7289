import { act } from '@testing-library/react-native';
import { buildLiveMatch, buildMatch, MATCH_ID } from '../../../dev/testing/matchFixtures';
import { advanceTime, buildErrorResponse, renderScreen } from '../../../dev/testing/render';
import { matchList } from '../matchLists/matchList';
import { useAppStore } from '../store/hooks';
import { useOpenFixture } from '../tournaments/useOpenFixture';
import { selectCachedMatch } from './matchCacheSlice';
import { useRecorderAssignmentSync } from './useRecorderAssignmentSync';

const HOME_ROUTE = 'GET /matches/home';
const FIXTURES_ROUTE = 'GET /fixtures/open';
const MATCH_ROUTE = `GET /matches/${MATCH_ID}`;

const { home, away } = buildMatch();
const FIXTURE = { id: 'final', stage: 'knockout', matchFormat: 5, halfMinutes: 20, home, away, matchId: null };

const buildFeed = live => ({ live, upcoming: [], results: [] });

async function renderLists(routes) {
  const hooks = {};
  function Probe() {
    Object.assign(hooks, { store: useAppStore(), openFixture: useOpenFixture() });
    useRecorderAssignmentSync();
    matchList.useList({});
    return null;
  }
  const { api, socket } = await renderScreen(<Probe />, { api: { [MATCH_ROUTE]: buildMatch(), ...routes } });
  await advanceTime(100);
  return {
    api,
    getCachedMatch: () => selectCachedMatch(hooks.store.getState(), MATCH_ID),
    openFixtureOffline: () => act(() => hooks.openFixture(FIXTURE)),
    async receive(eventName, payload?) {
      act(() => socket.receive(eventName, payload));
      await advanceTime(100);
    },
  };
}

it('caches a live match of Home', async () => {
  const phone = await renderLists({ [HOME_ROUTE]: buildFeed([buildLiveMatch()]) });

  expect(phone.getCachedMatch()).toBeDefined();
});

it('does not fetch a version that is cached', async () => {
  const phone = await renderLists({ [HOME_ROUTE]: buildFeed([buildLiveMatch()]) });

  await phone.receive('notifications:changed');

  expect(phone.api.requests.filter(({ route }) => route === MATCH_ROUTE)).toHaveLength(1);
});

it('fetches the new version after the notification of a hand-over', async () => {
  const phone = await renderLists({ [HOME_ROUTE]: buildFeed([buildLiveMatch()]) });
  const handedOverMatch = buildLiveMatch({ matchVersion: 2 });
  Object.assign(phone.api.routes, { [HOME_ROUTE]: buildFeed([handedOverMatch]), [MATCH_ROUTE]: handedOverMatch });

  await phone.receive('notifications:changed');

  expect(phone.getCachedMatch().matchVersion).toBe(2);
});

it.each([
  [true, { isRecorder: true }],
  [false, { isRecorder: false }],
  [false, { isRecorder: true, status: 'finished' }],
])('caches a match of another list: %s for %j', async (isCached, summary) => {
  const phone = await renderLists({ 'GET /matches': { items: [buildMatch(summary)], nextCursor: null } });

  expect(phone.getCachedMatch() !== undefined).toBe(isCached);
});

it('caches the match of a push that makes the user its recorder', async () => {
  const phone = await renderLists({});

  await phone.receive('push', { notification: { match: buildMatch({ isRecorder: true }) } });

  expect(phone.getCachedMatch()).toBeDefined();
});

describe('with an assigned fixture that has a match', () => {
  const routes = {
    [FIXTURES_ROUTE]: { fixtures: [{ ...FIXTURE, matchId: MATCH_ID, matchVersion: 1 }] },
    [MATCH_ROUTE]: buildMatch({ fixture: { id: FIXTURE.id } }),
  };

  it('opens that match offline from a list that predates it', async () => {
    const phone = await renderLists(routes);

    expect(await phone.openFixtureOffline()).toEqual({ ok: true, matchId: MATCH_ID });
  });

  it('removes the match from the cache once the fixture has lost it', async () => {
    const phone = await renderLists(routes);
    phone.api.routes[FIXTURES_ROUTE] = { fixtures: [FIXTURE] };
    phone.api.routes[MATCH_ROUTE] = buildErrorResponse(404, 'MATCH_NOT_FOUND');

    await phone.receive('notifications:changed');

    expect(phone.getCachedMatch()).toBeUndefined();
  });
});
