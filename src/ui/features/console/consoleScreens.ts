import type { FeatureScreens } from '../../shared/navigation';
import { EnterResultScreen } from './screens/EnterResultScreen';
import { LiveConsoleScreen } from './screens/LiveConsoleScreen';

export const consoleScreens: FeatureScreens = {
  LiveConsole: { getComponent: () => LiveConsoleScreen },
  EnterResult: { getComponent: () => EnterResultScreen },
};
