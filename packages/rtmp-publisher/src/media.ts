/** Android's encoder emits Annex B; VideoToolbox prefixes each NAL unit with a 4-byte length. */
export type NalFormat = 'annexB' | 'lengthPrefixed';

/** One H.264 access unit without B-frames, parameter sets (SPS and PPS), or both. */
export interface VideoPacket {
  kind: 'video';
  nalFormat: NalFormat;
  data: Uint8Array;
  /** On a monotonic clock shared with audio. Its origin does not matter. */
  timestampUs: number;
}

/** One raw AAC-LC frame, without an ADTS header. */
export interface AudioPacket {
  kind: 'audio';
  data: Uint8Array;
  timestampUs: number;
}

export type MediaPacket = VideoPacket | AudioPacket;

/** Bitrates are in bits per second. */
export interface MediaSettings {
  width: number;
  height: number;
  frameRate: number;
  minVideoBitrate: number;
  maxVideoBitrate: number;
  audioBitrate: number;
  audioSampleRate: number;
  audioChannelCount: 1 | 2;
}
