import { createContext, useContext } from 'react';
import type { Account } from '../api/endpoints.generated';

export const CurrentUserContext = createContext<Account | null>(null);

/** Returns the signed-in user's account. Only screens of a signed-in user can call it. */
export function useCurrentUser(): Account {
  const account = useContext(CurrentUserContext);
  if (account === null) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return account;
}
