import { createPlayer } from '../support/api';
import { defineScene, expect } from '../support/scenes';
import { sendMessages } from '../support/social';

defineScene('notifications', { main: true }, async ({ phone, page }) => {
  await phone.open('/notifications');
  await expect(page.getByText('Kick-off').first()).toBeVisible();
});

defineScene('notifications-long-names', { main: true, player: {} }, async ({ phone, page, player, capture }) => {
  const other = await createPlayer({ displayName: 'Maximilian Featherstonehaugh-Cholmondely' });
  await other.post(`/circle/players/${player.id}/request`);
  await sendMessages(other, player, 'We are one short for Tuesday. '.repeat(6));
  await phone.open('/notifications');
  await expect(page.getByText(/^We are one short/)).toBeVisible();
  await phone.setOnline(false);
  await capture('offline');
  await phone.setOnline(true);
  await expect(page.getByText(/^You’re offline/)).toBeHidden();
});

defineScene('notifications-empty', { player: {}, device: { permissionAnswer: 'blocked' } }, async ({ phone, page }) => {
  await phone.open('/notifications');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByText('Nothing new')).toBeVisible();
});

defineScene('pin-score', { device: { permissionAnswer: 'blocked' } }, async ({ phone, page, player, capture }) => {
  const [match] = (await player.get('/matches/home')).live;
  await phone.open(`/matches/${match.id}`);
  await page.getByRole('switch', { name: 'Pin score' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await capture('denied');

  await phone.open(`/matches/${match.id}`);
  await page.evaluate(() => void (window.fakes.device.permissionAnswer = 'granted'));
  await page.getByRole('switch', { name: 'Pin score' }).click();
  await expect(page.getByRole('switch', { name: 'Pin score' })).toBeChecked();
});
