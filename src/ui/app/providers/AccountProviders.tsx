import type { PropsWithChildren, ReactElement } from 'react';
import { selectAccount } from '../../../data/auth/accountSlice';
import { selectToken } from '../../../data/auth/sessionSlice';
import { CurrentUserContext } from '../../../data/auth/useCurrentUser';
import { OutboxProvider } from '../../../data/outbox/OutboxProvider';
import { RealtimeProvider } from '../../../data/realtime/RealtimeProvider';
import { useAppSelector } from '../../../data/store/hooks';
import { UnsentDataProvider } from '../../../data/unsentData/UnsentDataProvider';

/** Provides what exists only while a user is signed in. */
export function AccountProviders({ children }: PropsWithChildren): ReactElement | null {
  const account = useAppSelector(selectAccount);
  const token = useAppSelector(selectToken);
  if (account === null || token === null) {
    return null;
  }
  return (
    <CurrentUserContext key={account.id} value={account}>
      <RealtimeProvider token={token}>
        <UnsentDataProvider accountId={account.id}>
          <OutboxProvider accountId={account.id}>{children}</OutboxProvider>
        </UnsentDataProvider>
      </RealtimeProvider>
    </CurrentUserContext>
  );
}
