import type { FeatureScreens } from '../../shared/navigation';

export const lineupScreens: FeatureScreens = {};
