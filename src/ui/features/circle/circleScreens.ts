import type { FeatureScreens } from '../../shared/navigation';
import { CircleScreen } from './screens/CircleScreen';
import { ConnectionRequestsScreen } from './screens/ConnectionRequestsScreen';
import { PlayerSearchScreen } from './screens/PlayerSearchScreen';

export const circleScreens: FeatureScreens = {
  Circle: { getComponent: () => CircleScreen },
  ConnectionRequests: { getComponent: () => ConnectionRequestsScreen },
  PlayerSearch: { getComponent: () => PlayerSearchScreen },
};
