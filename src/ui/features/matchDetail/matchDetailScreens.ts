import type { FeatureScreens } from '../../shared/navigation';
import { MatchDetailScreen } from './screens/MatchDetailScreen';

export const matchDetailScreens: FeatureScreens = {
  MatchDetail: { getComponent: () => MatchDetailScreen },
};
