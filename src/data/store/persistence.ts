import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAnyOf, type Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type MigrationManifest } from 'redux-persist';
import { sessionEnded, sessionStarted } from '../auth/sessionSlice';

// With the default timeout, redux-persist overwrites the stored state when reading it takes over 5 seconds.
export const BASE_PERSIST_CONFIG = { storage: AsyncStorage, timeout: 0 };

export const isAccountChange = isAnyOf(sessionStarted, sessionEnded);

interface PersistableSlice<State> {
  name: string;
  reducer: Reducer<State>;
}

interface PersistOptions {
  migrations?: MigrationManifest;
  /** The minimum interval between writes, in milliseconds. */
  throttle?: number;
}

/** Persists a slice whose state is an object. Its version is the highest key of `migrations`, or 1. */
export function persistDeviceSlice<State extends object>(
  { name, reducer }: PersistableSlice<State>,
  { migrations = {}, throttle }: PersistOptions = {},
): Reducer<State> {
  const version = Math.max(1, ...Object.keys(migrations).map(Number));
  const config = { ...BASE_PERSIST_CONFIG, key: name, version, throttle, migrate: createMigrate(migrations) };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}

/** Persists a slice as `persistDeviceSlice` does, and resets it on sign-in and sign-out. */
export function persistAccountSlice<State extends object>(
  { name, reducer }: PersistableSlice<State>,
  options?: PersistOptions,
): Reducer<State> {
  const resettingReducer: Reducer<State> = (state, action) =>
    reducer(isAccountChange(action) ? undefined : state, action);
  return persistDeviceSlice({ name, reducer: resettingReducer }, options);
}
