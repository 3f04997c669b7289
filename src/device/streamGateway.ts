import type { ComponentType } from 'react';
import type Svg from 'react-native-svg';

export const VIDEO_SIZE = { width: 1280, height: 720 };

/** `good` and `weak` both mean that video is reaching the ingest server. Neither failure recovers without a remount. */
export type VideoState = 'idle' | 'connecting' | 'good' | 'weak' | 'reconnecting' | 'connectionFailed' | 'cameraFailed';

export interface BroadcastCameraProps {
  /** The camera publishes while this is set, and only previews while it is null. */
  ingestUrl: string | null;
  isMuted: boolean;
  /** The result of `exportOverlay`. It is drawn on the published video, not on the preview. */
  overlayImage: string | null;
  onStateChange: (state: VideoState) => void;
}

export interface AuthorizationResult {
  state: string;
  code: string;
}

/** The phone's half of streaming. The server's half talks to YouTube. */
export interface StreamGateway {
  /** Fills its parent, and pauses while the app is in the background. Needs the camera and microphone permissions. */
  BroadcastCamera: ComponentType<BroadcastCameraProps>;
  /** Renders a mounted, visible SVG as a Base64 PNG of VIDEO_SIZE. */
  exportOverlay(svg: Svg): Promise<string>;
  /**
   * Opens Google's consent page in the system browser. Resolves to null when the user declines or a later call replaces
   * this one, and stays pending when the user just closes the page.
   */
  requestAuthorization(authorizationUrl: string): Promise<AuthorizationResult | null>;
  /** Opens the YouTube app, or else the browser. */
  openYouTube(url: string): Promise<void>;
}

export function parseAuthorizationResult(url: string): AuthorizationResult | null {
  const query = new URLSearchParams(url.split(/[?#]/)[1]);
  const state = query.get('state');
  const code = query.get('code');
  return state && code ? { state, code } : null;
}
