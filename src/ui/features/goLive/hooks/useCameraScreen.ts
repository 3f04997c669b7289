import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { useAppNavigation } from '../../../shared/navigation';

function setFullScreen(navigation: ReturnType<typeof useAppNavigation>, isFullScreen: boolean): void {
  navigation.setOptions({
    orientation: isFullScreen ? 'landscape' : 'portrait',
    gestureEnabled: !isFullScreen,
    autoHideHomeIndicator: isFullScreen,
    statusBarHidden: isFullScreen,
  });
}

/** While the caller is mounted, the screen is landscape, stays on, and calls `onBack` instead of closing. */
export function useCameraScreen(onBack: () => void): void {
  const navigation = useAppNavigation();
  const { keepAwake } = useDeviceServices();
  useEffect(() => keepAwake.acquire(), [keepAwake]);
  useEffect(() => {
    setFullScreen(navigation, true);
    return () => setFullScreen(navigation, false);
  }, [navigation]);
  usePreventRemove(true, onBack);
}
