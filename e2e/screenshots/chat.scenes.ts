import { createPlayer } from '../support/api';
import { pressButton } from '../support/recording';
import { retryOffline } from '../support/retryOffline';
import { defineScene, expect } from '../support/scenes';
import { sendMessages, typeAndSend } from '../support/social';

const LONG_NAME = 'Maximilian Featherstonehaugh-Cholmondely';
const THREAD_PATH = /^\/chats\/with/;

defineScene('chats', { main: true }, async ({ phone, page }) => {
  await phone.open('/chats');
  await expect(page.getByText('Ivan Novak')).toBeVisible();
});

defineScene('chats-offline', { main: true, player: {} }, async ({ phone, page, player }) => {
  const [sender, deletedPlayer, recipient] = await Promise.all(
    [LONG_NAME, 'Vince Mallory', 'Leah Barnes'].map(displayName => createPlayer({ displayName })),
  );
  await sendMessages(player, deletedPlayer, 'Good game');
  await deletedPlayer.delete('/me');
  await sendMessages(sender, player, 'Pitch 3 tonight');
  await phone.open('/chats');
  await pressButton(page, 'New chat');
  await page.getByLabel('Search by name').fill('leah barnes');
  await pressButton(page, new RegExp(`^${recipient.displayName}`));
  await expect(page.getByRole('button', { name: 'More options' })).toBeVisible();
  await phone.setOnline(false);
  await typeAndSend(phone, 'Know a keeper?');
  await pressButton(page, 'Back');
  await expect(page.getByText('Not sent: Know a keeper?')).toBeVisible();
});

defineScene('chat-new', { main: true }, async ({ phone, page }) => {
  await phone.open('/chats');
  await pressButton(page, 'New chat');
  await expect(page.getByText('Ana Ferreira')).toBeVisible();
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
  const other = await createPlayer({ displayName: LONG_NAME, city: 'Leeds' });
  await phone.stallRequests(THREAD_PATH);
  await phone.open(`/chats/${other.id}`);
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await capture('loading');
  await phone.failRequests(THREAD_PATH);
  await phone.open(`/chats/${other.id}`);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await capture('error');
  await retryOffline(phone);
  await capture('no-data');
  await phone.setOnline(true);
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
  await typeAndSend(phone, 'Ten minutes');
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

defineScene('chat-refusals', { player: {} }, async ({ phone, page, player, capture }) => {
  const other = await createPlayer({ displayName: 'Leah Barnes' });
  await sendMessages(player, other, ...Array.from({ length: 30 }, (_, index) => `Player ${index + 1} is in`));
  await phone.open(`/chats/${other.id}`);
  await expect(page.getByText('Player 30 is in')).toBeVisible();
  await typeAndSend(phone, 'That’s everyone');
  await expect(page.getByText(/^You’re sending very fast/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('What a goal. '.repeat(155));
  await capture('too-long');
  await pressButton(page, /^You: That’s everyone/);
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
});

defineScene('chat-closed', { player: {} }, async ({ phone, page, player, capture }) => {
  const other = await createPlayer({ displayName: 'Vince Mallory' });
  await sendMessages(other, player, 'Cheap boots here');
  await phone.open(`/chats/${other.id}`);
  await pressButton(page, /^Cheap boots here/);
  await pressButton(page, 'Report message');
  await pressButton(page, 'Send report');
  await capture('report');

  await other.delete('/me');
  await phone.open(`/chats/${other.id}`);
  await expect(page.getByText('You can’t message this player.')).toBeVisible();
});
