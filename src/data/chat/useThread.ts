import type { CursorListResult } from '../api/cursorList';
import type { ServerEvents, ThreadPage } from '../api/endpoints.generated';
import { useQueuedRefetch } from '../api/useQueuedRefetch';
import { useRealtimeEvent, useRealtimeRoom } from '../realtime/hooks';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/types';
import { cacheMessage, cacheReadReceipt, threadList } from './chatLists';

/** The messages with `otherUserId`, newest first, kept current through the chat's room. */
export function useThread(otherUserId: string): CursorListResult<ThreadPage> {
  const dispatch = useAppDispatch();
  const thread = threadList.useList({ id: otherUserId });
  const queueRefetch = useQueuedRefetch(thread);
  const chatId = thread.data?.chatId ?? null;

  function applyUpdate(updatedChatId: string, update: AppThunk<unknown>): void {
    if (updatedChatId === chatId) {
      dispatch(update);
      // The response to a request in flight would overwrite the update.
      if (thread.isFetching) {
        queueRefetch();
      }
    }
  }

  useRealtimeRoom(chatId && `chat:${chatId}`, queueRefetch);
  useRealtimeEvent<ServerEvents['chat:message']>('chat:message', message =>
    applyUpdate(message.chatId, cacheMessage(otherUserId, message)),
  );
  useRealtimeEvent<ServerEvents['chat:read']>('chat:read', receipt =>
    applyUpdate(receipt.chatId, cacheReadReceipt(otherUserId, receipt)),
  );
  // Until its first message, a chat has no room.
  useRealtimeEvent('chats:changed', () => chatId === null && queueRefetch());
  return thread;
}
