import type { NetworkStatus } from '../../src/device/networkStatus';

export interface FakeNetworkStatus extends NetworkStatus {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const listeners = new Set<(isOnline: boolean) => void>();
  let currentStatus = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentStatus);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      currentStatus = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}
