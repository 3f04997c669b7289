import { sendApiRequest } from '../api/sendApiRequest';
import { getOutboxStorageKey } from '../outbox/core';
import type { AppThunk } from '../store/types';
import { removeUnsentData } from '../unsentData/unsentDataStorage';
import { sessionEnded } from './sessionSlice';

/** Resolves to the request's error, or to undefined once the account is deleted and signed out. */
export function deleteAccount(accountId: string): AppThunk<Promise<unknown>> {
  return async (dispatch, _getState, { storage }) => {
    // The server disconnects the socket before it responds, and the resulting cache reset would abort a mutation.
    const { error } = await dispatch(sendApiRequest({ url: '/me', method: 'DELETE' }));
    if (error === undefined) {
      dispatch(sessionEnded());
      // These outlast an ordinary sign-out.
      await Promise.all([storage.removeItem(getOutboxStorageKey(accountId)), removeUnsentData(storage, accountId)]);
    }
    return error;
  };
}
