import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { persistStore, type Persistor } from 'redux-persist';
import type { KeyValueStorage } from '../../device/keyValueStorage';
import { useDeviceServices } from '../../device/useDeviceServices';
import { selectAccount } from '../auth/accountSlice';
import { restoreSession } from '../auth/sessionActions';
import { migrateUnsentData } from '../unsentData/migrateUnsentData';
import { watchConnectivity } from './connectivity';
import { createAppStore } from './store';
import type { AppStore } from './types';

/** Cache writes wait on a timer, which stops in the background, where the system can kill the app. */
function flushOnBackground(store: AppStore, persistor: Persistor): void {
  let wasForeground = true;
  store.subscribe(() => {
    const { isForeground } = store.getState().connectivity;
    const hasLeftForeground = wasForeground && !isForeground;
    wasForeground = isForeground;
    if (hasLeftForeground) {
      void persistor.flush();
    }
  });
}

async function restoreState(store: AppStore, storage: KeyValueStorage): Promise<void> {
  await new Promise<void>(resolve => flushOnBackground(store, persistStore(store, null, resolve)));
  await migrateUnsentData(storage, selectAccount(store.getState())?.id);
  await store.dispatch(restoreSession());
}

/** Renders its children once the stored state and the session have been read. */
export function StoreProvider({ children }: PropsWithChildren): ReactElement | null {
  const deviceServices = useDeviceServices();
  const { showBoundary } = useErrorBoundary();
  const [store] = useState(() => createAppStore(deviceServices));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => watchConnectivity(store.dispatch, deviceServices.networkStatus), [store, deviceServices]);
  useEffect(() => {
    restoreState(store, deviceServices.storage).then(() => setIsRestored(true), showBoundary);
  }, [store, deviceServices, showBoundary]);

  return isRestored ? <Provider store={store}>{children}</Provider> : null;
}
