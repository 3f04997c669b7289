import { useEffect } from 'react';
import type { Message } from '../api/endpoints.generated';
import { useIsRealtimeConnected, useRealtimeClient } from '../realtime/hooks';
import type { RealtimeClient } from '../realtime/RealtimeClient';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { AppThunk } from '../store/types';
import { cacheMessage } from './chatLists';
import {
  connectionRestored,
  messageErrorChanged,
  messageRemoved,
  NO_CONNECTION_CODE,
  selectNextQueuedMessage,
  type UnsentMessage,
} from './unsentMessagesSlice';

function sendMessage(client: RealtimeClient, { id, recipientId, text }: UnsentMessage): AppThunk<Promise<void>> {
  return async dispatch => {
    const acknowledgement = client.isConnected()
      ? await client.emitWithAck<Message>('chat:send', { id, recipientId, text }).catch(() => null)
      : null;
    if (acknowledgement?.ok) {
      dispatch(cacheMessage(recipientId, acknowledgement.data));
      dispatch(messageRemoved(id));
    } else {
      dispatch(messageErrorChanged({ id, errorCode: acknowledgement?.error.code ?? NO_CONNECTION_CODE }));
    }
  };
}

/** Sends queued messages one at a time, on any screen. The server ignores a repeat of a message id. */
export function useMessageSender(): void {
  const dispatch = useAppDispatch();
  const client = useRealtimeClient();
  const isConnected = useIsRealtimeConnected();
  const nextMessage = useAppSelector(selectNextQueuedMessage);

  useEffect(() => {
    if (isConnected) {
      dispatch(connectionRestored());
    }
  }, [isConnected, dispatch]);

  useEffect(() => {
    if (nextMessage) {
      void dispatch(sendMessage(client, nextMessage));
    }
  }, [nextMessage, client, dispatch]);
}
