import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useDeviceServices } from '../../device/useDeviceServices';
import { refetchActiveQueries } from '../api/refetchActiveQueries';
import { sessionEnded } from '../auth/sessionSlice';
import { useAppDispatch, useOnResume } from '../store/hooks';
import { RealtimeContext } from './hooks';
import { RealtimeClient } from './RealtimeClient';

export function RealtimeProvider({ token, children }: PropsWithChildren<{ token: string }>): ReactElement {
  const { apiBaseUrl } = useDeviceServices();
  const dispatch = useAppDispatch();
  const client = useMemo(
    () =>
      new RealtimeClient({
        url: apiBaseUrl,
        token,
        onUnauthenticated: () => dispatch(sessionEnded()),
        onResync: () => void dispatch(refetchActiveQueries()),
      }),
    [apiBaseUrl, token, dispatch],
  );
  useEffect(() => {
    client.connect();
    return () => client.disconnect();
  }, [client]);
  useOnResume(() => client.connect());
  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}
