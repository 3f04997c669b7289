export interface NotificationContent {
  title: string;
  body: string;
  /** The in-app path that a press opens, such as `/matches/<id>`. */
  path: string;
  /** Name under which the phone's settings list the notification's channel. */
  channelName: string;
}

/** A button on a notification. It opens the app, and reports its own `path` as the press. */
export interface NotificationAction {
  id: string;
  label: string;
  path: string;
}

export interface LocalNotification extends NotificationContent {
  /** A notification replaces any displayed one with the same id. */
  id: string;
  channelId: 'messages' | 'activity';
  actions?: readonly NotificationAction[];
}

export interface LocalNotifications {
  /** False where the operating system suspends the app, and with it the pinned score, in the background. */
  readonly updatesPinInBackground: boolean;
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Shows the single pinned score, or updates it in place. */
  showPinnedScore(content: NotificationContent): Promise<void>;
  removePinnedScore(): Promise<void>;
  /** Removes every notification, including the pinned score. */
  cancelAllNotifications(): Promise<void>;
  /** `listener` also receives a press from before the subscription, such as the one that launched the app. */
  subscribeToPresses(listener: (path: string) => void): () => void;
  subscribeToPinDismissal(listener: () => void): () => void;
}
