import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedRefetch } from '../../../../data/api/useQueuedRefetch';
import { notificationList } from '../../../../data/notifications/notificationList';
import { useNotificationPermission } from '../../../../data/notifications/notificationPermission';
import { useRealtimeEvent } from '../../../../data/realtime/hooks';
import { EmptyState, PagedList, Screen, StackHeader, useCurrentTime } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { NotificationPermissionBanner } from '../../../shared/notifications/NotificationPermissionBanner';
import { NotificationRow } from '../components/NotificationRow';
import { useNewNotificationIds } from '../hooks/useNewNotificationIds';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const permission = useNotificationPermission();
  const list = notificationList.useList({});
  const newIds = useNewNotificationIds(list.items, list.data?.listedAt);
  useRealtimeEvent('notifications:changed', useQueuedRefetch(list));

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <PagedList
        grouped
        query={list}
        items={list.items}
        getKey={notification => notification.id}
        renderItem={notification => (
          <NotificationRow notification={notification} isNew={newIds.includes(notification.id)} now={now} />
        )}
        header={permission !== null && permission !== 'granted' && <NotificationPermissionBanner status={permission} />}
        empty={
          <EmptyState
            illustration="bell-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            secondaryAction={{ label: t('empty.action'), onPress: () => navigation.navigate('Settings') }}
          />
        }
      />
    </Screen>
  );
}
