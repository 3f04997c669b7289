import { Linking } from 'react-native';
import { parseAuthorizationResult, type AuthorizationResult } from '../../streamGateway';

const REDIRECT_URL = 'rondo://youtube-authorization';

let cancelPendingRequest: (() => void) | undefined;

export function requestAuthorization(authorizationUrl: string): Promise<AuthorizationResult | null> {
  cancelPendingRequest?.();
  return new Promise((resolve, reject) => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(REDIRECT_URL)) finishRequest(parseAuthorizationResult(url));
    });
    function finishRequest(result: AuthorizationResult | null): void {
      subscription.remove();
      resolve(result);
    }
    cancelPendingRequest = () => finishRequest(null);
    Linking.openURL(authorizationUrl).catch(reject);
  });
}
