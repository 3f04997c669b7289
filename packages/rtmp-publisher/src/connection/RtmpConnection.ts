import type { Amf0Value } from '../amf0/amf0Types';
import { decodeAmf0 } from '../amf0/decodeAmf0';
import { encodeAmf0 } from '../amf0/encodeAmf0';
import { MessageType } from '../chunk/message';
import type { FlvTag, FlvTagKind } from '../flv/FlvPackager';
import { RtmpError } from '../RtmpError';
import { ChunkChannel } from './ChunkChannel';
import type { RtmpTarget } from './parseRtmpUrl';
import type { ConnectTransport, Transport } from './transport';

export const PUBLISH_TIMEOUT_MS = 10_000;
const UNPUBLISH_TIMEOUT_MS = 2000;

const TransactionId = { none: 0, connect: 1, releaseStream: 2, fcPublish: 3, createStream: 4 } as const;

const MESSAGE_TYPE_BY_TAG_KIND: Record<FlvTagKind, number> = {
  metadata: MessageType.data,
  videoHeader: MessageType.video,
  keyframe: MessageType.video,
  interFrame: MessageType.video,
  audioHeader: MessageType.audio,
  audioFrame: MessageType.audio,
};

interface ConnectionListener {
  onPublishStart(): void;
  /** Called at most once, after the transport is closed. */
  onError(error: RtmpError): void;
}

/** One attempt to publish: connect, createStream, publish, then media. It is not reused after an error. */
export class RtmpConnection {
  private readonly transport: Transport;
  private readonly channel: ChunkChannel;
  private phase: 'connecting' | 'publishing' | 'closing' | 'closed' = 'connecting';
  private streamId = 0;
  private timeout: ReturnType<typeof setTimeout>;

  constructor(
    private readonly target: RtmpTarget,
    connectTransport: ConnectTransport,
    private readonly listener: ConnectionListener,
  ) {
    this.transport = connectTransport(target.endpoint, {
      onOpen: () => this.runWhileOpen(() => this.channel.startHandshake()),
      onData: bytes => this.runWhileOpen(() => this.channel.receiveBytes(bytes)),
      onClose: reason => this.fail(new RtmpError('CONNECTION_LOST', `Transport closed: ${reason}`)),
    });
    this.channel = new ChunkChannel(this.transport, {
      onReady: () => this.writeConnect(),
      onCommand: payload => this.handleCommand(decodeAmf0(payload)),
    });
    this.timeout = setTimeout(
      () => this.fail(new RtmpError('TIMEOUT', `No NetStream.Publish.Start within ${PUBLISH_TIMEOUT_MS} ms`)),
      PUBLISH_TIMEOUT_MS,
    );
  }

  writeTag({ kind, timestampMs, body }: FlvTag, onWritten: () => void): void {
    if (this.phase !== 'publishing') return;
    const type = MESSAGE_TYPE_BY_TAG_KIND[kind];
    this.channel.writeMessage({ type, streamId: this.streamId, timestampMs, payload: body }, onWritten);
  }

  /** Ends the publication after the bytes already written, or after a timeout on a stalled link. */
  async close(): Promise<void> {
    if (this.phase === 'publishing') {
      this.phase = 'closing';
      await new Promise<void>(resolve => {
        this.timeout = setTimeout(resolve, UNPUBLISH_TIMEOUT_MS);
        this.writeCommand(0, ['FCUnpublish', TransactionId.none, null, this.target.streamKey]);
        this.writeCommand(0, ['deleteStream', TransactionId.none, null, this.streamId], resolve);
      });
    }
    this.closeTransport();
  }

  fail(error: RtmpError): void {
    if (this.phase === 'closing' || this.phase === 'closed') return;
    this.closeTransport();
    this.listener.onError(error);
  }

  private closeTransport(): void {
    if (this.phase === 'closed') return;
    this.phase = 'closed';
    clearTimeout(this.timeout);
    this.transport.close();
  }

  private runWhileOpen(action: () => void): void {
    if (this.phase === 'closing' || this.phase === 'closed') return;
    try {
      action();
    } catch (error) {
      if (!(error instanceof RtmpError)) throw error;
      this.fail(error);
    }
  }

  private writeConnect(): void {
    const { app, tcUrl } = this.target;
    const commandObject = { app, tcUrl, type: 'nonprivate', flashVer: 'FMLE/3.0 (compatible; Rondo)' };
    this.writeCommand(0, ['connect', TransactionId.connect, commandObject]);
  }

  /** Ignores other commands, such as onBWDone, and errors for the optional releaseStream and FCPublish. */
  private handleCommand([name, transactionId, , argument]: Amf0Value[]): void {
    const isRequiredCall = transactionId === TransactionId.connect || transactionId === TransactionId.createStream;
    if (name === '_error' && isRequiredCall) {
      throw new RtmpError('REJECTED', `Server rejected the connection with ${getStatusField(argument, 'code')}`);
    } else if (name === '_result' && transactionId === TransactionId.connect) {
      this.writeCommand(0, ['releaseStream', TransactionId.releaseStream, null, this.target.streamKey]);
      this.writeCommand(0, ['FCPublish', TransactionId.fcPublish, null, this.target.streamKey]);
      this.writeCommand(0, ['createStream', TransactionId.createStream, null]);
    } else if (name === '_result' && transactionId === TransactionId.createStream) {
      if (typeof argument !== 'number') throw new RtmpError('PROTOCOL_VIOLATION', 'createStream returned no stream id');
      this.streamId = argument;
      this.writeCommand(this.streamId, ['publish', TransactionId.none, null, this.target.streamKey, 'live']);
    } else if (name === 'onStatus') {
      this.handleStatus(argument);
    }
  }

  // Errors omit the status description, in which servers repeat the stream key.
  private handleStatus(status: Amf0Value): void {
    const code = getStatusField(status, 'code');
    if (code === 'NetStream.Publish.BadName') throw new RtmpError('NAME_IN_USE', `Server replied ${code}`);
    if (getStatusField(status, 'level') === 'error') throw new RtmpError('REJECTED', `Server replied ${code}`);
    if (code === 'NetStream.Publish.Start' && this.phase === 'connecting') {
      clearTimeout(this.timeout);
      this.phase = 'publishing';
      this.listener.onPublishStart();
    }
  }

  private writeCommand(streamId: number, values: Amf0Value[], onWritten?: () => void): void {
    const payload = encodeAmf0(values);
    this.channel.writeMessage({ type: MessageType.command, streamId, timestampMs: 0, payload }, onWritten);
  }
}

function getStatusField(status: Amf0Value, name: 'code' | 'level'): string {
  const value = typeof status === 'object' && !Array.isArray(status) ? status?.[name] : undefined;
  return typeof value === 'string' ? value : `no ${name}`;
}
