export const MessageType = {
  setChunkSize: 1,
  abort: 2,
  acknowledgement: 3,
  userControl: 4,
  windowAcknowledgementSize: 5,
  setPeerBandwidth: 6,
  audio: 8,
  video: 9,
  data: 18,
  command: 20,
} as const;

export interface RtmpMessage {
  type: number;
  streamId: number;
  timestampMs: number;
  payload: Uint8Array;
}

/** Each direction of each connection starts at this size, until its sender announces another. */
export const INITIAL_CHUNK_SIZE = 128;

/** This value in the 24-bit timestamp field means that a 32-bit timestamp follows the header. */
export const EXTENDED_TIMESTAMP_MARKER = 0xffffff;
