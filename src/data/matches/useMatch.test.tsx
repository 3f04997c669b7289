import { act } from '@testing-library/react-native';
import { buildLiveMatch, MATCH_ID } from '../../../dev/testing/matchFixtures';
import { advanceTime, buildErrorResponse, renderScreen } from '../../../dev/testing/render';
import { useMatch } from './useMatch';

const MATCH_ROUTE = `GET /matches/${MATCH_ID}`;

async function renderUseMatch(match = buildLiveMatch({ matchVersion: 5 })) {
  const hook = { result: null };
  function Probe() {
    hook.result = useMatch(MATCH_ID);
    return null;
  }
  const { api, socket } = await renderScreen(<Probe />, { api: { [MATCH_ROUTE]: match } });
  api.requests.length = 0;

  async function receive(eventName, payload) {
    act(() => socket.receive(eventName, payload));
    await advanceTime(50);
  }
  const receiveUpdate = update =>
    receive('match:updated', { ...match, firstEventIndex: 1, events: [], lastClientSeq: 2, ...update });
  const countFetches = () => api.requests.filter(({ route }) => route === MATCH_ROUTE).length;
  return { hook, api, socket, receive, receiveUpdate, countFetches };
}

it('applies the next version from the socket without a request', async () => {
  const { hook, receiveUpdate, countFetches } = await renderUseMatch();

  await receiveUpdate({ previousVersion: 5, matchVersion: 6, score: { home: 1, away: 0 } });

  expect(hook.result.currentData.score).toEqual({ home: 1, away: 0 });
  expect(countFetches()).toBe(0);
});

it('refetches when a version was missed', async () => {
  const { receiveUpdate, countFetches } = await renderUseMatch();

  await receiveUpdate({ previousVersion: 6, matchVersion: 7 });

  expect(countFetches()).toBe(1);
});

it('keeps the newer version when a late response carries an older one', async () => {
  const { hook, receiveUpdate } = await renderUseMatch();
  await receiveUpdate({ previousVersion: 5, matchVersion: 6 });

  void hook.result.refetch();
  await advanceTime(50);

  expect(hook.result.currentData.matchVersion).toBe(6);
});

it('polls every 10 s while the socket is down', async () => {
  const { hook, socket, countFetches } = await renderUseMatch();

  act(() => void socket.disconnect());
  await advanceTime(100);
  await advanceTime(21_000);

  expect(hook.result.isReconnecting).toBe(true);
  expect(countFetches()).toBe(2);
});

it('reports a cancelled match as missing', async () => {
  const { hook, api, receive } = await renderUseMatch();
  api.routes[MATCH_ROUTE] = buildErrorResponse(404, 'MATCH_NOT_FOUND');

  await receive('match:cancelled', { id: MATCH_ID });

  expect(hook.result).toMatchObject({ isMissing: true, currentData: undefined });
});
