import { SECOND_MS } from '@rondo/football-rules/time';
import { io, type Socket } from 'socket.io-client';
import type { ErrorBody } from '../api/endpoints.generated';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const REFUSED_RETRY_DELAY_MS = 5000;
const TEMPORARY_ERROR_CODES = ['SERVICE_UNAVAILABLE', 'RATE_LIMITED', 'TOO_MANY_ROOMS'];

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

interface RoomEventOptions {
  isRequired: () => boolean;
  onAccepted?: (data: unknown) => void;
}

function getRetryDelayMs(error: ErrorBody | undefined): number {
  const retryAfterSeconds = error?.details?.retryAfterSeconds;
  return typeof retryAfterSeconds === 'number' ? retryAfterSeconds * SECOND_MS : REFUSED_RETRY_DELAY_MS;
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
        this.retryTimer = setTimeout(() => this.socket.connect(), getRetryDelayMs(error.data));
      }
    });
  }

  /** Connects now, without waiting for the reconnection backoff. */
  connect(): void {
    if (!this.socket.connected) {
      this.disconnect();
      this.socket.connect();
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
    this.sendJoin(member);
    return () => {
      this.members.delete(member);
      this.sendLeave(room);
    };
  }

  /** Rejects when the connection drops or no acknowledgement arrives in time. */
  emitWithAck<Data>(eventName: string, payload: object): Promise<Acknowledgement<Data>> {
    return this.socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(eventName, payload) as Promise<
      Acknowledgement<Data>
    >;
  }

  private sendJoin(member: RoomMember): void {
    this.sendRoomEvent(member.room, 'join', {
      isRequired: () => this.members.has(member),
      // The server can complete a join after a leave that was sent later.
      onAccepted: data => (this.members.has(member) ? member.onJoined?.(data) : this.sendLeave(member.room)),
    });
  }

  private sendLeave(room: string): void {
    this.sendRoomEvent(room, 'leave', { isRequired: () => ![...this.members].some(member => member.room === room) });
  }

  /** Repeats the event after a temporary refusal, because a socket that misses a leave uses up its room limit. */
  private sendRoomEvent(room: string, action: 'join' | 'leave', options: RoomEventOptions): void {
    if (!this.socket.connected || !options.isRequired()) {
      return;
    }
    const [kind, id] = room.split(':');
    this.socket.emit(`${kind}:${action}`, { id }, (acknowledgement: Acknowledgement) => {
      if (acknowledgement.ok) {
        options.onAccepted?.(acknowledgement.data);
      } else if (TEMPORARY_ERROR_CODES.includes(acknowledgement.error.code)) {
        setTimeout(() => this.sendRoomEvent(room, action, options), getRetryDelayMs(acknowledgement.error));
      }
    });
  }
}
