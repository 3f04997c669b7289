import { createPlayer, expect, test } from './support/fixtures';
import { createPlayersInNewCity } from './support/ratedMatch';
import { pressButton, startMatch } from './support/recording';

test('a player is found without accents, asked to connect, and accepts from the bell', async ({ openPhone }) => {
  const [ana, zoe] = await createPlayersInNewCity(['Ana Ferreira', 'Zoë Großkreutz']);
  const zoePhone = await openPhone({ player: zoe });
  const { page } = await openPhone({ player: ana, path: '/players' });

  await page.getByLabel('Search by name').fill('ZOE gross');
  await pressButton(page, 'Connect with Zoë Großkreutz');
  await pressButton(zoePhone.page, 'Notifications, 1 unread');
  await pressButton(zoePhone.page, /^Ana Ferreira, Wants to connect/);
  await pressButton(zoePhone.page, 'Accept Ana Ferreira’s request');

  await expect(page.getByRole('button', { name: 'Message Zoë Großkreutz' })).toBeVisible();
});

test('a player who is looking for a game appears to their city', async ({ openPhone }) => {
  const [ana, eli] = await createPlayersInNewCity(['Ana Ferreira', 'Eli Stone']);
  const { page } = await openPhone({ player: eli, path: '/circle' });

  await page.getByRole('radio', { name: 'Looking for a game' }).click();
  await page.getByRole('switch', { name: 'I’m looking for a game' }).click();

  await expect.poll(() => ana.get('/circle?group=nearby')).toMatchObject({ items: [{ displayName: 'Eli Stone' }] });
});

test('a request that fails is reverted and explained', async ({ openPhone }) => {
  const [ana, ben] = await createPlayersInNewCity(['Ana Ferreira', 'Ben Adler']);
  const phone = await openPhone({ player: ana, path: `/players/${ben.id}` });
  await expect(phone.page.getByRole('button', { name: 'Connect' })).toBeVisible();
  await phone.setOnline(false);

  await pressButton(phone.page, 'Connect');

  await expect(phone.page.getByText(/^Rondo can’t be reached/)).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Connect' })).toBeVisible();
});

test('a request can be declined from the sender’s profile', async ({ openPhone }) => {
  const [ana, ben] = await createPlayersInNewCity(['Ana Ferreira', 'Ben Adler']);
  await ben.post(`/circle/players/${ana.id}/request`);
  const { page } = await openPhone({ player: ana, path: `/players/${ben.id}` });

  await pressButton(page, 'More options');
  await pressButton(page, 'Decline request');

  await expect(page.getByRole('button', { name: 'Connect', exact: true })).toBeVisible();
});

test('selecting a group scrolls the next one into view', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createPlayer(), path: '/circle' });

  await page.getByRole('radio', { name: 'Rivals' }).click();

  await expect(page.getByRole('radio', { name: 'Looking for a game' })).toBeInViewport({ ratio: 1 });
});

test('Home shows the live match of a connection', async ({ openPhone }) => {
  const [ana, ben] = await Promise.all([createPlayer(), createPlayer()]);
  await ana.post(`/circle/players/${ben.id}/request`);
  await ben.post(`/circle/players/${ana.id}/accept`);
  await startMatch(ben);

  const { page } = await openPhone({ player: ana });

  await expect(page.getByRole('button', { name: /^Reds 0, Blues 0/ })).toBeVisible();
});

test('a search without results can be cleared', async ({ openPhone }) => {
  const [ana] = await createPlayersInNewCity(['Ana Ferreira', 'Quentin Yardley']);
  const { page } = await openPhone({ player: ana, path: '/players' });
  await page.getByLabel('Search by name').fill('xyzzy');

  await pressButton(page, 'Clear search and filters');

  await expect(page.getByText('Quentin Yardley').first()).toBeVisible();
});
