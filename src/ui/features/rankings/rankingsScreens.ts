import type { FeatureScreens } from '../../shared/navigation';

export const rankingsScreens: FeatureScreens = {};
