import notifee, { AndroidForegroundServiceType, AndroidVisibility, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifeeNotifications } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const SCORE = { title: 'Wick 1–0 Rovers', body: "12'", path: '/matches/1', channelName: 'Pinned score' };
const MESSAGE = { id: 'chat-1', channelId: 'messages', channelName: 'Messages', title: 'Ivan', path: '/chats/2' };

const getDisplayedNotifications = () => notifee.displayNotification.mock.calls.map(([notification]) => notification);
const emitBackgroundEvent = (type, notification) =>
  notifee.onBackgroundEvent.mock.calls[0][0]({ type, detail: { notification } });
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('pinned score', () => {
  it('runs in a dataSync foreground service', async () => {
    await createNotifeeNotifications().showPinnedScore(SCORE);

    expect(getDisplayedNotifications()[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
    });
  });

  it('uses a silent channel that is visible on the lock screen', async () => {
    await createNotifeeNotifications().showPinnedScore(SCORE);

    const [channel] = notifee.createChannel.mock.calls[0];
    expect(channel.visibility).toBe(AndroidVisibility.PUBLIC);
    expect(channel.sound).toBeUndefined();
  });

  it('updates in place', async () => {
    const notifications = createNotifeeNotifications();

    await notifications.showPinnedScore(SCORE);
    await notifications.showPinnedScore({ ...SCORE, title: 'Wick 2–0 Rovers' });

    const [first, second] = getDisplayedNotifications();
    expect(second).toMatchObject({ id: first.id, title: 'Wick 2–0 Rovers' });
  });

  it('ends the foreground task and stops the service on removal', async () => {
    const notifications = createNotifeeNotifications();
    const foregroundTask = notifee.registerForegroundService.mock.calls[0][0]();

    await notifications.removePinnedScore();

    await expect(foregroundTask).resolves.toBeUndefined();
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('stops the service after an update that was still in progress', async () => {
    const notifications = createNotifeeNotifications();

    await Promise.all([notifications.showPinnedScore(SCORE), notifications.removePinnedScore()]);

    const [stopOrder] = notifee.stopForegroundService.mock.invocationCallOrder;
    expect(stopOrder).toBeGreaterThan(notifee.displayNotification.mock.invocationCallOrder[0]);
  });

  it('can be removed after an update fails', async () => {
    notifee.displayNotification.mockRejectedValueOnce(new Error('Service start is not allowed'));
    const notifications = createNotifeeNotifications();
    await expect(notifications.showPinnedScore(SCORE)).rejects.toThrow('Service start is not allowed');

    await notifications.removePinnedScore();

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('treats a swipe as unpinning', async () => {
    const notifications = createNotifeeNotifications();
    const listener = jest.fn();
    notifications.subscribeToPinDismissal(listener);
    await notifications.showPinnedScore(SCORE);

    await emitBackgroundEvent(EventType.DISMISSED, getDisplayedNotifications()[0]);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('stays when another notification is swiped away', async () => {
    createNotifeeNotifications();

    await emitBackgroundEvent(EventType.DISMISSED, { id: 'chat-1' });

    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  });
});

describe('message text', () => {
  it.each([
    ['android', '&lt;b&gt;5 &amp; 6&lt;/b&gt;<br>ok'],
    ['ios', '<b>5 & 6</b>\nok'],
  ])('is displayed literally on %s', async (platform, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createNotifeeNotifications().showNotification({ ...MESSAGE, body: '<b>5 & 6</b>\nok' });

    expect(getDisplayedNotifications()[0].body).toBe(expectedBody);
  });
});

describe('presses', () => {
  it('reports the path of a pressed notification', async () => {
    const listener = jest.fn();
    createNotifeeNotifications().subscribeToPresses(listener);

    await emitBackgroundEvent(EventType.PRESS, { data: { path: '/chats/2' } });

    expect(listener.mock.calls).toEqual([['/chats/2']]);
  });

  it('reports the press that launched the app to the first subscriber only', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: { data: { path: '/chats/2' } } });
    const notifications = createNotifeeNotifications();
    const listener = jest.fn();

    const unsubscribe = notifications.subscribeToPresses(listener);
    await flushPromises();
    unsubscribe();
    notifications.subscribeToPresses(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['/chats/2']]);
  });

  it('reports a launching press once when it also arrives as a background event', async () => {
    const notification = { data: { path: '/chats/2' } };
    notifee.getInitialNotification.mockResolvedValue({ notification });
    const notifications = createNotifeeNotifications();
    const listener = jest.fn();

    await emitBackgroundEvent(EventType.PRESS, notification);
    notifications.subscribeToPresses(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['/chats/2']]);
  });
});

describe('notification buttons', () => {
  it('reports the path of the pressed button', async () => {
    const notifications = createNotifeeNotifications();
    const listener = jest.fn();
    notifications.subscribeToPresses(listener);
    await notifications.showNotification({ ...MESSAGE, body: '', actions: [{ id: 'in', label: 'In', path: '/in' }] });
    const [notification] = getDisplayedNotifications();

    await notifee.onBackgroundEvent.mock.calls[0][0]({
      type: EventType.ACTION_PRESS,
      detail: { notification, pressAction: notification.android.actions[0].pressAction },
    });

    expect(listener.mock.calls).toEqual([['/in']]);
  });
});
