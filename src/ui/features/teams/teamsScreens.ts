import type { FeatureScreens } from '../../shared/navigation';

export const teamsScreens: FeatureScreens = {};
