import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { StackParamList, StackScreenName } from './routes';

export type AppNavigation = NativeStackNavigationProp<StackParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<Name extends StackScreenName>(): StackParamList[Name] {
  return useRoute<RouteProp<StackParamList, Name>>().params as StackParamList[Name];
}

/** Returns a function that goes back, or to the tabs when the screen has no history. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    }
  }, [navigation]);
}
