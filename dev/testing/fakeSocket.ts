import { EventEmitter } from 'node:events';

/** Stands in for socket.io-client in Jest. */
export class FakeSocket {
  static latest: FakeSocket;
  readonly sentEvents: { name: string; payload: unknown }[] = [];
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  connected = false;
  /** Returns the acknowledgement of a sent event. */
  acknowledge = (_name, _payload): unknown => ({ ok: true, data: {} });

  /** Delivers an event from the server. */
  receive(name, ...args) {
    this.emitter.emit(name, ...args);
  }

  on(name, listener) {
    this.emitter.on(name, listener);
    return this;
  }

  off(name, listener) {
    this.emitter.off(name, listener);
    return this;
  }

  connect() {
    this.connected = true;
    this.receive('connect');
    return this;
  }

  disconnect() {
    if (this.connected) {
      this.connected = false;
      this.receive('disconnect', 'transport close');
    }
    return this;
  }

  timeout() {
    return this;
  }

  emit(name, payload, callback) {
    void this.emitWithAck(name, payload).then(callback);
  }

  async emitWithAck(name, payload) {
    this.sentEvents.push({ name, payload });
    return this.acknowledge(name, payload);
  }
}

export function io() {
  FakeSocket.latest = new FakeSocket();
  return FakeSocket.latest;
}
