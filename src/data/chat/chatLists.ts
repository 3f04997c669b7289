import { defineCursorList } from '../api/cursorList';
import { api, type Message, type ServerEvents } from '../api/endpoints.generated';
import type { AppThunk } from '../store/types';

export const chatList = defineCursorList(api.endpoints.listChats);
export const threadList = defineCursorList(api.endpoints.getThread);

/** Adds `message` to the cached thread unless it is there. The sender receives it twice: as the ack and in the room. */
export function cacheMessage(otherUserId: string, message: Message): AppThunk<unknown> {
  return threadList.updatePages({ id: otherUserId }, pages => {
    const [newestPage] = pages;
    if (newestPage && !pages.some(page => page.items.some(({ id }) => id === message.id))) {
      newestPage.chatId = message.chatId;
      newestPage.items.push(message);
      newestPage.items.sort((first, second) => second.sequence - first.sequence);
    }
  });
}

export function cacheReadReceipt(otherUserId: string, receipt: ServerEvents['chat:read']): AppThunk<unknown> {
  return threadList.updatePages({ id: otherUserId }, pages => {
    for (const message of pages.flatMap(page => page.items)) {
      if (message.senderId !== receipt.readerId && message.sequence <= receipt.throughSequence) {
        message.readAt ??= receipt.readAt;
      }
    }
  });
}

/** The id of the phone's notification for the chat with `otherUserId`. */
export function getChatNotificationId(otherUserId: string): string {
  return `chat:${otherUserId}`;
}
