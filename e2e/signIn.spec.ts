import { randomUUID } from 'node:crypto';
import { createPlayer, expect, test } from './support/fixtures';
import { pressButton } from './support/recording';
import { scheduleMatch } from './support/scheduledMatch';
import { chooseCityByLocation, fillProfile, requestCode, signIn } from './support/signIn';

test('a new player signs up and sees the empty Home with Create match', async ({ openPhone }) => {
  const { page } = await openPhone();

  await signIn(page, ` New.${randomUUID()}@Example.com `);
  await fillProfile(page);
  await chooseCityByLocation(page);
  await pressButton(page, 'Start playing');

  await expect(page.getByText('No matches yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create match' })).toBeVisible();
});

test('a player who denies location types a city', async ({ openPhone }) => {
  const { page } = await openPhone({ device: { permissionAnswer: 'blocked' } });
  await signIn(page);
  await pressButton(page, /^Country/);
  await page.getByLabel('Search countries').fill('germ');
  await pressButton(page, 'Germany');

  await pressButton(page, /^City/);
  await pressButton(page, /^Use my location/);
  await expect(page.getByText('Location is off for Rondo')).toBeVisible();
  await page.getByLabel('Type your city').fill('munchen');
  await pressButton(page, /^Munich/);

  await expect(page.getByRole('button', { name: 'City: Munich' })).toBeVisible();
});

test('a player under 16 is refused beside the field and keeps the form', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signIn(page);

  await fillProfile(page, String(new Date().getFullYear() - 12));
  await pressButton(page, 'Start playing');

  await expect(page.getByText('You must be 16 or over')).toBeVisible();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(/Zoë/);
});

test('a wrong code is refused, and the right one still works', async ({ openPhone }) => {
  const player = await createPlayer();
  const { page } = await openPhone();
  const code = await requestCode(page, player.email);

  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(code);

  await expect(page.getByText('No matches yet')).toBeVisible();
});

test('going back and sending again at once returns to the code, which still works', async ({ openPhone }) => {
  const player = await createPlayer();
  const { page } = await openPhone();
  const code = await requestCode(page, player.email);
  await pressButton(page, 'Back');

  await pressButton(page, 'Send code');
  await page.getByLabel('Sign-in code').fill(code);

  await expect(page.getByText('No matches yet')).toBeVisible();
});

test('Back on the profile form asks first, and keeps the form when declined', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signIn(page);
  await fillProfile(page);

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(/Zoë/);
});

test('leaving the profile form returns to sign-in', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signIn(page);
  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Leave');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('a link opens after sign-up, although the app restarted in between', async ({ openPhone }) => {
  const match = await scheduleMatch(await createPlayer());
  const phone = await openPhone({ path: match.path });
  const { page } = phone;
  await signIn(page);
  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();

  await phone.open('/');
  await fillProfile(page);
  await chooseCityByLocation(page);
  await pressButton(page, 'Start playing');

  await expect(page.getByRole('tab', { name: 'Line-ups' })).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ openPhone }) => {
  const player = await createPlayer();
  const { page } = await openPhone({ player });
  await expect(page.getByText('No matches yet')).toBeVisible();

  await player.delete('/auth/session');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
