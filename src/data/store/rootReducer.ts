import { combineReducers } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { sessionSlice } from '../auth/sessionSlice';
import { connectivitySlice } from './connectivity';
import { persistDeviceSlice } from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { serverClockSlice } from './serverClockSlice';

// A persisted reducer holds its writer in a closure, so each store needs its own.
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- RootState is inferred from the result.
export function createRootReducer() {
  return combineReducers({
    api: baseApi.reducer,
    connectivity: connectivitySlice.reducer,
    preferences: persistDeviceSlice(preferencesSlice),
    serverClock: persistDeviceSlice(serverClockSlice),
    session: sessionSlice.reducer,
  });
}
