import { TooManyRequestsError } from '../http/errors';
import type { PlayerSocket } from './socketTypes';

const MAX_ROOM_COUNT_PER_SOCKET = 100;
/** Every socket is in the room of its own id and in its player's room. */
const IMPLICIT_ROOM_COUNT = 2;
// Long enough that the retries of refused joins do not use up the socket's event limit.
const RETRY_AFTER_SECONDS = 15;

/** Joins a room whose name the client chose. Throws 429 when the socket is in too many others. */
export async function joinRoom(socket: PlayerSocket, room: string): Promise<void> {
  if (!socket.rooms.has(room) && socket.rooms.size - IMPLICIT_ROOM_COUNT >= MAX_ROOM_COUNT_PER_SOCKET) {
    throw new TooManyRequestsError('TOO_MANY_ROOMS', `A socket can join ${MAX_ROOM_COUNT_PER_SOCKET} rooms`, {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    });
  }
  await socket.join(room);
}
