import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { TOKEN_KEY } from '../../src/data/auth/credentials';
import { App } from '../../src/ui/app/App';
import { AccountProviders } from '../../src/ui/app/providers/AccountProviders';
import { AppProviders } from '../../src/ui/app/providers/AppProviders';
import { FeedbackProvider } from '../../src/ui/shared/components';
import { createFakeDeviceServices, type FakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { API_BASE_URL, installFakeApi, type ApiRoutes } from './fakeApi';
import { FakeSocket } from './fakeSocket';
import { TEST_ACCOUNT } from './testAccount';

export { buildErrorResponse } from './fakeApi';
export { TEST_ACCOUNT };

interface RenderOptions {
  api?: ApiRoutes;
  /** Null renders the app signed out. */
  account?: object | null;
  /** Runs before the first render. */
  setUpServices?: (services: FakeDeviceServices) => void;
}

// The bottom sheet causes both: it passes dependency arrays for the web, and Jest's views have no native handle.
const IGNORED_WARNING = /Dependencies should only be used on the web|Couldn't find the scrollable node handle/;
const logWarning = console.warn;
console.warn = (message, ...details) => IGNORED_WARNING.test(message) || logWarning(message, ...details);

// The query cache and redux-persist keep long timers, which must not outlive a test.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

/** Lets storage, requests and timers run for `durationMs` of fake time. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderWithServices(
  createElement: (services: FakeDeviceServices) => ReactElement,
  options: RenderOptions,
) {
  const { account = TEST_ACCOUNT, api: routes, setUpServices } = options;
  const services = createFakeDeviceServices(API_BASE_URL);
  const api = installFakeApi({ ...(account && { 'GET /me': account }), ...routes });
  if (account) {
    await services.secureStorage.setItem(TOKEN_KEY, 'test-token');
    const storedAccount = { profile: JSON.stringify(account), _persist: '{"version":1,"rehydrated":true}' };
    await AsyncStorage.setItem('persist:account', JSON.stringify(storedAccount));
  }
  setUpServices?.(services);
  const view = render(createElement(services));
  // Each step renders what the previous one loaded: the store, the outbox, the screen's requests.
  for (let step = 0; step < 4; step++) {
    await advanceTime(20);
  }
  return { ...view, services, api, socket: FakeSocket.latest };
}

const Stack = createNativeStackNavigator();

/** Renders `element` as the screen of a signed-in user, with `params` as its route parameters. */
export function renderScreen(element: ReactElement, options: RenderOptions & { params?: object } = {}) {
  return renderWithServices(
    services => (
      <AppProviders deviceServices={services}>
        <AccountProviders>
          <NavigationContainer>
            <FeedbackProvider>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Test" initialParams={options.params}>
                  {() => element}
                </Stack.Screen>
              </Stack.Navigator>
            </FeedbackProvider>
          </NavigationContainer>
        </AccountProviders>
      </AppProviders>
    ),
    options,
  );
}

/** Launches the whole app, with a deep link if `url` is given. Storage is kept, so a second call is a relaunch. */
export function renderApp(options: RenderOptions & { url?: string } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(options.url ?? null);
  return renderWithServices(services => <App deviceServices={services} />, options);
}
