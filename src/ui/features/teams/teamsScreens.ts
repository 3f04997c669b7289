import type { FeatureScreens } from '../../shared/navigation';
import { TeamDetailScreen } from './screens/TeamDetailScreen';
import { TeamFormScreen } from './screens/TeamFormScreen';
import { TeamInviteScreen } from './screens/TeamInviteScreen';
import { TeamRosterScreen } from './screens/TeamRosterScreen';
import { TeamsScreen } from './screens/TeamsScreen';

export const teamsScreens: FeatureScreens = {
  Teams: { getComponent: () => TeamsScreen },
  TeamDetail: { getComponent: () => TeamDetailScreen },
  TeamForm: { getComponent: () => TeamFormScreen },
  TeamRoster: { getComponent: () => TeamRosterScreen },
  TeamInvite: { getComponent: () => TeamInviteScreen },
};
