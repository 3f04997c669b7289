import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
  type EventDetail,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification, LocalNotifications, NotificationAction, NotificationContent } from '../notifications';

const PINNED_SCORE_ID = 'pinned-score';
const ANDROID_DEFAULTS = { smallIcon: 'ic_notification', pressAction: { id: 'default' } };

/** Notifee parses the title and body as HTML on Android only. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');
}

function buildBaseNotification(id: string, { title, body, path }: NotificationContent): Notification {
  return { id, title: escapeText(title), body: escapeText(body), data: { path } };
}

/** iOS takes a notification's buttons from a registered category. Returns its id. */
async function registerCategory(actions: readonly NotificationAction[]): Promise<string> {
  const id = actions.map(action => action.id).join('-');
  await notifee.setNotificationCategories([
    { id, actions: actions.map(action => ({ id: action.id, title: action.label, foreground: true })) },
  ]);
  return id;
}

async function showNotification(notification: LocalNotification): Promise<void> {
  const { id, channelId, channelName, path, actions = [] } = notification;
  const importance = channelId === 'messages' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT;
  await notifee.createChannel({ id: channelId, name: channelName, importance, sound: 'default' });
  await notifee.displayNotification({
    ...buildBaseNotification(id, notification),
    data: { path, ...Object.fromEntries(actions.map(action => [`path:${action.id}`, action.path])) },
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      importance,
      showTimestamp: true,
      actions: actions.map(action => ({
        title: action.label,
        pressAction: { id: action.id, launchActivity: 'default' },
      })),
    },
    ios: {
      sound: 'default',
      threadId: channelId,
      ...(actions.length > 0 && { categoryId: await registerCategory(actions) }),
    },
  });
}

async function showPinnedScore(content: NotificationContent): Promise<void> {
  const visibility = AndroidVisibility.PUBLIC;
  await notifee.createChannel({
    id: PINNED_SCORE_ID,
    name: content.channelName,
    importance: AndroidImportance.DEFAULT,
    visibility,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    ...buildBaseNotification(PINNED_SCORE_ID, content),
    android: {
      ...ANDROID_DEFAULTS,
      channelId: PINNED_SCORE_ID,
      visibility,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
    ios: { foregroundPresentationOptions: { banner: false, list: true, sound: false, badge: false } },
  });
}

/** Call once, while the entry file loads: Notifee needs its background handlers before any component mounts. */
export function createNotifeeNotifications(): LocalNotifications {
  let pressListener: ((path: string) => void) | null = null;
  let pinDismissalListener: (() => void) | null = null;
  let pendingPressPath: string | null = null;
  let endForegroundTask: (() => void) | null = null;
  let hasReadInitialNotification = false;
  let lastPinOperation = Promise.resolve();

  /** An update that overtook a removal would restart the foreground service, with nothing left to stop it. */
  function enqueuePinOperation(operation: () => Promise<void>): Promise<void> {
    lastPinOperation = lastPinOperation.then(operation, operation);
    return lastPinOperation;
  }

  function handlePress({ notification, pressAction }: Pick<EventDetail, 'notification' | 'pressAction'>): void {
    const path = notification?.data?.[`path:${pressAction?.id}`] ?? notification?.data?.path;
    if (typeof path !== 'string') {
      return;
    }
    if (pressListener) {
      pressListener(path);
    } else {
      pendingPressPath = path;
    }
  }

  function removePinnedScore(): Promise<void> {
    return enqueuePinOperation(async () => {
      endForegroundTask?.();
      endForegroundTask = null;
      await notifee.stopForegroundService();
      await notifee.cancelNotification(PINNED_SCORE_ID);
    });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      handlePress(detail);
    } else if (type === EventType.DISMISSED && detail.notification?.id === PINNED_SCORE_ID) {
      pinDismissalListener?.();
      await removePinnedScore();
    }
  }

  // Android keeps JavaScript timers and the socket running for as long as this promise is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        endForegroundTask = resolve;
      }),
  );
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => void handleEvent(event));

  return {
    updatesPinInBackground: Platform.OS === 'android',
    showNotification,
    showPinnedScore: content => enqueuePinOperation(() => showPinnedScore(content)),
    removePinnedScore,
    cancelNotification: id => notifee.cancelNotification(id),

    async cancelAllNotifications() {
      await removePinnedScore();
      await notifee.cancelAllNotifications();
    },

    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPressPath !== null) {
        listener(pendingPressPath);
        pendingPressPath = null;
      } else if (Platform.OS === 'android' && !hasReadInitialNotification) {
        // iOS reports the launching press as an event. Android repeats it on every read, so it is read once.
        void notifee.getInitialNotification().then(initial => handlePress(initial ?? {}));
      }
      hasReadInitialNotification = true;
      return () => {
        pressListener = null;
      };
    },

    subscribeToPinDismissal(listener) {
      pinDismissalListener = listener;
      return () => {
        pinDismissalListener = null;
      };
    },
  };
}
