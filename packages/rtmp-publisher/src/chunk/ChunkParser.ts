import { ByteReader, concatBytes, EMPTY_BYTES } from '../bytes';
import { RtmpError } from '../RtmpError';
import { EXTENDED_TIMESTAMP_MARKER, INITIAL_CHUNK_SIZE, MessageType, type RtmpMessage } from './message';

// A publisher receives only commands and control messages. These limits bound the parser's memory.
const MAX_MESSAGE_LENGTH = 256 * 1024;
const MAX_CHUNK_STREAM_COUNT = 32;

interface ChunkHeader {
  timestampMs: number;
  /** The last timestamp field received, which a type 3 chunk that starts a message reuses as its delta. */
  timestampField: number;
  isExtended: boolean;
  messageLength: number;
  type: number;
  streamId: number;
}

interface ChunkStream {
  header: ChunkHeader;
  parts: Uint8Array[];
  receivedLength: number;
}

const EMPTY_HEADER: ChunkHeader = {
  timestampMs: 0,
  timestampField: 0,
  isExtended: false,
  messageLength: 0,
  type: 0,
  streamId: 0,
};

/** Reassembles messages from bytes split at any boundary. Malformed input throws PROTOCOL_VIOLATION. */
export class ChunkParser {
  private chunkSize = INITIAL_CHUNK_SIZE;
  private unparsedBytes: Uint8Array = EMPTY_BYTES;
  private readonly chunkStreams = new Map<number, ChunkStream>();

  parse(bytes: Uint8Array): RtmpMessage[] {
    this.unparsedBytes = concatBytes([this.unparsedBytes, bytes]);
    const messages: RtmpMessage[] = [];
    for (let stream = this.readChunk(); stream; stream = this.readChunk()) {
      if (stream.receivedLength === stream.header.messageLength) messages.push(this.completeMessage(stream));
    }
    return messages;
  }

  /** Consumes one chunk and returns its stream. Returns null, changing nothing, while the chunk is incomplete. */
  private readChunk(): ChunkStream | null {
    const reader = new ByteReader(this.unparsedBytes);
    const basicHeader = readBasicHeader(reader);
    if (!basicHeader) return null;

    const { format, chunkStreamId } = basicHeader;
    const stream = this.chunkStreams.get(chunkStreamId) ?? this.createChunkStream(format, chunkStreamId);
    const isContinuation = stream.receivedLength > 0;
    if (isContinuation && format !== 3) {
      throw new RtmpError('PROTOCOL_VIOLATION', `Chunk type ${format} interrupts chunk stream ${chunkStreamId}`);
    }

    const header = readMessageHeader(reader, format, stream.header);
    if (!header) return null;
    const chunkLength = Math.min(this.chunkSize, header.messageLength - stream.receivedLength);
    if (reader.remainingLength < chunkLength) return null;

    if (!isContinuation) stream.header = header;
    stream.parts.push(reader.readBytes(chunkLength).slice());
    stream.receivedLength += chunkLength;
    this.chunkStreams.set(chunkStreamId, stream);
    this.unparsedBytes = this.unparsedBytes.subarray(reader.offset);
    return stream;
  }

  private createChunkStream(format: number, chunkStreamId: number): ChunkStream {
    // Some servers open the control stream with a type 1 chunk, whose omitted fields are zero.
    if (format > 1) {
      throw new RtmpError('PROTOCOL_VIOLATION', `Chunk stream ${chunkStreamId} starts with chunk type ${format}`);
    }
    if (this.chunkStreams.size === MAX_CHUNK_STREAM_COUNT) {
      throw new RtmpError('PROTOCOL_VIOLATION', `Peer opened more than ${MAX_CHUNK_STREAM_COUNT} chunk streams`);
    }
    return { header: EMPTY_HEADER, parts: [], receivedLength: 0 };
  }

  private completeMessage(stream: ChunkStream): RtmpMessage {
    const { type, streamId, timestampMs } = stream.header;
    const payload = concatBytes(stream.parts);
    clearPartialMessage(stream);

    if (type === MessageType.setChunkSize) {
      this.chunkSize = new ByteReader(payload).readUint(4);
      if (this.chunkSize === 0) throw new RtmpError('PROTOCOL_VIOLATION', 'Peer set chunkSize to 0');
    } else if (type === MessageType.abort) {
      const abortedStream = this.chunkStreams.get(new ByteReader(payload).readUint(4));
      if (abortedStream) clearPartialMessage(abortedStream);
    }
    return { type, streamId, timestampMs, payload };
  }
}

function clearPartialMessage(stream: ChunkStream): void {
  stream.parts = [];
  stream.receivedLength = 0;
}

function readBasicHeader(reader: ByteReader): { format: number; chunkStreamId: number } | null {
  if (reader.remainingLength === 0) return null;
  const firstByte = reader.readUint(1);
  const format = firstByte >> 6;
  const idField = firstByte & 0x3f;
  if (idField > 1) return { format, chunkStreamId: idField };

  const idByteCount = idField === 0 ? 1 : 2;
  if (reader.remainingLength < idByteCount) return null;
  return { format, chunkStreamId: 64 + reader.readUintLittleEndian(idByteCount) };
}

/** Each format omits more fields than the one before, and inherits them from `previous`. */
function readMessageHeader(reader: ByteReader, format: number, previous: ChunkHeader): ChunkHeader | null {
  const headerLength = [11, 7, 3][format] ?? 0;
  if (reader.remainingLength < headerLength) return null;

  const header = { ...previous };
  if (format <= 2) {
    header.timestampField = reader.readUint(3);
    header.isExtended = header.timestampField === EXTENDED_TIMESTAMP_MARKER;
  }
  if (format <= 1) {
    header.messageLength = reader.readUint(3);
    header.type = reader.readUint(1);
  }
  if (format === 0) header.streamId = reader.readUintLittleEndian(4);
  if (header.messageLength > MAX_MESSAGE_LENGTH) {
    throw new RtmpError('PROTOCOL_VIOLATION', `messageLength ${header.messageLength} exceeds ${MAX_MESSAGE_LENGTH}`);
  }
  if (header.isExtended) {
    if (reader.remainingLength < 4) return null;
    header.timestampField = reader.readUint(4);
  }
  header.timestampMs = format === 0 ? header.timestampField : (previous.timestampMs + header.timestampField) >>> 0;
  return header;
}
