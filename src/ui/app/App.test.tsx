import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildMatch } from '../../../dev/testing/matchFixtures';
import { advanceTime, buildErrorResponse, renderApp, TEST_ACCOUNT } from '../../../dev/testing/render';
import { TOKEN_KEY } from '../../data/auth/credentials';

beforeEach(() => void jest.mocked(AppState.addEventListener).mockClear());

function changeAppState(appState) {
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState)));
}

it('opens the sign-in screen on a fresh install', async () => {
  await renderApp({ account: null });

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('opens the tabs for a returning user before any response arrives', async () => {
  await renderApp({ api: { 'GET /me': () => new Promise(() => {}) } });

  expect(screen.getByLabelText('Rankings')).toBeOnTheScreen();
});

it('signs out and forgets the token when the server refuses it', async () => {
  const { services } = await renderApp({ api: { 'GET /me': buildErrorResponse(401, 'UNAUTHENTICATED') } });

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(await services.secureStorage.getItem(TOKEN_KEY)).toBeNull();
});

it('refetches what is on screen when the server asks for a resync', async () => {
  const { api, socket } = await renderApp();
  api.requests.length = 0;

  act(() => socket.receive('resync'));
  await advanceTime(20);

  expect(api.requests.map(request => request.route)).toContain('GET /me');
});

it('offers a restart and reports the error when secure storage fails', async () => {
  const error = new Error('Keychain is unavailable');
  jest.spyOn(console, 'error').mockImplementation(() => {});

  const { services } = await renderApp({
    setUpServices: ({ secureStorage }) => (secureStorage.getItem = () => Promise.reject(error)),
  });

  expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  expect(services.device.reportedErrors).toEqual([error]);
});

it('restarts on the tabs when the screen of the launch link has crashed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const playerId = '0b9f3c52-6d1e-4a7b-8c20-5e4f1a2b3c4d';
  await renderApp({ url: `rondo://players/${playerId}`, api: { [`GET /players/${playerId}`]: { id: playerId } } });

  fireEvent.press(await screen.findByRole('button', { name: 'Restart' }));
  await advanceTime(1000);

  expect(screen.getByLabelText('Rankings')).toBeOnTheScreen();
});

it('signs out when the socket refuses an expired token', async () => {
  const { socket } = await renderApp();

  act(() => socket.receive('connect_error', { data: { code: 'UNAUTHENTICATED' } }));

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('refetches Home and reconnects the socket on return to the foreground', async () => {
  const { api, socket } = await renderApp();
  changeAppState('background');
  act(() => void socket.disconnect());
  api.requests.length = 0;

  changeAppState('active');
  await advanceTime(20);

  expect(api.requests.map(request => request.route)).toContain('GET /matches/home');
  expect(socket.connected).toBe(true);
});

it('stores the caches at once when the app goes to the background', async () => {
  await renderApp({ api: { 'GET /matches/home': { live: [], upcoming: [buildMatch()], results: [] } } });

  changeAppState('background');
  await advanceTime();

  expect(await AsyncStorage.getItem('persist:queryCache')).toContain('Reds');
});

describe('with a token in the keychain and no stored profile', () => {
  const setUpServices = ({ secureStorage }) => void secureStorage.setItem(TOKEN_KEY, 'earlier-token');

  it('opens the tabs when the server returns the profile', async () => {
    await renderApp({ account: null, setUpServices, api: { 'GET /me': TEST_ACCOUNT } });

    expect(screen.getByLabelText('Rankings')).toBeOnTheScreen();
  });

  it('opens profile set-up when the server has no profile', async () => {
    await renderApp({ account: null, setUpServices, api: { 'GET /me': buildErrorResponse(403, 'PROFILE_REQUIRED') } });

    expect(screen.getByText('Your profile')).toBeOnTheScreen();
  });

  it.each([
    ['is unreachable', {}],
    ['fails', { 'GET /me': buildErrorResponse(500, 'INTERNAL_ERROR') }],
  ])('opens sign-in and keeps the token for the next launch when the server %s', async (_condition, api) => {
    const { services } = await renderApp({ account: null, setUpServices, api });

    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
    expect(await services.secureStorage.getItem(TOKEN_KEY)).toBe('earlier-token');
  });
});

describe('with a cached Home', () => {
  const feed = { live: [], upcoming: [buildMatch()], results: [] };
  const api = { 'GET /matches/home': () => new Promise(() => {}) };

  beforeEach(async () => {
    const { unmount } = await renderApp({ api: { 'GET /matches/home': feed } });
    await advanceTime(2500);
    unmount();
  });

  it('shows it after a relaunch, before any response arrives', async () => {
    await renderApp({ api });

    expect(screen.getByLabelText(/^Reds v Blues/)).toBeOnTheScreen();
  });

  it('removes it and the profile from storage when a launch finds no token', async () => {
    await renderApp({ setUpServices: ({ secureStorage }) => void secureStorage.removeItem(TOKEN_KEY) });
    await advanceTime(2500);

    expect(await AsyncStorage.getItem('persist:queryCache')).not.toContain('Reds');
    expect(await AsyncStorage.getItem('persist:account')).not.toContain(TEST_ACCOUNT.id);
  });

  it('removes it from storage when the session ends', async () => {
    expect(await AsyncStorage.getItem('persist:queryCache')).toContain('Reds');

    await renderApp({ api: { 'GET /me': buildErrorResponse(401, 'UNAUTHENTICATED') } });
    await advanceTime(2500);

    expect(await AsyncStorage.getItem('persist:queryCache')).not.toContain('Reds');
  });
});
