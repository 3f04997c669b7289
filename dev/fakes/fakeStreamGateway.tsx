import { useEffect, useEffectEvent, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  parseAuthorizationResult,
  type BroadcastCameraProps,
  type StreamGateway,
  type VideoState,
} from '../../src/device/streamGateway';
import { PitchBackdrop } from '../../src/ui/features/goLive/components/PitchBackdrop';

export interface FakeStreamGateway extends StreamGateway {
  /** Output: the props of the mounted camera. */
  camera: Omit<BroadcastCameraProps, 'onStateChange'> | null;
  /** Output. */
  openedUrls: string[];
  /** Input: the state that the camera reports while it has an ingest URL. */
  setVideoState(state: VideoState): void;
}

/** A camera that shows a drawn pitch and sends nothing, and a consent page that accepts at once. */
export function createFakeStreamGateway(): FakeStreamGateway {
  let videoState: VideoState = 'good';
  const listeners = new Set<() => void>();

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function FakeCamera({ ingestUrl, isMuted, overlayImage, onStateChange }: BroadcastCameraProps): ReactElement {
    const state = useSyncExternalStore(subscribe, () => videoState);
    const reportState = useEffectEvent(onStateChange);
    useEffect(() => {
      if (ingestUrl !== null) reportState(state);
    }, [ingestUrl, state]);
    useEffect(() => {
      gateway.camera = { ingestUrl, isMuted, overlayImage };
      return () => void (gateway.camera = null);
    }, [ingestUrl, isMuted, overlayImage]);
    return <PitchBackdrop style={StyleSheet.absoluteFill} />;
  }

  const gateway: FakeStreamGateway = {
    camera: null,
    openedUrls: [],
    setVideoState(state) {
      videoState = state;
      listeners.forEach(listener => listener());
    },
    BroadcastCamera: FakeCamera,
    exportOverlay: svg => new Promise(resolve => svg.toDataURL(resolve)),
    // The server's fake returns the URL that Google would redirect to.
    requestAuthorization: authorizationUrl => Promise.resolve(parseAuthorizationResult(authorizationUrl)),
    openYouTube: url => Promise.resolve(void gateway.openedUrls.push(url)),
  };
  return gateway;
}
