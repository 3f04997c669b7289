import { io, type Socket } from 'socket.io-client';

/** Rejects with the handshake error, whose `data` is the standard error body. */
export function connectSocket(url: string, token?: string, extraHeaders: Record<string, string> = {}): Promise<Socket> {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    extraHeaders,
    forceNew: true,
    reconnection: false,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export function waitForEvent(socket: Socket, event: string) {
  return new Promise(resolve => socket.once(event, resolve));
}

/** Returns an array that grows with the payload of each `event`; assert on it with `expect.poll`. */
export function collectEvents(socket: Socket, event: string) {
  const payloads: unknown[] = [];
  socket.on(event, payload => payloads.push(payload));
  return payloads;
}
