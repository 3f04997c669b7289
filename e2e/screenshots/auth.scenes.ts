import { randomUUID } from 'node:crypto';
import { readSignInCode } from '../support/api';
import { defineScene, expect } from '../support/scenes';

async function requestCode({ phone, page }) {
  const email = `sam.${randomUUID().slice(0, 4)}@example.com`;
  await phone.open();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  return readSignInCode(email);
}

defineScene('sign-in', { main: true, player: null }, async ({ phone, page }) => {
  await phone.open();
  await expect(page.getByLabel('Email')).toBeVisible();
});

defineScene('sign-in-code', { main: true, player: null }, async context => {
  const { page, capture } = context;
  const code = await requestCode(context);
  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('error');
  await page.getByLabel('Sign-in code').fill(code.slice(0, 4));
});

defineScene('sign-up', { main: true, player: null, device: { permissionAnswer: 'blocked' } }, async context => {
  const { page, capture } = context;
  await page.getByLabel('Sign-in code').fill(await requestCode(context));
  await page.getByRole('button', { name: 'Start playing' }).click();
  await capture('errors');

  await page.getByRole('button', { name: /^Country/ }).click();
  await capture('country');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^City/ }).click();
  await page.getByRole('button', { name: /Use my location/ }).click();
  await page.getByLabel('Type your city').fill('man');
  await expect(page.getByText(/^Manchester/)).toBeVisible();
  await capture('city-location-denied');
  await page.getByText(/^Manchester/).click();

  await page.getByLabel('Name', { exact: true }).fill('Sam Whitlock');
  await page.getByRole('radio', { name: 'Midfielder' }).click();
  await page.getByLabel('Year of birth').fill('1996');
  await page.getByRole('checkbox').click();
});
