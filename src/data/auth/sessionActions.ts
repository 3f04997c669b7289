import type { Account, SignInResult } from '../api/endpoints.generated';
import { sendApiRequest } from '../api/sendApiRequest';
import type { AppThunk } from '../store/types';
import { accountReceived } from './accountSlice';
import { loadCredentials, TOKEN_KEY } from './credentials';
import { credentialsLoaded, sessionEnded, sessionStarted } from './sessionSlice';
import { selectSessionStatus } from './sessionStatus';

/** The status of `GET /me` for a valid session whose user has not created a profile. */
const PROFILE_REQUIRED_STATUS = 403;

/**
 * Reads the credentials at launch. It makes a request only when there is a token but no stored account, which means an
 * unfinished sign-up or, because the iOS keychain outlasts the app, a reinstall. Without the server's answer as to which,
 * it opens sign-in, and leaves the token in the keychain for the next launch.
 */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, deviceServices) => {
    const credentials = await loadCredentials(deviceServices);
    dispatch(credentialsLoaded(credentials));
    if (credentials.token === null) {
      // The last user's profile and caches are still stored if the app was killed before it had cleared them.
      dispatch(sessionEnded());
    }
    if (selectSessionStatus(getState()) !== 'needsProfile') {
      return;
    }
    const { data, error } = await dispatch(sendApiRequest({ url: '/me' }));
    if (error === undefined) {
      dispatch(accountReceived(data as Account));
    } else if (error.status !== PROFILE_REQUIRED_STATUS) {
      dispatch(credentialsLoaded({ ...credentials, token: null }));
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

/** Signs out at once, also without a connection. The outbox and the unsent data stay stored under the account's id. */
export function signOut(): AppThunk {
  return dispatch => {
    void dispatch(sendApiRequest({ url: '/auth/session', method: 'DELETE' }));
    dispatch(sessionEnded());
  };
}
