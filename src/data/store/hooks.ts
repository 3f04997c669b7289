import { useEffect, useEffectEvent, useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Clock } from '../../device/clock';
import { useDeviceServices } from '../../device/useDeviceServices';
import { selectClockOffsetMs } from './serverClockSlice';
import type { AppDispatch, AppStore, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Whether the phone reports a connection. Use it for wording only, never to withhold a request. */
export function useIsOnline(): boolean {
  return useAppSelector(state => state.connectivity.isOnline);
}

export function useIsForeground(): boolean {
  return useAppSelector(state => state.connectivity.isForeground);
}

/** Returns the phone's clock corrected to server time. The object is stable and reading it causes no render. */
export function useServerClock(): Clock {
  const { clock } = useDeviceServices();
  const store = useAppStore();
  return useMemo(() => ({ now: () => clock.now() + selectClockOffsetMs(store.getState()) }), [clock, store]);
}

/** Calls `callback` when the phone regains its connection, and when the app returns to the foreground. */
export function useOnResume(callback: () => void): void {
  const store = useAppStore();
  const handleResume = useEffectEvent(callback);
  useEffect(() => {
    let previous = store.getState().connectivity;
    return store.subscribe(() => {
      const current = store.getState().connectivity;
      const hasResumed = (current.isOnline && !previous.isOnline) || (current.isForeground && !previous.isForeground);
      previous = current;
      if (hasResumed) {
        handleResume();
      }
    });
  }, [store]);
}
