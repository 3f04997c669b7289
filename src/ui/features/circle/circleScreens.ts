import type { FeatureScreens } from '../../shared/navigation';

export const circleScreens: FeatureScreens = {};
