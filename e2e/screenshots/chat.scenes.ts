import { createPlayer } from '../support/api';
import { pressButton } from '../support/recording';
import { defineScene, expect } from '../support/scenes';
import { sendMessages, typeAndSend } from '../support/social';

defineScene('chats', { main: true }, async ({ phone, page }) => {
  await phone.open('/chats');
  await expect(page.getByText('Ivan Novak')).toBeVisible();
});

defineScene('chats-empty', { player: {} }, async ({ phone, page }) => {
  await phone.open('/chats');
  await expect(page.getByText('No chats yet')).toBeVisible();
});

defineScene('chat-thread', { main: true }, async ({ phone, page }) => {
  await phone.open('/chats');
  await pressButton(page, /^Ivan Novak/);
  await expect(page.getByText('Wind helped. Rematch next week?')).toBeVisible();
});

defineScene('chat-states', { player: {} }, async ({ phone, page, player, capture }) => {
  const other = await createPlayer({ displayName: 'Maximilian Featherstonehaugh-Cholmondely', city: 'Leeds' });
  await phone.stallRequests(/^\/chats\/with/);
  await phone.open(`/chats/${other.id}`);
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await capture('loading');
  await phone.restoreRequests();
  await phone.open(`/chats/${other.id}`);
  await expect(page.getByText('Say hello')).toBeVisible();
  await capture('empty');

  await sendMessages(
    other,
    player,
    'ok',
    'Line-up for Sunday:\nBerg\nPatel\nSilva',
    `https://example.com/${'pitch'.repeat(14)}`,
  );
  await expect(page.getByText(/^https/)).toBeVisible();
  await phone.setOnline(false);
  await typeAndSend(phone, 'Running late, start without me');
  await capture('offline');
  await phone.setOnline(true);

  await pressButton(page, /^Line-up for Sunday/);
  await capture('menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await pressButton(page, 'Block');
  await capture('block');
  await page
    .getByRole('dialog', { name: /^Block/ })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(page.getByText(/^You blocked/)).toBeVisible();
});
