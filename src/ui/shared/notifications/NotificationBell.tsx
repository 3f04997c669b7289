import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadCounts } from '../../../data/notifications/unreadCounts';
import { IconButton } from '../components';
import { useAppNavigation } from '../navigation';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const { notificationCount } = useUnreadCounts();
  return (
    <IconButton
      variant="outlined"
      icon="bell-outline"
      label={t('title')}
      unreadCount={notificationCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
