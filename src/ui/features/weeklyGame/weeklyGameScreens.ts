import type { FeatureScreens } from '../../shared/navigation';
import { BalanceSidesScreen } from './screens/BalanceSidesScreen';
import { GuestClaimScreen } from './screens/GuestClaimScreen';
import { GuestsScreen } from './screens/GuestsScreen';
import { OpenGamesScreen } from './screens/OpenGamesScreen';

export const weeklyGameScreens: FeatureScreens = {
  BalanceSides: { getComponent: () => BalanceSidesScreen },
  OpenGames: { getComponent: () => OpenGamesScreen },
  Guests: { getComponent: () => GuestsScreen },
  GuestClaim: { getComponent: () => GuestClaimScreen },
};
