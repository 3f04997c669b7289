import type { BaseQueryApi, FetchArgs } from '@reduxjs/toolkit/query';
import type { AppThunk } from '../store/types';
import { baseQuery } from './baseQuery';

/** Sends a request outside the query cache: it invalidates no tag, and a cache reset does not abort it. */
export function sendApiRequest(args: FetchArgs): AppThunk<Promise<Awaited<ReturnType<typeof baseQuery>>>> {
  return async (dispatch, getState, extra) => {
    const controller = new AbortController();
    const queryApi: BaseQueryApi = {
      dispatch,
      getState,
      extra,
      signal: controller.signal,
      abort: () => controller.abort(),
      endpoint: args.url,
      type: 'mutation',
    };
    return await baseQuery(args, queryApi, {});
  };
}
