import type { ConnectTransport } from './connection/transport';
import type { MediaSettings } from './media';
import type { RtmpError } from './RtmpError';

export type PublisherState =
  { status: 'connecting' | 'publishing' | 'stopped' } | { status: 'reconnecting' | 'failed'; error: RtmpError };

export interface PublisherStatistics {
  /** The bitrate that the encoder should produce, in bits per second. */
  videoBitrate: number;
  /** Bits written to the transport during the last second. */
  sentBitrate: number;
  /** Bytes queued or written but not yet confirmed by the transport. */
  bufferedBytes: number;
  /** Video frames dropped on the current connection. */
  droppedFrameCount: number;
  isCongested: boolean;
}

export interface PublisherListener {
  onStateChange(state: PublisherState): void;
  /** Called once a second while publishing. */
  onStatistics(statistics: PublisherStatistics): void;
  onVideoBitrateChange(videoBitrate: number): void;
  /** Video is discarded until the encoder produces a keyframe. */
  onKeyframeRequired(): void;
}

export interface PublisherOptions {
  /** `rtmp[s]://host[:port]/app/streamKey` */
  url: string;
  settings: MediaSettings;
  connectTransport: ConnectTransport;
  listener: PublisherListener;
}
