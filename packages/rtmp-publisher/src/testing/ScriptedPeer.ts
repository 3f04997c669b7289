import type { Amf0Value } from '../amf0/amf0Types';
import { decodeAmf0 } from '../amf0/decodeAmf0';
import { encodeAmf0 } from '../amf0/encodeAmf0';
import { concatBytes } from '../bytes';
import { ChunkParser } from '../chunk/ChunkParser';
import { encodeChunks } from '../chunk/encodeChunks';
import { INITIAL_CHUNK_SIZE, MessageType } from '../chunk/message';
import type { ConnectTransport, TransportListener } from '../connection/transport';

export const STREAM_ID = 7;
export const S1 = new Uint8Array(1536).fill(0x51);
export const SERVER_HANDSHAKE = concatBytes([Uint8Array.of(3), S1, new Uint8Array(1536)]);

/** An in-memory transport whose server side does only what a test tells it to. */
export class ScriptedPeer {
  writes: Uint8Array[] = [];
  isClosed = false;
  listener!: TransportListener;
  private unconfirmedWrites: (() => void)[] = [];

  connectTransport: ConnectTransport = (_endpoint, listener) => {
    this.listener = listener;
    return this;
  };

  write(bytes: Uint8Array, onWritten?: () => void) {
    this.writes.push(bytes);
    if (onWritten) this.unconfirmedWrites.push(onWritten);
  }

  close() {
    this.isClosed = true;
  }

  confirmWrites() {
    while (this.unconfirmedWrites.length > 0) this.unconfirmedWrites.shift()!();
  }

  /** Everything written after C0+C1 and C2. */
  getMessages(type?: number) {
    const messages = new ChunkParser().parse(concatBytes(this.writes.slice(2)));
    return messages.filter(message => type === undefined || message.type === type);
  }

  getCommands() {
    return this.getMessages(MessageType.command).map(message => decodeAmf0(message.payload));
  }

  sendMessage(type: number, payload: Uint8Array) {
    this.listener.onData(encodeChunks({ type, streamId: 0, timestampMs: 0, payload }, INITIAL_CHUNK_SIZE));
  }

  sendCommand(...values: Amf0Value[]) {
    this.sendMessage(MessageType.command, encodeAmf0(values));
  }

  sendStatus(level: string, code: string, description = '') {
    this.sendCommand('onStatus', 0, null, { level, code, description });
  }

  replyTo(commandName: string, replyName: string, argument: Amf0Value) {
    const [, transactionId] = this.getCommands().find(([name]) => name === commandName)!;
    this.sendCommand(replyName, transactionId, null, argument);
  }

  completeHandshake() {
    this.listener.onOpen();
    this.listener.onData(SERVER_HANDSHAKE);
  }

  acceptConnection() {
    this.completeHandshake();
    this.replyTo('connect', '_result', { code: 'NetConnection.Connect.Success' });
    this.replyTo('createStream', '_result', STREAM_ID);
  }

  acceptPublish() {
    this.acceptConnection();
    this.sendStatus('status', 'NetStream.Publish.Start');
  }
}
