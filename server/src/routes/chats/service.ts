import { MESSAGES_PER_MINUTE } from '@rondo/football-rules/social';
import { addMilliseconds, MINUTE_MS } from '@rondo/football-rules/time';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { acquireTransactionLock } from '../../database/locks';
import { ConflictError, ForbiddenError, TooManyRequestsError } from '../../http/errors';
import { getUserRoom, publishMessage, publishRoomEvent, type Topic } from '../../realtime/topics';
import { assertCanContact } from '../circle/pairs';
import { enqueueNotification, retractNotification } from '../notifications/enqueue';
import {
  countMessagesSentSince,
  findMessage,
  findOtherMemberId,
  findUnreadTexts,
  toMessage,
  upsertChat,
} from './repository';
import type { Message, OutgoingMessage, ReadPosition, ReadReceipt } from './schemas';

export const MESSAGE_STORED_TOPIC: Topic<{ chatId: string; messageId: string }> = { name: 'messageStored' };

export function getChatRoom(chatId: string): string {
  return `chat:${chatId}`;
}

export function publishChatsChanged(transaction: Database, userIds: string[]): Promise<void> {
  return publishRoomEvent(transaction, { rooms: userIds.map(getUserRoom), event: 'chats:changed' });
}

/** Serialises one user's messages across processes, which makes the retry check and the rate limit exact. */
export function lockSender(transaction: Database, senderId: string): Promise<void> {
  return acquireTransactionLock(transaction, `messages:${senderId}`);
}

/** Returns the chat's other member, and throws unless `userId` is a member. */
export async function requireChatMember(database: Database, chatId: string, userId: string): Promise<string> {
  const otherUserId = await findOtherMemberId(database, chatId, userId);
  if (otherUserId === undefined) {
    throw new ForbiddenError('FORBIDDEN', `User ${userId} is not a member of chat ${chatId}`);
  }
  return otherUserId;
}

/** A repeated `id` returns the stored message and has no other effect. */
export function sendMessage(
  { database, clock }: AppContext,
  senderId: string,
  { id, recipientId, text }: OutgoingMessage,
): Promise<Message> {
  return database.transaction().execute(async transaction => {
    await lockSender(transaction, senderId);
    const storedMessage = await findMessage(transaction, id);
    if (storedMessage?.senderId === senderId) {
      return toMessage(storedMessage);
    }
    if (storedMessage) {
      throw new ConflictError('MESSAGE_ID_TAKEN', `id ${id} belongs to another sender's message`);
    }
    await assertCanContact(transaction, senderId, recipientId);
    const sentAt = clock.now();
    if (
      (await countMessagesSentSince(transaction, senderId, addMilliseconds(sentAt, -MINUTE_MS))) >= MESSAGES_PER_MINUTE
    ) {
      throw new TooManyRequestsError(
        'MESSAGE_RATE_LIMITED',
        `A user can send ${MESSAGES_PER_MINUTE} messages a minute`,
      );
    }

    const chatId = await upsertChat(transaction, senderId, recipientId, sentAt);
    const message = await transaction
      .insertInto('messages')
      .values({ id, chatId, senderId, recipientId, text, sentAt })
      .returningAll()
      .executeTakeFirstOrThrow();
    await publishMessage(transaction, MESSAGE_STORED_TOPIC, { chatId, messageId: id });
    await publishChatsChanged(transaction, [senderId, recipientId]);
    await enqueueNotification(transaction, [recipientId], { kind: 'message', actorId: senderId }, sentAt);
    return toMessage(message);
  });
}

export function markChatRead(
  { database, clock }: AppContext,
  readerId: string,
  { chatId, throughSequence }: ReadPosition,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const senderId = await requireChatMember(transaction, chatId, readerId);
    // The lock keeps a message that is being sent from losing its notification to the retraction below.
    await transaction.selectFrom('chats').select('id').where('id', '=', chatId).forNoKeyUpdate().execute();
    const readAt = clock.now();
    await transaction
      .updateTable('messages')
      .set({ readAt })
      .where(eb => eb.and({ chatId, recipientId: readerId }))
      .where('readAt', 'is', null)
      .where('sequence', '<=', throughSequence)
      .execute();
    if ((await findUnreadTexts(transaction, readerId, [senderId])).size === 0) {
      await retractNotification(transaction, readerId, { kind: 'message', actorId: senderId });
    }
    const receipt: ReadReceipt = { chatId, throughSequence, readerId, readAt: readAt.toISOString() };
    await publishRoomEvent(transaction, { rooms: [getChatRoom(chatId)], event: 'chat:read', payload: receipt });
    await publishChatsChanged(transaction, [readerId, senderId]);
  });
}
