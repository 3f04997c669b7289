import type { FeatureScreens } from '../../shared/navigation';
import { MatchFormScreen } from './screens/MatchFormScreen';

export const matchFormScreens: FeatureScreens = {
  MatchForm: { getComponent: () => MatchFormScreen },
};
