import { randomUUID } from 'node:crypto';
import { GUEST_LINEUPS, pressButton, startMatch } from '../support/recording';
import { defineScene, expect } from '../support/scenes';
import { buildGuestLineup, LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';

const DEVICE_ID = randomUUID();

const buildLineup = (...names: string[]) => buildGuestLineup('1-1', names);

defineScene('preview', { main: true }, async ({ phone, page, player, capture }) => {
  const { items } = await player.get('/matches?phase=upcoming&order=asc');
  const match = items.find(({ rated, fixture }) => rated && fixture === null);
  await phone.open(`/matches/${match.id}`);
  await page.getByText(/from ratings and recorded results/).scrollIntoViewIfNeeded();
  await capture('facts');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -2000);
});

defineScene('preview-states', { main: true, player: {} }, async ({ phone, page, player, capture }) => {
  const { path } = await scheduleMatch(player, { ...LONG_SIDE_NAMES, format: 3 });
  await phone.open(path);
  await expect(page.getByText('No line-up yet')).toBeVisible();
  await capture('no-lineup');

  await player.put(`${path}/lineups/home`, buildLineup('Maximilian Featherstonehaugh-Cholmondley', 'Bea', 'Cal'));
  await expect(page.getByText('One line-up is in')).toBeVisible();
  await capture('one-lineup');

  await player.put(`/dev${path}/preview-generator`, { mode: 'unreachable' });
  await page.getByRole('button', { name: 'Generate preview now' }).click();
  await expect(page.getByText('Preview unavailable, try later')).toBeVisible();
  await capture('unavailable');

  await phone.stallRequests(`${path}/preview`);
  await page.getByRole('button', { name: 'Try again' }).click();
  await capture('loading');

  await phone.restoreRequests();
  await player.put(`/dev${path}/preview-generator`, { mode: 'model' });
  await player.post(`${path}/preview`);
  await phone.open(path);
  await expect(page.getByText('Who will win?')).toBeVisible();
  await capture('unannounced');

  await player.put(`${path}/lineups/away`, buildLineup('Dev', 'Eli', 'Fin'));
  await expect(page.getByText(/line-ups have changed/)).toBeVisible();
});

defineScene('preview-regenerate', { player: {} }, async ({ phone, page, player, capture }) => {
  const { path } = await scheduleMatch(player);
  await player.put(`${path}/lineups/home`, GUEST_LINEUPS.home);
  await player.put(`${path}/lineups/away`, GUEST_LINEUPS.away);
  const preview = await player.post(`${path}/preview`);
  const generatedAt = new Date(Date.now() - 2 * 3_600_000).toISOString();
  await phone.stubRequests(`${path}/preview`, { preview: { ...preview, generatedAt, canRegenerateAt: generatedAt } });
  await phone.open(path);
  await page.getByText(/from ratings and recorded results/).scrollIntoViewIfNeeded();
  await capture('available');

  await phone.failRequests(`${path}/preview`);
  await pressButton(page, 'Regenerate');
  await page.getByText('Preview unavailable, try later').scrollIntoViewIfNeeded();
});

defineScene('preview-unsent', { player: {}, deviceId: DEVICE_ID }, async ({ phone, page, player }) => {
  const { path } = await scheduleMatch(player, { deviceId: DEVICE_ID });
  await phone.open(path);
  await pressButton(page, 'Set line-up');
  await phone.setOnline(false);
  await pressButton(page, 'Fill with guests');
  await pressButton(page, 'Save');
  await expect(page.getByText('Sending your line-up')).toBeVisible();
});

defineScene('preview-after-kick-off', { player: {} }, async ({ phone, page, player }) => {
  await phone.open((await startMatch(player)).path);
  await expect(page.getByRole('tab')).toHaveText(['Timeline', 'Line-ups', 'Details']);
});
