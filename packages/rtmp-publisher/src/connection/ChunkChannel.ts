import { ByteReader, concatBytes, EMPTY_BYTES, encodeUint } from '../bytes';
import { ChunkParser } from '../chunk/ChunkParser';
import { encodeChunks } from '../chunk/encodeChunks';
import { INITIAL_CHUNK_SIZE, MessageType, type RtmpMessage } from '../chunk/message';
import { RtmpError } from '../RtmpError';
import type { Transport } from './transport';

const RTMP_VERSION = 3;
const HANDSHAKE_PACKET_LENGTH = 1536;
const S1_END = 1 + HANDSHAKE_PACKET_LENGTH;
const S2_END = S1_END + HANDSHAKE_PACKET_LENGTH;
const OUTGOING_CHUNK_SIZE = 4096;
const UserControlEvent = { pingRequest: 6, pingResponse: 7 } as const;

interface ChunkChannelListener {
  onReady(): void;
  onCommand(payload: Uint8Array): void;
}

/** The layer below commands: the handshake, chunking in both directions, pings and acknowledgements. */
export class ChunkChannel {
  private readonly parser = new ChunkParser();
  private handshakeBytes: Uint8Array = EMPTY_BYTES;
  private outgoingChunkSize = INITIAL_CHUNK_SIZE;
  private receivedByteCount = 0;
  private acknowledgedByteCount = 0;
  private acknowledgementWindowSize = Infinity;

  constructor(
    private readonly transport: Transport,
    private readonly listener: ChunkChannelListener,
  ) {}

  startHandshake(): void {
    // C1 is eight zero bytes (time and version), then filler that needs no cryptographic quality.
    const c1 = new Uint8Array(HANDSHAKE_PACKET_LENGTH).map((_, index) => (index < 8 ? 0 : Math.random() * 256));
    this.transport.write(concatBytes([Uint8Array.of(RTMP_VERSION), c1]));
  }

  writeMessage(message: RtmpMessage, onWritten?: () => void): void {
    this.transport.write(encodeChunks(message, this.outgoingChunkSize), onWritten);
  }

  receiveBytes(bytes: Uint8Array): void {
    this.receivedByteCount += bytes.length;
    const chunkBytes = this.handshakeBytes.length < S2_END ? this.continueHandshake(bytes) : bytes;
    for (const message of this.parser.parse(chunkBytes)) this.handleMessage(message);

    if (this.receivedByteCount - this.acknowledgedByteCount >= this.acknowledgementWindowSize) {
      this.acknowledgedByteCount = this.receivedByteCount;
      this.writeControlMessage(MessageType.acknowledgement, encodeUint(this.receivedByteCount, 4));
    }
  }

  /** Returns the bytes that follow the handshake. */
  private continueHandshake(bytes: Uint8Array): Uint8Array {
    const hadS1 = this.handshakeBytes.length >= S1_END;
    const received = concatBytes([this.handshakeBytes, bytes]);
    this.handshakeBytes = received;
    const [version = RTMP_VERSION] = received;
    if (version !== RTMP_VERSION) throw new RtmpError('PROTOCOL_VIOLATION', `Unsupported RTMP version ${version}`);

    // C2 echoes S1.
    if (!hadS1 && received.length >= S1_END) this.transport.write(received.subarray(1, S1_END));
    if (received.length >= S2_END) {
      this.writeControlMessage(MessageType.setChunkSize, encodeUint(OUTGOING_CHUNK_SIZE, 4));
      this.outgoingChunkSize = OUTGOING_CHUNK_SIZE;
      this.listener.onReady();
    }
    return received.subarray(S2_END);
  }

  private handleMessage({ type, payload }: RtmpMessage): void {
    const reader = new ByteReader(payload);
    if (type === MessageType.command) {
      this.listener.onCommand(payload);
    } else if (type === MessageType.windowAcknowledgementSize) {
      this.acknowledgementWindowSize = reader.readUint(4);
    } else if (type === MessageType.setPeerBandwidth) {
      this.writeControlMessage(MessageType.windowAcknowledgementSize, reader.readBytes(4));
    } else if (type === MessageType.userControl && reader.readUint(2) === UserControlEvent.pingRequest) {
      const response = concatBytes([encodeUint(UserControlEvent.pingResponse, 2), reader.readBytes(4)]);
      this.writeControlMessage(MessageType.userControl, response);
    }
  }

  private writeControlMessage(type: number, payload: Uint8Array): void {
    this.writeMessage({ type, streamId: 0, timestampMs: 0, payload });
  }
}
