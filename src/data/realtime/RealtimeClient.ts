import { io, type Socket } from 'socket.io-client';
import type { ErrorBody } from '../api/endpoints.generated';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const REFUSED_RETRY_DELAY_MS = 5000;

export type Acknowledgement<Data = unknown> = { ok: true; data: Data } | { ok: false; error: ErrorBody };

export interface RealtimeOptions {
  url: string;
  token: string;
  onUnauthenticated: () => void;
  /** Called when events may have been missed: after a reconnection, or when the server says so. */
  onResync: () => void;
}

interface RoomMember {
  room: string;
  onJoined?: (data: unknown) => void;
}

/** One Socket.IO connection. It stays open in the background, and rejoins its rooms after every reconnection. */
export class RealtimeClient {
  private readonly socket: Socket;
  private readonly members = new Set<RoomMember>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isResyncDue = false;

  constructor({ url, token, onUnauthenticated, onResync }: RealtimeOptions) {
    this.socket = io(url, { transports: ['websocket'], auth: { token }, autoConnect: false, forceNew: true });
    this.socket.on('resync', onResync);
    this.socket.on('connect', () => {
      this.members.forEach(member => this.sendJoin(member));
      if (this.isResyncDue) {
        onResync();
      }
    });
    this.socket.on('disconnect', reason => {
      this.isResyncDue = true;
      // Socket.IO does not retry after this reason. The new handshake shows whether the session was revoked.
      if (reason === 'io server disconnect') {
        this.socket.connect();
      }
    });
    this.socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
      this.isResyncDue = true;
      if (error.data?.code === 'UNAUTHENTICATED') {
        onUnauthenticated();
      } else if (!this.socket.active) {
        this.retryTimer = setTimeout(() => this.socket.connect(), REFUSED_RETRY_DELAY_MS);
      }
    });
  }

  /** Connects now, without waiting for the reconnection backoff. */
  connect(): void {
    if (!this.socket.connected) {
      this.socket.disconnect().connect();
    }
  }

  disconnect(): void {
    clearTimeout(this.retryTimer);
    this.socket.disconnect();
  }

  isConnected = (): boolean => this.socket.connected;

  subscribeToStatus = (listener: () => void): (() => void) => {
    this.socket.on('connect', listener).on('disconnect', listener);
    return () => void this.socket.off('connect', listener).off('disconnect', listener);
  };

  subscribe<Payload>(eventName: string, listener: (payload: Payload) => void): () => void {
    this.socket.on(eventName, listener);
    return () => void this.socket.off(eventName, listener);
  }

  /** Joins `kind:id` or `kind`. `onJoined` receives the acknowledgement's data after each join. Returns the leave function. */
  joinRoom(room: string, onJoined?: (data: unknown) => void): () => void {
    const member = { room, onJoined };
    this.members.add(member);
    if (this.socket.connected) {
      this.sendJoin(member);
    }
    return () => {
      this.members.delete(member);
      if (this.socket.connected && ![...this.members].some(other => other.room === room)) {
        const [kind, id] = room.split(':');
        this.socket.emit(`${kind}:leave`, { id }, () => undefined);
      }
    };
  }

  /** Rejects when the connection drops or no acknowledgement arrives in time. */
  emitWithAck<Data>(eventName: string, payload: object): Promise<Acknowledgement<Data>> {
    return this.socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(eventName, payload) as Promise<
      Acknowledgement<Data>
    >;
  }

  private sendJoin(member: RoomMember): void {
    const [kind, id] = member.room.split(':');
    this.socket.emit(`${kind}:join`, { id }, (acknowledgement: Acknowledgement) => {
      if (acknowledgement.ok && this.members.has(member)) {
        member.onJoined?.(acknowledgement.data);
      } else if (!acknowledgement.ok && acknowledgement.error.code === 'SERVICE_UNAVAILABLE') {
        setTimeout(() => this.retryJoin(member), REFUSED_RETRY_DELAY_MS);
      }
    });
  }

  private retryJoin(member: RoomMember): void {
    if (this.socket.connected && this.members.has(member)) {
      this.sendJoin(member);
    }
  }
}
