import type { FeatureScreens } from '../../shared/navigation';
import { MatchesScreen } from './screens/MatchesScreen';

export const matchesScreens: FeatureScreens = {
  Matches: { getComponent: () => MatchesScreen },
};
