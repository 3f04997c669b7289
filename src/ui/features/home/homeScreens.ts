import type { FeatureScreens } from '../../shared/navigation';

export const homeScreens: FeatureScreens = {};
