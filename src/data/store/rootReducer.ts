import { combineReducers } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../device/keyValueStorage';
import { baseApi } from '../api/baseApi';
import { accountSlice } from '../auth/accountSlice';
import { sessionSlice } from '../auth/sessionSlice';
import { unsentMessagesSlice } from '../chat/unsentMessagesSlice';
import { imageQueueSlice } from '../media/imageQueueSlice';
import { recentPlayersSlice } from '../knownPlayers/recentPlayersSlice';
import { matchCacheSlice } from '../matches/matchCacheSlice';
import { notificationPermissionSlice } from '../notifications/notificationPermissionSlice';
import { scorePinSlice } from '../notifications/scorePinSlice';
import { createUnsentDataReducer } from '../unsentData/unsentData';
import { connectivitySlice } from './connectivity';
import { pendingLinkSlice } from './pendingLinkSlice';
import { createSlicePersisters } from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { serverClockSlice } from './serverClockSlice';

// A persisted reducer holds its writer in a closure, so each store needs its own.
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- RootState is inferred from the result.
export function createRootReducer(storage: KeyValueStorage) {
  const { persistAccountSlice, persistDeviceSlice } = createSlicePersisters(storage);
  return combineReducers({
    account: persistAccountSlice(accountSlice),
    api: baseApi.reducer,
    connectivity: connectivitySlice.reducer,
    imageQueue: createUnsentDataReducer(imageQueueSlice),
    matchCache: persistAccountSlice(matchCacheSlice, { throttle: 1000 }),
    notificationPermission: notificationPermissionSlice.reducer,
    pendingLink: persistDeviceSlice(pendingLinkSlice),
    preferences: persistDeviceSlice(preferencesSlice),
    recentPlayers: persistAccountSlice(recentPlayersSlice),
    scorePin: persistAccountSlice(scorePinSlice),
    serverClock: persistDeviceSlice(serverClockSlice),
    session: sessionSlice.reducer,
    unsentMessages: createUnsentDataReducer(unsentMessagesSlice),
  });
}
