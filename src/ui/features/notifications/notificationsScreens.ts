import type { FeatureScreens } from '../../shared/navigation';
import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationsScreens: FeatureScreens = {
  Notifications: { getComponent: () => NotificationsScreen },
};
