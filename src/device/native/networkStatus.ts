import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../networkStatus';

export function createNetworkStatus(apiBaseUrl: string): NetworkStatus {
  // iOS does not report whether a network reaches the internet, so NetInfo polls a URL: by default one of Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health/live`,
    reachabilityTest: response => Promise.resolve(response.ok),
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
