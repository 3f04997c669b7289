import type { HybridObject } from 'react-native-nitro-modules';
import type { CameraOutput } from 'react-native-vision-camera';

/** Video is landscape H.264 without B-frames; audio is mono AAC-LC. Bitrates are in bits per second. */
export interface EncoderSettings {
  width: number;
  height: number;
  frameRate: number;
  keyframeIntervalSec: number;
  videoBitrate: number;
  audioBitrate: number;
  audioSampleRate: number;
}

/** `annexB` and `lengthPrefixed` hold H.264 NAL units; `aac` holds one raw frame. */
export type PacketFormat = 'annexB' | 'lengthPrefixed' | 'aac';

export interface EncodedPacket {
  format: PacketFormat;
  data: ArrayBuffer;
  /** Audio and video share one monotonic clock. */
  timestampUs: number;
}

/** Encodes one camera session: `startEncoding`, then `createCameraOutput`, and finally `stopEncoding`. */
export interface StreamEncoder extends HybridObject<{ ios: 'swift'; android: 'kotlin' }> {
  /** Opens the microphone and both encoders. */
  startEncoding(
    settings: EncoderSettings,
    onPacket: (packet: EncodedPacket) => void,
    onError: (error: Error) => void,
  ): Promise<void>;
  /** Returns the VisionCamera output that feeds the encoder. Throws until `startEncoding` has resolved. */
  createCameraOutput(): CameraOutput;
  stopEncoding(): Promise<void>;
  /** The PNG is stretched over every following frame. */
  setOverlayImage(pngBase64: string): void;
  setVideoBitrate(videoBitrate: number): void;
  /** Muted audio is encoded as silence, because YouTube requires an audio track. */
  setMuted(isMuted: boolean): void;
  /** Emits the SPS and PPS again, then a keyframe. */
  requestKeyframe(): void;
}
