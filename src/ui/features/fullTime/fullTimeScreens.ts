import type { FeatureScreens } from '../../shared/navigation';
import { FullTimeScreen } from './screens/FullTimeScreen';

export const fullTimeScreens: FeatureScreens = {
  FullTime: { getComponent: () => FullTimeScreen },
};
