import type { FeatureScreens } from '../../shared/navigation';

export const matchDetailScreens: FeatureScreens = {};
