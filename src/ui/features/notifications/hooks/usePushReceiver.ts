import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification, ServerEvents } from '../../../../data/api/endpoints.generated';
import { selectDeviceId, selectToken } from '../../../../data/auth/sessionSlice';
import { getChatNotificationId } from '../../../../data/chat/chatLists';
import { scoreReceived } from '../../../../data/notifications/scorePinSlice';
import { useRealtimeClient, useRealtimeEvent, useRealtimeRoom } from '../../../../data/realtime/hooks';
import { useAppSelector, useAppStore, useIsForeground } from '../../../../data/store/hooks';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { useSendReply } from '../../../shared/weeklyGame';
import { describeNotification, openPath } from '../model/describeNotification';
import { listReplyActions, parseReplyPath } from '../model/replyActions';

/** One notification for each chat and each match: a result replaces its kick-off. */
function getTrayId({ id, kind, actor, match }: Notification): string {
  return kind === 'message' && actor ? getChatNotificationId(actor.id) : (match?.id ?? id);
}

/** Registers this installation, shows its pushes, and opens the screen of a pressed notification. */
export function usePushReceiver(): void {
  const { t } = useTranslation('notifications');
  const store = useAppStore();
  const client = useRealtimeClient();
  const navigation = useContext(NavigationContainerRefContext);
  const sendReply = useSendReply();
  const isForeground = useIsForeground();
  const { notifications } = useDeviceServices();
  // The server repeats a push until it has the acknowledgement.
  const handledDeliveryIds = useRef(new Set<string>());

  function isOpenChat({ kind, actor }: Notification): boolean {
    const route = navigation?.getCurrentRoute();
    const { userId } = (route?.params ?? {}) as { userId?: string };
    return isForeground && kind === 'message' && route?.name === 'ChatThread' && userId === actor?.id;
  }

  async function showNotification(notification: Notification): Promise<void> {
    const channelId = notification.kind === 'message' ? 'messages' : 'activity';
    await notifications.showNotification({
      ...describeNotification(notification),
      id: getTrayId(notification),
      actions: listReplyActions(notification),
      channelId,
      channelName: t(`channels.${channelId}`),
    });
  }

  useRealtimeEvent<ServerEvents['push']>('push', ({ deliveryId, notification, score }) => {
    if (score) {
      store.dispatch(scoreReceived(score));
    } else if (notification && !handledDeliveryIds.current.has(deliveryId) && !isOpenChat(notification)) {
      void showNotification(notification);
    }
    handledDeliveryIds.current.add(deliveryId);
    client.emitWithAck('push:ack', { deliveryId }).catch(() => undefined);
  });
  useRealtimeRoom(`push:${useAppSelector(selectDeviceId)}`);

  useEffect(() => {
    const unsubscribe = notifications.subscribeToPresses(path => {
      const replyAction = parseReplyPath(path);
      if (replyAction) {
        sendReply(replyAction.matchId, replyAction.reply);
      }
      store.dispatch(openPath(path));
    });
    return () => {
      unsubscribe();
      // The next user of the phone must not read this user's messages.
      if (selectToken(store.getState()) === null) {
        void notifications.cancelAllNotifications();
      }
    };
  }, [notifications, sendReply, store]);
}
