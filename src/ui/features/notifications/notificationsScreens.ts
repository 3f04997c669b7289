import type { FeatureScreens } from '../../shared/navigation';

export const notificationsScreens: FeatureScreens = {};
