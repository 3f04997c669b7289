import type { FeatureScreens } from '../../shared/navigation';

export const matchesScreens: FeatureScreens = {};
