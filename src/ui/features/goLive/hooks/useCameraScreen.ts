import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { useAppNavigation } from '../../../shared/navigation';

/** While the caller is mounted, the screen is landscape, stays on, and calls `onBack` instead of closing. */
export function useCameraScreen(onBack: () => void): void {
  const navigation = useAppNavigation();
  const { keepAwake } = useDeviceServices();
  useEffect(() => keepAwake.acquire(), [keepAwake]);
  useEffect(() => {
    navigation.setOptions({ orientation: 'landscape', gestureEnabled: false, autoHideHomeIndicator: true });
    return () => navigation.setOptions({ orientation: 'portrait', gestureEnabled: true, autoHideHomeIndicator: false });
  }, [navigation]);
  usePreventRemove(true, onBack);
}
