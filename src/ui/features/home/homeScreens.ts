import type { FeatureScreens } from '../../shared/navigation';
import { HomeScreen } from './screens/HomeScreen';

export const homeScreens: FeatureScreens = {
  Home: { getComponent: () => HomeScreen },
};
