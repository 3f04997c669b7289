import type { FeatureScreens } from '../../shared/navigation';

export const chatScreens: FeatureScreens = {};
