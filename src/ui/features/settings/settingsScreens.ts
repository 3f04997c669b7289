import type { FeatureScreens } from '../../shared/navigation';
import { BlockedUsersScreen } from './screens/BlockedUsersScreen';
import { LegalDocumentScreen } from './screens/LegalDocumentScreen';
import { SettingsScreen } from './screens/SettingsScreen';

/** Also reachable during sign-up, where the terms are accepted. */
export const legalScreens: FeatureScreens = {
  LegalDocument: { getComponent: () => LegalDocumentScreen },
};

export const settingsScreens: FeatureScreens = {
  ...legalScreens,
  BlockedUsers: { getComponent: () => BlockedUsersScreen },
  Settings: { getComponent: () => SettingsScreen },
};
