import type { FeatureScreens } from '../../shared/navigation';

export const consoleScreens: FeatureScreens = {};
