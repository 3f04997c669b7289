import { createPlayer } from '../support/api';
import { pressButton } from '../support/recording';
import { defineScene, expect } from '../support/scenes';

const LONG_NAME = 'Maximilian Featherstonehaugh-Cholmondely';

defineScene('circle', { main: true }, async ({ phone, page }) => {
  await phone.open('/circle');
  await expect(page.getByText('Ana Ferreira')).toBeVisible();
});

defineScene('circle-offline', {}, async ({ phone, page, capture }) => {
  await phone.open('/circle');
  await expect(page.getByText('Ana Ferreira')).toBeVisible();
  await phone.setOnline(false);
  await capture('cached');
  await page.getByRole('radio', { name: 'Rivals' }).click();
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
});

defineScene('circle-long-names', { main: true, player: {} }, async ({ phone, page, player }) => {
  const other = await createPlayer({ displayName: LONG_NAME, city: 'Newcastle upon Tyne' });
  await other.patch('/me', { lookingForGame: true });
  await other.post(`/circle/players/${player.id}/request`);
  await player.post(`/circle/players/${other.id}/accept`);
  await phone.open('/circle');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
});

defineScene('circle-empty-groups', { player: { city: 'York' } }, async ({ phone, page, capture }) => {
  await phone.open('/circle');
  await page.getByRole('radio', { name: 'Teammates' }).click();
  await expect(page.getByText('No teammates yet')).toBeVisible();
  await capture('teammates');
  await page.getByRole('radio', { name: 'Rivals' }).click();
  await expect(page.getByText('No rivals yet')).toBeVisible();
  await capture('rivals');
  await page.getByRole('radio', { name: 'Looking for a game' }).click();
  await expect(page.getByText('Nobody right now')).toBeVisible();
});

defineScene('circle-groups', {}, async ({ phone, page, capture }) => {
  await phone.open('/circle');
  await page.getByRole('radio', { name: 'Rivals' }).click();
  await expect(page.getByText(/^You won \d/).first()).toBeVisible();
  await capture('rivals');
  await page.getByRole('radio', { name: 'Looking for a game' }).click();
  await expect(page.getByText('Eli Stone')).toBeVisible();
});

defineScene('circle-empty', { player: {} }, async ({ phone, page, capture }) => {
  await phone.stallRequests('/circle');
  await phone.open('/circle');
  await expect(page.getByRole('radio', { name: 'Rivals' })).toBeVisible();
  await capture('loading');
  await phone.failRequests('/circle');
  await phone.open('/circle');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await capture('error');
  await phone.restoreRequests();
  await pressButton(page, 'Try again');
  await expect(page.getByText('Start your circle')).toBeVisible();
});

defineScene('circle-requests', { main: true, player: {} }, async ({ phone, page, player, capture }) => {
  await phone.open('/circle/requests');
  await expect(page.getByText('No requests waiting')).toBeVisible();
  await capture('empty');
  for (const displayName of [LONG_NAME, 'Leah Barnes']) {
    await (await createPlayer({ displayName, city: 'Leeds' })).post(`/circle/players/${player.id}/request`);
  }
  await expect(page.getByText('Leah Barnes')).toBeVisible();
});

defineScene('circle-requests-sent', { player: {} }, async ({ phone, page, player, capture }) => {
  await phone.open('/circle/requests');
  await page.getByRole('radio', { name: 'Sent' }).click();
  await expect(page.getByText('No requests sent')).toBeVisible();
  await capture('empty');
  await player.post(`/circle/players/${(await createPlayer({ displayName: LONG_NAME })).id}/request`);
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await capture('list');
  await pressButton(page, /^Withdraw your request/);
  await expect(page.getByText('Withdraw your request?')).toBeVisible();
});

defineScene('player-search', { main: true }, async ({ phone, page, capture }) => {
  await phone.open('/players');
  await page.getByRole('checkbox', { name: 'Any city' }).click();
  await page.getByLabel('Type your city').click();
  await page.getByLabel('Type your city').fill('lon');
  await expect(page.getByRole('button', { name: /^London/ }).first()).toBeVisible();
  await capture('city');
  await pressButton(page, /^London(, ENG)?$/);
  await page.getByLabel('Search by name').fill('xyz');
  await expect(page.getByText('No players found')).toBeVisible();
  await capture('empty');
  await page.getByLabel('Search by name').fill('ma');
  await expect(page.getByText('Marco Bell')).toBeVisible();
});

defineScene('player-actions', {}, async ({ phone, page, player, capture }) => {
  const { items } = await player.get('/players?query=eli stone');
  await phone.open(`/players/${items[0].id}`);
  await expect(page.getByRole('button', { name: 'Connect' })).toBeVisible();
  await capture('connect');
  await pressButton(page, 'More options');
  await capture('menu');
  await pressButton(page, 'Report player');
  await page.getByRole('radio', { name: 'Offensive content' }).click();
});

defineScene('player-request', { main: true, player: {} }, async ({ phone, page, player, capture }) => {
  const other = await createPlayer({ displayName: LONG_NAME });
  await other.post(`/circle/players/${player.id}/request`);
  await phone.open(`/players/${other.id}`);
  await pressButton(page, 'More options');
  await capture('menu');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
});

defineScene('player-connection', { player: {} }, async ({ phone, page, player, capture }) => {
  const other = await createPlayer({ displayName: LONG_NAME });
  await phone.open(`/players/${other.id}`);
  await pressButton(page, 'Connect');
  await expect.poll(() => other.get('/me/unread-counts')).toMatchObject({ requestCount: 1 });
  await capture('requested');
  await other.post(`/circle/players/${player.id}/accept`);
  await pressButton(page, 'Connected');
  await capture('remove');
  await pressButton(page, 'Cancel');
  await player.put(`/blocks/${other.id}`);
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
});
