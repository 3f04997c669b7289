import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestNotificationPermission } from '../../../data/notifications/notificationPermission';
import { useAppDispatch } from '../../../data/store/hooks';
import type { PermissionStatus } from '../../../device/permissions';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { Banner } from '../components';

interface NotificationPermissionBannerProps {
  status: Exclude<PermissionStatus, 'granted'>;
  /** Replaces the general explanation. */
  message?: string;
}

/** Asks for the permission, or links to the system settings once it is refused. */
export function NotificationPermissionBanner({ status, message }: NotificationPermissionBannerProps): ReactElement {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const { permissions } = useDeviceServices();
  const text = message ?? t(`permission.${status}`);
  if (status === 'blocked') {
    const action = { label: t('permission.openSettings'), onPress: () => void permissions.openSettings() };
    return <Banner icon="bell-off-outline" message={text} actions={[action]} />;
  }
  const action = { label: t('permission.turnOn'), onPress: () => void dispatch(requestNotificationPermission()) };
  return <Banner tone="success" icon="bell-ring-outline" message={text} actions={[action]} />;
}
