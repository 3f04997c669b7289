import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { io } from 'socket.io-client';
import { getApiUrl, type Player } from './api';
import type { Phone } from './phone';

/** Sends messages as `sender` would from another phone. */
export async function sendMessages(sender: Player, recipient: { id: string }, ...texts: string[]) {
  const socket = io(getApiUrl(), { transports: ['websocket'], auth: { token: sender.token }, forceNew: true });
  for (const text of texts) {
    await socket.emitWithAck('chat:send', { id: randomUUID(), recipientId: recipient.id, text });
  }
  socket.disconnect();
}

export async function typeAndSend({ page }: Pick<Phone, 'page'>, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** A push that is sent before the app's first launch has registered it reaches only the in-app list. */
export function waitForPushRegistration(player: Player) {
  return expect.poll(() => player.get('/dev/push-installations')).toHaveLength(1);
}

export function listTrayNotifications({ page }: Phone) {
  return page.evaluate(() => window.fakes.notifications.displayed);
}

export function getPinnedScore({ page }: Phone) {
  return page.evaluate(() => window.fakes.notifications.pinnedScore);
}

/** Starts the app as the system does when the user presses a notification of a closed app. */
export async function launchFromNotification(phone: Phone, path: string) {
  await phone.page.addInitScript(pressedPath => {
    Object.defineProperty(window, 'fakes', {
      configurable: true,
      set(fakes) {
        Object.defineProperty(window, 'fakes', { value: fakes });
        fakes.notifications.press(pressedPath);
      },
    });
  }, path);
  await phone.open();
}
