import { createSlice, type PayloadAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../../device/networkStatus';

// RTK Query's own copy of these flags is reset with the cache at sign-out.
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    networkStatusChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    appStateChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
});

const { networkStatusChanged, appStateChanged } = connectivitySlice.actions;

/** Mirrors the network and app state in the store, which refetches on reconnection and on return to the foreground. */
export function watchConnectivity(
  dispatch: ThunkDispatch<unknown, never, UnknownAction>,
  networkStatus: NetworkStatus,
): () => void {
  return setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    let wasOnline = true;
    const unsubscribeFromNetwork = networkStatus.subscribe(isOnline => {
      if (isOnline === wasOnline) {
        return;
      }
      wasOnline = isOnline;
      dispatch(networkStatusChanged(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
    });
    const appStateSubscription = AppState.addEventListener('change', appState => {
      const isForeground = appState === 'active';
      dispatch(appStateChanged(isForeground));
      dispatch(isForeground ? onFocus() : onFocusLost());
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  });
}
