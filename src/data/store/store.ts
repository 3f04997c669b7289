import { configureStore, type Middleware, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { DeviceServices } from '../../device/deviceServices';
import { baseApi } from '../api/baseApi';
import { createQueryCachePersistConfig } from '../api/queryCachePersistence';
import { createTokenRemover } from '../auth/credentials';
import { prefetchListedMatches } from '../matches/prefetchListedMatches';
import { isAccountChange } from './persistence';
import { createRootReducer } from './rootReducer';
import type { AppStore, RootState } from './types';

const resetCacheOnAccountChange: Middleware = storeApi => next => action => {
  const result = next(action);
  if (isAccountChange(action)) {
    storeApi.dispatch(baseApi.util.resetApiState());
  }
  return result;
};

export function createAppStore(deviceServices: DeviceServices): AppStore {
  const { storage } = deviceServices;
  const reducer = persistReducer(createQueryCachePersistConfig<RootState>(storage), createRootReducer(storage));
  return configureStore({
    reducer: reducer as unknown as Reducer<RootState>,
    // The development checks traverse the whole query cache on every action, and redux-persist's actions fail them.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: deviceServices },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        baseApi.middleware,
        resetCacheOnAccountChange,
        prefetchListedMatches,
        createTokenRemover(deviceServices),
      ),
  });
}
