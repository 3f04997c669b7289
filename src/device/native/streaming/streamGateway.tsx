import { lazy, Suspense, useEffect, useEffectEvent, useSyncExternalStore, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, Linking, PixelRatio, Platform } from 'react-native';
import type Svg from 'react-native-svg';
import { VIDEO_SIZE, type BroadcastCameraProps, type StreamGateway } from '../../streamGateway';
import { useDeviceServices } from '../../useDeviceServices';
import { requestAuthorization } from './authorization';

// Importing VisionCamera creates native objects, so it waits until the camera is first shown.
const EncodingCamera = lazy(async () => ({ default: (await import('./EncodingCamera')).EncodingCamera }));

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Contains a camera failure, so that the recorder's controls around it keep working. */
function BroadcastCamera(props: BroadcastCameraProps): ReactElement | null {
  const { errorReporter } = useDeviceServices();
  // The system takes the camera and encoder from a background app. An inactive one, as under Control Centre, keeps them.
  const isInBackground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
  const reportPause = useEffectEvent(() => props.onStateChange(props.ingestUrl === null ? 'idle' : 'reconnecting'));
  useEffect(() => void (isInBackground && reportPause()), [isInBackground]);

  const handleError = (error: unknown): void => {
    errorReporter.captureError(error);
    props.onStateChange('cameraFailed');
  };
  return isInBackground ? null : (
    <ErrorBoundary fallback={null} onError={handleError}>
      <Suspense>
        <EncodingCamera {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}

function exportOverlay(svg: Svg): Promise<string> {
  // react-native-svg takes the size in points on iOS and in pixels on Android.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const size = { width: Math.round(VIDEO_SIZE.width / scale), height: Math.round(VIDEO_SIZE.height / scale) };
  return new Promise(resolve => svg.toDataURL(resolve, size));
}

export const streamGateway: StreamGateway = {
  BroadcastCamera,
  exportOverlay,
  requestAuthorization,
  openYouTube: url => Linking.openURL(url),
};
