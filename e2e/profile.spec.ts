import { randomUUID } from 'node:crypto';
import { createPlayer, expect, test } from './support/fixtures';
import { createPlayersInNewCity, kickOffRatedMatch } from './support/ratedMatch';
import { pressButton } from './support/recording';
import { SAMPLE_IMAGE } from './support/sampleImage';
import { buildGoal } from './support/scheduledMatch';

/** Returns a forward who has won one match, scoring all of its `goalCount` goals. */
async function createScorer(goalCount: number) {
  const players = await createPlayersInNewCity(['Nils', 'Sam', 'Rafa', 'Owen', 'Ben', 'Ivan']);
  const match = await kickOffRatedMatch(players);
  await match.sendCommands(...Array(goalCount).fill(buildGoal('home', players[2].id)), { kind: 'finish' });
  return players[2];
}

test('a match in the history opens its rating breakdown', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createScorer(2), path: '/profile' });

  await page.getByRole('button', { name: 'Rating change +16. Show breakdown' }).click();

  await expect(page.getByText('+12', { exact: true })).toBeVisible();
  await expect(page.getByText('+4', { exact: true })).toBeVisible();
});

test('dragging across the rating graph selects earlier ratings', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createScorer(2), path: '/profile' });
  await page.getByRole('tab', { name: 'Insights' }).click();
  const graph = page.getByRole('slider', { name: 'Rating graph' });
  await graph.hover({ position: { x: 300, y: 60 } });
  await expect(graph).toHaveAttribute('aria-valuetext', /1016$/);

  await page.mouse.down();
  await page.mouse.move(70, (await graph.boundingBox()).y + 60, { steps: 8 });

  await expect(graph).toHaveAttribute('aria-valuetext', /^Before .*: 1000$/);
});

test('the header names the player once the profile is scrolled', async ({ openPhone }) => {
  const { id } = await createScorer(2);
  const { page } = await openPhone({ player: await createPlayer(), path: `/players/${id}` });
  await page.getByRole('tab', { name: 'Insights' }).click();

  await page.getByText('Golazos').scrollIntoViewIfNeeded();

  await expect(page.getByRole('heading', { name: 'Rafa' })).toHaveCount(2);
});

test('a new badge is celebrated until it is dismissed', async ({ openPhone }) => {
  const player = await createScorer(10);
  const phone = await openPhone({ player, path: '/profile' });
  const dismissButton = phone.page.getByRole('button', { name: 'Dismiss Goal Hunter' });

  await dismissButton.click();

  await expect(dismissButton).toBeHidden();
  await expect
    .poll(async () => (await player.get(`/players/${player.id}`)).badges[0])
    .toMatchObject({ kind: 'goal_hunter', isNew: false });
});

test('an open profile shows the rating and the badge of a match when it finishes', async ({ openPhone }) => {
  const players = await createPlayersInNewCity(['Nils', 'Sam', 'Rafa', 'Owen', 'Ben', 'Ivan']);
  const match = await kickOffRatedMatch(players);
  const { page } = await openPhone({ player: players[2], path: '/profile' });
  await expect(page.getByText('No results yet')).toBeVisible();

  await match.sendCommands(...Array(10).fill(buildGoal('home', players[2].id)), { kind: 'finish' });

  await expect(page.getByRole('img', { name: 'Rating 1032' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Dismiss Goal Hunter' })).toBeVisible();
});

test('editing the city moves the player to its ranking', async ({ openPhone }) => {
  const [, player] = await createPlayersInNewCity(['Nils', 'Sam']);
  const city = `Village ${randomUUID().slice(0, 8)}`;
  const { page } = await openPhone({ player, path: '/profile' });
  await expect(page.getByRole('img', { name: 'City rank: 2nd' })).toBeVisible();

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('button', { name: /^City/ }).click();
  await page.getByLabel('Type your city').fill(city);
  await page.getByRole('button', { name: new RegExp(city) }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('img', { name: 'City rank: 1st' })).toBeVisible();
});

test('looking for a game shows on the profile', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createPlayer(), path: '/profile' });

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('switch', { name: 'Looking for a game' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('switch')).toBeHidden();
  await expect(page.getByText('Looking for a game')).toBeVisible();
});

test('a photo chosen offline shows at once, survives a restart and uploads later', async ({ openPhone }) => {
  const player = await createPlayer();
  const phone = await openPhone({ player, path: '/profile', device: { pickedImage: SAMPLE_IMAGE } });
  const { page } = phone;
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await phone.setOnline(false);

  await page.getByRole('button', { name: 'Add picture' }).click();
  await expect(page.getByRole('group', { name: 'Profile photo' }).locator('img[src^="data:"]')).toBeAttached();
  await phone.open('/profile');
  await phone.setOnline(true);

  await expect(page.locator('img[src*="/media/"]')).toBeAttached();
  expect((await player.get('/me')).photoUrl).toMatch(/^\/media\//);
});

test('removing the photo asks first, and is not called an upload', async ({ openPhone }) => {
  const player = await createPlayer();
  const phone = await openPhone({ player, path: '/profile', device: { pickedImage: SAMPLE_IMAGE } });
  const { page } = phone;
  await pressButton(page, 'Edit profile');
  await pressButton(page, 'Add picture');
  await expect(page.locator('img[src*="/media/"]').first()).toBeAttached();
  await phone.setOnline(false);

  await pressButton(page, 'Remove picture');
  await page.getByRole('dialog', { name: 'Remove your picture?' }).getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('Others see the old picture until you have signal.').last()).toBeVisible();
  await phone.setOnline(true);
  await expect.poll(() => player.get('/me')).toMatchObject({ photoUrl: null });
});

test('a refused picture says why', async ({ openPhone }) => {
  const pickedImage = { ...SAMPLE_IMAGE, uri: `data:image/png;base64,${btoa('not an image')}` };
  const { page } = await openPhone({ player: await createPlayer(), path: '/profile', device: { pickedImage } });

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('button', { name: 'Add picture' }).click();

  await expect(page.getByRole('alert').filter({ hasText: 'Choose a JPEG, PNG or WebP picture.' })).toBeVisible();
});
