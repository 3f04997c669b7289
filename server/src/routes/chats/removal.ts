import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { retractNotification } from '../notifications/enqueue';
import { lockSender, publishChatsChanged } from './service';

/** Part of account deletion. The other members keep their own messages. */
export async function deleteSentMessages(transaction: Database, senderId: string): Promise<void> {
  await lockSender(transaction, senderId);
  const { rows: chats } = await sql<{ recipientId: string; hasUnread: boolean }>`
    WITH deleted AS (DELETE FROM messages WHERE sender_id = ${senderId} RETURNING recipient_id, read_at)
    SELECT recipient_id, bool_or(read_at IS NULL) AS has_unread FROM deleted GROUP BY recipient_id`.execute(
    transaction,
  );
  await sql`
    DELETE FROM chats
    WHERE ${senderId} IN (lower_user_id, higher_user_id) AND NOT EXISTS (SELECT FROM messages WHERE chat_id = chats.id)
  `.execute(transaction);

  for (const { recipientId } of chats.filter(chat => chat.hasUnread)) {
    await retractNotification(transaction, recipientId, { kind: 'message', actorId: senderId });
  }
  await publishChatsChanged(
    transaction,
    chats.map(chat => chat.recipientId),
  );
}

/** Returns whether the message existed. */
export async function deleteMessage(transaction: Database, messageId: string): Promise<boolean> {
  const message = await transaction
    .deleteFrom('messages')
    .where('id', '=', messageId)
    .returningAll()
    .executeTakeFirst();
  if (message) {
    await publishChatsChanged(transaction, [message.senderId, message.recipientId]);
  }
  return message !== undefined;
}
