import { createPlayer } from '../support/api';
import { pressButton } from '../support/recording';
import { defineScene, expect } from '../support/scenes';

defineScene('settings', { main: true }, async ({ phone, page }) => {
  await phone.open('/settings');
  await expect(page.getByRole('switch', { name: 'Messages' })).toBeVisible();
});

defineScene('settings-states', { device: { permissionAnswer: 'blocked' } }, async ({ phone, page, capture }) => {
  await phone.stallRequests(/^\/me\/./);
  await phone.open('/settings');
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
  await capture('loading');

  await phone.restoreRequests();
  await phone.open('/settings');
  await pressButton(page, 'Turn on');
  await expect(page.getByRole('switch', { name: 'Messages' })).toBeVisible();
  await capture('denied');

  await phone.setOnline(false);
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect(page.getByText(/^Rondo can’t be reached/)).toBeVisible();
});

defineScene('settings-account', {}, async ({ phone, page, capture }) => {
  await phone.failRequests('/me/notification-preferences');
  await phone.open('/settings');
  await expect(page.getByText('Your notification choices didn’t load.')).toBeVisible();
  await capture('error');
  await pressButton(page, /^Sign out/);
  await capture('sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete account');
});

defineScene('blocked-players', { main: true, player: {} }, async ({ phone, page, player, capture }) => {
  await phone.stallRequests('/circle');
  await phone.open('/settings');
  await pressButton(page, 'Blocked players');
  await capture('loading');

  await phone.failRequests('/circle');
  await phone.open('/settings');
  await pressButton(page, 'Blocked players');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await capture('error');

  await phone.restoreRequests();
  await pressButton(page, 'Try again');
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await capture('empty');
  for (const displayName of ['Maximilian Featherstonehaugh-Cholmondely', 'Vince Mallory']) {
    await player.put(`/blocks/${(await createPlayer({ displayName, city: 'Leeds' })).id}`);
  }
  await expect(page.getByText('Vince Mallory')).toBeVisible();
});

defineScene('privacy-policy', { main: true }, async ({ phone, page, capture }) => {
  await phone.open('/settings');
  await pressButton(page, 'Credits');
  await capture('credits');
  await pressButton(page, 'Back');
  await pressButton(page, 'Terms of use');
  await capture('terms');
  await pressButton(page, 'Back');
  await pressButton(page, 'Privacy policy');
  await expect(page.getByText('What Rondo stores')).toBeVisible();
});
