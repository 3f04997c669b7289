import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Message } from '../../../../data/api/endpoints.generated';
import { getChatNotificationId } from '../../../../data/chat/chatLists';
import { useIsRealtimeConnected, useRealtimeClient } from '../../../../data/realtime/hooks';
import { useIsForeground } from '../../../../data/store/hooks';
import { useDeviceServices } from '../../../../device/useDeviceServices';

/** Marks the other player's messages as read, but only while the user can see them. */
export function useMarkThreadRead(otherUserId: string, messages: Message[]): void {
  const client = useRealtimeClient();
  const { notifications } = useDeviceServices();
  const isConnected = useIsRealtimeConnected();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const newestUnread = messages.find(message => message.senderId === otherUserId && message.readAt === null);
  const { chatId, sequence: throughSequence } = newestUnread ?? {};

  useEffect(() => {
    if (isVisible && isConnected && chatId) {
      // A lost acknowledgement means a disconnection, after which this effect runs again.
      client.emitWithAck('chat:read', { chatId, throughSequence }).catch(() => undefined);
    }
  }, [isVisible, isConnected, chatId, throughSequence, client]);

  useEffect(() => {
    if (isVisible) {
      void notifications.cancelNotification(getChatNotificationId(otherUserId));
    }
  }, [isVisible, otherUserId, notifications]);
}
