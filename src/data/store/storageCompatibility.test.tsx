import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { MATCH_ID } from '../../../dev/testing/matchFixtures';
import { FakeSocket } from '../../../dev/testing/fakeSocket';
import { advanceTime, renderApp, renderScreen } from '../../../dev/testing/render';
import { useOutbox } from '../outbox/hooks';
import { useAppStore } from './hooks';
// Every key that release 0.1.0 writes, with values that it wrote. Never edit or regenerate this file.
import STORED_VALUES from './testing/storage-0.1.0.json';

const ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';
const SLICE_NAMES = [
  'account',
  'imageQueue',
  'matchCache',
  'pendingLink',
  'preferences',
  'recentPlayers',
  'scorePin',
  'serverClock',
  'unsentMessages',
];

beforeEach(async () => {
  jest.setSystemTime(new Date('2026-05-02T10:05:00Z'));
  await AsyncStorage.setMany(STORED_VALUES);
});

/** redux-persist stores each field of a slice as JSON inside a JSON object. */
function parseStoredSlice(name) {
  const { _persist: _, ...fields } = JSON.parse(STORED_VALUES[`persist:${name}`]);
  return Object.fromEntries(Object.entries(fields).map(([field, json]) => [field, JSON.parse(json)]));
}

/** Launches without a connection, and without the hooks that send or fetch. */
async function openStoredData() {
  const hooks = {};
  function Probe() {
    Object.assign(hooks, { store: useAppStore(), outbox: useOutbox() });
    return null;
  }
  const { unmount } = await renderScreen(<Probe />, { account: null });
  await advanceTime(2500);
  unmount();
  return { state: hooks.store.getState(), queues: hooks.outbox.getQueues() };
}

describe.each([
  ['first', 1],
  ['second', 2],
])('at the %s launch after 0.1.0', (_ordinal, launchCount) => {
  let openedData;

  beforeEach(async () => {
    for (let launch = 0; launch < launchCount; launch++) {
      openedData = await openStoredData();
    }
  });

  it.each(SLICE_NAMES)('opens the slice %s whole', name => {
    expect(openedData.state[name]).toMatchObject(parseStoredSlice(name));
  });

  it('opens the credentials', () => {
    expect(openedData.state.session).toEqual({ token: 'test-token', deviceId: STORED_VALUES['secure:deviceId'] });
  });

  it('opens the outbox whole', () => {
    expect(openedData.queues).toEqual(JSON.parse(STORED_VALUES[`outbox:${ACCOUNT_ID}`]).queues);
  });

  it('opens the cached Home', () => {
    const cacheKey = 'getHomeFeed(undefined)';

    expect(openedData.state.api.queries[cacheKey].data).toEqual(
      parseStoredSlice('queryCache').api.queries[cacheKey].data,
    );
  });
});

it('shows the unsent goal in the console, and sends the unsent message', async () => {
  await renderApp({ account: null, url: `rondo://matches/${MATCH_ID}/console` });
  await advanceTime(500);

  expect(screen.getByRole('button', { name: 'Goal, Reds' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Reds 1, Blues 0')).toBeOnTheScreen();
  expect(FakeSocket.latest.sentEvents).toContainEqual({
    name: 'chat:send',
    payload: expect.objectContaining({ text: 'Running late' }),
  });
});

it('keeps the unsent message for its author when the token is gone at the first launch', async () => {
  await AsyncStorage.removeItem('secure:sessionToken');

  await renderApp({ account: null });

  expect(await AsyncStorage.getItem(`unsent:${ACCOUNT_ID}`)).toContain('Running late');
});

it('gives the next account no message that 0.1.0 left without a profile', async () => {
  await AsyncStorage.removeMany(['secure:sessionToken', 'persist:account']);

  await renderApp({ account: null });

  expect(await AsyncStorage.getItem('persist:unsentMessages')).toBeNull();
});
