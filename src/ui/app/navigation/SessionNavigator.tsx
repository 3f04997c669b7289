import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { SessionStatus } from '../../../data/auth/sessionStatus';
import { profileSetupScreens, signInScreens } from '../../features/auth/authScreens';
import { legalScreens } from '../../features/settings/settingsScreens';
import type { FeatureScreens, StackParamList, StackScreenName } from '../../shared/navigation';
import { SIGNED_IN_SCREENS } from './signedInScreens';
import { TabNavigator } from './TabNavigator';
import { isTabName } from './tabs';

const Stack = createNativeStackNavigator<StackParamList>();

const SCREENS_BY_STATUS: Record<SessionStatus, FeatureScreens> = {
  signedOut: signInScreens,
  needsProfile: { ...profileSetupScreens, ...legalScreens },
  signedIn: SIGNED_IN_SCREENS,
};

export function SessionNavigator({ status }: { status: SessionStatus }): ReactElement {
  const statusBarStyle = useTheme().isDark ? 'light' : 'dark';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait', statusBarStyle }}>
      {status === 'signedIn' && <Stack.Screen name="Tabs" component={TabNavigator} />}
      {Object.entries(SCREENS_BY_STATUS[status])
        .filter(([name]) => !isTabName(name))
        .map(([name, registration]) => (
          <Stack.Screen key={name} name={name as StackScreenName} {...registration} />
        ))}
    </Stack.Navigator>
  );
}
