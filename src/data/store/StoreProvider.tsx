import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { useDeviceServices } from '../../device/useDeviceServices';
import { restoreSession } from '../auth/sessionActions';
import { watchConnectivity } from './connectivity';
import { createAppStore, type AppStore } from './store';

async function restoreState(store: AppStore): Promise<void> {
  await new Promise<void>(resolve => persistStore(store, null, resolve));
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
    restoreState(store).then(() => setIsRestored(true), showBoundary);
  }, [store, showBoundary]);

  return isRestored ? <Provider store={store}>{children}</Provider> : null;
}
