import { useGetHomeFeedQuery, useListOpenFixturesQuery, type ServerEvents } from '../api/endpoints.generated';
import { useQueuedRefetch } from '../api/useQueuedRefetch';
import { useRealtimeEvent } from '../realtime/hooks';
import { useAppDispatch } from '../store/hooks';
import { fetchMatch } from './fetchMatch';
import { isViewersToRecord } from './prefetchListedMatches';

/** Brings a match or fixture to the phone as soon as the user is asked to record it, while there is still signal. */
export function useRecorderAssignmentSync(): void {
  const dispatch = useAppDispatch();
  const refetchHomeFeed = useQueuedRefetch(useGetHomeFeedQuery());
  const refetchOpenFixtures = useQueuedRefetch(useListOpenFixturesQuery());

  // Every assignment adds a notification, but the user can turn off its push.
  useRealtimeEvent('notifications:changed', () => {
    refetchHomeFeed();
    refetchOpenFixtures();
  });
  useRealtimeEvent<ServerEvents['push']>('push', ({ notification }) => {
    if (isViewersToRecord(notification?.match)) {
      void dispatch(fetchMatch(notification.match.id, notification.match.matchVersion));
    }
  });
}
