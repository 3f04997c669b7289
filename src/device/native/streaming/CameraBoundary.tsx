import { useEffect, useEffectEvent, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import type { BroadcastCameraProps } from '../../streamGateway';
import { useDeviceServices } from '../../useDeviceServices';

type CameraBoundaryProps = Pick<BroadcastCameraProps, 'ingestUrl' | 'onStateChange'> & { children: ReactNode };

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Unmounts the camera in the background, and contains its failure so that the recorder's controls keep working. */
export function CameraBoundary({ ingestUrl, onStateChange, children }: CameraBoundaryProps): ReactElement | null {
  const { errorReporter } = useDeviceServices();
  // An inactive app, such as one under Control Centre, keeps its camera and encoder.
  const isInBackground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
  const reportPause = useEffectEvent(() => onStateChange(ingestUrl === null ? 'idle' : 'reconnecting'));
  useEffect(() => void (isInBackground && reportPause()), [isInBackground]);

  const handleError = (error: unknown): void => {
    errorReporter.captureError(error);
    onStateChange('cameraFailed');
  };
  return isInBackground ? null : (
    <ErrorBoundary fallback={null} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
