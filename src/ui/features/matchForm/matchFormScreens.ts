import type { FeatureScreens } from '../../shared/navigation';

export const matchFormScreens: FeatureScreens = {};
