import type { FeatureScreens } from '../../shared/navigation';

export const settingsScreens: FeatureScreens = {};
