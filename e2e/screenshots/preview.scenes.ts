import { defineScene, expect } from '../support/scenes';
import { buildGuestLineup, LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';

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
