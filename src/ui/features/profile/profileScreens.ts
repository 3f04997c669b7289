import type { FeatureScreens } from '../../shared/navigation';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { OwnProfileScreen } from './screens/OwnProfileScreen';
import { PlayerProfileScreen } from './screens/PlayerProfileScreen';

export const profileScreens: FeatureScreens = {
  Profile: { getComponent: () => OwnProfileScreen },
  PlayerProfile: { getComponent: () => PlayerProfileScreen },
  EditProfile: { getComponent: () => EditProfileScreen },
};
