import { randomUUID } from 'node:crypto';
import { pressButton } from '../support/recording';
import { defineScene, expect } from '../support/scenes';
import { chooseCityByLocation, fillProfile, requestCode, signIn } from '../support/signIn';

const createEmail = (name = 'sam') => `${name}.${randomUUID().slice(0, 4)}@example.com`;

defineScene('sign-in', { main: true, player: null }, async ({ phone, page }) => {
  await phone.open();
  await expect(page.getByLabel('Email')).toBeVisible();
});

defineScene('sign-in-states', { player: null }, async ({ phone, page, capture }) => {
  await phone.open();
  await page.getByLabel('Email').fill('sam@example');
  await pressButton(page, 'Send code');
  await expect(page.getByText('That doesn’t look like an email address')).toBeVisible();
  await capture('invalid');

  await page.getByLabel('Email').fill(createEmail());
  await phone.setOnline(false);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('offline');

  await phone.setOnline(true);
  await phone.stallRequests(/^\/auth/);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeDisabled();
});

// The height that the keyboard leaves on a small phone.
defineScene('sign-in-keyboard', { player: null, viewport: { width: 320, height: 316 } }, async ({ phone, page }) => {
  await phone.open();
  await page.getByLabel('Email').fill('sam@');
  await expect(page.getByRole('heading', { name: 'Rondo' })).toBeInViewport({ ratio: 1 });
});

defineScene('sign-in-code', { main: true, player: null }, async ({ phone, page, capture }) => {
  await phone.open();
  const code = await requestCode(page, createEmail());
  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('error');
  await page.getByLabel('Sign-in code').fill(code.slice(0, 4));
});

defineScene('sign-in-resend', { main: true, player: null }, async ({ phone, page }) => {
  await phone.open();
  await requestCode(page, createEmail('maximilian.featherstonehaugh-cholmondley'));
  await expect(page.getByText(/^Send a new code in/)).toBeVisible();
  await page.evaluate(() => void (window.fakes.device.clockOffsetMs = 31_000));
  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeVisible();
});

defineScene('sign-up', { main: true, player: null, device: { permissionAnswer: 'blocked' } }, async context => {
  const { phone, page, capture } = context;
  await phone.open();
  await signIn(page);
  await pressButton(page, 'Start playing');
  await capture('errors');

  await pressButton(page, /^Country/);
  await capture('country');
  await pressButton(page, 'Close');

  await pressButton(page, /^City/);
  await pressButton(page, /Use my location/);
  await page.getByLabel('Type your city').fill('man');
  await expect(page.getByText(/^Manchester/)).toBeVisible();
  await capture('city-location-denied');
  await page.getByText(/^Manchester/).click();

  await page.getByLabel('Name', { exact: true }).fill('Sam Whitlock');
  await page.getByRole('radio', { name: 'Midfielder' }).click();
  await page.getByLabel('Year of birth').fill('1996');
  await page.getByRole('checkbox').click();
});

defineScene('sign-up-states', { player: null, device: { coordinates: null } }, async ({ phone, page, capture }) => {
  await phone.open();
  await signIn(page);
  await fillProfile(page, String(new Date().getFullYear() - 12));
  await expect(page.getByText(/You must be 16 or over/)).toBeVisible();
  await capture('under-age');
  await page.getByLabel('Year of birth').fill('1996');

  await pressButton(page, /^Country/);
  await page.getByLabel('Search countries').fill('Atlantis');
  await capture('country-no-match');
  await pressButton(page, 'Close');

  await pressButton(page, /^City/);
  await pressButton(page, /^Use my location/);
  await expect(page.getByText(/couldn’t find your city/)).toBeVisible();
  await capture('city-not-found');
  await pressButton(page, 'Close');

  await pressButton(page, 'Back');
  await expect(page.getByText('Leave sign-up?')).toBeVisible();
});

defineScene('sign-up-offline', { player: null }, async ({ phone, page }) => {
  await phone.open();
  await signIn(page);
  await fillProfile(page);
  await page.getByLabel('Name', { exact: true }).fill('Maximilian Featherstonehaugh-Cholmondley');
  await chooseCityByLocation(page);
  await phone.setOnline(false);
  await pressButton(page, 'Start playing');
  await expect(page.getByRole('alert')).toBeVisible();
});
