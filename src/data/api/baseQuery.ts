import {
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
  type FetchBaseQueryMeta,
} from '@reduxjs/toolkit/query';
import type { DeviceServices } from '../../device/deviceServices';
import { selectToken, sessionEnded, type StateWithSession } from '../auth/sessionSlice';
import { clockSampled } from '../store/serverClockSlice';

export const REQUEST_TIMEOUT_MS = 15_000;

export type AppBaseQuery = BaseQueryFn<string | FetchArgs, unknown, FetchBaseQueryError, object, FetchBaseQueryMeta>;

/** Sends the session token, samples the server's clock, and ends the session when the server refuses the token. */
export const baseQuery: AppBaseQuery = async (args, queryApi, extraOptions) => {
  const { apiBaseUrl, clock } = queryApi.extra as DeviceServices;
  const getToken = (): string | null => selectToken(queryApi.getState() as StateWithSession);
  const token = getToken();
  const sendRequest = fetchBaseQuery({
    baseUrl: apiBaseUrl,
    headers: token === null ? {} : { authorization: `Bearer ${token}` },
    timeout: REQUEST_TIMEOUT_MS,
  });

  const sentAt = clock.now();
  const result = await sendRequest(args, queryApi, extraOptions);

  const serverTime = result.meta?.response?.headers.get('x-server-time');
  if (serverTime) {
    queryApi.dispatch(clockSampled({ sentAt, receivedAt: clock.now(), serverTime: Number(serverTime) }));
  }
  // A late response to an earlier session's request must not end the current session.
  if (result.error?.status === 401 && token !== null && token === getToken()) {
    queryApi.dispatch(sessionEnded());
  }
  return result;
};
