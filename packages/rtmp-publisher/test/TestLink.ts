import { connect as connectTcp } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { connect as connectTls } from 'node:tls';

/**
 * A loopback transport that a test can cut or throttle.
 * It throttles above the socket, because loopback buffers would absorb megabytes first.
 */
export class TestLink {
  bitrate = Infinity;
  sendsServerName = true;
  pendingWriteCount = 0;
  private socket;

  constructor(private readonly certificate) {}

  connectTransport = ({ host, port, useTls }, listener) => {
    const address = { host: '127.0.0.1', port };
    const servername = this.sendsServerName ? host : '';
    const socket = useTls
      ? connectTls({ ...address, servername, ca: this.certificate }, listener.onOpen)
      : connectTcp(address, listener.onOpen);
    socket.on('data', listener.onData);
    socket.on('error', error => listener.onClose(error.message));
    socket.on('close', () => listener.onClose('closed by peer'));
    this.socket = socket;

    let lastWrite = Promise.resolve();
    return {
      write: (bytes, onWritten) => {
        this.pendingWriteCount++;
        lastWrite = lastWrite.then(async () => {
          if (this.bitrate < Infinity) await sleep((bytes.length * 8000) / this.bitrate);
          const error = await new Promise(resolve => socket.write(bytes, resolve));
          if (!error) onWritten?.();
          this.pendingWriteCount--;
        });
      },
      close: () => socket.end(),
    };
  };

  dropConnection() {
    this.socket.destroy();
  }
}
