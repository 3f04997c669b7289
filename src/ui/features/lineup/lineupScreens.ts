import type { FeatureScreens } from '../../shared/navigation';
import { LineupScreen } from './screens/LineupScreen';

export const lineupScreens: FeatureScreens = {
  // A player dragged to the right must not start the swipe that goes back.
  Lineup: { getComponent: () => LineupScreen, options: { fullScreenGestureEnabled: false } },
};
