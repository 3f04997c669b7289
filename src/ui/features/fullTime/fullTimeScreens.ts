import type { FeatureScreens } from '../../shared/navigation';

export const fullTimeScreens: FeatureScreens = {};
