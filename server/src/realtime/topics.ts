import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database';

export const CHANGE_CHANNEL = 'rondo_changes';

/** A kind of message that every server process receives. */
export interface Topic<Payload> {
  name: string;
  /** Carries the payload type only; it is never set. */
  payloadType?: Payload;
}

export interface TopicMessage {
  topic: string;
  payload: unknown;
}

export interface RoomEvent {
  rooms: string[];
  event: string;
  payload?: unknown;
}

export const ROOM_EVENT_TOPIC: Topic<RoomEvent> = { name: 'roomEvent' };

// 100 names of about 45 bytes leave room for the payload within NOTIFY's limit.
const MAX_ROOM_COUNT_PER_MESSAGE = 100;

/** Every socket of a signed-in player is in this room. */
export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function serializeMessage<Payload>(topic: Topic<Payload>, payload: Payload): string {
  const message: TopicMessage = { topic: topic.name, payload };
  return JSON.stringify(message);
}

/** The SQL expression behind `publishMessage`, for a statement that publishes without a round trip of its own. */
export function buildPublishExpression(serializedMessage: string | RawBuilder<string>): RawBuilder<unknown> {
  return sql`pg_notify(${CHANGE_CHANNEL}, ${serializedMessage})`;
}

/** Delivers `payload` when `transaction` commits, in commit order. Send ids only: the limit is 8,000 bytes. */
export async function publishMessage<Payload>(
  transaction: Database,
  topic: Topic<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`SELECT ${buildPublishExpression(serializeMessage(topic, payload))}`.execute(transaction);
}

/** Emits a small event to the sockets in `rooms`, on every process, when `transaction` commits. */
export async function publishRoomEvent(transaction: Database, roomEvent: RoomEvent): Promise<void> {
  for (let index = 0; index < roomEvent.rooms.length; index += MAX_ROOM_COUNT_PER_MESSAGE) {
    const rooms = roomEvent.rooms.slice(index, index + MAX_ROOM_COUNT_PER_MESSAGE);
    await publishMessage(transaction, ROOM_EVENT_TOPIC, { ...roomEvent, rooms });
  }
}
