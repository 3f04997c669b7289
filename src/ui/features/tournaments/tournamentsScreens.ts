import type { FeatureScreens } from '../../shared/navigation';

export const tournamentsScreens: FeatureScreens = {};
