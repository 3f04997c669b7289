import type { FeatureScreens } from '../../shared/navigation';
import { RankingsScreen } from './screens/RankingsScreen';

export const rankingsScreens: FeatureScreens = {
  Rankings: { getComponent: () => RankingsScreen },
};
