import { Linking } from 'react-native';
import { streamGateway } from './streamGateway';

jest.mock('./EncodingCamera', () => {
  throw new Error('EncodingCamera was loaded');
});

it('does not load the camera with the app', () => {
  expect(() => jest.isolateModules(() => jest.requireActual('./streamGateway'))).not.toThrow();
});

describe('requestAuthorization', () => {
  function authorizeWithRedirects(...urls) {
    Linking.openURL.mockResolvedValue(undefined);
    Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
    const result = streamGateway.requestAuthorization('https://accounts.example/consent');
    urls.forEach(url => Linking.addEventListener.mock.lastCall[1]({ url }));
    return result;
  }

  it('resolves to the decoded state and code, ignoring other links', async () => {
    const result = await authorizeWithRedirects(
      'rondo://matches',
      'rondo://youtube-authorization?state=abc&code=4%2F0A#',
    );

    expect(result).toEqual({ state: 'abc', code: '4/0A' });
  });

  it('resolves to null when the user declines', async () => {
    expect(await authorizeWithRedirects('rondo://youtube-authorization?state=abc')).toBeNull();
  });
});
