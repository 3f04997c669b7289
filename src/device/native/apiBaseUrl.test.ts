import Config from 'react-native-config';
import { readApiBaseUrl } from './apiBaseUrl';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

it('uses the development machine in a debug build without API_URL', () => {
  Config.API_URL = '';

  expect(readApiBaseUrl()).toBe('http://localhost:3000');
});

describe('in a release build', () => {
  beforeEach(() => jest.replaceProperty(globalThis, '__DEV__', false));

  it('returns API_URL without a trailing slash', () => {
    Config.API_URL = 'https://rondo.example/';

    expect(readApiBaseUrl()).toBe('https://rondo.example');
  });

  it.each(['', 'http://rondo.example'])('refuses the API_URL "%s"', apiUrl => {
    Config.API_URL = apiUrl;

    expect(readApiBaseUrl).toThrow('API_URL must start with https://');
  });
});
