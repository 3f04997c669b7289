import type { Chat } from '../../../../data/api/endpoints.generated';
import type { UnsentMessage } from '../../../../data/chat/unsentMessagesSlice';

export interface ChatSummary {
  otherUserId: string;
  /** Undefined until the server has stored a message of the chat. */
  chat: Chat | undefined;
  /** The newest message to this player that the server has not stored. */
  unsentMessage: UnsentMessage | undefined;
}

/** Adds unsent messages to their chats. A recipient who is not in `chats` gets a summary at the top. */
export function buildChatSummaries(chats: Chat[], unsentMessages: UnsentMessage[]): ChatSummary[] {
  const unsentByRecipientId = new Map(unsentMessages.map(message => [message.recipientId, message]));
  const chatsByUserId = new Map(chats.map(chat => [chat.otherUserId, chat]));
  const newRecipientIds = [...unsentByRecipientId.keys()].filter(id => !chatsByUserId.has(id)).reverse();
  return [...newRecipientIds, ...chatsByUserId.keys()].map(otherUserId => ({
    otherUserId,
    chat: chatsByUserId.get(otherUserId),
    unsentMessage: unsentByRecipientId.get(otherUserId),
  }));
}
