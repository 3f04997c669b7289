import type { LocalNotification, LocalNotifications, NotificationContent } from '../../src/device/notifications';

/** The phone's notification tray. */
export interface FakeNotifications extends LocalNotifications {
  displayed: LocalNotification[];
  pinnedScore: NotificationContent | null;
  /** Before the app subscribes, this is the press that launched it. */
  press(path: string): void;
  dismissPinnedScore(): void;
}

export function createFakeNotifications(): FakeNotifications {
  let pressListener: ((path: string) => void) | null = null;
  let pinDismissalListener: (() => void) | null = null;
  let pendingPressPath: string | null = null;

  function updateTray(changes: Partial<FakeNotifications>): Promise<void> {
    Object.assign(tray, changes);
    return Promise.resolve();
  }

  const listOthers = (id: string): LocalNotification[] => tray.displayed.filter(other => other.id !== id);

  const tray: FakeNotifications = {
    displayed: [],
    pinnedScore: null,
    updatesPinInBackground: true,
    showNotification: notification => updateTray({ displayed: [...listOthers(notification.id), notification] }),
    cancelNotification: id => updateTray({ displayed: listOthers(id) }),
    showPinnedScore: content => updateTray({ pinnedScore: content }),
    removePinnedScore: () => updateTray({ pinnedScore: null }),
    cancelAllNotifications: () => updateTray({ displayed: [], pinnedScore: null }),
    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPressPath !== null) {
        tray.press(pendingPressPath);
      }
      return () => void (pressListener = null);
    },
    subscribeToPinDismissal(listener) {
      pinDismissalListener = listener;
      return () => void (pinDismissalListener = null);
    },
    press(path) {
      pendingPressPath = pressListener ? null : path;
      pressListener?.(path);
    },
    dismissPinnedScore() {
      tray.pinnedScore = null;
      pinDismissalListener?.();
    },
  };
  return tray;
}
