import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { useUnreadCounts } from '../../../data/notifications/unreadCounts';
import { Icon } from '../../shared/components';
import type { TabParamList } from '../../shared/navigation';
import { SIGNED_IN_SCREENS } from './signedInScreens';
import { isTabName, TAB_ICONS } from './tabs';
import { useOpenPendingLink } from './useDeepLinks';

const TAB_BAR_HEIGHT = 58;
const TAB_NAMES = Object.keys(TAB_ICONS).filter(isTabName);

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation('app');
  const { colors, fonts } = useTheme();
  const insets = useSafeAreaInsets();
  const { messageCount, requestCount } = useUnreadCounts();
  const circleCount = messageCount + requestCount;
  useOpenPendingLink();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[route.name]} size={24} tint={color} />,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarBadge: route.name === 'Circle' && circleCount > 0 ? circleCount : undefined,
        tabBarBadgeStyle: { fontFamily: fonts.semiBold, fontSize: 11, end: -10 },
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      })}
    >
      {TAB_NAMES.map(name => {
        const registration = SIGNED_IN_SCREENS[name];
        return registration && <Tab.Screen key={name} name={name} getComponent={registration.getComponent} />;
      })}
    </Tab.Navigator>
  );
}
