import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/database';
import type { Messages } from '../../database/tables.generated';
import { sortPair } from '../circle/pairs';
import type { Message } from './schemas';

export type MessageRow = Selectable<Messages>;
export type ChatRow = MessageRow & { otherUserId: string; lastMessageAt: Date; unreadCount: number };

export function toMessage({ id, chatId, senderId, sequence, text, sentAt, readAt }: MessageRow): Message {
  return { id, chatId, senderId, sequence, text, sentAt: sentAt.toISOString(), readAt: readAt?.toISOString() ?? null };
}

export function findMessage(database: Database, messageId: string): Promise<MessageRow | undefined> {
  return database.selectFrom('messages').selectAll().where('id', '=', messageId).executeTakeFirst();
}

export async function findChatId(database: Database, userId: string, otherUserId: string): Promise<string | null> {
  const [lowerUserId, higherUserId] = sortPair(userId, otherUserId);
  const chat = await database
    .selectFrom('chats')
    .select('id')
    .where(eb => eb.and({ lowerUserId, higherUserId }))
    .executeTakeFirst();
  return chat?.id ?? null;
}

/** Returns undefined unless `userId` is a member of the chat. */
export async function findOtherMemberId(
  database: Database,
  chatId: string,
  userId: string,
): Promise<string | undefined> {
  const member = await database
    .selectFrom('chatMembers')
    .select('otherUserId')
    .where(eb => eb.and({ chatId, userId }))
    .executeTakeFirst();
  return member?.otherUserId ?? undefined;
}

/** Creates the pair's chat if needed, and locks its row until the transaction ends. */
export async function upsertChat(
  transaction: Database,
  userId: string,
  otherUserId: string,
  lastMessageAt: Date,
): Promise<string> {
  const [lowerUserId, higherUserId] = sortPair(userId, otherUserId);
  const chat = await transaction
    .insertInto('chats')
    .values({ lowerUserId, higherUserId, lastMessageAt })
    .onConflict(conflict => conflict.columns(['lowerUserId', 'higherUserId']).doUpdateSet({ lastMessageAt }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return chat.id;
}

export async function countMessagesSentSince(database: Database, senderId: string, since: Date): Promise<number> {
  const { messageCount } = await database
    .selectFrom('messages')
    .select(eb => eb.fn.countAll<number>().as('messageCount'))
    .where('senderId', '=', senderId)
    .where('sentAt', '>', since)
    .executeTakeFirstOrThrow();
  return messageCount;
}

/** Lists the user's chats with their last messages, newest first, without the players whom the user has blocked. */
export async function listChatRows(
  database: Database,
  userId: string,
  before: [lastMessageAt: string, chatId: string] | undefined,
  limit: number,
): Promise<ChatRow[]> {
  const { rows } = await sql<ChatRow>`
    SELECT last_message.*, chat.other_user_id, chat.last_message_at, (
      SELECT count(*) FROM messages WHERE recipient_id = ${userId} AND chat_id = chat.chat_id AND read_at IS NULL
    ) AS unread_count
    FROM chat_members AS chat
    CROSS JOIN LATERAL (
      SELECT * FROM messages WHERE chat_id = chat.chat_id ORDER BY sequence DESC LIMIT 1
    ) AS last_message
    WHERE chat.user_id = ${userId}
      AND chat.other_user_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${userId})
      AND ${before ? sql`(chat.last_message_at, chat.chat_id) < (${before[0]}, ${before[1]})` : sql.lit(true)}
    ORDER BY chat.last_message_at DESC, chat.chat_id DESC
    LIMIT ${limit}`.execute(database);
  return rows;
}

export function listMessageRows(
  database: Database,
  chatId: string,
  beforeSequence: number,
  limit: number,
): Promise<MessageRow[]> {
  return database
    .selectFrom('messages')
    .selectAll()
    .where('chatId', '=', chatId)
    .where('sequence', '<', beforeSequence)
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();
}

/** Maps each of `senderIds` to the text of their newest message that `recipientId` has not read. */
export async function findUnreadTexts(
  database: Database,
  recipientId: string,
  senderIds: string[],
): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('messages')
    .distinctOn('senderId')
    .select(['senderId', 'text'])
    .where('recipientId', '=', recipientId)
    .where('readAt', 'is', null)
    .where(eb => eb('senderId', '=', eb.fn.any(eb.val(senderIds))))
    .orderBy('senderId')
    .orderBy('sequence', 'desc')
    .execute();
  return new Map(rows.map(row => [row.senderId, row.text]));
}
