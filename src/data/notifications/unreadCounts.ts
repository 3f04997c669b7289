import { api, useGetUnreadCountsQuery, type UnreadCounts } from '../api/endpoints.generated';
import { useRealtimeEvent } from '../realtime/hooks';
import { useAppDispatch } from '../store/hooks';

const NO_UNREAD: UnreadCounts = { notificationCount: 0, messageCount: 0, requestCount: 0 };

/** Reads the counts that `useUnreadCountsSync` keeps current. It makes no request. */
export function useUnreadCounts(): UnreadCounts {
  return api.endpoints.getUnreadCounts.useQueryState(undefined, { selectFromResult: ({ data }) => data ?? NO_UNREAD });
}

export function useUnreadCountsSync(): void {
  const dispatch = useAppDispatch();
  useGetUnreadCountsQuery(undefined, { selectFromResult: () => ({}) });
  const refetchCounts = (): void => void dispatch(api.util.invalidateTags(['UnreadCounts']));
  useRealtimeEvent('notifications:changed', refetchCounts);
  useRealtimeEvent('chats:changed', refetchCounts);
  useRealtimeEvent('circle:changed', () => dispatch(api.util.invalidateTags(['UnreadCounts', 'Circle'])));
}
