import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { DeviceServices } from '../../device/deviceServices';
import { useDeviceServices } from '../../device/useDeviceServices';
import { selectAccount } from '../auth/accountSlice';
import { useAppStore } from '../store/hooks';
import type { AppStore } from '../store/types';
import { unsentDataLoaded, type UnsentData } from './unsentData';
import { loadUnsentData, saveUnsentData } from './unsentDataStorage';

/** Puts `loadedData` in the store, and writes each later change in order. Returns the function that stops this. */
function persistUnsentData(
  store: AppStore,
  { storage, errorReporter }: DeviceServices,
  accountId: string,
  loadedData: UnsentData,
): () => void {
  let latestData = loadedData;
  let storedData = loadedData;
  let lastWrite = Promise.resolve();

  async function writeLatestData(): Promise<void> {
    const data = latestData;
    if (data !== storedData) {
      await saveUnsentData(storage, accountId, data, storedData);
      storedData = data;
    }
  }

  store.dispatch(unsentDataLoaded(loadedData));
  return store.subscribe(() => {
    const state = store.getState();
    const { unsentMessages, imageQueue } = state;
    const hasChanged = unsentMessages !== latestData.unsentMessages || imageQueue !== latestData.imageQueue;
    // The end of a session empties the slices together with the account, and that must not reach storage.
    if (hasChanged && selectAccount(state)?.id === accountId) {
      latestData = { unsentMessages, imageQueue };
      lastWrite = lastWrite.then(writeLatestData).catch((error: unknown) => errorReporter.captureError(error));
    }
  });
}

/** Renders its children once the account's unsent messages, drafts and images are in the store. */
export function UnsentDataProvider({ accountId, children }: PropsWithChildren<{ accountId: string }>): ReactNode {
  const store = useAppStore();
  const deviceServices = useDeviceServices();
  const { showBoundary } = useErrorBoundary();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    let isCancelled = false;
    let stopPersisting: (() => void) | undefined;
    loadUnsentData(deviceServices.storage, accountId).then(loadedData => {
      if (!isCancelled) {
        stopPersisting = persistUnsentData(store, deviceServices, accountId, loadedData);
        setIsLoaded(true);
      }
    }, showBoundary);
    return () => {
      isCancelled = true;
      stopPersisting?.();
    };
  }, [accountId, deviceServices, showBoundary, store]);

  return isLoaded ? children : null;
}
