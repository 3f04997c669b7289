import type { RootState } from '../store/types';
import { selectAccount } from './accountSlice';
import { selectToken } from './sessionSlice';

export type SessionStatus = 'signedOut' | 'needsProfile' | 'signedIn';

export function selectSessionStatus(state: RootState): SessionStatus {
  if (selectToken(state) === null) {
    return 'signedOut';
  }
  return selectAccount(state) === null ? 'needsProfile' : 'signedIn';
}
