import { isAnyOf, type Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type MigrationManifest } from 'redux-persist';
import type { KeyValueStorage } from '../../device/keyValueStorage';
import { sessionEnded, sessionStarted } from '../auth/sessionSlice';

// With the default timeout, redux-persist overwrites the stored state when reading it takes over 5 seconds.
export const BASE_PERSIST_CONFIG = { timeout: 0 };

export const isAccountChange = isAnyOf(sessionStarted, sessionEnded);

export function resetOnAccountChange<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(isAccountChange(action) ? undefined : state, action);
}

interface PersistOptions {
  /** The slice's version is the highest key, or 1. */
  migrations?: MigrationManifest;
  /** The minimum interval between writes, in milliseconds. */
  throttle?: number;
}

type PersistSlice = <State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  options?: PersistOptions,
) => Reducer<State>;

interface SlicePersisters {
  persistDeviceSlice: PersistSlice;
  /** Also resets the slice on sign-in and sign-out. */
  persistAccountSlice: PersistSlice;
}

export function createSlicePersisters(storage: KeyValueStorage): SlicePersisters {
  const persistDeviceSlice: PersistSlice = ({ name, reducer }, { migrations = {}, throttle } = {}) => {
    const version = Math.max(1, ...Object.keys(migrations).map(Number));
    const config = {
      ...BASE_PERSIST_CONFIG,
      storage,
      key: name,
      version,
      throttle,
      migrate: createMigrate(migrations),
    };
    return persistReducer(config, reducer) as unknown as typeof reducer;
  };
  const persistAccountSlice: PersistSlice = ({ name, reducer }, options) =>
    persistDeviceSlice({ name, reducer: resetOnAccountChange(reducer) }, options);
  return { persistDeviceSlice, persistAccountSlice };
}
