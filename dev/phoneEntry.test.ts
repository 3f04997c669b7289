import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, Linking } from 'react-native';
import { setGenericPassword } from 'react-native-keychain';
import { name as appName } from '../app.json';

// Only the libraries' native halves are missing in Jest. The entry, the adapters and the app are the real ones.
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  getGenericPassword: async () => false,
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ HapticFeedbackTypes: {} }));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

it('registers an app that opens the sign-in screen with the native device services', async () => {
  jest.useFakeTimers();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === appName);
  render(createElement(getRootComponent()));

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(setGenericPassword).toHaveBeenCalledWith('deviceId', expect.any(String), {
    service: 'app.rondo.mobile.deviceId',
    accessible: 'afterFirstUnlock',
  });
});
