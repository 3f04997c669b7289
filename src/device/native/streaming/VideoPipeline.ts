import { RtmpPublisher, type MediaPacket, type MediaSettings, type PublisherState } from '@rondo/rtmp-publisher';
import { createStreamEncoder, type EncodedPacket } from '@rondo/video-encoder';
import type { CameraOutput } from 'react-native-vision-camera';
import { VIDEO_SIZE, type VideoState } from '../../streamGateway';
import { connectTcpTransport } from './tcpTransport';

export const MEDIA_SETTINGS: MediaSettings = {
  ...VIDEO_SIZE,
  frameRate: 30,
  minVideoBitrate: 400_000,
  maxVideoBitrate: 3_000_000,
  audioBitrate: 128_000,
  audioSampleRate: 44_100,
  audioChannelCount: 1,
};

const KEYFRAME_INTERVAL_SEC = 2;
const WEAK_VIDEO_BITRATE = 1_200_000;

const VIDEO_STATES: Record<PublisherState['status'], VideoState> = {
  connecting: 'connecting',
  publishing: 'good',
  reconnecting: 'reconnecting',
  failed: 'connectionFailed',
  stopped: 'idle',
};

function toMediaPacket({ format, data, timestampUs }: EncodedPacket): MediaPacket {
  const packet = { data: new Uint8Array(data), timestampUs };
  return format === 'aac' ? { kind: 'audio', ...packet } : { kind: 'video', nalFormat: format, ...packet };
}

/** Joins one native encoder to a publisher. Packets encoded before `publish` are discarded. */
export class VideoPipeline {
  readonly encoder = createStreamEncoder();
  private publisher: RtmpPublisher | null = null;

  async start(onError: (error: Error) => void): Promise<CameraOutput> {
    const { width, height, frameRate, maxVideoBitrate, audioBitrate, audioSampleRate } = MEDIA_SETTINGS;
    await this.encoder.startEncoding(
      {
        width,
        height,
        frameRate,
        audioBitrate,
        audioSampleRate,
        videoBitrate: maxVideoBitrate,
        keyframeIntervalSec: KEYFRAME_INTERVAL_SEC,
      },
      packet => this.publisher?.sendPacket(toMediaPacket(packet)),
      onError,
    );
    return this.encoder.createCameraOutput();
  }

  /** Returns the function that stops publishing. `onStateChange` is not called after that. */
  publish(url: string, onStateChange: (state: VideoState) => void): () => void {
    const reportState = (state: VideoState): void => {
      if (this.publisher === publisher) onStateChange(state);
    };
    const publisher = new RtmpPublisher({
      url,
      settings: MEDIA_SETTINGS,
      connectTransport: connectTcpTransport,
      listener: {
        onStateChange: ({ status }) => reportState(VIDEO_STATES[status]),
        onStatistics: ({ isCongested, videoBitrate }) =>
          reportState(isCongested || videoBitrate < WEAK_VIDEO_BITRATE ? 'weak' : 'good'),
        onVideoBitrateChange: videoBitrate => this.encoder.setVideoBitrate(videoBitrate),
        onKeyframeRequired: () => this.encoder.requestKeyframe(),
      },
    });
    this.publisher = publisher;
    this.encoder.setVideoBitrate(MEDIA_SETTINGS.maxVideoBitrate);
    publisher.start();
    return () => {
      this.publisher = null;
      void publisher.stop();
    };
  }
}
