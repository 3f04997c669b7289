import type { FeatureScreens } from '../../shared/navigation';
import { GoLiveScreen } from './screens/GoLiveScreen';

export const goLiveScreens: FeatureScreens = {
  GoLive: { getComponent: () => GoLiveScreen },
};
