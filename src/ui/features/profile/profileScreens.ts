import type { FeatureScreens } from '../../shared/navigation';

export const profileScreens: FeatureScreens = {};
