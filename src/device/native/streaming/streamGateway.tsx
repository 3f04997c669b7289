import { lazy, Suspense, type ReactElement } from 'react';
import { Linking, PixelRatio, Platform } from 'react-native';
import type Svg from 'react-native-svg';
import { VIDEO_SIZE, type BroadcastCameraProps, type StreamGateway } from '../../streamGateway';
import { requestAuthorization } from './authorization';
import { CameraBoundary } from './CameraBoundary';

// Importing VisionCamera creates native objects, so it waits until the camera is first shown.
const EncodingCamera = lazy(async () => ({ default: (await import('./EncodingCamera')).EncodingCamera }));

function BroadcastCamera(props: BroadcastCameraProps): ReactElement {
  return (
    <CameraBoundary {...props}>
      <Suspense>
        <EncodingCamera {...props} />
      </Suspense>
    </CameraBoundary>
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
