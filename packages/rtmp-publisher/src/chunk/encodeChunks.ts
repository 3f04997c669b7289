import { EXTENDED_TIMESTAMP_MARKER, MessageType, type RtmpMessage } from './message';

const FULL_HEADER_LENGTH = 12;
const CONTINUATION_FORMAT_BITS = 0b1100_0000;

function getChunkStreamId(messageType: number): number {
  if (messageType <= MessageType.setPeerBandwidth) return 2;
  if (messageType === MessageType.audio) return 4;
  if (messageType === MessageType.video) return 6;
  return 3;
}

/**
 * Encodes a message as one type 0 chunk followed by type 3 chunks.
 * Every message has a full header, so dropping one never invalidates the next.
 */
export function encodeChunks({ type, streamId, timestampMs, payload }: RtmpMessage, chunkSize: number): Uint8Array {
  const chunkStreamId = getChunkStreamId(type);
  const timestamp = timestampMs >>> 0;
  const isExtended = timestamp >= EXTENDED_TIMESTAMP_MARKER;
  const chunkCount = Math.max(1, Math.ceil(payload.length / chunkSize));
  const headersLength = FULL_HEADER_LENGTH + (chunkCount - 1) + (isExtended ? 4 * chunkCount : 0);
  const bytes = new Uint8Array(headersLength + payload.length);
  const view = new DataView(bytes.buffer);

  view.setUint32(0, (chunkStreamId << 24) | Math.min(timestamp, EXTENDED_TIMESTAMP_MARKER));
  view.setUint32(4, (payload.length << 8) | type);
  view.setUint32(8, streamId, true);

  let offset = FULL_HEADER_LENGTH;
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    if (chunkIndex > 0) bytes[offset++] = CONTINUATION_FORMAT_BITS | chunkStreamId;
    // Type 3 chunks repeat the extended timestamp.
    if (isExtended) {
      view.setUint32(offset, timestamp);
      offset += 4;
    }
    const chunk = payload.subarray(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize);
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
