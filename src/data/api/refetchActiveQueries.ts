import type { AppThunk } from '../store/types';
import { baseApi } from './baseApi';

/** Refetches every query in use. Invalidating tags would also evict the unused ones, which offline use needs. */
export function refetchActiveQueries(): AppThunk<Promise<void>> {
  return async dispatch => {
    // A request in flight may predate the change, and RTK Query does not repeat one.
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    dispatch(baseApi.internalActions.onOnline());
  };
}
