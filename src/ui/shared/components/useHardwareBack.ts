import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` for Android Back, in place of the default action, while `isEnabled`. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  // The newest subscription gets the event, so it must not be renewed while another sheet is on top.
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
