import type { FeatureScreens } from '../../shared/navigation';

export const goLiveScreens: FeatureScreens = {};
