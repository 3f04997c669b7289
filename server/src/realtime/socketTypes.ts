import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { ErrorBody } from '../http/errors';

export interface SocketData {
  sessionId: string;
  userId: string;
}

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
export type PlayerSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

/** The acknowledgement of every event that a client sends. */
export type SocketAck<Result = unknown> = { ok: true; data: Result } | { ok: false; error: ErrorBody };
