import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useMarkNotificationsReadMutation, type Notification } from '../../../../data/api/endpoints.generated';
import { useUnreadCounts } from '../../../../data/notifications/unreadCounts';
import { useIsForeground } from '../../../../data/store/hooks';

/** Marks what the user sees as read, and returns the ids that were unread during this visit so they stay highlighted. */
export function useNewNotificationIds(notifications: Notification[], listedAt: string | undefined): string[] {
  const [markRead] = useMarkNotificationsReadMutation();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const hasUnread = useUnreadCounts().notificationCount > 0;

  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = notifications.filter(({ id, isRead }) => !isRead && !newIds.includes(id)).map(({ id }) => id);
  if (addedIds.length > 0) {
    setNewIds([...newIds, ...addedIds]);
  }

  useEffect(() => {
    if (isVisible && hasUnread && listedAt) {
      void markRead({ body: { through: listedAt } });
    }
  }, [isVisible, hasUnread, listedAt, markRead]);

  return newIds;
}
