import { api, type SignInResult } from '../api/endpoints.generated';
import { sendApiRequest } from '../api/sendApiRequest';
import type { AppThunk } from '../store/store';
import { accountReceived } from './accountSlice';
import { loadCredentials, TOKEN_KEY } from './credentials';
import { credentialsLoaded, sessionEnded, sessionStarted } from './sessionSlice';
import { selectSessionStatus } from './sessionStatus';

/** Reads the credentials at launch. It makes a request only when there is a token but no stored account. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, deviceServices) => {
    dispatch(credentialsLoaded(await loadCredentials(deviceServices)));
    if (selectSessionStatus(getState()) === 'needsProfile') {
      await dispatch(api.endpoints.getAccount.initiate(undefined, { subscribe: false, forceRefetch: true }));
    }
  };
}

export function startSession({ token, account }: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    await secureStorage.setItem(TOKEN_KEY, token);
    dispatch(sessionStarted(token));
    dispatch(accountReceived(account));
  };
}

/** Signs out at once, also without a connection. The outbox stays stored under the account's id. */
export function signOut(): AppThunk {
  return dispatch => {
    void dispatch(sendApiRequest({ url: '/auth/session', method: 'DELETE' }));
    dispatch(sessionEnded());
  };
}
